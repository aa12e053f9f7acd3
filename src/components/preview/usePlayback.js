import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';
import { stepsIn } from '../../slicing/playback.js';

const HEAD_START_MS = 4;

/**
 * While `running` and the screen is in front, calls `start()` once, and the function that it
 * returns on each display frame, with the milliseconds since. Pass a memoised `start`.
 */
export function useClock(start, running = true) {
  const ticking = useIsFocused() && running;
  useEffect(() => {
    if (!ticking) return undefined;
    const onTick = start();
    let startedAt = null;
    let timer = requestAnimationFrame(function tick(now) {
      // The head start keeps timer jitter from repeating or dropping frames.
      startedAt ??= now - HEAD_START_MS;
      timer = requestAnimationFrame(tick);
      onTick(now - startedAt);
    });
    return () => cancelAnimationFrame(timer);
  }, [ticking, start]);
}

/**
 * Plays `order`, a list of places among some frames, and starts again with each new list.
 * `state` is 'playing', 'paused' by the user, or 'ended'. The `playhead` holds `{ step, place }`,
 * and is a store of its own so that a tick renders only what shows it.
 */
export function usePlayback({ order, fps, repeats }) {
  const playhead = useMemo(() => createStore(() => ({ step: 0, place: order[0] })), [order]);
  const [stop, setStop] = useState(null);
  const state = stop?.playhead === playhead ? stop.state : 'playing';

  const moveTo = useCallback(
    (step) => step === playhead.getState().step || playhead.setState({ step, place: order[step] }),
    [playhead, order],
  );

  const start = useCallback(() => {
    const first = playhead.getState().step;
    return (elapsedMs) => {
      const step = first + stepsIn(elapsedMs, fps);
      const ended = !repeats && step >= order.length;
      moveTo(ended ? order.length - 1 : step % order.length);
      if (ended) setStop({ playhead, state: 'ended' });
    };
  }, [playhead, order, fps, repeats, moveTo]);
  useClock(start, state === 'playing');

  const pause = () => setStop({ playhead, state: 'paused' });

  return {
    playhead,
    state,
    pause,
    play() {
      if (!repeats && playhead.getState().step === order.length - 1) moveTo(0);
      setStop(null);
    },
    pauseAt(place) {
      pause();
      moveTo(order.indexOf(place));
    },
  };
}
