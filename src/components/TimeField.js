import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../assets/locales";
import { space } from "../assets/theme";
import { formatDay } from "../helpers/format";
import { TimePicker } from "../platform/TimePicker";
import { Button } from "./Button";
import { Field, FieldValue, useFieldBox } from "./Field";
import { Sheet } from "./Sheet";

// mode "date" holds YYYY-MM-DD and mode "time" HH:mm, both in Japan time. `name` labels a field with no visible label.
export function TimeField({
  mode,
  value,
  onChange,
  placeholder,
  name,
  dateStyle = "full",
  ...field
}) {
  const t = useT();
  const box = useFieldBox(field);
  const [open, setOpen] = useState(false);
  const label = name ?? field.label;
  const text =
    value &&
    (mode === "date"
      ? formatDay(value, t.language, dateStyle)
      : value.replace(/^0/, ""));

  const renderSheet = ({ trigger, picker, accept }) => (
    <>
      {trigger(() => setOpen(true))}
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <View style={styles.sheet}>
          <View style={styles.picker}>{picker}</View>
          <Button
            title={t("common.done")}
            onPress={() => {
              accept();
              setOpen(false);
            }}
          />
        </View>
      </Sheet>
    </>
  );

  return (
    <Field {...field}>
      <TimePicker
        {...{ mode, value, onChange, label, renderSheet }}
        language={t.language}
        style={box}
      >
        <FieldValue
          text={text}
          placeholder={placeholder}
          icon={mode === "date" ? "calendar-outline" : "time-outline"}
        />
      </TimePicker>
    </Field>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingHorizontal: space.gutter, gap: space.small },
  picker: { alignItems: "center" },
});
