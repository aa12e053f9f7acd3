import { contrast, share } from '../numbers.js';

const DIVISORS = [2, 3];

/**
 * Averages what the blade meets at `count` cuts, `pitch` apart and `width` wide. Cuts with no art
 * within `reach` say nothing, and are left out.
 */
function meetCuts(survey, { first, pitch, count, width, reach }) {
  const { length, crossing, edge, seam, sharpness, usual, nextArt } = survey;
  let live = 0;
  let crossed = 0;
  let worst = 0;
  let clean = 0;
  let edges = 0;
  let seams = 0;
  let sharp = 0;
  let peaks = 0;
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
    if (through > worst) worst = through;
    if (through === 0) clean++;
    edges += edge[at];
    seams += seam[at];
    sharp += sharpness[at];
    if (sharpness[at] > 0.05) peaks++;
  }
  return {
    live,
    crossing: Math.sqrt(share(crossed, live) / usual.ink),
    worst: Math.sqrt(worst / usual.ink),
    clean: share(clean, live),
    edge: contrast(edges, live * usual.edge, 1),
    seam: contrast(seams, crossed * usual.seam, 4),
    sharpness: share(sharp, live),
    peaks: share(peaks, live),
  };
}

/** What a layout's cuts go through, and whether finer or coarser cuts would do as well. */
export function cutSignals(survey, { margin, size, spacing, count }) {
  const pitch = size + spacing;
  const own = { first: margin + size, pitch, count: count - 1, width: spacing, reach: size };
  const cuts = meetCuts(survey, own);
  const oddCuts = meetCuts(survey, { ...own, pitch: 2 * pitch, count: count >> 1 });
  const [halves, thirds] = DIVISORS.map((divisor) => {
    const part = Math.max(0, Math.floor(pitch / divisor) - spacing);
    const width = Math.min(spacing, size - part - 1);
    return meetCuts(survey, { first: margin + part, pitch, count, width, reach: size >> 1 });
  });

  return {
    artCrossing: cuts.crossing,
    worstCrossing: cuts.worst,
    cleanCuts: cuts.clean,
    edgeAtCuts: cuts.edge,
    seamAtCuts: cuts.seam,
    sharpCuts: cuts.sharpness,
    peakCuts: cuts.peaks,
    sharpnessEvidence: Math.asinh(cuts.sharpness * Math.sqrt(cuts.live)),
    sharpOddCuts: oddCuts.sharpness,
    crossingOddCuts: oddCuts.crossing,
    crossingHalves: halves.crossing,
    cleanHalves: halves.clean,
    edgeAtHalves: halves.edge,
    seamAtHalves: halves.seam,
    sharpHalves: halves.sharpness,
    halvesEvidence: Math.asinh(halves.sharpness * Math.sqrt(halves.live)),
    crossingThirds: thirds.crossing,
    sharpThirds: thirds.sharpness,
  };
}
