import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { panView, toContent, zoomView } from '../../utils/viewport.js';
import { gripAt } from './grips.js';

const TAP_SLOP = 10;
const TAP_REACH = 16;
const DOUBLE_TAP = { ms: 300, slop: 24 };

const NO_TOUCH = { start: { x: 0, y: 0 }, crowded: false, grip: null };

/** Notes a tap, and says if it is the second of two. Waiting for one would delay every single tap. */
function repeatsTap(lastTap, x, y) {
  'worklet';
  const [last, time] = [lastTap.get(), Date.now()];
  const repeats =
    last !== null &&
    time - last.time < DOUBLE_TAP.ms &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.slop;
  lastTap.set(repeats ? null : { x, y, time });
  return repeats;
}

/**
 * All touches on a canvas, so that no two parts of it can act on them at once. Two fingers always
 * move the view. One does too, unless it lands on a grip of `target`, a shared value (see `gripAt`).
 *
 * `onTap(point, repeated)` gets a point of the content with a finger's `reach`, and whether the tap is
 * the second of two.
 * `onDrag({ phase, grip, from, to })` hears 'start', 'move's, and then 'drop' or 'cancel'.
 */
export function useCanvasGesture(viewport, { target, onTap, onDrag }) {
  const touch = useSharedValue(NO_TOUCH);
  const between = useSharedValue({ x: 0, y: 0 });
  const lastTap = useSharedValue(null);
  const tapped = useStableCallback((point, repeated) => onTap?.(point, repeated));
  const dragged = useStableCallback(onDrag);

  return useMemo(() => {
    const { content, view, area, touched } = viewport;

    const moveTo = (next) => {
      'worklet';
      touched.set(true);
      view.set(next);
    };

    const report = (phase, finger) => {
      'worklet';
      const { grip, start, crowded } = touch.get();
      if (!grip) return;
      const [from, to] = [toContent(view.get(), start), toContent(view.get(), finger)];
      scheduleOnRN(dragged, { phase, grip, from, to });
      if (phase === 'drop' || phase === 'cancel') touch.set({ start, crowded, grip: null });
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .minDistance(TAP_SLOP)
      .onTouchesDown(({ numberOfTouches, changedTouches: [{ x, y }] }) => {
        'worklet';
        report('cancel', { x, y });
        touch.set({ start: { x, y }, crowded: numberOfTouches > 1, grip: null });
      })
      .onStart((event) => {
        'worklet';
        const { start, crowded } = touch.get();
        if (crowded || !target) return;
        touch.set({ start, crowded, grip: gripAt(target.get(), view.get(), area.get(), start) });
        report('start', event);
      })
      .onChange((event) => {
        'worklet';
        if (touch.get().grip) report('move', event);
        else moveTo(panView(view.get(), event.changeX, event.changeY, content, area.get()));
      })
      .onFinalize((event, finished) => {
        'worklet';
        report(finished ? 'drop' : 'cancel', event);
      });

    // The pinch's own focal point is measured from a different corner on each platform.
    const pinch = Gesture.Pinch()
      .onTouchesMove(({ allTouches: [first, second] }) => {
        'worklet';
        if (second) between.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange((event) => {
        'worklet';
        // The pinch goes on after one finger is lifted.
        if (event.numberOfPointers < 2) return;
        moveTo(zoomView(view.get(), event.scaleChange, between.get(), content, area.get()));
      });

    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .onEnd(({ x, y }, succeeded) => {
        'worklet';
        if (!succeeded || touch.get().crowded) return;
        const point = { ...toContent(view.get(), { x, y }), reach: TAP_REACH / view.get().zoom };
        scheduleOnRN(tapped, point, repeatsTap(lastTap, x, y));
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [viewport, target, touch, between, lastTap, tapped, dragged]);
}
