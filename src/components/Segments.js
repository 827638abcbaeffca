import { View } from "react-native";
import { LARGEST_BAR_TEXT, radius, size, space, themed } from "../assets/theme";
import { SlidingThumb } from "./SlidingThumb";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

// Options are {value, title, count?}. As a form's field, pass role="radio".
export function Segments({
  options,
  value,
  onChange,
  label,
  role = "tab",
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View
        role={role === "tab" ? "tablist" : "radiogroup"}
        aria-label={label}
        style={styles.slots}
      >
        <SlidingThumb
          index={options.findIndex((option) => option.value === value)}
          count={options.length}
          style={styles.thumb}
        />
        {options.map((option) => {
          const chosen = option.value === value;
          const state = {
            [role === "tab" ? "aria-selected" : "aria-checked"]: chosen,
          };
          return (
            <Tappable
              key={option.value}
              role={role}
              {...state}
              onPress={() => onChange(option.value)}
              style={styles.slot}
            >
              <Text
                type="label"
                center
                maxFontSizeMultiplier={LARGEST_BAR_TEXT}
                color={chosen ? "text" : "secondary"}
              >
                {option.title}
                {option.count > 0 && (
                  <Text
                    type="label"
                    color={chosen ? "accentText" : "secondary"}
                  >{` ${option.count}`}</Text>
                )}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    padding: 2,
    borderRadius: radius.track,
    backgroundColor: palette.track,
  },
  slots: { flexDirection: "row" },
  thumb: {
    borderRadius: radius.field,
    backgroundColor: palette.raised,
    boxShadow: palette.cardShadow,
  },
  slot: {
    flex: 1,
    minHeight: size.target,
    paddingHorizontal: space.tiny,
    justifyContent: "center",
  },
}));
