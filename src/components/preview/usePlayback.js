import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { positionAfter } from '../../slicing/index.js';

const HEAD_START_MS = 4;

/** The `playhead` is a store of its own, so that a tick renders only what shows the position. */
export function usePlayback({ count, fps }) {
  const [playhead] = useState(() => createStore(() => 0));
  const [playing, setPlaying] = useState(true);
  const running = useIsFocused() && playing;

  useEffect(() => {
    if (!running) return undefined;
    const start = playhead.getState();
    let startedAt = null;
    let timer = requestAnimationFrame(function tick(now) {
      // The head start keeps timer jitter from repeating or dropping frames.
      startedAt ??= now - HEAD_START_MS;
      playhead.setState(positionAfter({ start, elapsedMs: now - startedAt, fps, count }));
      timer = requestAnimationFrame(tick);
    });
    return () => cancelAnimationFrame(timer);
  }, [running, fps, count, playhead]);

  function pauseAt(position) {
    setPlaying(false);
    playhead.setState((position + count) % count);
  }

  return {
    playhead,
    playing,
    pauseAt,
    toggle: () => setPlaying(!playing),
    step: (by) => pauseAt(playhead.getState() + by),
  };
}
