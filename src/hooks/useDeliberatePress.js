import { useState } from 'react';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_SLOP = 12;

let lastPress = null;

/** Drops the second half of a double tap when it lands on a control that the first half put there. */
export function useDeliberatePress(onPress) {
  const [pressBeforeMount] = useState(() => lastPress);
  return (event) => notePress(event?.nativeEvent, pressBeforeMount) && onPress();
}

/** Returns whether the press counts. */
function notePress({ pageX, pageY } = {}, suspect) {
  const time = Date.now();
  lastPress = { time, pageX, pageY };
  const repeats =
    suspect &&
    time - suspect.time < DOUBLE_TAP_MS &&
    Math.hypot(pageX - suspect.pageX, pageY - suspect.pageY) < DOUBLE_TAP_SLOP;
  return !repeats;
}
