import { MAX_ZOOM, MIN_ZOOM } from '../constants/limits.js';
import { clamp } from './clamp.js';

// A view is { x, y, zoom }: where the content's corner lies in the area, and its scale.

const PADDING = 16;
const CHIP_ROOM = 60;
const ROOMY_HEIGHT = 280;
const ALWAYS_IN_SIGHT = 48;

/** The part of the area that fitted content may fill. A roomy area keeps clear of the zoom chip. */
function innerArea(area) {
  'worklet';
  const top = area.height >= ROOMY_HEIGHT ? CHIP_ROOM : PADDING;
  return {
    x: PADDING,
    y: top,
    width: Math.max(1, area.width - 2 * PADDING),
    height: Math.max(1, area.height - top - PADDING),
  };
}

export function fitView(content, area) {
  'worklet';
  const inner = innerArea(area);
  const zoom = Math.min(inner.width / content.width, inner.height / content.height, MAX_ZOOM);
  return {
    zoom,
    x: Math.round(inner.x + (inner.width - content.width * zoom) / 2),
    y: Math.round(inner.y + (inner.height - content.height * zoom) / 2),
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
