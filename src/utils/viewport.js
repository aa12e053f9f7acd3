import { MAX_ZOOM, MIN_ZOOM } from '../constants/limits.js';
import { clamp } from './clamp.js';

// A view is { x, y, zoom }: where the content's corner lies in the area, and its scale.

const PADDING = 16;
const CHIPS = { width: 120, height: 60 };
const ALWAYS_IN_SIGHT = 48;

// In points: the sizes under which a cell and a strip cannot be made out, and those to show instead.
// A grid is judged by its far edges too, so it is shown whole for longer.
const LEAST_TO_EDIT = { cell: 14, strip: 36 };
const LEAST_TO_JUDGE = { cell: 8, strip: 18 };
const AMPLE = { cell: 28, strip: 72 };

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

/** With `content.wholeZoom`, small content is shown at a whole multiple of its size. */
export function fitZoom(content, area) {
  'worklet';
  const inner = innerArea(area);
  const zoom = Math.min(inner.width / content.width, inner.height / content.height, MAX_ZOOM);
  return content.wholeZoom && zoom > 1 ? Math.floor(zoom) : zoom;
}

/** Centres the content as far as the chips allow. Where it is too large, its start is shown. */
function placeView(content, area, zoom) {
  const inner = innerArea(area);
  const offset = (at, extent) => {
    const length = content[extent] * zoom;
    const centred = Math.min((area[extent] - length) / 2, inner[at] + inner[extent] - length);
    return Math.round(Math.max(centred, inner[at]));
  };
  return { zoom, x: offset('x', 'width'), y: offset('y', 'height') };
}

export const fitView = (content, area) => placeView(content, area, fitZoom(content, area));

/** The whole content, unless that makes a strip too thin or its cells too small to make out. */
export function readableView(content, area, cellSide, judging) {
  const thickness = Math.min(content.width, content.height);
  const zoomFor = ({ cell, strip }) => Math.max(cell / cellSide, strip / thickness);
  const least = zoomFor(judging ? LEAST_TO_JUDGE : LEAST_TO_EDIT);
  const fit = fitZoom(content, area);
  if (fit >= least) return fitView(content, area);

  // Content that fits across has to be moved only up and down.
  const across = innerArea(area).width / content.width;
  const zoom = Math.min(zoomFor(AMPLE), across >= least ? across : Infinity);
  return placeView(content, area, clamp(zoom, fit, MAX_ZOOM));
}

const sizeOf = (bounds, times) => ({
  width: (bounds.right - bounds.left) * times,
  height: (bounds.bottom - bounds.top) * times,
});

/** Shows `bounds` amid `span` times their size of the content, and no more of its outside than it must. */
export function closeView(content, area, bounds, span) {
  const zoom = Math.max(fitZoom(sizeOf(bounds, span), area), fitZoom(content, area));
  const inner = innerArea(area);
  const placed = placeView(content, area, zoom);
  const offset = (at, extent, middle) => {
    const overflow = content[extent] * zoom - inner[extent];
    if (overflow < 1) return placed[at];
    return Math.round(inner[at] - clamp(middle * zoom - inner[extent] / 2, 0, overflow));
  };
  return {
    zoom,
    x: offset('x', 'width', (bounds.left + bounds.right) / 2),
    y: offset('y', 'height', (bounds.top + bounds.bottom) / 2),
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
  const least = Math.min(MIN_ZOOM, fitZoom(content, area));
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

/** A point of the area, as a point of the content. */
export function toContent(view, point) {
  'worklet';
  return { x: (point.x - view.x) / view.zoom, y: (point.y - view.y) / view.zoom };
}

/** Whether enough of `bounds` is in the area to be noticed. */
export function isInView(view, bounds, area) {
  const rect = toScreen(view, bounds);
  const shows = (at, extent) =>
    Math.min(rect[at] + rect[extent], area[extent]) - Math.max(rect[at], 0) >=
    Math.min(PADDING, rect[extent] / 2);
  return shows('x', 'width') && shows('y', 'height');
}

/** Moves just enough to show `bounds` whole, or to fill the area with them if they are larger. */
export function revealView(view, bounds, area) {
  const rect = toScreen(view, bounds);
  const inner = innerArea(area);
  const shift = (at, extent) => {
    const ends = [inner[at], inner[at] + inner[extent] - rect[extent]];
    return clamp(rect[at], Math.min(...ends), Math.max(...ends)) - rect[at];
  };
  return { zoom: view.zoom, x: view.x + shift('x', 'width'), y: view.y + shift('y', 'height') };
}
