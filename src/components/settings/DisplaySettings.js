import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { Card, Section } from "../Card";
import { Segments } from "../Segments";
import { Text } from "../Text";

const CHOICES = [
  { name: "language", words: "languages", values: ["system", "ja", "en"] },
  { name: "theme", words: "themes", values: ["system", "light", "dark"] },
  { name: "firstWeekday", words: "weekdays", values: [1, 0] },
];

export function DisplaySettings({ preferences, onChange }) {
  const t = useT();
  return (
    <Section title={t("settings.display")}>
      <Card padded>
        {CHOICES.map(({ name, words, values }) => (
          <View key={name} style={styles.choice}>
            <Text type="label">{t(`settings.${name}`)}</Text>
            <Segments
              role="radio"
              label={t(`settings.${name}`)}
              value={preferences[name]}
              onChange={(value) => onChange({ [name]: value })}
              options={values.map((value) => ({
                value,
                title: t(`settings.${words}.${value}`),
              }))}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.small } });
