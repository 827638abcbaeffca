import { Pressable, StyleSheet } from "react-native";

export function Tappable({
  role = "button",
  label,
  style,
  disabled,
  ...props
}) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
