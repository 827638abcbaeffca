import { Children, Fragment } from "react";
import { View } from "react-native";
import { hasLargeText, radius, size, space, themed } from "../assets/theme";
import { Button } from "./Button";
import { Text } from "./Text";

export function Card({ padded, style, ...props }) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, padded && styles.padded, style]} />
  );
}

export function Divider({ inset = true }) {
  const styles = useStyles();
  return (
    <View style={[styles.divider, inset && !hasLargeText() && styles.inset]} />
  );
}

export const RowGroup = ({ children, inset }) => (
  <Card>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider inset={inset} />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export function Section({ title, action, children }) {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.heading, !action && styles.plainHeading]}>
        <Text type="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button kind="link" {...action} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    boxShadow: palette.cardShadow,
    overflow: "hidden",
  },
  padded: { padding: space.gutter, gap: space.gutter },
  divider: { height: 1, backgroundColor: palette.border },
  inset: { marginLeft: space.gutter + size.tile + space.medium },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: space.tiny,
  },
  plainHeading: { paddingBottom: space.small },
  title: { flexGrow: 1, flexShrink: 1 },
}));
