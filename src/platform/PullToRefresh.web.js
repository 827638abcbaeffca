import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

const PULL_DISTANCE = 72;

// react-native-web's RefreshControl does nothing, so the pull is read from touches.
export function PullToRefresh({
  refreshing,
  onRefresh,
  tintColor,
  label,
  style,
  children,
}) {
  const start = useRef(null);
  const [pulled, setPulled] = useState(false);
  return (
    <View
      style={style}
      onTouchStart={({ currentTarget, touches }) => {
        start.current =
          currentTarget.firstChild.scrollTop === 0 ? touches[0].clientY : null;
      }}
      onTouchMove={({ touches }) =>
        setPulled(
          start.current !== null &&
            touches[0].clientY - start.current > PULL_DISTANCE,
        )
      }
      onTouchEnd={() => {
        if (pulled) onRefresh();
        setPulled(false);
      }}
    >
      {children}
      {(pulled || refreshing) && (
        <ActivityIndicator
          aria-label={label}
          color={tintColor}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { position: "absolute", top: 12, alignSelf: "center" },
});
