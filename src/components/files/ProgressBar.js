import { View } from "react-native";
import { radius, space, themed } from "../../assets/theme";

export const percentOf = (progress) => Math.floor(progress * 100);

export function ProgressBar({ progress, label, style }) {
  const styles = useStyles();
  const percent = percentOf(progress);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${Math.max(3, percent)}%` }]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    height: 4,
    marginTop: space.tiny,
    borderRadius: radius.round,
    backgroundColor: palette.track,
    overflow: "hidden",
  },
  fill: { height: 4, backgroundColor: palette.accent },
}));
