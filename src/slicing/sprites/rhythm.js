// A rhythm is how art repeats along one axis: `count` parts of one `pitch`, from `origin`. Unlike
// a grid's, its pitch may be fractional, and its first and last parts may reach past the sheet.
// Its `score` is above 0 where it explains a profile better than one part does.

const SMALLEST_PITCH = 3;
const SAMPLES = 256;
const SAME_SHADE = 200;
const PEAKS = 6;
const PHASES = 48;
const USUAL_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 12];
const OVERHANG = 0.35;
const SLIGHT = 0.15;
const KEPT = 3;
const WEIGHTS = {
  cutting: -1.5,
  echo: 6,
  crossed: -7.5,
  near: -5,
  halving: -2,
  fitsSheet: 2,
  chance: 2.5,
  wholeHalving: -5,
};

/** A profile with the `start` and `end` of its art, and sums that are asked for often. */
function withTotals(profile) {
  const { ink } = profile;
  const before = new Float64Array(ink.length + 1);
  let squares = 0;
  let end = 0;
  for (let at = 0; at < ink.length; at++) {
    before[at + 1] = before[at] + ink[at];
    squares += ink[at] * ink[at];
    if (ink[at] > 0) end = at + 1;
  }
  const total = before[ink.length];
  return {
    ...profile,
    start: before.lastIndexOf(0),
    end,
    total,
    inkUpTo: (at) => (at <= 0 ? 0 : at >= end ? total : before[(at + 0.5) | 0]),
    // The ink at the position of an average pixel of art.
    thickness: squares / total,
  };
}

/** How much of the ink falls on ink when it is moved along by `lag`. */
function sameInk({ ink, start, end }, lag) {
  const step = Math.ceil((end - start) / SAMPLES);
  // Art at either end may have moved to where none is.
  const reach = lag >> 2;
  let shared = 0;
  let all = 0;
  for (let at = start - reach; at + lag < end + reach; at += step) {
    const here = at < start ? 0 : ink[at];
    const there = at + lag < end ? ink[at + lag] : 0;
    shared += here < there ? here : there;
    all += here + there;
  }
  return all && (2 * shared) / all;
}

/** How much of the art falls on art of its own shade when it is moved along by `lag`. */
function sameShade({ shades, probes, ink: { length }, start, end }, lag) {
  const first = Math.max(0, start - (lag >> 2));
  const last = Math.min(length, end + (lag >> 2));
  let same = 0;
  // A handful of probes proves little.
  let all = 10;
  for (let place = 0; place < probes.length; place++) {
    const probe = probes[place];
    const at = probe % length;
    if (at + lag >= last && at - lag < first) continue;
    const apart = shades[probe] - shades[at + lag < last ? probe + lag : probe - lag];
    if (apart < SAME_SHADE && apart > -SAME_SHADE)
      same += SAME_SHADE - (apart < 0 ? -apart : apart);
    all++;
  }
  return same / SAME_SHADE / all;
}

async function likelyPitches(line, pace) {
  const lags = [];
  const values = [];
  for (let lag = SMALLEST_PITCH - 1; lag <= line.end - line.start; lag += Math.ceil(lag / 40)) {
    lags.push(lag);
    values.push(sameInk(line, lag) + sameShade(line, lag));
    if (lags.length % 32 === 0) await pace();
  }
  const peaks = [];
  for (let at = 1, lowest = values[0]; at < lags.length - 1; at++) {
    lowest = Math.min(lowest, values[at]);
    if (values[at] > values[at - 1] && values[at] >= values[at + 1]) {
      // A pitch goes before its multiples.
      peaks.push({ lag: lags[at], height: (values[at] - lowest) / lags[at] ** 0.25 });
    }
  }
  const chosen = [];
  for (const { lag } of peaks.sort((a, b) => b.height - a.height)) {
    if (chosen.every((other) => Math.abs(other - lag) > lag / 16)) chosen.push(lag);
  }
  return chosen.slice(0, PEAKS);
}

function rhythmThrough({ start, end, total, inkUpTo }, cut, pitch) {
  let first = cut - (Math.ceil((cut - start) / pitch) - 1) * pitch;
  let last = cut + (Math.ceil((end - cut) / pitch) - 1) * pitch;
  // The tip of a sword or a crown does not begin a part of its own.
  const slight = (SLIGHT * total * pitch) / (end - start);
  if (first - start < OVERHANG * pitch && inkUpTo(first) < slight) first += pitch;
  if (end - last < OVERHANG * pitch && total - inkUpTo(last) < slight) last -= pitch;
  return { origin: first - pitch, pitch, count: Math.round((last - first) / pitch) + 2 };
}

/** How much art the cuts cross, and how much lies near them, each as a share of the usual. */
function damage({ crossing, inkUpTo, total, thickness }, { origin, pitch, count }) {
  let crossed = 0;
  let near = 0;
  for (let part = 0; part <= count; part++) {
    const cut = origin + part * pitch;
    if (cut > 0) crossed += crossing[(cut + 0.5) | 0] ?? 0;
    near += inkUpTo(cut + pitch / 4) - inkUpTo(cut - pitch / 4);
  }
  return { crossed: crossed / (count - 1) / thickness, near: (2 * near) / total };
}

