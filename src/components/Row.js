import { Pressable, View } from "react-native";
import { hasLargeText, size, space, themed } from "../assets/theme";
import { watchingTaps } from "./doubleTap";
import { Icon } from "./Icon";
import { Text } from "./Text";

// `before` and `after` hold controls of their own, outside the row's button. `value` is words at its end, `trailing` a mark.
export function Row({
  title,
  subtitle,
  leading,
  value,
  trailing,
  before,
  after,
  children,
  chevron,
  selected,
  color,
  bold,
  lines = hasLargeText() ? 4 : 2,
  label,
  role = "button",
  firstTapOnly,
  onPress,
  ...props
}) {
  const styles = useStyles();
  // Large text needs the row's whole width, so nothing stands beside it that can go below or be spared.
  const large = hasLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text type="row" color={color} bold={bold} numberOfLines={lines}>
          {title}
        </Text>
        {subtitle ? (
          <Text type="meta" color="secondary" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {large && value ? <Wrap>{value}</Wrap> : null}
      </View>
      {!large && value}
      {trailing}
      {chevron && !large && (
        <Icon name="chevron-forward" size={18} color="strongBorder" />
      )}
    </>
  );
  const main = [
    styles.main,
    large && styles.tight,
    before && styles.afterControl,
    after && styles.beforeControl,
  ];
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {before}
      {onPress ? (
        <Pressable
          {...props}
          role={role}
          aria-label={label}
          onPress={watchingTaps(onPress, firstTapOnly)}
          style={({ pressed }) => [main, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {after}
    </View>
  );
}

export function Wrap({ style, ...props }) {
  const styles = useStyles();
  return <View {...props} style={[styles.wrap, style]} />;
}

const useStyles = themed((palette) => ({
  row: { flexDirection: "row", alignItems: "center" },
  selected: { backgroundColor: palette.tones.soft.fill },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    minHeight: size.control + space.tiny,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
  tight: {
    gap: space.small,
    paddingLeft: space.medium,
    paddingRight: space.small,
  },
  afterControl: { paddingLeft: space.tiny },
  beforeControl: { paddingRight: space.tiny },
  pressed: { backgroundColor: palette.pressed },
  words: { flex: 1, gap: 2 },
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.small,
    rowGap: space.tiny,
  },
}));
