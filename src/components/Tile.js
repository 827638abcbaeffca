import { StyleSheet, View } from "react-native";
import {
  identityTone,
  radius,
  size as sizes,
  usePalette,
} from "../assets/theme";
import { avatarText, steadyNumber } from "../helpers/names";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Tile({ icon, text, tone = "soft", size = sizes.tile, round }) {
  const palette = usePalette();
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? radius.round : radius.tile,
    backgroundColor: palette.tones[tone].fill,
  };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
      ) : (
        <Text
          type="tag"
          tone={tone}
          allowFontScaling={false}
          dataSet={FIXED_SIZE}
          style={{
            fontSize: Math.max(11, Math.round(size * 0.33)),
            lineHeight: size,
          }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const FIXED_SIZE = { fixedSize: true };

export const Avatar = ({ person, size }) => (
  <Tile
    round
    size={size}
    text={avatarText(person.displayName)}
    tone={identityTone(steadyNumber(person.id))}
  />
);

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
