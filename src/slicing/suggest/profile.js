import { greatestDivisor, stretchesWhere, sum } from '../art/statistics.js';
import { AXES, X_AXIS } from '../axes.js';
import { contrast, runningTotals, share } from './numbers.js';
import { scanAlong } from './scanLines.js';

/** The size of the art's own pixels: 3 for pixel art that was enlarged three times. */
const grainOf = (edge) =>
  edge.reduce((grain, step, at) => (step > 0 ? greatestDivisor(at, grain) : grain), 0) || 1;

/** How far each position's edge stands above those beside it, from -1 to 1. */
function sharpnessOf(edge, grain, floor) {
  return edge.map((step, at) => {
    const before = Math.max(edge[at - grain] ?? 0, edge[at - 2 * grain] ?? 0);
    const after = Math.max(edge[at + grain] ?? 0, edge[at + 2 * grain] ?? 0);
    return contrast(step, (before + after) / 2, floor);
  });
}

/** For each position, the next that passes a test, and the end of the last one before it. */
function neighbours(values, passes) {
  const length = values.length;
  const next = new Int32Array(length + 1).fill(length);
  const end = new Int32Array(length + 1);
  for (let at = length - 1; at >= 0; at--) next[at] = passes(values[at]) ? at : next[at + 1];
  for (let at = 1; at <= length; at++) end[at] = next[at - 1] < at ? at : end[at - 1];
  return [next, end];
}

/** All that is known of one axis, arranged so that judging a cut or a cell takes a few look-ups. */
export async function profileAxis(sheet, map, axis, pace) {
  const { tones, crossing, edge, seam, faint, varied } = await scanAlong(sheet, map, axis, pace);
  const length = edge.length;
  const isAcross = axis === X_AXIS;
  const [along, across] = isAcross ? [map.columns, map.rows] : [map.rows, map.columns];
  const [inked, inkedLines] = [along, across].map((counts) => counts.filter(Boolean).length);
  // The map's exact count of art, on the scale of the scanned lines.
  const ink = new Float64Array(along).map((count) => (count * tones.length) / inkedLines);
  const ruled = new Uint8Array(length);
  for (const line of map.lines[AXES.indexOf(axis)]) {
    ruled.fill(1, line[axis.start], line[axis.end]);
    for (const at of [line[axis.start], line[axis.end]]) {
      if (at > 0 && at < length) edge[at] = tones.length;
    }
  }
  const usual = {
    ink: sum(ink) / inked,
    edge: sum(edge) / inked + 1e-6,
    seam: share(sum(seam), sum(crossing)),
  };
  const grain = grainOf(edge);
  await pace();
  const sharpness = sharpnessOf(edge, grain, usual.edge / 4);
  await pace();
  const [nextArt, artEnd] = neighbours(ink, (count) => count > 0);
  const [nextBlank, blankEnd] = neighbours(ink, (count) => count === 0);
  const [nextEdge] = neighbours(edge, (step) => step > 0);
  await pace();

  // An extruded border repeats the line beside it, so it is no more in the way than a gap.
  const repeatsNeighbour = (at) => (at > 0 && edge[at] === 0) || edge[at + 1] === 0;
  const isPlain = (at) => ink[at] === 0 || (grain === 1 && repeatsNeighbour(at));
  const startsIsland = (count, at) =>
    count > 0 && (!ink[at - 1] || (count >= 1 && crossing[at] === 0));
  // A line of one colour from side to side, as people rule between opaque frames.
  const solid = varied.map((count, at) => count === 0 && ink[at] === tones.length);
  const totals = {
    ink: runningTotals(ink),
    edge: runningTotals(edge),
    ruled: runningTotals(ruled),
    moment: runningTotals(ink.map((count, at) => count * (at + 0.5))),
    clutter: runningTotals(varied.map((count, at) => (isPlain(at) ? 0 : count))),
    islands: runningTotals(ink.map(startsIsland)),
  };
  await pace();

  return {
    length,
    tones,
    ink,
    crossing,
    edge,
    seam,
    varied,
    sharpness,
    grain,
    usual,
    totals,
    nextArt,
    artEnd,
    nextBlank,
    blankEnd,
    nextEdge,
    solid,
    islands: stretchesWhere(ink, (count) => count > 0),
    // The same for every division. They tell the scorer what kind of sheet it is judging.
    signals: {
      isAcross,
      noBackground: !map.background,
      coverage: sum(along) / (map.width * map.height),
      inkedShare: inked / length,
      softness: share(sum(faint), sum(edge)),
      busyness: Math.sqrt((grain * usual.edge) / (usual.ink + 1)),
      enlargement: Math.log(grain),
      islandCount: Math.log1p(totals.islands[length]),
    },
  };
}
