import { useEffect, useState } from "react";
import {
  AccessibilityInfo,
  Animated,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { spring } from "../assets/theme";

// Fills its parent and springs a thumb, one slot wide, to the slot at `index`.
export function SlidingThumb({ index, count, style }) {
  const [position] = useState(() => new Animated.Value(index));
  const [width, setWidth] = useState(0);

  useEffect(() => {
    let current = true;
    AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!current) return;
      if (reduced) position.setValue(index);
      else
        Animated.spring(position, {
          ...spring,
          toValue: index,
          useNativeDriver: Platform.OS !== "web",
        }).start();
    });
    return () => {
      current = false;
      position.stopAnimation();
    };
  }, [index, position]);

  return (
    <View
      style={styles.rail}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width && setWidth(nativeEvent.layout.width / count)
      }
    >
      <Animated.View
        style={[
          style,
          styles.thumb,
          {
            width,
            transform: [{ translateX: Animated.multiply(position, width) }],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: "none",
  },
  thumb: { height: "100%" },
});
