import { Switch } from "react-native";
import { size, space, themed, usePalette } from "../assets/theme";
import { Wrap } from "./Row";
import { Text } from "./Text";

export function Toggle({ label, value, onChange, disabled }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Wrap style={styles.line}>
      <Text type="row" style={styles.label}>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: palette.strongBorder, true: palette.accent }}
        thumbColor={palette.onFill}
        activeThumbColor={palette.onFill}
      />
    </Wrap>
  );
}

const useStyles = themed(() => ({
  line: {
    minHeight: size.target,
    alignContent: "center",
    columnGap: space.medium,
  },
  label: { flex: 1 },
}));
