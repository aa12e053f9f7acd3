import { PaintStyle, Skia } from '@shopify/react-native-skia';
import { cellBounds } from '../../slicing/index.js';
import { clamp } from '../../utils/clamp.js';
import { toScreen } from '../../utils/viewport.js';

export const INDEX_FONT_SIZE = 9;

const DIGIT_WIDTH = INDEX_FONT_SIZE * 0.6;
const TAG_HEIGHT = 12;
const ROOM_FOR_INDEX = 36;

function drawIndex(canvas, paint, font, index, rect, colors) {
  'worklet';
  if (rect.width < ROOM_FOR_INDEX || rect.height < ROOM_FOR_INDEX) return;
  const text = String(index);
  const width = text.length * DIGIT_WIDTH + 5;
  paint.setColor(colors.ground);
  canvas.drawRect({ x: rect.x, y: rect.y, width, height: TAG_HEIGHT }, paint);
  paint.setColor(colors.text);
  canvas.drawText(text, rect.x + 2.5, rect.y + TAG_HEIGHT - 2.5, paint, font);
}

/** The first and last cell along one axis that the screen shows. */
function visibleSpan(offset, room, zoom, margin, pitch, count) {
  'worklet';
  const cellAt = (screen) => Math.floor(((screen - offset) / zoom - margin) / pitch);
  return { first: clamp(cellAt(0), 0, count - 1), last: clamp(cellAt(room), 0, count - 1) };
}

export function drawIndexes(canvas, paint, font, view, area, layout, inks) {
  'worklet';
  const { grid, edited } = layout;
  const { x, y, zoom } = view;
  if (grid.rows * grid.cols === 1) return;
  if (Math.min(grid.frameW, grid.frameH) * zoom < ROOM_FOR_INDEX) return;

  const pitchX = grid.frameW + grid.spacingX;
  const pitchY = grid.frameH + grid.spacingY;
  const cols = visibleSpan(x, area.width, zoom, grid.marginL, pitchX, grid.cols);
  const rows = visibleSpan(y, area.height, zoom, grid.marginT, pitchY, grid.rows);
  const colors = { ground: Skia.Color(inks.tag), text: Skia.Color(inks.onTag) };
  for (let row = rows.first; row <= rows.last; row++) {
    for (let col = cols.first; col <= cols.last; col++) {
      const index = row * grid.cols + col;
      const rect = toScreen(view, edited[index] ?? cellBounds(grid, index));
      drawIndex(canvas, paint, font, index, rect, colors);
    }
  }
}

/** A dot in the corner marks a frame whose bounds were set by hand. */
export function drawEditedMark(canvas, paint, rect, inks) {
  'worklet';
  const radius = clamp(Math.min(rect.width, rect.height) / 5, 2, 5);
  const x = rect.x + rect.width - radius * 1.8;
  const y = rect.y + radius * 1.8;
  paint.setColor(Skia.Color(inks.onHighlight));
  canvas.drawCircle(x, y, radius, paint);
  paint.setColor(Skia.Color(inks.edited));
  canvas.drawCircle(x, y, radius * 0.7, paint);
}

export function drawSelection(canvas, paint, font, index, rect, inks) {
  'worklet';
  const colors = { ground: Skia.Color(inks.highlight), text: Skia.Color(inks.onHighlight) };
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(4.5);
  paint.setColor(colors.text);
  canvas.drawRect(rect, paint);
  paint.setStrokeWidth(2.5);
  paint.setColor(colors.ground);
  canvas.drawRect(rect, paint);
  paint.setStyle(PaintStyle.Fill);
  if (font) drawIndex(canvas, paint, font, index, rect, colors);
}
