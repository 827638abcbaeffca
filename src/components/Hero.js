import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { radius, size, space, themed, usePalette } from "../assets/theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { Tile } from "./Tile";

const FROM = { x: 0, y: 0 };
const TO = { x: 1, y: 1 };

export function Hero({ action, children }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View>
      <LinearGradient
        colors={palette.hero}
        locations={[0, 0.6, 1]}
        start={FROM}
        end={TO}
        style={styles.hero}
      >
        {children}
      </LinearGradient>
      <Tappable onPress={action.onPress} style={styles.action}>
        <Tile icon="add" size={30} />
        <Text type="section" color="accentText">
          {action.title}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = themed((palette) => ({
  hero: {
    paddingHorizontal: space.section,
    paddingTop: space.section,
    paddingBottom: size.target,
    gap: space.tiny,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  action: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
    minHeight: 52,
    marginTop: -26,
    marginHorizontal: space.large,
    borderRadius: radius.round,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
}));
