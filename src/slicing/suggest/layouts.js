import { findPitches, MIN_SIZE } from './pitches.js';

// A layout is one axis of a grid: { margin, size, spacing, count, tail }. The tail is what lies
// past the last cell.

const MAX_COUNT = 1024;
const SPACINGS = [0, 1, 2, 3, 4, 5, 6, 8, 10, 16, 32];
const NARROW_SPACINGS = [0, 1, 2, 4];
// Relative to a typical line of art. Above 0, to allow for stray pixels and JPEG noise.
const MAX_GAP_CLUTTER = 0.1;

export const layoutKey = ({ margin, size, spacing, count }) =>
  `${margin} ${size} ${count > 1 ? spacing : 0} ${count}`;

export const isEdgeToEdge = ({ margin, spacing, tail }) => margin + spacing + tail === 0;

/** The margins that packers leave beside a spacing. */
export const usualMargins = (spacing) => [0, spacing / 2, spacing].filter(Number.isInteger);

function gapsArePlain({ totals: { clutter }, usual }, { margin, size, spacing, count }) {
  const allowed = MAX_GAP_CLUTTER * usual.ink * (margin + spacing * (count - 1));
  let found = clutter[margin];
  for (let cell = 1; cell < count && spacing > 0 && found <= allowed; cell++) {
    const start = margin + cell * (size + spacing);
    found += clutter[start] - clutter[start - spacing];
  }
  return found <= allowed;
}

/** Where cells start and how far apart they are, going by the sheet folded over at `pitch`. */
function foldedGaps({ length, varied, edge, nextArt }, pitch) {
  const busy = new Float64Array(pitch);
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

/** Every layout of this axis that is worth scoring. */
export async function listLayouts(survey, pace) {
  const { length } = survey;
  const layouts = new Map();

  function offer(margin, size, spacing, reserved = 0) {
    if (!Number.isInteger(margin) || margin < 0 || size < Math.min(MIN_SIZE, length)) return;
    const count = Math.floor((length - margin - reserved + spacing) / (size + spacing));
    if (count < 1 || count > MAX_COUNT) return;
    const tail = length - margin - count * (size + spacing) + spacing;
    const layout = { margin, size, spacing: count > 1 ? spacing : 0, count, tail };
    if (gapsArePlain(survey, layout)) layouts.set(layoutKey(layout), layout);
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
    const folded = foldedGaps(survey, pitch);
    for (const { margin, spacing } of folded) offer(margin, pitch - spacing, spacing);
    for (const spacing of NARROW_SPACINGS) {
      for (const margin of usualMargins(spacing)) offer(margin, pitch - spacing, spacing);
    }
    for (const spacing of [...SPACINGS, folded[0].spacing]) {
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
  for (const pitch of await findPitches(survey, pace)) {
    offerAtPitch(pitch);
    await pace();
  }
  return [...layouts.values()];
}
