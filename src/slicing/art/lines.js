import { otherAxis, X_AXIS, Y_AXIS } from '../axes.js';
import { artBounds, artProfile, holdsArt } from './questions.js';
import { stretchesWhere } from './statistics.js';

const LEAST_SPAN = 0.75;
const LENGTH_PER_THICKNESS = 16;
const THICKEST_SHARE = 0.01;
const CLEAR_BESIDE = 0.6;
const UNEVENNESS = 0.1;

/** Thin, unbroken strokes that cut `axis` and cross most of `area`, whose profile is `counts`. */
export function strokesIn(map, area, counts, axis) {
  const along = otherAxis(axis);
  const lengthOf = (bounds) => bounds[along.end] - bounds[along.start];
  const span = lengthOf(area);
  const thickest = Math.min(
    span / LENGTH_PER_THICKNESS,
    Math.max(2, THICKEST_SHARE * Math.max(map.width, map.height)),
  );
  // A line on a noisy sheet has soft sides.
  const blur = map.background.tolerance > 0 ? 2 : 0;

  return stretchesWhere(counts, (count) => count >= LEAST_SPAN * span).flatMap(({ start, end }) => {
    const beside = Math.max(counts[start - blur - 1] ?? 0, counts[end + blur] ?? 0);
    if (end - start > thickest || beside > CLEAR_BESIDE * span) return [];
    const place = (spread) => ({
      [axis.start]: Math.max(0, area[axis.start] + start - spread),
      [axis.end]: Math.min(map[axis.extent], area[axis.start] + end + spread),
    });
    const stroke = artBounds(map, { ...area, ...place(0) });
    // The outlines of frames in a row make a line too, but with a break between each two.
    const isUnbroken = Math.max(...counts.subarray(start, end)) >= lengthOf(stroke) - 4 * blur;
    return isUnbroken ? [{ ...stroke, ...place(blur) }] : [];
  });
}

/** Whether parallel strokes part the sheet evenly, with art in each part. Beams and ropes don't. */
function areDividers(map, area, strokes, axis) {
  const parts = [...strokes, null]
    .map((stroke, place) => ({
      ...area,
      [axis.start]: strokes[place - 1]?.[axis.end] ?? area[axis.start],
      [axis.end]: stroke?.[axis.start] ?? area[axis.end],
    }))
    .filter((part) => part[axis.end] > part[axis.start]);
  const sizes = parts.map((part) => part[axis.end] - part[axis.start]);
  return (
    parts.length > 1 &&
    Math.min(...sizes) >= (1 - UNEVENNESS) * Math.max(...sizes) &&
    parts.every((part) => holdsArt(map, part))
  );
}

/** The bounds of the grid lines in an area with this profile: the upright ones, then the level. */
export function findLines(map, area, { rows, columns }) {
  const level = strokesIn(map, area, rows, Y_AXIS);
  let upright = strokesIn(map, area, columns, X_AXIS);
  if (upright.length === 0 && level.length > 1) {
    // A ruled strip may fill little of the sheet's height.
    const strip = { ...area, top: level[0].top, bottom: level[level.length - 1].bottom };
    upright = strokesIn(map, strip, artProfile(map, strip).columns, X_AXIS);
  }
  const isGrid =
    (upright.length > 0 && level.length > 0) ||
    areDividers(map, area, upright, X_AXIS) ||
    areDividers(map, area, level, Y_AXIS);
  return isGrid ? [upright, level] : [[], []];
}
