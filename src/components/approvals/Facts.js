import { View } from "react-native";
import { space, themed } from "../../assets/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

// Labels beside their values. Each fact is {label, text, icon?, lines?}.
export function Facts({ facts, lines: eachLines, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.facts, style]}>
      {facts.map(({ icon, label, text, lines = eachLines }, index) => (
        <View key={index} style={styles.fact}>
          <View style={styles.name}>
            {icon && <Icon name={icon} size={15} color="accent" />}
            <Text
              type="meta"
              color="secondary"
              numberOfLines={lines}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
          <Text numberOfLines={lines} style={styles.value}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(() => ({
  facts: { gap: space.tiny },
  fact: { flexDirection: "row", alignItems: "center", gap: space.small },
  name: { width: "36%", flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
  value: { flex: 1 },
}));
