import { PaintStyle, Skia } from '@shopify/react-native-skia';
import { boundsAt, cellBounds, cellCount, editedFrames, runFlags } from '../../slicing/index.js';
import { clamp } from '../../utils/clamp.js';
import { toScreen } from '../../utils/viewport.js';

// What is written on frames where there is room: numbers, dots and the names of animations.

export const TAG_FONT_SIZE = 9;

const LETTER_WIDTH = TAG_FONT_SIZE * 0.6;
const TAG = { height: 12, inset: 2.5 };
const ROOM_FOR_INDEX = 36;
const ROOM_FOR_NAME = 14;
const LEAST_LETTERS = 3;

function drawTag(canvas, paint, font, text, corner, colors) {
  'worklet';
  const width = text.length * LETTER_WIDTH + 2 * TAG.inset;
  paint.setColor(colors.ground);
  canvas.drawRect({ x: corner.x, y: corner.y, width, height: TAG.height }, paint);
  paint.setColor(colors.text);
  canvas.drawText(text, corner.x + TAG.inset, corner.y + TAG.height - TAG.inset, paint, font);
}

function hasRoom(rect) {
  'worklet';
  return Math.min(rect.width, rect.height) >= ROOM_FOR_INDEX;
}

/** The first and last cell along one axis that the screen shows, and one more for a frame that strays. */
function visibleSpan(offset, room, zoom, margin, pitch, count) {
  'worklet';
  const cellAt = (screen) => Math.floor(((screen - offset) / zoom - margin) / pitch);
  return { first: clamp(cellAt(0) - 1, 0, count - 1), last: clamp(cellAt(room) + 1, 0, count - 1) };
}

function drawDot(canvas, paint, rect, colors) {
  'worklet';
  const radius = clamp(Math.min(rect.width, rect.height) / 10, 2, 5);
  const [x, y] = [rect.x + rect.width - radius * 1.8, rect.y + radius * 1.8];
  paint.setColor(colors.ground);
  canvas.drawCircle(x, y, radius, paint);
  paint.setColor(colors.dot);
  canvas.drawCircle(x, y, radius * 0.7, paint);
}

/** Typed arrays, which reach the UI thread in one copy. Each edited frame has four `edges`. */
export function packFrames(layout) {
  const count = cellCount(layout.grid);
  const { indexes, bounds } = editedFrames(layout);
  const edges = new Uint16Array(indexes.length > 0 ? count * 4 : 4);
  bounds.forEach(({ left, top, right, bottom }, place) => {
    const at = indexes[place] * 4;
    edges[at] = left;
    edges[at + 1] = top;
    edges[at + 2] = right;
    edges[at + 3] = bottom;
  });
  return { edges, excluded: runFlags(layout.excluded, count) };
}

function unpack(edges, index) {
  'worklet';
  const at = index * 4;
  if (!edges[at + 2]) return null;
  return { left: edges[at], top: edges[at + 1], right: edges[at + 2], bottom: edges[at + 3] };
}

/** Numbers the included frames in view, and gives a dot to those whose bounds were edited. */
export function drawIndexes(canvas, paint, font, view, area, grid, packed, inks) {
  'worklet';
  const { x, y, zoom } = view;
  if (grid.rows * grid.cols === 1 || !hasRoom(toScreen(view, cellBounds(grid, 0)))) return;

  const pitchX = grid.frameW + grid.spacingX;
  const pitchY = grid.frameH + grid.spacingY;
  const cols = visibleSpan(x, area.width, zoom, grid.marginL, pitchX, grid.cols);
  const rows = visibleSpan(y, area.height, zoom, grid.marginT, pitchY, grid.rows);
  const colors = {
    ground: Skia.Color(inks.tag),
    text: Skia.Color(inks.onTag),
    dot: Skia.Color(`rgb(${inks.editedLine})`),
  };
  for (let row = rows.first; row <= rows.last; row++) {
    for (let col = cols.first; col <= cols.last; col++) {
      const index = row * grid.cols + col;
      const edited = unpack(packed.edges, index);
      const rect = toScreen(view, edited ?? cellBounds(grid, index));
      if (!hasRoom(rect)) continue;
      if (!packed.excluded[index]) drawTag(canvas, paint, font, String(index), rect, colors);
      if (edited) drawDot(canvas, paint, rect, colors);
    }
  }
}

/** Each animation's name, and the bounds of the frames that it starts with in one row. */
export function animationLabels(layout) {
  const { cols } = layout.grid;
  return layout.animations.map(({ name, frames: [[first, last]] }) => {
    const rowEnd = Math.min(last, first - (first % cols) + cols - 1);
    const bounds = boundsAt(layout, first);
    const right = Math.max(bounds.right, boundsAt(layout, rowEnd).right);
    return { name, startsRow: first % cols === 0, bounds: { ...bounds, right } };
  });
}

/** A name stands beside the sheet where it can, and otherwise on its first frames, cut to fit. */
export function drawLabels(canvas, paint, font, view, area, labels, inks) {
  'worklet';
  const colors = { ground: Skia.Color(inks.label), text: Skia.Color(inks.onLabel) };
  for (const { name, startsRow, bounds } of labels) {
    const { x, y, width, height } = toScreen(view, bounds);
    if (height < ROOM_FOR_NAME || y > area.height || y + height < 0 || x > area.width) continue;

    const besideAt = view.x - name.length * LETTER_WIDTH - 4 * TAG.inset;
    const left = Math.max(x, 0);
    const letters = Math.floor((x + width - left - 2 * TAG.inset) / LETTER_WIDTH);
    if (startsRow && besideAt >= 0) {
      drawTag(canvas, paint, font, name, { x: besideAt, y: y + (height - TAG.height) / 2 }, colors);
    } else if (letters >= Math.min(name.length, LEAST_LETTERS + 1)) {
      const start = Array.from(name).slice(0, letters - 1);
      const text = name.length > letters ? `${start.join('')}…` : name;
      drawTag(canvas, paint, font, text, { x: left, y: y + height - TAG.height }, colors);
    }
  }
}

/** A yellow line with a dark rim, which shows on any art. */
function drawHighlight(canvas, paint, rect, width, inks) {
  'worklet';
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width * 1.8);
  paint.setColor(Skia.Color(inks.onHighlight));
  canvas.drawRect(rect, paint);
  paint.setStrokeWidth(width);
  paint.setColor(Skia.Color(inks.highlight));
  canvas.drawRect(rect, paint);
  paint.setStyle(PaintStyle.Fill);
}

export function drawMarquee(canvas, paint, rect, inks) {
  'worklet';
  paint.setColor(Skia.Color(inks.pickedWash));
  canvas.drawRect(rect, paint);
  drawHighlight(canvas, paint, rect, 1, inks);
}

export function drawSelection(canvas, paint, font, tag, rect, inks) {
  'worklet';
  const roomy = hasRoom(rect);
  // The line of a small frame lies outside it, and leaves its art in sight.
  const rim = roomy ? 0 : 2;
  const { x, y, width, height } = rect;
  const outline = { x: x - rim, y: y - rim, width: width + 2 * rim, height: height + 2 * rim };
  drawHighlight(canvas, paint, outline, roomy ? 2.5 : 2, inks);
  const colors = { ground: Skia.Color(inks.highlight), text: Skia.Color(inks.onHighlight) };
  if (font && roomy) drawTag(canvas, paint, font, tag, rect, colors);
}
