import { contrast, share } from './numbers.js';

const JPEG_BLOCK = 8;
const PEAK = 0.05;
// More cuts than this say nothing new.
const MOST_CUTS = 96;

/**
 * Averages what the blade meets at `count` cuts, `pitch` apart and `width` wide. Cuts with no art
 * within `reach` say nothing, and are left out.
 */
function meetCuts(profile, first, pitch, count, width, reach) {
  const { length, crossing, edge, seam, sharpness, usual, nextArt } = profile;
  let live = 0;
  let crossed = 0;
  let worst = 0;
  let edges = 0;
  let seams = 0;
  let sharp = 0;
  let peaks = 0;
  let hidden = 0;
  for (let cut = 0, from = first; cut < count && live < MOST_CUTS; cut++, from += pitch) {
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
    if (through - seam[at] > worst) worst = through - seam[at];
    if (sharpness[at] > PEAK) peaks++;
    if (through > edge[at]) hidden += 1 - edge[at] / through;
  }
  const cuts = live || 1;
  return {
    crossing: Math.sqrt(crossed / cuts / usual.ink),
    worst: Math.sqrt(worst / usual.ink),
    edge: contrast(edges, live * usual.edge, 1),
    seam: contrast(seams, crossed * usual.seam, 4),
    sharpness: sharp / cuts,
    // A mean counts for more, the more cuts it is taken over.
    evidence: Math.asinh(sharp / Math.sqrt(cuts)),
    peaks: peaks / cuts,
    hidden: hidden / cuts,
  };
}

/** The shares of the cuts that pass clear of all art, and that only just miss a blank line. */
function clearance({ nextBlank, blankEnd, crossing }, { margin, size, spacing, count }) {
  const cuts = Math.min(count - 1, MOST_CUTS);
  let clear = 0;
  let clipping = 0;
  for (let cut = 0, at = margin + size; cut < cuts; cut++, at += size + spacing) {
    const miss = Math.min(at - blankEnd[at], nextBlank[at] - at);
    if (miss === 0) clear++;
    else if (4 * miss < size && crossing[at] > 0) clipping++;
  }
  return { clear: share(clear, cuts), clipping: share(clipping, cuts) };
}

/** What a division's cuts go through, and whether twice or half as many would do as well. */
export function cutSignals(profile, division) {
  const { margin, size, spacing, count } = division;
  const pitch = size + spacing;
  const first = margin + size;
  const cuts = meetCuts(profile, first, pitch, count - 1, spacing, size);
  const odd = count > 2 ? meetCuts(profile, first, 2 * pitch, count >> 1, spacing, size) : cuts;
  const blocks = meetCuts(
    profile,
    Math.max(0, first - JPEG_BLOCK),
    pitch,
    count - 1,
    spacing,
    size,
  );
  const half = Math.max(0, (pitch >> 1) - spacing);
  const width = Math.max(0, Math.min(spacing, size - half - 1));
  const halves = meetCuts(profile, margin + half, pitch, count, width, size >> 1);
  const { clear, clipping } = clearance(profile, division);

  return {
    artCrossing: cuts.crossing,
    worstCrossing: cuts.worst,
    clearCuts: clear,
    allCutsClear: clear === 1,
    clippingCuts: Math.sqrt(clipping),
    edgeAtCuts: cuts.edge,
    seamAtCuts: cuts.seam,
    sharpCuts: cuts.sharpness,
    hiddenCuts: cuts.hidden,
    peakCuts: cuts.peaks,
    sharpnessEvidence: cuts.evidence,
    blockEvidence: blocks.evidence,
    oddCutsCrossing: odd.crossing,
    oddCutsHidden: odd.hidden,
    oddCutsEvidence: odd.evidence,
    halvesCrossing: halves.crossing,
    halvesHidden: halves.hidden,
    halvesEvidence: halves.evidence,
  };
}
