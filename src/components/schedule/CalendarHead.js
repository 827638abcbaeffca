import { View } from "react-native";
import { space, themed } from "../../assets/theme";
import { DayBand } from "./DayBand";
import { DayTile } from "./DayTile";
import { GUTTER } from "./gridMetrics";
import { PageSwipe } from "./PageSwipe";

// The week's day tiles, over the band of each day shown.
export function CalendarHead({
  week,
  days,
  date,
  today,
  compact,
  onDay,
  onStepWeek,
  ...band
}) {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <View style={compact ? styles.overColumns : styles.fullWidth}>
        <PageSwipe testID="day-tiles" onStep={onStepWeek}>
          {week.map((day, index) => (
            <DayTile
              key={index}
              named
              {...{ day, today }}
              chosen={!compact && day.date === date}
              onPress={onDay}
            />
          ))}
        </PageSwipe>
      </View>
      <View style={styles.overColumns}>
        {days.map((day, index) => (
          <DayBand key={index} {...{ day, compact }} {...band} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  head: {
    gap: space.tiny,
    paddingTop: 6,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
    zIndex: 1,
  },
  overColumns: { flexDirection: "row", paddingLeft: GUTTER },
  fullWidth: { flexDirection: "row", paddingHorizontal: 6 },
}));
