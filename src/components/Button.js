import { ActivityIndicator, View } from "react-native";
import {
  LARGEST_BAR_TEXT,
  radius,
  size,
  space,
  themed,
  usePalette,
} from "../assets/theme";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const INK = {
  primary: "onFill",
  danger: "onFill",
  secondary: "text",
  dangerOutline: "danger",
  link: "accentText",
};

// `inBar` is for a button that does not scroll with the content.
export function Button({
  title,
  label = title,
  kind = "primary",
  icon,
  busy,
  inBar,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable
      {...props}
      label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[INK[kind]]} />
      ) : (
        icon && <Icon name={icon} size={20} color={INK[kind]} />
      )}
      <Text
        type="section"
        color={INK[kind]}
        center
        maxFontSizeMultiplier={inBar ? LARGEST_BAR_TEXT : undefined}
        style={styles.title}
      >
        {title}
      </Text>
    </Tappable>
  );
}

export function IconButton({ icon, color = "text", count, style, ...props }) {
  const styles = useStyles();
  const button = (
    <Tappable {...props} style={[styles.iconButton, style]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
  if (count === undefined) return button;
  // Beside the button, where a screen reader finds the count and the button keeps one name.
  return (
    <View>
      {button}
      <CountBadge count={count} style={styles.count} />
    </View>
  );
}

// A list beneath it needs `floatingButton`, which leaves room at its end.
export function FloatingButton({ bottomInset = 0, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.floating, { bottom: space.gutter + bottomInset }]}>
      <Button inBar icon="add" {...props} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  button: {
    minHeight: size.control,
    paddingHorizontal: space.section,
    paddingVertical: space.tiny,
    borderRadius: radius.round,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
  },
  title: { flexShrink: 1 },
  primary: { backgroundColor: palette.accentFill },
  danger: { backgroundColor: palette.dangerFill },
  secondary: { backgroundColor: palette.track },
  dangerOutline: { borderWidth: 1, borderColor: palette.danger },
  link: { minHeight: size.target, paddingHorizontal: space.small },
  iconButton: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  count: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
  floating: {
    position: "absolute",
    right: space.gutter,
    borderRadius: radius.round,
    boxShadow: palette.floatShadow,
  },
}));
