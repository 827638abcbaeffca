import { Platform, StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { formatNumber } from "../../helpers/numbers";
import { isBlank, isKnownField, limitOf } from "../../rules/applicationValues";
import { Button } from "../Button";
import { ChoiceField, Field } from "../Field";
import { Text } from "../Text";
import { TextField } from "../TextField";
import { TimeField } from "../TimeField";
import { Toggle } from "../Toggle";
import { valueText } from "./wording";

// iOS's number pads have no minus sign.
const NUMBER_KEYS =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

function Typed({ field, value, onChange, ...frame }) {
  const isNumber = field.type === "number";
  return (
    <TextField
      {...frame}
      multiline={field.type === "textarea"}
      keyboardType={isNumber ? NUMBER_KEYS : "default"}
      trailing={
        isNumber && field.unit ? (
          <Text color="secondary" style={styles.unit}>
            {field.unit}
          </Text>
        ) : null
      }
      defaultValue={
        typeof value === "number" ? formatNumber(value) : String(value ?? "")
      }
      onChangeText={onChange}
    />
  );
}

function Chosen({ field, value, onChange, onChoose, ...frame }) {
  const t = useT();
  const text = isBlank(value) ? undefined : String(value);
  const shared = {
    ...frame,
    placeholder: t("approvals.choose"),
    error: frame.error === "required" ? "choice_required" : frame.error,
  };
  return (
    <View>
      {field.type === "select" ? (
        <ChoiceField {...shared} text={text} onPress={() => onChoose(field)} />
      ) : (
        <TimeField
          {...shared}
          mode={field.type}
          value={text}
          onChange={onChange}
        />
      )}
      {text && !field.required && (
        <Button
          kind="link"
          title={t("approvals.clear", { label: field.label })}
          onPress={() => onChange(null)}
          style={styles.clear}
        />
      )}
    </View>
  );
}

// Every kind of field but `file`, which needs a connection and so belongs to the screen.
export function FormField({ field, value, error, onChange, onChoose }) {
  const t = useT();
  const { label, required, type } = field;
  const frame = {
    label,
    required,
    error,
    module: "approvals",
    limit: limitOf(field),
  };
  if (!isKnownField(field))
    return (
      <Field {...frame} hint={t("approvals.webOnly")}>
        <Text type="row" color="secondary">
          {valueText(t, field, value) || t("approvals.blank")}
        </Text>
      </Field>
    );
  if (type === "checkbox")
    return (
      <Field
        module="approvals"
        error={error && "choice_required"}
        hint={required ? t("common.required") : undefined}
      >
        <Toggle label={label} value={value === true} onChange={onChange} />
      </Field>
    );
  if (["date", "time", "select"].includes(type))
    return <Chosen {...frame} {...{ field, value, onChange, onChoose }} />;
  return <Typed {...frame} {...{ field, value, onChange }} />;
}

const styles = StyleSheet.create({
  unit: { paddingRight: space.small },
  clear: { alignSelf: "flex-end" },
});
