import { size, typeScale } from "../../assets/theme";

export const GUTTER = 28;
export const LARGEST_GRID_TEXT = 1.3;
export const TIGHT_LINE = 14;

const HOUR_HEIGHT = { day: size.target * 2, week: 56 };
const TAPPABLE_WIDTH = 56;
const LEGIBLE_WIDTH = typeScale.tiny.fontSize * 2 + 2;

// In the day view half an hour is exactly one thumb tall.
export function gridMetrics(view, width, fontScale) {
  const textScale = Math.min(Math.max(fontScale, 1), LARGEST_GRID_TEXT);
  const hourHeight = HOUR_HEIGHT[view];
  const column = (width - GUTTER) / (view === "week" ? 7 : 1);
  const lanesOf = (lane) =>
    Math.max(1, Math.floor(column / (lane * textScale)));
  return {
    compact: view === "week",
    column,
    hourHeight,
    textScale,
    heightOf: (minutes) => (minutes * hourHeight) / 60,
    shortest: Math.ceil((size.target * 60) / hourHeight),
    tappableLanes: lanesOf(TAPPABLE_WIDTH),
    legibleLanes: lanesOf(view === "week" ? LEGIBLE_WIDTH : TAPPABLE_WIDTH),
  };
}
