// A division is one axis of a grid: { margin, size, spacing, count, tail }. The tail is what lies
// past the last cell.

const MOST_CELLS = 1024;
// Any texture would offer thousands of cells this small, so only short axes get them.
const TINY_SIZE = 3;
const MOST_TINY_CELLS = 64;
const SPACINGS = [0, 1, 2, 3, 4, 5, 6, 8, 10, 16, 32];
const NARROW_SPACINGS = [0, 1, 2, 4];
// Relative to a typical line of art. Above 0, to allow for stray pixels and JPEG noise.
const MOST_GAP_CLUTTER = 0.1;

export const divisionKey = ({ margin, size, spacing, count }) =>
  `${margin} ${size} ${count > 1 ? spacing : 0} ${count}`;

export const isEdgeToEdge = ({ margin, spacing, tail }) => margin + spacing + tail === 0;

export const isWhole = (division) => division.count === 1 && isEdgeToEdge(division);

/** The margins that packers leave beside a spacing. */
const usualMargins = (spacing) => [0, spacing / 2, spacing].filter(Number.isInteger);

function gapsArePlain({ totals: { clutter }, usual }, { margin, size, spacing, count }) {
  const allowed = MOST_GAP_CLUTTER * usual.ink * Math.sqrt(margin + spacing * (count - 1));
  let found = clutter[margin];
  for (let cell = 1; cell < count && spacing > 0 && found <= allowed; cell++) {
    const start = margin + cell * (size + spacing);
    found += clutter[start] - clutter[start - spacing];
  }
  return found <= allowed;
}

/** Where cells start and how far apart they are, going by the sheet folded over at `pitch`. */
function foldedGaps({ length, varied, edge, nextArt }, pitch) {
  const busy = new Int32Array(pitch);
  const steps = new Float64Array(pitch);
  for (let at = 0; at < length; at++) {
    busy[at % pitch] += varied[at];
    steps[at % pitch] += edge[at];
  }
  const widest = { phase: 0, spacing: 0 };
  for (let at = 0, run = 0; at < 2 * pitch; at++) {
    run = busy[at % pitch] === 0 ? run + 1 : 0;
    if (run > widest.spacing) {
      widest.phase = (at + 1) % pitch;
      widest.spacing = run;
    }
  }
  const sharpest = { phase: steps.indexOf(Math.max(...steps)), spacing: 0 };
  return [widest, sharpest].map(({ phase, spacing }) => {
    const blankCells = Math.max(0, Math.floor((nextArt[0] - phase) / pitch));
    return { margin: phase + blankCells * pitch, spacing };
  });
}

/** Every division of an axis that is worth scoring: those that fit it, and those at `pitches`. */
export async function possibleDivisions(profile, pitches, pace) {
  const { length } = profile;
  const divisions = new Map();

  function offer(margin, size, spacing, reserved = 0) {
    if (!Number.isInteger(margin) || size < 1 || spacing > 2 * size) return;
    const count = Math.floor((length - margin - reserved + spacing) / (size + spacing));
    if (count < 1 || count > (size > TINY_SIZE ? MOST_CELLS : MOST_TINY_CELLS)) return;
    if (count > 1 && size + spacing === 1) return;
    const tail = length - margin - count * (size + spacing) + spacing;
    const division = { margin, size, spacing: count > 1 ? spacing : 0, count, tail };
    if (gapsArePlain(profile, division)) divisions.set(divisionKey(division), division);
  }

  function offerExactFits(margin, spacing, tail) {
    const span = length - margin - tail + spacing;
    for (let factor = 1; factor * factor <= span; factor++) {
      if (span % factor !== 0) continue;
      offer(margin, span / factor - spacing, spacing, tail);
      offer(margin, factor - spacing, spacing, tail);
    }
  }

  function offerAtPitch(pitch) {
    const folded = foldedGaps(profile, pitch);
    for (const { margin, spacing } of folded) offer(margin, pitch - spacing, spacing);
    // The outermost line of each cell may be an extruded border.
    const [{ margin: start, spacing: gap }] = folded;
    offer(start + 1, pitch - gap - 2, gap + 2);
    for (const spacing of NARROW_SPACINGS) {
      for (const margin of usualMargins(spacing)) offer(margin, pitch - spacing, spacing);
    }
    for (const spacing of [...NARROW_SPACINGS, gap]) {
      const spare = (length + spacing) % pitch;
      for (const margin of [spare / 2, (spare + pitch) / 2]) {
        offer(margin, pitch - spacing, spacing, margin);
      }
    }
  }

  for (const spacing of SPACINGS) {
    for (const margin of new Set([...usualMargins(spacing), 1, 2])) {
      offerExactFits(margin, spacing, margin);
    }
    offerExactFits(0, spacing, spacing);
    offerExactFits(spacing, spacing, 0);
    await pace();
  }
  for (const pitch of pitches) {
    offerAtPitch(pitch);
    await pace();
  }
  return [...divisions.values()];
}
