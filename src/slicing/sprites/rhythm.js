// A rhythm is how art repeats along one axis: `count` parts of one `pitch`, from `origin`. Unlike
// a grid's, its pitch may be fractional, and its first and last parts may reach past the sheet.
import { clamp } from '../../utils/clamp.js';
import { best, range } from '../suggest/numbers.js';
import { likelyPitches, sameShade, SMALLEST_PITCH } from './repeats.js';

const USUAL_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 12];
const USUAL_PITCHES = [8, 16, 24, 32, 48, 64, 96, 128, 192, 256];
const FEW = [2, 3, 4, 5, 6];
const PHASES = 20;
// A whole pitch may be exact, and then its gaps may be a pixel wide.
const PHASES_OF_WHOLE_PITCH = 128;
// As shares of a part's length and mass.
const OVERHANG = 0.35;
const SLIGHT = 0.15;
const EASE = 0.08;

function rhythmThrough({ start, end, total, inkUpTo }, cut, pitch) {
  let first = cut - (Math.ceil((cut - start) / pitch) - 1) * pitch;
  let last = cut + (Math.ceil((end - cut) / pitch) - 1) * pitch;
  // The tip of a sword or a crown does not begin a part of its own.
  const slight = (SLIGHT * total * pitch) / (end - start);
  if (first - start < OVERHANG * pitch && inkUpTo(first) < slight) first += pitch;
  if (end - last < OVERHANG * pitch && total - inkUpTo(last) < slight) last -= pitch;
  return { origin: first - pitch, pitch, count: Math.round((last - first) / pitch) + 2 };
}

/** How much art the cuts cross, as a share of the usual. */
function artCrossed({ crossing, thickness }, { origin, pitch, count }) {
  let crossed = 0;
  for (let part = 0; part <= count; part++) {
    const cut = origin + part * pitch;
    if (cut > 0) crossed += crossing[(cut + 0.5) | 0] ?? 0;
  }
  return crossed / (count - 1) / thickness;
}

/** Likewise, how much lies near them. */
function artNear({ inkUpTo, total }, { origin, pitch, count }) {
  let near = 0;
  for (let part = 0; part <= count; part++) {
    const cut = origin + part * pitch;
    near += inkUpTo(cut + pitch / 4) - inkUpTo(cut - pitch / 4);
  }
  return (2 * near) / total;
}

/** Of the rhythms with these pitches and a wanted count, the one that keeps clearest of the art. */
function leastDamaging(profile, pitches, isWanted) {
  let clearest = null;
  let least = Infinity;
  for (const pitch of pitches) {
    const isWhole = Number.isInteger(pitch);
    const step = Math.ceil(pitch / (isWhole ? PHASES_OF_WHOLE_PITCH : PHASES));
    for (let phase = 0; phase < pitch; phase += step) {
      const rhythm = rhythmThrough(profile, profile.start + phase, pitch);
      if (!isWanted(rhythm.count)) continue;
      const crossed = Math.sqrt(artCrossed(profile, rhythm));
      if (crossed >= least) continue;
      const cost = crossed + 0.3 * artNear(profile, rhythm) + (isWhole ? 0 : 0.04);
      if (cost < least) [clearest, least] = [rhythm, cost];
    }
  }
  return clearest;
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

const overArt = ({ start, end }, count) => ({ origin: start, pitch: (end - start) / count, count });

const overSheet = (profile, count) => rhythmThrough(profile, 0, profile.ink.length / count);

/** The whole pitch near `lag` at which the art is most like itself. */
const sharpened = (profile, lag, doubt) =>
  best(range(Math.ceil(lag - doubt), Math.floor(lag + doubt)), 1, (pitch) =>
    sameShade(profile, pitch),
  )[0];

/** The rhythms of `count` parts that may suit a profile. */
export function rhythmsOf(profile, count, steps = PHASES) {
  const tightest = overArt(profile, count);
  if (count === 1 || tightest.pitch < SMALLEST_PITCH) return [tightest];
  const pitches = pitchesBetween(tightest.pitch, overArt(profile, count - 1).pitch, steps);
  const clearest = leastDamaging(profile, pitches, (parts) => parts === count);
  return [clearest, overSheet(profile, count), tightest].filter(
    (rhythm) => rhythm?.count === count,
  );
}

/** The rhythm of each exact grid on this axis, with the `chance` of all grids that have it. */
function hinted(profile, hints) {
  return hints.map(({ origin, pitch, chance }) => ({
    ...rhythmThrough(profile, origin, pitch),
    chance,
  }));
}

/** The rhythms that a profile may have, after the rhythm of one part. `hints` are exact grids'. */
export async function listRhythms(profile, hints, pace) {
  const { length } = profile.ink;
  const span = profile.end - profile.start;
  const counts = new Set(USUAL_COUNTS);
  const wholes = new Set(USUAL_PITCHES.filter((pitch) => pitch < span && 64 * pitch > span));
  const rhythms = hinted(profile, hints);
  const clearestAt = (pitches) => leastDamaging(profile, pitches, (count) => count > 1);

  for (const lag of await likelyPitches(profile, pace)) {
    const doubt = Math.max(0.6, lag / 30);
    const steps = 2 * Math.min(10, Math.ceil(span / lag));
    rhythms.push(clearestAt(pitchesBetween(lag - doubt, lag + doubt, steps)));
    wholes.add(sharpened(profile, lag, doubt));
    for (const pitch of [lag - 0.4, lag, lag + 0.4]) counts.add(Math.round(length / pitch));
    await pace();
  }
  for (const pitch of wholes) {
    rhythms.push(clearestAt([pitch]), rhythmThrough(profile, length, pitch));
    await pace();
  }
  for (const count of FEW) {
    rhythms.push(...rhythmsOf(profile, count, 6));
    await pace();
  }
  for (const count of counts) rhythms.push(overSheet(profile, count));

  const distinct = new Map();
  for (const rhythm of rhythms) {
    if (!(rhythm?.count > 1 && rhythm.pitch >= SMALLEST_PITCH)) continue;
    const key = `${rhythm.origin.toFixed(2)} ${rhythm.pitch.toFixed(3)}`;
    distinct.set(key, {
      ...rhythm,
      chance: (rhythm.chance ?? 0) + (distinct.get(key)?.chance ?? 0),
    });
  }
  return [overArt(profile, 1), ...distinct.values()];
}

/** Where each part of a rhythm begins, and where the last one ends. */
export function cutsOf({ origin, pitch, count }, { ink: { length } }) {
  const cuts = [0];
  for (let part = 1; part < count; part++)
    cuts.push(clamp(Math.round(origin + part * pitch), 0, length));
  return [...cuts, length];
}

/** The same, each moved a little if that cuts much less art. */
export function easedCutsOf(rhythm, profile) {
  const { crossing } = profile;
  const reach = Math.max(1, EASE * rhythm.pitch);
  return cutsOf(rhythm, profile).map((planned) => {
    if (!crossing[planned]) return planned;
    let thinnest = planned;
    for (let away = 1; away <= reach; away++) {
      if (crossing[planned - away] < crossing[thinnest]) thinnest = planned - away;
      if (crossing[planned + away] < crossing[thinnest]) thinnest = planned + away;
    }
    return 2 * crossing[thinnest] < crossing[planned] ? thinnest : planned;
  });
}
