import { Pressable, StyleSheet } from "react-native";
import { watchingTaps } from "./doubleTap";

export function Tappable({
  role = "button",
  label,
  style,
  disabled,
  firstTapOnly,
  onPress,
  ...props
}) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={watchingTaps(onPress, firstTapOnly)}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
