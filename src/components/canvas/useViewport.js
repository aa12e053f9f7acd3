import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitView, panView, revealView, zoomView } from '../../utils/viewport.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';

const TAP_SLOP = 10;

/**
 * Zoom and pan for content of the given size, kept on the UI thread. `onTap` gets a point of the
 * content. `keptBounds()` names what should stay in view through resizing and the zoom buttons.
 */
export function useViewport({ width, height, onTap, keptBounds }) {
  const view = useSharedValue({ x: 0, y: 0, zoom: 0 });
  const area = useSharedValue({ width: 0, height: 0 });
  // Until the user moves it, the view follows the area, as when a panel opens.
  const fitted = useSharedValue(true);
  const fingers = useSharedValue({ x: 0, y: 0 });
  const tapped = useStableCallback((point) => onTap?.(point));
  const kept = useStableCallback(() => keptBounds?.());

  return useMemo(() => {
    const content = { width, height };

    const moveTo = (next) => {
      'worklet';
      fitted.set(false);
      view.set(next);
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        'worklet';
        moveTo(panView(view.get(), event.changeX, event.changeY, content, area.get()));
      });

    // The pinch's own focal point is measured from a different corner on each platform.
    const pinch = Gesture.Pinch()
      .onTouchesMove(({ allTouches: [first, second] }) => {
        'worklet';
        if (second) fingers.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange((event) => {
        'worklet';
        // The pinch goes on after one finger is lifted.
        if (event.numberOfPointers < 2) return;
        moveTo(zoomView(view.get(), event.scaleChange, fingers.get(), content, area.get()));
      });

    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .onEnd((event, succeeded) => {
        'worklet';
        const { x, y, zoom } = view.get();
        if (succeeded) scheduleOnRN(tapped, { x: (event.x - x) / zoom, y: (event.y - y) / zoom });
      });

    function resized(next) {
      if (fitted.get()) return fitView(content, next);
      const [dx, dy] = ['width', 'height'].map((side) => (next[side] - area.get()[side]) / 2);
      const centred = panView(view.get(), dx, dy, content, next);
      return kept() ? revealView(centred, kept(), next) : centred;
    }

    return {
      view,
      area,
      gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),

      resize(next) {
        view.set(resized(next));
        area.set(next);
      },

      fit() {
        fitted.set(true);
        view.set(fitView(content, area.get()));
      },

      zoomBy(factor) {
        const size = area.get();
        const centre = { x: size.width / 2, y: size.height / 2 };
        const zoomed = zoomView(view.get(), factor, centre, content, size);
        const revealed = kept() && revealView(zoomed, kept(), size);
        moveTo(revealed?.zoom === zoomed.zoom ? revealed : zoomed);
      },

      reveal(bounds) {
        if (!fitted.get()) view.set(revealView(view.get(), bounds, area.get()));
      },
    };
  }, [width, height, view, area, fitted, fingers, tapped, kept]);
}
