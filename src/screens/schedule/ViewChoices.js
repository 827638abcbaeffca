import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { LARGEST_BAR_TEXT, space, textScale } from "../../assets/theme";
import { Segments } from "../../components/Segments";
import { useScheduleChoices } from "../../hooks/schedule/useCalendar";

const VIEWS_WIDTH = 112;
const SCOPES_WIDTH = 168;

function Choice({ name, values, width, ...segments }) {
  const t = useT();
  // The Japanese words fit one row at any size, and a second row is taken from the grid.
  const scale =
    t.language === "ja" ? 1 : Math.min(textScale(), LARGEST_BAR_TEXT);
  return (
    <Segments
      role="radio"
      label={t(`schedule.${name}.label`)}
      options={values.map((value) => ({
        value,
        title: t(`schedule.${name}.${value}`),
      }))}
      style={[styles.choice, { flexBasis: width * scale }]}
      {...segments}
    />
  );
}

export const ViewChoices = memo(function ViewChoices() {
  const { view, scope, setView, setScope } = useScheduleChoices();
  return (
    <View style={styles.choices}>
      <Choice
        name="views"
        values={["day", "week"]}
        value={view}
        onChange={setView}
        width={VIEWS_WIDTH}
      />
      <Choice
        name="scopes"
        values={["mine", "all"]}
        value={scope}
        onChange={setScope}
        width={SCOPES_WIDTH}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  choice: { flexGrow: 1, flexShrink: 1 },
  choices: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.small,
    paddingHorizontal: space.medium,
  },
});
