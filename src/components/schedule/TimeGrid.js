import { memo, useEffect, useEffectEvent, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, space, themed } from "../../assets/theme";
import { japanDate, japanTime, minutesOfDay } from "../../helpers/japanTime";
import { Refresher } from "../Refresher";
import { GUTTER, TIGHT_LINE } from "./gridMetrics";
import { GridText } from "./GridText";
import { PageSwipe } from "./PageSwipe";

const HOURS = Array.from({ length: 23 }, (_, index) => index + 1);
const WORKDAY_START = 8 * 60;
const LEAD_IN = 15;

const HourLines = memo(function HourLines({ hourHeight }) {
  const styles = useStyles();
  return HOURS.map((hour) => (
    <View
      key={hour}
      aria-hidden
      style={[styles.hour, { top: hour * hourHeight }]}
    >
      <GridText allowFontScaling={false} color="secondary" style={styles.clock}>
        {hour}
      </GridText>
    </View>
  ));
});

function NowLine({ now, days, heightOf }) {
  const styles = useStyles();
  const index = days.findIndex(({ date }) => date === japanDate(now));
  if (index < 0) return null;
  const place = {
    top: heightOf(minutesOfDay(japanTime(now))),
    left: `${(index * 100) / days.length}%`,
    width: `${100 / days.length}%`,
  };
  return (
    <View testID="now-line" style={[styles.now, place]}>
      <View style={styles.nowDot} />
    </View>
  );
}

// The minute to put at the top of a window that shows `minutesShown`.
function firstMinute(days, now, compact, minutesShown) {
  const justBefore = (minute) => minute - (minute % 60) - LEAD_IN;
  const minute = minutesOfDay(japanTime(now));
  const showsToday = days.some(({ date }) => date === japanDate(now));
  if (compact)
    return showsToday
      ? Math.max(
          justBefore(Math.min(minute, WORKDAY_START)),
          minute - minutesShown * 0.7,
        )
      : justBefore(WORKDAY_START);
  if (showsToday) return minute - minutesShown * 0.3;
  const [{ timed, shifts }] = days;
  const first = [...timed, ...shifts].find(({ start }) => start > 0);
  return justBefore((first ?? timed[0])?.start ?? WORKDAY_START);
}

// Scrolls to the hours that matter whenever `anchor` changes, and otherwise stays where the user left it.
export function TimeGrid({
  days,
  now,
  anchor,
  metrics,
  onStep,
  onRefresh,
  children,
}) {
  const styles = useStyles();
  const t = useT();
  const scroller = useRef(null);
  const { heightOf, hourHeight, compact } = metrics;

  const windowHeight = useRef(0);

  function reveal() {
    const minutesShown = windowHeight.current / heightOf(1);
    const y = heightOf(
      Math.max(0, firstMinute(days, now, compact, minutesShown)),
    );
    scroller.current.scrollTo({ y, animated: false });
  }

  function onLayout({ nativeEvent: { layout } }) {
    const measuredBefore = windowHeight.current > 0;
    windowHeight.current = layout.height || windowHeight.current;
    if (!measuredBefore) reveal();
  }

  const revealAnchor = useEffectEvent(reveal);
  useEffect(() => revealAnchor(), [anchor]);
  // A phone ignores a scroll past content that it has not laid out yet.
  const laidOutFor = useRef(null);
  function onContentSizeChange() {
    if (laidOutFor.current !== hourHeight) reveal();
    laidOutFor.current = hourHeight;
  }

  return (
    <ScrollView
      ref={scroller}
      role="group"
      tabIndex={0}
      aria-label={t("schedule.hours")}
      refreshControl={<Refresher onRefresh={onRefresh} />}
      onLayout={onLayout}
      onContentSizeChange={onContentSizeChange}
      contentContainerStyle={styles.content}
    >
      <HourLines hourHeight={hourHeight} />
      <View style={styles.gutter} />
      <PageSwipe testID="time-grid" onStep={onStep}>
        {children}
        <NowLine {...{ now, days, heightOf }} />
      </PageSwipe>
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  content: { flexDirection: "row" },
  gutter: { width: GUTTER },
  hour: {
    position: "absolute",
    left: GUTTER,
    right: 0,
    height: 1,
    backgroundColor: palette.border,
  },
  clock: {
    position: "absolute",
    left: -GUTTER,
    top: -TIGHT_LINE / 2,
    width: GUTTER - 6,
    textAlign: "right",
  },
  now: {
    position: "absolute",
    height: 1,
    backgroundColor: palette.holiday,
    pointerEvents: "none",
  },
  nowDot: {
    top: -3.5,
    width: space.small,
    height: space.small,
    borderRadius: radius.round,
    backgroundColor: palette.holiday,
  },
}));
