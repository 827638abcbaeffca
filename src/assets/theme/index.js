import { createContext, useContext } from "react";
import { Dimensions, StyleSheet } from "react-native";
import { light } from "./palettes";

export const space = {
  tiny: 4,
  small: 8,
  medium: 12,
  gutter: 16,
  section: 20,
  large: 32,
};
export const radius = {
  tile: 10,
  field: 12,
  track: 14,
  card: 16,
  bubble: 18,
  dialog: 20,
  hero: 28,
  round: 999,
};
export const size = {
  target: 44,
  control: 48,
  tile: 40,
  icon: 24,
  column: 640,
  browserColumn: 480,
};
export const spring = { damping: 20, stiffness: 220, mass: 0.8 };

const type = (fontSize, bold = false) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.5),
  bold,
});

export const typeScale = {
  display: type(26, true),
  large: type(20, true),
  header: type(17, true),
  input: type(16),
  section: type(15, true),
  row: type(15),
  body: type(14),
  label: type(13, true),
  meta: type(12),
  tag: type(12, true),
  tiny: type(11),
};

// Bars, and whatever else stays put over the content, grow no further, so that the content keeps its room.
export const LARGEST_BAR_TEXT = 1.3;

export const textScale = () => Dimensions.get("window").fontScale;

export const hasLargeText = () => textScale() > LARGEST_BAR_TEXT;

const IDENTITY_TONES = ["teal", "blue", "violet", "pink", "success", "warning"];

export const identityTone = (number) =>
  IDENTITY_TONES[number % IDENTITY_TONES.length];

export const PaletteContext = createContext(light);

export const usePalette = () => useContext(PaletteContext);

export function themed(describe) {
  const sheets = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette))
      sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  };
}
