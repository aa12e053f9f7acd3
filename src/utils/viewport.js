import { MAX_ZOOM, MIN_ZOOM } from '../constants/limits.js';
import { clamp } from './clamp.js';

// A view is { x, y, zoom }: where the content's corner lies in the area, and its scale.

const PADDING = 16;
const CHIPS = { width: 104, height: 60 };
const ALWAYS_IN_SIGHT = 48;

/** In an area lower than this, the canvas's chips stand at its right side, and not along its top. */
export const LOW_AREA = 280;

/** The part of the area that no chip covers. */
function innerArea(area) {
  'worklet';
  const low = area.height < LOW_AREA;
  const top = low ? PADDING : CHIPS.height;
  return {
    x: PADDING,
    y: top,
    width: Math.max(1, area.width - PADDING - (low ? CHIPS.width : PADDING)),
    height: Math.max(1, area.height - top - PADDING),
  };
}

export function fitView(content, area) {
  'worklet';
  const inner = innerArea(area);
  const zoom = Math.min(inner.width / content.width, inner.height / content.height, MAX_ZOOM);
  const width = content.width * zoom;
  const height = content.height * zoom;
  return {
    zoom,
    x: Math.round(Math.min((area.width - width) / 2, inner.x + inner.width - width)),
    y: Math.round(Math.max((area.height - height) / 2, inner.y)),
  };
}

function inSight(offset, length, room) {
  'worklet';
  const kept = Math.min(ALWAYS_IN_SIGHT, length, room);
  return clamp(offset, kept - length, room - kept);
}

export function panView(view, dx, dy, content, area) {
  'worklet';
  return {
    zoom: view.zoom,
    x: inSight(view.x + dx, content.width * view.zoom, area.width),
    y: inSight(view.y + dy, content.height * view.zoom, area.height),
  };
}

/** Zooms so that what lies under `focus` stays there. */
export function zoomView(view, factor, focus, content, area) {
  'worklet';
  const least = Math.min(MIN_ZOOM, fitView(content, area).zoom);
  const zoom = clamp(view.zoom * factor, least, MAX_ZOOM);
  const growth = zoom / view.zoom - 1;
  const zoomed = { x: view.x, y: view.y, zoom };
  return panView(zoomed, (view.x - focus.x) * growth, (view.y - focus.y) * growth, content, area);
}

/** Bounds in the content, as a rectangle in the area. */
export function toScreen(view, bounds) {
  'worklet';
  return {
    x: view.x + bounds.left * view.zoom,
    y: view.y + bounds.top * view.zoom,
    width: (bounds.right - bounds.left) * view.zoom,
    height: (bounds.bottom - bounds.top) * view.zoom,
  };
}

/** Moves, and if need be zooms out, just enough to show `bounds` whole. */
export function revealView(view, bounds, area) {
  const size = { width: bounds.right - bounds.left, height: bounds.bottom - bounds.top };
  const zoom = Math.min(view.zoom, fitView(size, area).zoom);
  const rect = toScreen({ ...view, zoom }, bounds);
  const inner = innerArea(area);
  const shift = (at, extent) =>
    clamp(rect[at], inner[at], inner[at] + inner[extent] - rect[extent]) - rect[at];
  return { zoom, x: view.x + shift('x', 'width'), y: view.y + shift('y', 'height') };
}
