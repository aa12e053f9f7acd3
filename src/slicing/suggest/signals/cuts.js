import { contrast, share } from '../numbers.js';

const JPEG_BLOCK = 8;
const PEAK = 0.05;

/**
 * Averages what the blade meets at `count` cuts, `pitch` apart and `width` wide. Cuts with no art
 * within `reach` say nothing, and are left out.
 */
function meetCuts(survey, { first, pitch, count, width, reach }) {
  const { length, crossing, edge, seam, sharpness, usual, nextArt } = survey;
  let live = 0;
  let crossed = 0;
  let edges = 0;
  let seams = 0;
  let sharp = 0;
  let peaks = 0;
  let hidden = 0;
  for (let cut = 0, from = first; cut < count; cut++, from += pitch) {
    const to = from + width;
    const art = nextArt[from > reach ? from - reach : 0];
    if (art >= to + reach || art === length) continue;
    const through = crossing[from] < crossing[to] ? crossing[from] : crossing[to];
    // In an extruded gap, two tiles meet in the middle.
    const middle = from + (width >> 1);
    const side = edge[from] > edge[to] ? from : to;
    const at = edge[middle] > edge[side] ? middle : side;
    live++;
    crossed += through;
    edges += edge[at];
    seams += seam[at];
    sharp += sharpness[at];
    if (sharpness[at] > PEAK) peaks++;
    if (through > edge[at]) hidden += 1 - edge[at] / through;
  }
  return {
    live,
    crossing: Math.sqrt(share(crossed, live) / usual.ink),
    edge: contrast(edges, live * usual.edge, 1),
    seam: contrast(seams, crossed * usual.seam, 4),
    sharpness: share(sharp, live),
    peaks: share(peaks, live),
    hidden: share(hidden, live),
  };
}

/** A mean counts for more, the more cuts it is taken over. */
const evidence = (mean, { live }) => Math.asinh(mean * Math.sqrt(live));

/** What a layout's cuts go through, and whether cuts halfway between them would do as well. */
export function cutSignals(survey, { margin, size, spacing, count }) {
  const pitch = size + spacing;
  const own = { first: margin + size, pitch, count: count - 1, width: spacing, reach: size };
  const cuts = meetCuts(survey, own);
  const nextBlocks = meetCuts(survey, { ...own, first: Math.max(0, own.first - JPEG_BLOCK) });
  const half = Math.max(0, (pitch >> 1) - spacing);
  const width = Math.min(spacing, size - half - 1);
  const halves = meetCuts(survey, { first: margin + half, pitch, count, width, reach: size >> 1 });

  return {
    artCrossing: cuts.crossing,
    edgeAtCuts: cuts.edge,
    seamAtCuts: cuts.seam,
    sharpCuts: cuts.sharpness,
    hiddenCuts: cuts.hidden,
    peakCuts: cuts.peaks,
    sharpnessEvidence: evidence(cuts.sharpness, cuts),
    sharperThanBlocks: evidence(cuts.sharpness - nextBlocks.sharpness, cuts),
    // The same for every layout. It tells the scorer that faint edges may be a JPEG's blocks.
    sheetSoftness: survey.softness,
    crossingHalves: halves.crossing,
    halvesEvidence: evidence(halves.sharpness, halves),
  };
}
