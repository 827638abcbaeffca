import { View } from "react-native";
import { radius, size, space, themed } from "../assets/theme";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export function Chip({ title, chosen, icon, ...props }) {
  const styles = useStyles();
  const ink = chosen ? { tone: "accent" } : { color: "secondary" };
  return (
    <Tappable
      {...props}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        <Text type="label" {...ink} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {icon && <Icon name={icon} size={16} {...ink} />}
      </View>
    </Tappable>
  );
}

const useStyles = themed((palette) => ({
  target: {
    minHeight: size.target,
    maxWidth: "100%",
    justifyContent: "center",
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: {
    backgroundColor: palette.tones.accent.fill,
    borderColor: palette.tones.accent.fill,
  },
  title: { flexShrink: 1 },
}));
