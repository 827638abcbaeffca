import { createContext, useContext } from "react";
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

const SwipingContext = createContext(null);

// A mouse ends a swipe with a click on whatever it started on.
export function useUnlessSwiping(onPress) {
  const swiping = useContext(SwipingContext);
  return (...details) => swiping?.get() || onPress(...details);
}

// Follows a sideways swipe, which calls onStep(1) for the next page or onStep(-1) for the previous one.
export function PageSwipe({ onStep, testID, children }) {
  const offset = useSharedValue(0);
  const swiping = useSharedValue(false);
  const settle = () => setTimeout(() => swiping.set(false), SETTLE.duration);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => swiping.set(true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, completed) => {
      const step = -Math.sign(translationX);
      const steps =
        completed &&
        (Math.abs(translationX) > FAR_ENOUGH ||
          velocityX * -step > FAST_ENOUGH);
      if (steps) scheduleOnRN(onStep, step);
      scheduleOnRN(settle);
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
          <SwipingContext value={swiping}>{children}</SwipingContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  page: { flexDirection: "row" },
});
