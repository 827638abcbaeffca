import { dark, light } from "./palettes";

function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([light, dark])(
  "text keeps a contrast of 4.5 on each of its grounds (dark: $dark)",
  (palette) => {
    const inks = [
      "text",
      "secondary",
      "placeholder",
      "accentText",
      "danger",
      "saturday",
      "holiday",
    ];
    const pairs = [
      ...inks.flatMap((ink) =>
        ["page", "card", "filled"].map((ground) => [
          palette[ink],
          palette[ground],
        ]),
      ),
      ...Object.values(palette.tones).map(({ text, fill }) => [text, fill]),
      ...[
        palette.accentFill,
        palette.dangerFill,
        ...palette.hero.slice(0, 2),
      ].map((ground) => [palette.onFill, ground]),
      ...[palette.onStrip, palette.stripAction].map((ink) => [
        ink,
        palette.strip,
      ]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
