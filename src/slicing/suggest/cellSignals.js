import { greatestDivisor } from '../art/statistics.js';
import { share } from './numbers.js';

// Deep enough for art that was enlarged four times before it was extruded.
const BORDER_DEPTH = 4;
const FEWEST_GRAIN_EDGES = 5;
const MOST_GRAIN_EDGES = 200;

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

/** How plainly a doubled border is a copy: a thick outline is even, and enlarged art is coarse. */
function detailAtBorders({ edge, varied }, margin, size, pitch, count) {
  let detail = 0;
  for (let cell = 0, start = margin; cell < count; cell++, start += pitch) {
    const last = start + size - 1;
    detail += Math.min(varied[start], edge[start + 1], edge[start + 2]);
    detail += Math.min(varied[last], edge[last], edge[last - 1]);
  }
  return Math.log1p(detail);
}

/**
 * The size of the art's own pixels, counted from the start of each cell. Frames that were enlarged
 * and then packed show their grain only to the division that packed them.
 */
function grainInCells({ nextEdge, grain }, { margin, size, spacing, count }) {
  if (grain > 1) return [margin, size, spacing].reduce((a, b) => greatestDivisor(a, b), grain);
  let found = size;
  let edges = 0;
  for (let cell = 0, start = margin; cell < count; cell++, start += size + spacing) {
    for (let at = nextEdge[start + 1]; at < start + size; at = nextEdge[at + 1]) {
      found = greatestDivisor(at - start, found);
      if (found === 1) return 1;
      edges++;
    }
    if (cell > 0 && edges > MOST_GRAIN_EDGES) break;
  }
  return edges < FEWEST_GRAIN_EDGES ? 1 : found;
}

/** For each division, the grain in its `own` cells, and the `largest` with as many cells. */
export function grainsOf(profile, divisions) {
  const grains = divisions.map((division) => grainInCells(profile, division));
  const byCount = {};
  divisions.forEach(
    ({ count }, index) =>
      (byCount[count] = Math.max(byCount[count] ?? profile.grain, grains[index])),
  );
  return grains.map((own, index) => ({ own, largest: byCount[divisions[index].count] }));
}

/** How the art sits in a division's cells, and how much of it the division leaves out. */
export function cellSignals(profile, { margin, size, spacing, count, tail }) {
  const { length, ink, solid, nextArt, artEnd, usual } = profile;
  const { ink: inkBefore, moment, islands, clutter, ruled } = profile.totals;
  const pitch = size + spacing;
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
  let centred = 0;
  let inkAtStarts = 0;
  let inkAtEnds = 0;
  let inkAtArtEdges = 0;
  let linesKept = 0;
  let solidInside = 0;
  let solidOutside = 0;

  for (let cell = 0, start = margin; cell < count; cell++, start += pitch) {
    const end = start + size;
    const weight = inkBefore[end] - inkBefore[start];
    if (weight === 0) continue;
    const from = nextArt[start];
    const to = artEnd[end];
    const lean = from - start - (end - to);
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
    if (to - from < size && lean >= -1 && lean <= 1) centred++;
    inkAtStarts += ink[start];
    inkAtEnds += ink[end - 1];
    inkAtArtEdges += ink[from] < ink[to - 1] ? ink[from] : ink[to - 1];
    linesKept += ruled[end] - ruled[start];
    solidInside += solid[start] ^ solid[end - 1];
    if (spacing > 0 && solid[end] > solid[end - 1]) solidOutside++;
  }

  const inLines = (amount, lines) => Math.sqrt(share(amount, lines) / usual.ink);
  const inkInGaps = Math.round(100 * (inkBefore[length - tail] - mass)) / 100;
  const extruded = inkInGaps > 0 ? extrusion(profile, margin, size, pitch, count) : 0;
  const keepsExtrusion = extrusion(profile, margin + 1, size - 2, pitch, count);
  const inkInTail = inkBefore[length] - inkBefore[length - tail];
  return {
    filledCells: Math.log1p(filled),
    oneFilledCell: filled <= 1,
    skippedCells: (lastFilled + 1 - filled) / count,
    spareCells: (count - 1 - lastFilled) / count,
    unevenMass: share(deviation(mass, massSquares, filled) * filled, mass),
    centre: share(centres, filled),
    offCentre: Math.sqrt(Math.abs(share(centres, filled))),
    wobble: Math.sqrt(deviation(centres, centreSquares, filled)),
    drift: Math.sqrt(Math.abs(lastCentre - firstCentre)),
    centredCells: share(centred, filled),
    artSpan: share(spans, filled) / size,
    splitArt: Math.log1p(share(splits, filled)),
    lopsidedRoom: Math.sqrt(Math.abs(roomBefore - roomAfter) / size),
    snugStart: roomBefore === 0,
    snugEnd: roomAfter === 0,
    // Blank gaps that the art does not reach could as well be part of the frames.
    unseenGaps: margin + spacing > 0 && inkInGaps === 0 && roomBefore + roomAfter > 0,
    inkAtBorders: inLines(Math.min(inkAtStarts, inkAtEnds), filled),
    // Blank room beside straight-sided art is likely a gap.
    roomBesideBlocks: roomBefore + roomAfter > 0 ? inLines(inkAtArtEdges, filled) : 0,
    extruded,
    extrudedDetail: extruded && detailAtBorders(profile, margin, size, pitch, count),
    keepsExtrusion,
    keepsExtrudedDetail:
      keepsExtrusion && detailAtBorders(profile, margin + 1, size - 2, pitch, count),
    keepsSolidLines: share(solidInside, filled) ** 2,
    dropsSolidLines: share(solidOutside, filled),
    keepsLines: share(linesKept, ruled[length]),
    dropsLines: share(ruled[length] - linesKept, length - count * size),
    inkInGaps: extruded > 0 ? 0 : inLines(inkInGaps, margin + spacing * (count - 1)),
    dropsArt: extruded === 0 && inkInGaps + inkInTail > 0,
    artLeftOver: Math.log1p(inLines(clutter[length] - clutter[length - tail], 1)),
  };
}
