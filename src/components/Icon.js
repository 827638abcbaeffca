import Ionicons from "@expo/vector-icons/Ionicons";
import { size as sizes, usePalette } from "../assets/theme";

export function Icon({ name, size = sizes.icon, color = "secondary", tone }) {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? palette.tones[tone].text : palette[color]}
      style={{ width: size }}
    />
  );
}
