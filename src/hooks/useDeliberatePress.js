import { useEffectEvent, useId, useLayoutEffect, useRef } from 'react';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_SLOP = 20;

// The latest run of quick taps on one spot. It belongs to the first control that it presses.
let run = null;
const beforeAnyPress = new Set();

const onRun = ({ pageX, pageY } = {}) =>
  run !== null && Math.hypot(pageX - run.pageX, pageY - run.pageY) < DOUBLE_TAP_SLOP;

/** The root view shows this every touch. Times are the touches' own: handlers may run late. */
export function noteTouch({ nativeEvent: touch }) {
  const { pageX, pageY, timestamp } = touch;
  const repeats = onRun(touch) && timestamp - run.timestamp < DOUBLE_TAP_MS;
  if (!repeats) run = { pageX, pageY, timestamp };
  return false;
}

/** For taps that no control takes: whether the latest touch only repeats a press of one. */
export const repeatsPress = () => Boolean(run?.owner);

/**
 * Drops a press that was meant for something else: the rest of a double tap that began on another
 * control, or a tap that began before this one was there and enabled. Controls with one `family`
 * count as one.
 */
export function useDeliberatePress({ onPress, disabled, family }) {
  const id = useId();
  const runBeforeReady = useRef(null);
  useLayoutEffect(() => {
    runBeforeReady.current = run;
  }, [disabled]);

  return (event) => {
    if (!claim(event?.nativeEvent, family ?? id, runBeforeReady.current)) return;
    beforeAnyPress.forEach((prepare) => prepare(family));
    onPress();
  };
}

/**
 * The same for a control that the system works without a press. A View around it calls `begin()` as
 * a touch lands. It asks `isStray()` before acting, and calls `end()` once the touch has had its effect.
 */
export function useStrayTouch() {
  const stray = useRef(false);
  return {
    begin: () => void (stray.current = repeatsPress()),
    isStray: () => stray.current,
    end: () => void (stray.current = false),
  };
}

/** The props of a View around a field. It takes a stray touch, and undoes a focus that comes anyway. */
export function useDeliberateFocus() {
  const touch = useStrayTouch();
  return {
    onStartShouldSetResponderCapture() {
      touch.begin();
      return touch.isStray();
    },
    onFocus({ target }) {
      if (touch.isStray()) target.blur();
      touch.end();
    },
  };
}

/** A phone leaves a field focused through a press. `callback` gets the control's `family`. */
export function useBeforeAnyPress(callback) {
  const call = useEffectEvent(callback);
  useLayoutEffect(() => {
    const prepare = (family) => call(family);
    beforeAnyPress.add(prepare);
    return () => void beforeAnyPress.delete(prepare);
  }, []);
}

function claim(press, control, barredRun) {
  if (!onRun(press)) return true;
  run.owner ??= control;
  return run.owner === control && run !== barredRun;
}
