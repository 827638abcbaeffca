import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform, Pressable } from "react-native";
import { usePalette } from "../assets/theme";
import { instantAt, japanDate, japanTime } from "../helpers/japanTime";

// Wraps the shown value: a tap opens the system's picker, which works in Japan time.
export function TimePicker({
  mode,
  value,
  onChange,
  label,
  language,
  style,
  children,
  renderSheet,
}) {
  const palette = usePalette();
  const today = japanDate(new Date());
  const picker = {
    mode,
    value: new Date(
      mode === "date"
        ? instantAt(value ?? today, "12:00")
        : instantAt(today, value ?? "09:00"),
    ),
    timeZoneName: "Asia/Tokyo",
    onValueChange: (event, picked) =>
      onChange((mode === "date" ? japanDate : japanTime)(picked)),
  };
  const trigger = (open) => (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value ?? undefined}
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: palette.pressed },
      ]}
      onPress={open}
    >
      {children}
    </Pressable>
  );
  if (Platform.OS === "android")
    return trigger(() =>
      DateTimePickerAndroid.open({ ...picker, is24Hour: true }),
    );
  return renderSheet({
    trigger,
    // The wheel reports only changes, so Done must also accept the value that it starts on.
    accept: () => picker.onValueChange(null, picker.value),
    picker: (
      <DateTimePicker
        {...picker}
        display={mode === "date" ? "inline" : "spinner"}
        accentColor={palette.accentText}
        locale={language === "ja" ? "ja-JP" : "en-GB"}
      />
    ),
  });
}
