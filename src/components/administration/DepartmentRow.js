import { memo } from "react";
import { View } from "react-native";
import { useT } from "../../assets/locales";
import { space, textScale } from "../../assets/theme";
import { Row } from "../Row";
import { Text } from "../Text";
import { Tile } from "../Tile";

const DEEPEST_INDENT = 3;

// Where the indent cannot show a department's place, among search results or deep down, its ancestors are named.
export const DepartmentRow = memo(function DepartmentRow({
  department,
  flat,
  onOpen,
}) {
  const t = useT();
  const { name, ancestors, memberCount } = department;
  const indent = flat ? 0 : Math.min(ancestors.length, DEEPEST_INDENT);
  const members = t("administration.members", { count: memberCount });
  const isRoot = ancestors.length === 0;
  return (
    <Row
      chevron
      bold={isRoot}
      title={name}
      subtitle={ancestors.length > indent ? ancestors.join(" › ") : null}
      accessibilityHint={ancestors.join(t("common.separator"))}
      leading={
        <View style={{ marginLeft: (indent * space.section) / textScale() }}>
          <Tile
            icon={isRoot ? "business-outline" : "return-down-forward-outline"}
            tone={isRoot ? "teal" : "neutral"}
          />
        </View>
      }
      value={
        <Text type="meta" color="secondary">
          {members}
        </Text>
      }
      onPress={() => onOpen(department)}
    />
  );
});
