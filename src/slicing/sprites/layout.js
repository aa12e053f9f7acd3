import { clamp } from '../../utils/clamp.js';
import { median } from '../art/statistics.js';
import { AXES } from '../axes.js';
import { cellBounds, cellCount, measureGrid, resolveGrid } from '../grid.js';
import { sameBounds } from '../layout.js';
import { runsOf } from '../runs.js';
import { spreadOf } from '../suggest/numbers.js';
import { around, sharedArea } from '../../utils/bounds.js';
import { frameEach, paddingFor, roomFor } from './frames.js';
import { byRow } from './rows.js';

/** How far a sprite may wander in its frame while a row plays, as a share of the frame's width. */
export const STEADY = 0.03;
// A lone row has no pitch to give its height, and a glow may fade out far from its sprite.
const ROOMY = 5;
const PLACES = ['col', 'row'];

/** How far the sprites wander in frames `pitch` apart, in the row where they wander most. */
const slideAt = (sprites, pitch) =>
  Math.max(
    ...byRow(sprites).map((row) => spreadOf(row.map(({ centre, col }) => centre[0] - col * pitch))),
  );

/** The whole pitches that the sprites' centres suggest, likeliest first. */
function pitchesOf(sprites, way) {
  const place = PLACES[way];
  const lines = way === 0 ? byRow(sprites) : [sprites];
  const steps = lines
    .map((line) => [line[0], line[line.length - 1]])
    .filter(([first, last]) => last[place] > first[place])
    .map(([first, last]) => (last.centre[way] - first.centre[way]) / (last[place] - first[place]));
  const usual = Math.round(median(steps));
  return [0, -1, 1, -2, 2, -3, 3].map((off) => usual + off);
}

/** One axis of a grid that holds each sprite: with frames that meet, or else just large enough. */
function fitAxis(sprites, area, count, way, isTight) {
  const axis = AXES[way];
  const padding = paddingFor(sprites) * (count === 1 && !isTight ? ROOMY : 1);
  for (const pitch of count > 1 ? pitchesOf(sprites, way) : [0]) {
    const inFirstCell = (read) =>
      sprites.map((sprite) => read(sprite) - sprite[PLACES[way]] * pitch);
    const low = Math.min(...inFirstCell((sprite) => sprite[axis.start]));
    const high = Math.max(...inFirstCell((sprite) => sprite[axis.end]));
    const [first, last] = [area[axis.start], area[axis.end] - (count - 1) * pitch];
    const tight = Math.min(high + padding, last) - Math.max(low - padding, first);
    const size =
      count === 1 ? tight : Math.min(pitch, isTight || pitch > last - first ? tight : pitch);
    if (!(low >= first && high <= last && size >= high - low)) continue;
    if (way === 0 && slideAt(sprites, pitch) > STEADY * size) continue;

    const centred = Math.round(median(inFirstCell(({ centre }) => centre[way])) - size / 2);
    const start = clamp(centred, Math.max(first, high - size), Math.min(low, last - size));
    return { start, end: start + (count - 1) * pitch + size, spacing: Math.max(0, pitch - size) };
  }
  return null;
}

function gridOver(sheet, counts, spans) {
  const spec = { mode: 'count' };
  AXES.forEach((axis, way) => {
    spec[axis.count] = counts[way];
    spec[axis.before] = spans[way].start;
    spec[axis.after] = sheet[axis.extent] - spans[way].end;
    spec[axis.spacing] = spans[way].spacing;
  });
  return measureGrid(sheet, spec).problem ? null : resolveGrid(sheet, spec);
}

/**
 * A layout of `counts` columns and rows for sprites in reading order: a uniform grid if one holds
 * each of them steadily, or else bounds for each. Spare cells are excluded. Null if it has too many.
 */
export async function layoutFor(sheet, { sprites, area, obstacles }, counts, pace) {
  const indexes = sprites.map(({ row, col }) => row * counts[0] + col);
  const used = new Set(indexes);
  const withGrid = (grid, edited) => ({
    grid,
    excluded: runsOf([...Array(cellCount(grid)).keys()].filter((index) => !used.has(index))),
    edited,
  });

  const art = around(sprites);
  const room = roomFor(
    art,
    area,
    obstacles.filter((box) => sharedArea(box, art) === 0),
    0,
  );
  for (const isTight of [false, true]) {
    await pace();
    const spans = counts.map((count, way) => fitAxis(sprites, room, count, way, isTight));
    const grid = spans.every(Boolean) && gridOver(sheet, counts, spans);
    const isClear = (index) =>
      obstacles.every((box) => sharedArea(box, cellBounds(grid, index)) === 0);
    if (grid && indexes.every(isClear)) return withGrid(grid, {});
  }

  const frames = await frameEach(sprites, area, obstacles, pace);
  const all = around(frames);
  const grid = gridOver(
    sheet,
    counts,
    AXES.map(({ start, end }) => ({ start: all[start], end: all[end], spacing: 0 })),
  );
  if (!grid) return null;
  const edits = frames.map((frame, at) => [indexes[at], frame]);
  return withGrid(
    grid,
    Object.fromEntries(
      edits.filter(([index, frame]) => !sameBounds(frame, cellBounds(grid, index))),
    ),
  );
}
