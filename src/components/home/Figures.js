import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../../assets/theme";
import { formatCount } from "../../helpers/format";
import { Card } from "../Card";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { Tile } from "../Tile";

const NARROWEST_PAIR = 138;

function Figure({ name, title, count, icon, tone, onPress }) {
  const known = count !== undefined;
  return (
    <Card style={styles.card}>
      <Tappable
        label={known ? `${name} ${count}` : name}
        onPress={onPress}
        style={styles.figure}
      >
        <Tile icon={icon} tone={tone} size={32} />
        <Text type="large" color={count ? "text" : "secondary"}>
          {known ? formatCount(count) : "–"}
        </Text>
        <Text type="tiny" color="secondary" center style={styles.title}>
          {title}
        </Text>
      </Tappable>
    </Card>
  );
}

// Four across, or two by two with large text.
export function Figures({ figures }) {
  const flexBasis = NARROWEST_PAIR * useWindowDimensions().fontScale;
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
