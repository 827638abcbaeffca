import { Pressable, StyleSheet, View } from "react-native";
import { space, textScale, usePalette } from "../../assets/theme";
import { formatCount } from "../../helpers/format";
import { Card } from "../Card";
import { Text } from "../Text";
import { Tile } from "../Tile";

const NARROWEST_PAIR = 138;

// The button lies over the face, since its name is fuller than the words that fit.
function Figure({ name, title, count, icon, tone, onPress }) {
  const { card } = usePalette();
  const known = count !== undefined;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.figure}>
        <Tile icon={icon} tone={tone} size={32} />
        <Text type="large" color={count ? "text" : "secondary"}>
          {known ? formatCount(count) : "–"}
        </Text>
        <Text type="tiny" color="secondary" center style={styles.title}>
          {title}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={known ? `${name} ${count}` : name}
        onPress={onPress}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: card, opacity: 0.45 },
        ]}
      />
    </Card>
  );
}

// Four across, or two by two with large text.
export function Figures({ figures }) {
  const flexBasis = NARROWEST_PAIR * textScale();
  return (
    <View style={styles.figures}>
      {[figures.slice(0, 2), figures.slice(2)].map((pair) => (
        <View key={pair[0].name} style={[styles.pair, { flexBasis }]}>
          {pair.map((figure) => (
            <Figure key={figure.name} {...figure} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  pair: { flexDirection: "row", flexGrow: 1, flexShrink: 1, gap: space.small },
  card: { flex: 1 },
  figure: { flexGrow: 1, alignItems: "center", paddingVertical: 10 },
  title: { alignSelf: "stretch" },
});
