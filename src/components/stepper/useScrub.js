import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../hooks/useStableCallback.js';

const POINTS_PER_STEP = 8;

/** A sideways drag that counts up or down from the value at its start. */
export function useScrub({ value, onChange, onSettle }) {
  const start = useRef(0);
  const [scrubbing, setScrubbing] = useState(false);

  const begin = useStableCallback(() => {
    start.current = value;
    setScrubbing(true);
    Keyboard.dismiss();
  });
  const move = useStableCallback((event) => {
    onChange(start.current + Math.round(event.translationX / POINTS_PER_STEP));
  });
  const end = useStableCallback(() => {
    setScrubbing(false);
    onSettle();
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-10, 10])
        .failOffsetY([-12, 12])
        .onStart(begin)
        .onUpdate(move)
        .onEnd(end),
    [begin, move, end],
  );
  return { gesture, scrubbing };
}
