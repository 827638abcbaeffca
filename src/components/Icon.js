import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { Text } from "react-native";
import { size as sizes, usePalette } from "../assets/theme";
import { fonts } from "../platform/shell";
import { inkStyle, styleFor } from "./Text";

const sizeStyle = styleFor((size) => ({
  ...fonts.icons,
  fontSize: size,
  width: size,
  userSelect: "none",
}));

// Drawn from the embedded font, since the library's own component shows nothing until it has loaded one.
export function Icon({ name, size = sizes.icon, color = "secondary", tone }) {
  const ink = inkStyle(usePalette(), { color, tone });
  return (
    <Text aria-hidden allowFontScaling={false} style={[sizeStyle(size), ink]}>
      {String.fromCodePoint(glyphs[name] ?? glyphs.help)}
    </Text>
  );
}
