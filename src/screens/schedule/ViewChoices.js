import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { Segments } from "../../components/Segments";
import { useScheduleChoices } from "../../hooks/schedule/useCalendar";

const VIEWS_WIDTH = 112;
const SCOPES_WIDTH = 168;

function Choice({ name, values, width, ...segments }) {
  const { fontScale } = useWindowDimensions();
  const t = useT();
  return (
    <Segments
      role="radio"
      label={t(`schedule.${name}.label`)}
      options={values.map((value) => ({
        value,
        title: t(`schedule.${name}.${value}`),
      }))}
      style={[styles.choice, { flexBasis: width * fontScale }]}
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
