// A rhythm is how art repeats along one axis: `count` parts of one `pitch`, from `origin`. Unlike
// a grid's, its pitch may be fractional, and its first and last parts may reach past the sheet.
// Its `score` is above 0 where it explains a profile better than one unbroken part would.
import { likelyPitches, sameShade, SMALLEST_PITCH } from './repeats.js';

const WEIGHTS = {
  cutting: -1.5,
  echo: 6,
  crossed: -7.5,
  near: -5,
  fitsSheet: 2,
  chance: 2.5,
  parted: -5,
};
const USUAL_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 12];
const KEPT = 3;
const PHASES = 20;
// A whole pitch may be exact, and then its gaps may be a pixel wide.
const PHASES_OF_WHOLE_PITCH = 128;
// As shares of a part's length and mass.
const OVERHANG = 0.35;
const SLIGHT = 0.15;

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

/** Of the rhythms with these pitches and a wanted count, the one that keeps clearest of the art. */
function leastDamaging(profile, pitches, isWanted) {
  let best = null;
  let least = Infinity;
  for (const pitch of pitches) {
    const isWhole = Number.isInteger(pitch);
    const step = Math.ceil(pitch / (isWhole ? PHASES_OF_WHOLE_PITCH : PHASES));
    for (let phase = 0; phase < pitch; phase += step) {
      const rhythm = rhythmThrough(profile, profile.start + phase, pitch);
      if (!isWanted(rhythm.count)) continue;
      const { crossed, near } = damage(profile, rhythm);
      const cost = Math.sqrt(crossed) + 0.3 * near + (isWhole ? 0 : 0.04);
      if (cost < least) [best, least] = [rhythm, cost];
    }
  }
  return best;
}

/** Pitches at even steps from `least` to `most`, after the whole ones among them. */
function pitchesBetween(least, most, steps) {
  const pitches = Array.from(
    { length: steps + 1 },
    (_, at) => least + ((most - least) * at) / steps,
  );
  return [...new Set([...pitches.map(Math.round), ...pitches])].filter(
    (pitch) => pitch >= SMALLEST_PITCH,
  );
}

/** How nearly a gap halves the art: 1 where it is plainly two things. */
function parting({ crossing, inkUpTo, start, end, total, thickness }) {
  let best = 0;
  for (let at = start; at < end; at++) {
    const depth = 1 - (2 * crossing[at]) / thickness;
    const share = inkUpTo(at) / total;
    best = Math.max(best, 2 * depth * Math.min(share, 1 - share));
  }
  return best;
}

/** Whether the last part ends with the sheet, or the sheet was trimmed so that it could not. */
function fitsSheet({ ink: { length }, start, end }, { origin, pitch }) {
  const parts = (length - origin) / pitch;
  return Math.abs(parts - Math.round(parts)) * pitch < 0.5 || end - start === length;
}

function scored(profile, rhythm) {
  const { pitch, count, chance = 0 } = rhythm;
  if (count === 1) return { ...rhythm, score: WEIGHTS.parted * parting(profile) };
  const { crossed, near } = damage(profile, rhythm);
  const echo = Math.max(
    sameShade(profile, Math.floor(pitch)),
    sameShade(profile, Math.ceil(pitch)),
  );
  const score =
    WEIGHTS.cutting +
    WEIGHTS.echo * echo +
    WEIGHTS.crossed * Math.sqrt(crossed) +
    WEIGHTS.near * near +
    WEIGHTS.fitsSheet * Number(fitsSheet(profile, rhythm)) +
    WEIGHTS.chance * chance;
  return { ...rhythm, score };
}

const overArt = ({ start, end }, count) => ({ origin: start, pitch: (end - start) / count, count });

const overSheet = (profile, count) => rhythmThrough(profile, 0, profile.ink.length / count);

const bestFirst = (profile, rhythms) =>
  rhythms.map((rhythm) => scored(profile, rhythm)).sort((a, b) => b.score - a.score);

/**
 * The few likeliest rhythms of a profile, and the rhythm of one part, best first. Each hint is a
 * `pitch` and a `cut` that an exact grid has with some `chance`.
 */
export async function findRhythms(profile, hints, pace) {
  const { length } = profile.ink;
  const counts = new Set(USUAL_COUNTS);
  const rhythms = hints.map(({ cut, pitch, chance }) => ({
    ...rhythmThrough(profile, cut, pitch),
    chance,
  }));
  for (const lag of await likelyPitches(profile, pace)) {
    const doubt = Math.max(0.6, lag / 30);
    const steps = 2 * Math.min(10, Math.ceil((profile.end - profile.start) / lag));
    const pitches = pitchesBetween(lag - doubt, lag + doubt, steps);
    rhythms.push(leastDamaging(profile, pitches, (count) => count > 1));
    rhythms.push(rhythmThrough(profile, length, lag));
    for (const pitch of [lag - 0.4, lag, lag + 0.4]) counts.add(Math.round(length / pitch));
    await pace();
  }
  for (const count of counts) rhythms.unshift(overSheet(profile, count));

  const possible = rhythms.filter((rhythm) => rhythm?.count > 1 && rhythm.pitch >= SMALLEST_PITCH);
  const likeliest = bestFirst(profile, possible)
    .filter(({ count }, at, all) => all.findIndex((other) => other.count === count) === at)
    .slice(0, KEPT);
  return bestFirst(profile, [...likeliest, overArt(profile, 1)]);
}

/** The rhythm of `count` parts that suits a profile best. */
export function fitRhythm(profile, count) {
  const tightest = overArt(profile, count);
  if (count === 1 || tightest.pitch < SMALLEST_PITCH) return tightest;
  const pitches = pitchesBetween(tightest.pitch, overArt(profile, count - 1).pitch, PHASES);
  const clearest = leastDamaging(profile, pitches, (parts) => parts === count);
  const rhythms = [overSheet(profile, count), clearest, tightest];
  return bestFirst(
    profile,
    rhythms.filter((rhythm) => rhythm?.count === count),
  )[0];
}
