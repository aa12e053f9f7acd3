import { share } from '../numbers.js';

// Deep enough for art that was enlarged four times before it was extruded.
const BORDER_DEPTH = 4;

const deviation = (total, squares, count) =>
  Math.sqrt(Math.max(0, share(squares, count) - share(total, count) ** 2));

/**
 * The evidence, from 0 to 1, that the line around each cell is a copy of its border. Flat or
 * enlarged art repeats its border too, so there must be change just inside, off the art's own grain.
 */
function extrusion({ length, grain, ink, edge, totals }, margin, size, pitch, count) {
  if (grain > 1 || size <= BORDER_DEPTH) return 0;
  const changeAfter = (at) => totals.edge[at + BORDER_DEPTH] - totals.edge[at];
  let change = 0;
  for (let cell = 0, start = margin; cell < count; cell++, start += pitch) {
    const end = start + size;
    if (edge[start] > 0 || (end < length && edge[end] > 0)) return 0;
    change += Math.min(ink[start], changeAfter(start + 1));
    change += Math.min(ink[end - 1], changeAfter(end - BORDER_DEPTH));
  }
  return Math.min(1, Math.log1p(change) / 4);
}

/** How the art sits in a layout's cells, and how much of it the layout leaves out. */
export function cellSignals(survey, { margin, size, spacing, count, tail }) {
  const { length, ink, nextArt, artEnd, usual } = survey;
  const { ink: inkBefore, moment, islands, clutter } = survey.totals;
  let filled = 0;
  let lastFilled = -1;
  let mass = 0;
  let massSquares = 0;
  let centres = 0;
  let centreSquares = 0;
  let firstCentre = 0;
  let lastCentre = 0;
  let spans = 0;
  let splits = 0;
  let roomBefore = size;
  let roomAfter = size;
  let inkAtStarts = 0;
  let inkAtEnds = 0;

  for (let cell = 0, start = margin; cell < count; cell++, start += size + spacing) {
    const end = start + size;
    const weight = inkBefore[end] - inkBefore[start];
    if (weight === 0) continue;
    const from = nextArt[start];
    const to = artEnd[end];
    lastCentre = ((moment[end] - moment[start]) / weight - start) / size - 0.5;
    if (filled++ === 0) firstCentre = lastCentre;
    lastFilled = cell;
    mass += weight;
    massSquares += weight * weight;
    centres += lastCentre;
    centreSquares += lastCentre * lastCentre;
    spans += to - from;
    splits += islands[to] - islands[from + 1];
    if (from - start < roomBefore) roomBefore = from - start;
    if (end - to < roomAfter) roomAfter = end - to;
    inkAtStarts += ink[start];
    inkAtEnds += ink[end - 1];
  }

  const inLines = (amount, lines) => Math.sqrt(share(amount, lines) / usual.ink);
  const inkInGaps = inkBefore[length - tail] - mass;
  const pitch = size + spacing;
  const extruded = inkInGaps > 0 ? extrusion(survey, margin, size, pitch, count) : 0;
  return {
    filledCells: Math.log1p(filled),
    oneFilledCell: filled <= 1,
    skippedCells: (lastFilled + 1 - filled) / count,
    unevenMass: share(deviation(mass, massSquares, filled) * filled, mass),
    offCentre: Math.sqrt(Math.abs(share(centres, filled))),
    wobble: Math.sqrt(deviation(centres, centreSquares, filled)),
    drift: Math.sqrt(Math.abs(lastCentre - firstCentre)),
    artSpan: share(spans, filled) / size,
    splitArt: Math.log1p(share(splits, filled)),
    lopsidedRoom: Math.sqrt(Math.abs(roomBefore - roomAfter) / size),
    snugSides: (roomBefore === 0) + (roomAfter === 0),
    inkAtBorders: inLines(Math.min(inkAtStarts, inkAtEnds), filled),
    extruded,
    keepsExtrusion: spacing === 0 ? extrusion(survey, margin + 1, size - 2, pitch, count) : 0,
    inkInGaps: extruded > 0 ? 0 : inLines(inkInGaps, margin + spacing * (count - 1)),
    artLeftOver: Math.log1p(inLines(clutter[length] - clutter[length - tail], 1)),
  };
}
