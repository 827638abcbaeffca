import { StyleSheet } from "react-native";
import { useT } from "../../assets/locales";
import { hasLargeText, space } from "../../assets/theme";
import { PACKAGE_IDS } from "../../rules/packages";
import { Card } from "../Card";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { Tile } from "../Tile";

const LOOKS = {
  welfare: ["heart-outline", "pink"],
  creative: ["color-palette-outline", "violet"],
  construction: ["construct-outline", "warning"],
  accounting: ["calculator-outline", "success"],
  hr: ["school-outline", "blue"],
  crm: ["id-card-outline", "teal"],
  reservations: ["calendar-number-outline", "soft"],
  inventory: ["cube-outline", "warning"],
  inspection: ["car-outline", "teal"],
  attendance: ["time-outline", "blue"],
  knowledge: ["library-outline", "violet"],
};
const GENERIC_LOOK = ["apps-outline", "neutral"];

export const packageName = (id, t) =>
  PACKAGE_IDS.includes(id) ? t(`packages.names.${id}`) : id;

export function PackageTile({ id, onPress }) {
  const t = useT();
  const [icon, tone] = PACKAGE_IDS.includes(id) ? LOOKS[id] : GENERIC_LOOK;
  return (
    <Card style={{ width: hasLargeText() ? "100%" : "48%" }}>
      <Tappable onPress={onPress} style={styles.tile}>
        <Tile icon={icon} tone={tone} size={48} />
        <Text type="section">{packageName(id, t)}</Text>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.gutter, gap: space.medium },
});
