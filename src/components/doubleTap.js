export const DOUBLE_TAP_TIME = 400;
const DOUBLE_TAP_DISTANCE = 24;

let last = {};

// Wraps a control's onPress. The second half of a double tap lands on whatever the first half put under
// the finger, so a control that can appear there, and does something for good, takes `firstTapOnly`.
export const watchingTaps = (onPress, firstTapOnly) =>
  onPress &&
  ((event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const at = event?.timeStamp;
    const repeats =
      Math.abs(at - last.at) < DOUBLE_TAP_TIME &&
      Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DISTANCE;
    if (repeats && firstTapOnly) return;
    last = { at, x, y };
    onPress(event);
  });
