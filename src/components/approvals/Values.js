import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { ATTACHMENTS, fileIdsIn, isBlank } from "../../rules/applicationValues";
import { Text } from "../Text";
import { valueText } from "./wording";

function Value({ field, value, renderFile }) {
  const t = useT();
  if (field.type === "file" && !isBlank(value))
    return <View style={styles.files}>{fileIdsIn(value).map(renderFile)}</View>;
  const text = valueText(t, field, value);
  return (
    <Text
      selectable
      type={text && field.type === "number" ? "large" : "row"}
      color={text ? "text" : "placeholder"}
    >
      {text || t("approvals.blank")}
    </Text>
  );
}

export function Values({ application: { fields, values }, renderFile }) {
  const t = useT();
  const extra = isBlank(values[ATTACHMENTS.name])
    ? []
    : [{ ...ATTACHMENTS, label: t("approvals.attachments") }];
  return [...fields, ...extra].map((field) => (
    <View key={field.name}>
      <Text type="meta" color="secondary">
        {field.label}
      </Text>
      <Value field={field} value={values[field.name]} renderFile={renderFile} />
    </View>
  ));
}

const styles = StyleSheet.create({
  files: { paddingTop: space.tiny, gap: space.small },
});
