import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themed } from "../assets/theme";
import { formatCount } from "../helpers/format";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { SlidingThumb } from "./SlidingThumb";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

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
        {tabs.map(({ title, shortTitle = title, icon, count }, position) => {
          const active = position === index;
          const ink = active ? { tone: "accent" } : { color: "secondary" };
          return (
            <Tappable
              key={icon}
              role="tab"
              aria-selected={active}
              label={count ? `${shortTitle} ${formatCount(count)}` : shortTitle}
              onPress={() => onPress(position)}
              style={styles.tab}
            >
              <Icon
                name={active ? icon : `${icon}-outline`}
                size={22}
                {...ink}
              />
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
            </Tappable>
          );
        })}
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
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
  },
  count: { position: "absolute", top: 2, left: "56%" },
}));
