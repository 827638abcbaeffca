import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themed } from "../assets/theme";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { SlidingThumb } from "./SlidingThumb";
import { Text } from "./Text";

// The control lies behind its face, so its name stays whole where the face shows a short title or "99+".
function Tab({ title, shortTitle = title, icon, count, active, onPress }) {
  const styles = useStyles();
  const ink = active ? { tone: "accent" } : { color: "secondary" };
  return (
    <View style={styles.tab}>
      <Pressable
        role="tab"
        aria-selected={active}
        aria-label={count ? `${title} ${count}` : title}
        onPress={onPress}
        style={({ pressed }) => [styles.control, pressed && styles.pressed]}
      />
      <View aria-hidden style={styles.face}>
        <Icon name={active ? icon : `${icon}-outline`} size={22} {...ink} />
        <Text
          type="tiny"
          bold
          {...ink}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {shortTitle}
        </Text>
        <CountBadge count={count} style={styles.count} />
      </View>
    </View>
  );
}

export function TabBar({ tabs, index, onPress }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <View role="tablist" style={styles.tabs}>
        <SlidingThumb
          index={index}
          count={tabs.length}
          style={styles.capsule}
        />
        {tabs.map((tab, position) => (
          <Tab
            key={tab.icon}
            {...tab}
            active={position === index}
            onPress={() => onPress(position)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    paddingTop: 6,
    paddingHorizontal: space.tiny,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tabs: {
    flexDirection: "row",
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
  },
  capsule: {
    borderRadius: radius.round,
    backgroundColor: palette.tones.accent.fill,
  },
  tab: { flex: 1 },
  control: { position: "absolute", inset: 0, borderRadius: radius.round },
  pressed: { backgroundColor: palette.pressed },
  face: {
    pointerEvents: "none",
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
  },
  count: { position: "absolute", top: 2, left: "56%" },
}));
