import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { themed } from "../../assets/theme";
import { layOutDay } from "../../rules/dayLayout";
import { formatClock } from "../../rules/scheduleWording";
import { MINUTES_IN_DAY } from "../../rules/shifts";
import { Block } from "./Block";
import { useUnlessSwiping } from "./PageSwipe";

const SLOT = 30;
const TAP_SLOP = 10;

// One surface, not 48 buttons. "New event" is the way for those who cannot tap a position.
function FreeSlots({ date, metrics: { heightOf }, onSlot }) {
  const styles = useStyles();
  const [touch, setTouch] = useState(null);

  function hold({ nativeEvent: { locationY, pageX, pageY } }) {
    const slot = Math.floor(locationY / heightOf(SLOT)) * SLOT;
    const minutes = Math.min(Math.max(slot, 0), MINUTES_IN_DAY - SLOT);
    setTouch({ minutes, pageX, pageY });
  }

  function move({ nativeEvent: { pageX, pageY } }) {
    if (
      touch &&
      Math.hypot(pageX - touch.pageX, pageY - touch.pageY) > TAP_SLOP
    )
      setTouch(null);
  }

  function release() {
    setTouch(null);
    if (touch) onSlot({ date, time: formatClock(touch.minutes) });
  }

  return (
    <>
      {touch && (
        <View
          style={[
            styles.held,
            { top: heightOf(touch.minutes), height: heightOf(SLOT * 2) },
          ]}
        />
      )}
      <View
        testID={`free-slots-${date}`}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={hold}
        onResponderMove={move}
        onResponderRelease={release}
        onResponderTerminate={() => setTouch(null)}
      />
    </>
  );
}

export const DayColumn = memo(function DayColumn({
  day: { date, timed, shifts },
  me,
  metrics,
  onOpen,
  onSlot,
}) {
  const styles = useStyles();
  const open = useUnlessSwiping(onOpen);
  const { heightOf } = metrics;
  return (
    <View style={[styles.column, { height: heightOf(MINUTES_IN_DAY) }]}>
      {shifts.map(({ shift, start, end }) => (
        <View
          key={shift.id}
          style={[
            styles.shift,
            { top: heightOf(start), height: heightOf(end - start) },
          ]}
        />
      ))}
      <FreeSlots {...{ date, metrics, onSlot }} />
      {layOutDay(timed, metrics).map((block) => (
        <Block
          key={(block.event ?? block.events[0]).id}
          {...{ block, date, me, metrics }}
          onOpen={open}
        />
      ))}
    </View>
  );
});

const across = { position: "absolute", left: 0, right: 0 };

const useStyles = themed((palette) => ({
  column: { flex: 1, borderLeftWidth: 1, borderColor: palette.border },
  shift: { ...across, opacity: 0.55, backgroundColor: palette.tones.teal.fill },
  held: { ...across, borderRadius: 6, backgroundColor: palette.pressed },
}));
