import { View } from "react-native";

const COVER = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  opacity: 0,
  cursor: "pointer",
};

export function TimePicker({ mode, value, onChange, label, style, children }) {
  return (
    <View style={style} dataSet={{ focusRing: true }}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ""}
        max={mode === "date" ? "9999-12-31" : undefined}
        style={COVER}
        onClick={(event) => event.target.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
      />
    </View>
  );
}
