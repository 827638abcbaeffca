import { View } from "react-native";
import { useT } from "../assets/locales";
import { radius, size, space, themed } from "../assets/theme";
import { Icon } from "./Icon";
import { Pill } from "./Pill";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

// Label above, message below. `error` is an error code, worded by `module` if it has its own wording.
export function Field({
  label,
  required,
  error,
  module,
  limit,
  hint,
  aside,
  style,
  children,
}) {
  const styles = useStyles();
  const t = useT();
  const message = error ? t.error(error, { module, limit }) : hint;
  return (
    <View style={[styles.field, style]}>
      {label && (
        <View style={[styles.line, styles.wrapping]}>
          <Text type="label" style={styles.label}>
            {label}
          </Text>
          {required && <Pill tone="soft" text={t("common.required")} />}
        </View>
      )}
      {children}
      {(message || aside) && (
        <View style={styles.line}>
          <Text
            type="meta"
            color={error ? "danger" : "secondary"}
            aria-live="polite"
            style={styles.message}
          >
            {message}
          </Text>
          {aside}
        </View>
      )}
    </View>
  );
}

export function useFieldBox({ error, focused, pill }) {
  const styles = useStyles();
  return [
    styles.box,
    pill && styles.pill,
    focused && styles.focused,
    error && styles.wrong,
  ];
}

export function FieldValue({ text, placeholder, icon }) {
  const styles = useStyles();
  const t = useT();
  return (
    <>
      <Text
        type="row"
        color={text ? "text" : "placeholder"}
        numberOfLines={2}
        style={styles.value}
      >
        {text || (placeholder ?? t("common.notSet"))}
      </Text>
      <Icon name={icon} size={18} />
    </>
  );
}

// Shows a chosen value; `onPress` opens whatever chooses it.
export function ChoiceField({
  text,
  placeholder,
  leading,
  icon = "chevron-down",
  onPress,
  ...field
}) {
  const t = useT();
  const styles = useStyles();
  const box = useFieldBox(field);
  const shown = text || (placeholder ?? t("common.notSet"));
  return (
    <Field {...field}>
      <View style={box}>
        {leading}
        <Tappable
          label={[field.label, shown].filter(Boolean).join(" ")}
          onPress={onPress}
          style={styles.choice}
        >
          <FieldValue {...{ text, placeholder, icon }} />
        </Tappable>
      </View>
    </Field>
  );
}

const useStyles = themed((palette) => ({
  field: { gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: space.small },
  wrapping: { flexWrap: "wrap", rowGap: 0 },
  label: { flexShrink: 1 },
  message: { flex: 1 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    minHeight: size.control,
    paddingHorizontal: space.medium,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.strongBorder,
    backgroundColor: palette.card,
  },
  pill: {
    paddingLeft: space.gutter,
    borderRadius: radius.round,
    borderColor: palette.border,
    backgroundColor: palette.filled,
  },
  focused: {
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.accent}`,
  },
  wrong: { borderColor: palette.danger },
  choice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: space.small,
  },
  value: { flex: 1, paddingVertical: space.tiny },
}));
