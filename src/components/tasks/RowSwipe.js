import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { radius, space, spring, usePalette } from "../../assets/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

const SLOP = 14;
const FAR_ENOUGH = 96;
const SETTLING_TIME = 250;

function Underlay({ action: { title, icon, tone }, direction, offset }) {
  const palette = usePalette();
  const reveal = useAnimatedStyle(() => {
    const distance = offset.get() * direction;
    if (distance <= 0) return { opacity: 0 };
    return { opacity: distance < FAR_ENOUGH ? 0.55 : 1 };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.underlay,
        direction < 0 && styles.fromRight,
        { backgroundColor: palette.tones[tone].fill },
        reveal,
      ]}
    >
      <Icon name={icon} tone={tone} />
      <Text type="label" tone={tone}>
        {title}
      </Text>
    </Animated.View>
  );
}

// `right` and `left` are {value, title, icon, tone}; letting go far enough calls onSwipe(value).
// A live change can give this view another `id` under the finger, and then the swipe counts for nothing.
// `children` is told while the row moves, since a mouse ends a swipe with a click.
export function RowSwipe({ right, left, enabled, onSwipe, id, children }) {
  const offset = useSharedValue(0);
  const startedOn = useSharedValue(null);
  const [moving, setMoving] = useState(false);
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const pan = useMemo(() => {
    async function release(distance) {
      if (Math.abs(distance) < FAR_ENOUGH) offset.set(withSpring(0, spring));
      else {
        await onSwipe(distance > 0 ? right.value : left.value);
        // The list hands this view to another row, which must not slide in.
        offset.set(0);
      }
      setTimeout(() => setMoving(false), SETTLING_TIME);
    }
    return Gesture.Pan()
      .withTestId(`swipe-${id}`)
      .enabled(enabled)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(() => {
        startedOn.set(id);
        scheduleOnRN(setMoving, true);
      })
      .onUpdate(({ translationX }) =>
        offset.set(startedOn.get() === id ? translationX : 0),
      )
      .onEnd(({ translationX }, finished) =>
        scheduleOnRN(
          release,
          finished && startedOn.get() === id ? translationX : 0,
        ),
      );
  }, [id, enabled, offset, startedOn, onSwipe, right.value, left.value]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {moving && <Underlay action={right} direction={1} offset={offset} />}
        {moving && <Underlay action={left} direction={-1} offset={offset} />}
        <Animated.View style={follow}>{children(moving)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  underlay: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    paddingHorizontal: space.gutter,
    borderRadius: radius.card,
  },
  fromRight: { justifyContent: "flex-end" },
});
