import { toScreen } from '../../utils/viewport.js';

// In points. Handles closer than this cannot be told apart by a finger, and would hide the cell.
const LEAST_APART = 44;
const REACH = 24;

export function showsHandles(rect) {
  'worklet';
  return Math.hypot(rect.width, rect.height) >= LEAST_APART;
}

/**
 * What a finger that lands on `point` of the area would drag. A target of `{ bounds }` has the handles
 * 'start' and 'end', and if `movable` a 'body'. One of `{ anywhere }` is gripped by its 'area'.
 */
export function gripAt(target, view, area, point) {
  'worklet';
  if (!target) return null;
  if (target.anywhere) return 'area';
  const rect = toScreen(view, target.bounds);
  if (!showsHandles(rect)) return null;

  const [x, y] = [point.x - rect.x, point.y - rect.y];
  const toStart = Math.hypot(x, y);
  const toEnd = Math.hypot(x - rect.width, y - rect.height);
  // With no edge of it in sight, a drag is meant for the canvas.
  const fillsArea =
    Math.max(rect.x, rect.y) < 0 &&
    Math.min(rect.x + rect.width - area.width, rect.y + rect.height - area.height) > 0;
  const onBody =
    target.movable && !fillsArea && x >= 0 && x <= rect.width && y >= 0 && y <= rect.height;
  // The middle of a small frame is left for moving it.
  const reach = onBody ? Math.min(REACH, Math.hypot(rect.width, rect.height) / 4) : REACH;

  if (Math.min(toStart, toEnd) <= reach) return toStart < toEnd ? 'start' : 'end';
  return onBody ? 'body' : null;
}

/** How far a drag has gone, as [x, y] in whole pixels of the sheet. */
export const shiftOf = ({ from, to }) => [Math.round(to.x - from.x), Math.round(to.y - from.y)];

/** Where a drag of a handle puts that corner's two edges. */
export function draggedEdges(bounds, drag) {
  const [dx, dy] = shiftOf(drag);
  return drag.grip === 'start'
    ? { left: bounds.left + dx, top: bounds.top + dy }
    : { right: bounds.right + dx, bottom: bounds.bottom + dy };
}
