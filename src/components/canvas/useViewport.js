import { useLayoutEffect, useMemo, useRef } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { fitView, isInView, panView, revealView, zoomView } from '../../utils/viewport.js';

const EASE = { duration: 240, easing: Easing.out(Easing.cubic) };
const NO_AREA = { width: 0, height: 0 };
const NO_VIEW = { x: 0, y: 0, zoom: 0 };

/**
 * Zoom and pan for content of the given size, kept on the UI thread. Until the user moves it, the view
 * follows an aim, `(content, area) => view`, as when a panel takes some of the area.
 * `keptBounds()` names what should stay in view through resizing and the zoom buttons.
 */
export function useViewport({ width, height, wholeZoom = false, firstAim = fitView, keptBounds }) {
  const view = useSharedValue(NO_VIEW);
  const area = useSharedValue(NO_AREA);
  const touched = useSharedValue(false);
  // A shared value that was just set from here still reads as the old one, or as a step of its easing.
  const latest = useRef({ aim: firstAim, goal: NO_VIEW, area: NO_AREA, easesUntil: 0 });
  const kept = useStableCallback(() => keptBounds?.());

  const viewport = useMemo(() => {
    const content = { width, height, wholeZoom };

    const aim = () => (touched.get() ? null : latest.current.aim);
    const goal = () => (touched.get() ? view.get() : latest.current.goal);

    function go(nextAim, next, eased) {
      const easesUntil = eased ? Date.now() + EASE.duration : 0;
      Object.assign(latest.current, { aim: nextAim, goal: next, easesUntil });
      touched.set(false);
      if (latest.current.area !== NO_AREA) view.set(eased ? withTiming(next, EASE) : next);
    }

    const follow = (nextAim, eased) => go(nextAim, nextAim(content, latest.current.area), eased);
    const reveal = (bounds) => go(null, revealView(goal(), bounds, latest.current.area), true);

    /** The kept bounds, unless the user has already moved away from them. */
    const watched = () => (kept() && isInView(goal(), kept(), latest.current.area) ? kept() : null);

    return {
      content,
      view,
      area,
      touched,
      aim,
      follow,
      reveal,
      fit: (eased) => follow(fitView, eased),

      /** The view once it has come to rest, and the area. */
      resting: () => ({ view: goal(), area: latest.current.area }),

      /** An aim that leads back to the present view. */
      bookmark() {
        const here = goal();
        return aim() ?? ((_, size) => panView(here, 0, 0, content, size));
      },

      resize(size) {
        const { area: old, easesUntil } = latest.current;
        const bounds = watched();
        latest.current.area = size;
        area.set(size);
        const [dx, dy] = ['width', 'height'].map((side) => (size[side] - old[side]) / 2);
        const next = aim()?.(content, size) ?? panView(goal(), dx, dy, content, size);
        const lost = bounds && !isInView(next, bounds, size);
        go(aim(), lost ? revealView(next, bounds, size) : next, Date.now() < easesUntil);
      },

      zoomBy(factor) {
        const size = latest.current.area;
        const centre = { x: size.width / 2, y: size.height / 2 };
        const next = zoomView(goal(), factor, centre, content, size);
        go(null, watched() ? revealView(next, watched(), size) : next);
      },

      /** Unlike `reveal`, it leaves bounds that are partly in view where they are. */
      bringIn(bounds) {
        if (!isInView(goal(), bounds, latest.current.area)) reveal(bounds);
      },
    };
  }, [width, height, wholeZoom, view, area, touched, kept]);

  useLayoutEffect(() => viewport.follow(viewport.aim() ?? fitView), [viewport]);

  return viewport;
}