function leastDamaging(line, pitches, isWanted) {
  let best = null;
  let least = Infinity;
  for (const pitch of pitches) {
    for (
      let phase = 0;
      phase < pitch;
      phase += Math.ceil(pitch / (Number.isInteger(pitch) ? 4 * PHASES : PHASES))
    ) {
      const rhythm = rhythmThrough(line, line.start + phase, pitch);
      if (!isWanted(rhythm.count)) continue;
      const { crossed, near } = damage(line, rhythm);
      const cost = Math.sqrt(crossed) + 0.3 * near + (Number.isInteger(pitch) ? 0 : 0.04);
      if (cost < least) [best, least] = [rhythm, cost];
    }
  }
  return best;
}

function pitchesNear(line, lag) {
  const range = Math.max(0.6, lag / 30);
  const steps = Math.min(10, Math.ceil((line.end - line.start) / lag));
  const pitches = [lag];
  for (let at = 1; at <= steps; at++)
    pitches.push(lag + (range * at) / steps, lag - (range * at) / steps);
  return [...new Set([...pitches.map(Math.round), ...pitches])].filter(
    (pitch) => pitch >= SMALLEST_PITCH,
  );
}

/** How nearly a gap halves the art of an average part: 1 where each part is really two. */
function halving({ crossing, inkUpTo, end, thickness }, { origin, pitch, count }) {
  let total = 0;
  for (let part = 0; part < count; part++) {
    const [from, to] = [origin + part * pitch, origin + (part + 1) * pitch];
    const mass = inkUpTo(to) - inkUpTo(from);
    let best = 0;
    for (let at = Math.max(0, Math.round(from)); at < to && at < end && mass > 0; at++) {
      const depth = 1 - (2 * crossing[at]) / thickness;
      if (depth <= best) continue;
      const share = (inkUpTo(at) - inkUpTo(from)) / mass;
      best = Math.max(best, 2 * depth * Math.min(share, 1 - share));
    }
    total += best * mass;
  }
  return total / inkUpTo(end);
}

/** Whether the last part ends with the sheet, or the sheet was trimmed so that it could not. */
function fitsSheet({ ink: { length }, start, end }, { origin, pitch }) {
  const parts = (length - origin) / pitch;
  return Math.abs(parts - Math.round(parts)) * pitch < 0.5 || end - start === length;
}

function scored(line, rhythm) {
  const { pitch, count, chance = 0 } = rhythm;
  if (count === 1) return { ...rhythm, score: WEIGHTS.wholeHalving * halving(line, rhythm) };
  const { crossed, near } = damage(line, rhythm);
  const echo = Math.max(sameShade(line, Math.floor(pitch)), sameShade(line, Math.ceil(pitch)));
  const score =
    WEIGHTS.cutting +
    WEIGHTS.echo * echo +
    WEIGHTS.crossed * Math.sqrt(crossed) +
    WEIGHTS.near * near +
    WEIGHTS.halving * halving(line, rhythm) +
    WEIGHTS.fitsSheet * fitsSheet(line, rhythm) +
    WEIGHTS.chance * chance;
  return { ...rhythm, score };
}

const evenly = ({ start, end }, count) => ({ origin: start, pitch: (end - start) / count, count });

const filling = (line, count) => rhythmThrough(line, 0, line.ink.length / count);

const bestFirst = (line, rhythms) =>
  rhythms.map((rhythm) => scored(line, rhythm)).sort((a, b) => b.score - a.score);

/** The few likeliest rhythms of a profile, and the rhythm of one part, best first. */
export async function findRhythms(profile, hints, pace) {
  const line = withTotals(profile);
  const { length } = profile.ink;
  const pitches = await likelyPitches(line, pace);
  const counts = pitches.flatMap((lag) =>
    [lag - 0.4, lag, lag + 0.4].map((pitch) => Math.round(length / pitch)),
  );
  const rhythms = [...new Set([...USUAL_COUNTS, ...counts])]
    .filter((count) => length / count >= SMALLEST_PITCH)
    .map((count) => filling(line, count));
  for (const { cut, pitch, chance } of hints)
    rhythms.push({ ...rhythmThrough(line, cut, pitch), chance });
  for (const lag of pitches) {
    rhythms.push(rhythmThrough(line, length, lag));
    rhythms.push(leastDamaging(line, pitchesNear(line, lag), (count) => count > 1));
    await pace();
  }
  const likeliest = bestFirst(
    line,
    rhythms.filter((rhythm) => rhythm?.count > 1),
  )
    .filter(({ count }, at, all) => all.findIndex((other) => other.count === count) === at)
    .slice(0, KEPT);
  return [...likeliest, scored(line, evenly(line, 1))].sort((a, b) => b.score - a.score);
}

/** The rhythm of `count` parts that suits a profile best. */
export function fitRhythm(profile, count) {
  const line = withTotals(profile);
  const tightest = evenly(line, count);
  if (count === 1) return tightest;
  const room = tightest.pitch / (count - 1);
  const pitches = Array.from({ length: PHASES }, (_, at) => tightest.pitch + (room * at) / PHASES);
  const tried = [...new Set([...pitches.map(Math.ceil), ...pitches])];
  const rhythms = [
    filling(line, count),
    leastDamaging(line, tried, (parts) => parts === count),
    tightest,
  ];
  return bestFirst(
    line,
    rhythms.filter((rhythm) => rhythm?.count === count),
  )[0];
}
