import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SLOP = 16;
const FAR_ENOUGH = 60;
const FAST_ENOUGH = 600;
const ENTRY = 48;
const SETTLE = { duration: 160 };
const AT_ONCE = { duration: 0 };

// Follows a sideways swipe, which calls onStep(1) for the next page or onStep(-1) for the previous one.
export function Swipe({ onStep, testID, children }) {
  const offset = useSharedValue(0);
  const [dragging, setDragging] = useState(false);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setDragging, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, completed) => {
      const step = -Math.sign(translationX);
      const steps =
        completed &&
        (Math.abs(translationX) > FAR_ENOUGH ||
          velocityX * -step > FAST_ENOUGH);
      if (steps) scheduleOnRN(onStep, step);
      scheduleOnRN(setDragging, false);
      offset.set(
        withSequence(
          withTiming(steps ? step * ENTRY : translationX, AT_ONCE),
          withTiming(0, SETTLE),
        ),
      );
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} testID={testID} style={styles.window}>
        <Animated.View style={[styles.page, following]}>
          {children}
        </Animated.View>
        {/* A mouse released over what it pressed would click it. */}
        {dragging && <View style={StyleSheet.absoluteFill} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  page: { flexDirection: "row" },
});
