import { View } from "react-native";
import { hasLargeText, space, themed } from "../../assets/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

// Labels beside their values, or above them at large text. Each fact is {label, text, icon?, lines?}.
export function Facts({ facts, lines: eachLines, style }) {
  const styles = useStyles();
  const beside = !hasLargeText();
  return (
    <View style={[styles.facts, style]}>
      {facts.map(({ icon, label, text, lines = eachLines }, index) => (
        <View key={index} style={beside && styles.fact}>
          <View style={[styles.name, beside && styles.column]}>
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
          <Text numberOfLines={lines} style={beside && styles.value}>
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
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
  column: { minWidth: "36%", maxWidth: "50%" },
  label: { flexShrink: 1 },
  value: { flex: 1 },
}));
