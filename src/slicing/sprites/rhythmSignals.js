// What tells the rhythm of a sheet's sprites from the other ways to part a profile.
import { sum } from '../art/statistics.js';
import {
  contrast,
  logRatio,
  mean,
  most,
  remembered,
  share,
  spreadOf,
  unevenness,
} from '../suggest/numbers.js';
import { sameInk, sameShade } from './repeats.js';
import { cutsOf, easedCutsOf } from './rhythm.js';

// Larger sprites are no different.
const LARGE = 160;
const MOST_PARTS = 24;

/** The mean change of shade in the art that runs across some positions. */
function stepAt({ shades, ink: { length } }, positions) {
  let [steps, count] = [0, 0];
  for (const position of positions) {
    if (position < 1 || position >= length) continue;
    for (let at = position; at < shades.length; at += length) {
      if (shades[at] < 0 || shades[at - 1] < 0) continue;
      steps += Math.abs(shades[at] - shades[at - 1]);
      count++;
    }
  }
  return share(steps, count);
}

/** What the cuts go through, and whether twice or three times as many would do as well. */
function cutSignals(profile, rhythm, cuts) {
  const { crossing, inkUpTo, strength, thickness } = profile;
  const { origin, pitch, count } = rhythm;
  const crossed = (at) => (crossing[at] ?? 0) / thickness;
  const inkRound = (at, reach) => inkUpTo(at + reach) - inkUpTo(at - reach);
  const nearness = (reach) =>
    share(
      sum(cuts.map((at) => inkRound(at, reach * pitch))),
      2 * reach * sum(cuts.map((at) => inkRound(at, pitch / 2))),
    );
  const crossedWithin = (places) =>
    mean(
      Array.from({ length: Math.min(count, MOST_PARTS) }, (_, part) =>
        mean(
          places.map((place) => {
            const at = Math.round(origin + (part + place) * pitch);
            return Math.min(crossed(at - 1), crossed(at), crossed(at + 1));
          }),
        ),
      ),
    );
  const strengthAt = (at) => strength[Math.round(at)] ?? 0;
  const fading = (at) =>
    contrast(
      2 * Math.min(strengthAt(at - 1), strengthAt(at)),
      strengthAt(at - pitch / 3) + strengthAt(at + pitch / 3),
      64,
    );
  const eased = easedCutsOf(rhythm, profile).slice(1, cuts.length + 1);
  const beside = cuts.flatMap((at) => [at - 2, at - 1, at + 1, at + 2]);
  return {
    crossed: Math.sqrt(mean(cuts.map(crossed))),
    worstCrossed: Math.sqrt(most(cuts.map(crossed))),
    crossedIfEased: Math.sqrt(mean(eased.map(crossed))),
    cleanCuts: mean(cuts.map((at) => crossed(at) === 0)),
    allClean: count > 1 && cuts.every((at) => crossed(at) === 0),
    offValley: mean(cuts.map((at) => crossed(at) > Math.min(crossed(at - 1), crossed(at + 1)))),
    besideValley: Math.sqrt(
      mean(cuts.map((at) => crossed(at) - Math.min(crossed(at - 1), crossed(at), crossed(at + 1)))),
    ),
    thickCuts: Math.sqrt(
      mean(
        cuts.map((at) => Math.min(2, share((crossing[at] ?? 0) * pitch, inkRound(at, pitch / 2)))),
      ),
    ),
    fading: mean(cuts.map(fading)),
    fadingAtHalves: mean(cuts.map((at) => fading(at - pitch / 2))),
    inkNearCuts: nearness(0.25),
    inkAtCuts: Math.min(2, nearness(0.1)),
    seam: contrast(stepAt(profile, cuts), stepAt(profile, beside), 40),
    halvesCrossed: Math.sqrt(crossedWithin([1 / 2])),
    thirdsCrossed: Math.sqrt(crossedWithin([1 / 3, 2 / 3])),
  };
}

/** How the art sits in the parts. */
function partSignals({ inkUpTo, momentUpTo, gaps, start, end }, { origin, pitch, count }, edges) {
  const [masses, offsets, partings, rifts, clearances] = [[], [], [], [], []];
  for (let part = 0, next = 0; part < count; part++) {
    const [from, to] = [edges[part], edges[part + 1]];
    const mass = inkUpTo(to) - inkUpTo(from);
    let [parting, rift] = [0, 0];
    for (; next < gaps.length && gaps[next].end <= to; next++) {
      if (gaps[next].start <= from) continue;
      const before = (inkUpTo(gaps[next].start) - inkUpTo(from)) / mass;
      parting = Math.max(parting, 2 * Math.min(before, 1 - before));
      rift = Math.max(rift, gaps[next].end - gaps[next].start);
    }
    if (mass === 0) continue;
    if (part + 1 < count)
      clearances.push(gaps[next]?.start <= to ? gaps[next].end - gaps[next].start : 0);
    masses.push(mass);
    offsets.push(((momentUpTo[to] - momentUpTo[from]) / mass - origin) / pitch - part - 0.5);
    partings.push(parting);
    rifts.push(rift);
  }
  const jumps = (values, change) =>
    mean(values.slice(1).map((value, at) => Math.abs(change(value, values[at]))));
  return {
    emptyParts: 1 - masses.length / count,
    unevenParts: unevenness(masses),
    massJumps: Math.sqrt(jumps(masses, (a, b) => contrast(a, b, 0))),
    lightestPart: Math.sqrt(Math.min(...masses) / mean(masses)),
    offCentre: Math.sqrt(mean(offsets.map(Math.abs))),
    lopsided: Math.sqrt(Math.abs(mean(offsets))),
    wander: Math.sqrt(spreadOf(offsets)),
    jitter: Math.sqrt(jumps(offsets, (a, b) => a - b)),
    drift: Math.sqrt(Math.abs(offsets.at(-1) - offsets[0])),
    parted: mean(partings),
    worstParted: most(partings),
    rift: Math.sqrt(mean(rifts) / pitch),
    riftOverClearance: contrast(most(rifts), clearances.length && Math.min(...clearances), 2),
    overhang: Math.sqrt(
      (Math.max(0, origin - start) + Math.max(0, end - origin - count * pitch)) / pitch,
    ),
  };
}

/** Whether the art repeats at a pitch, and better than beside it, at its parts or at its double. */
function createEchoSignals(profile) {
  const [shadeAt, inkAt] = [sameShade, sameInk].map((measure) => {
    const at = remembered((lag) => measure(profile, lag));
    return (pitch) => (pitch < 1 ? 0 : Math.max(at(Math.floor(pitch)), at(Math.ceil(pitch))));
  });
  const span = profile.end - profile.start;
  return (pitch) => {
    const near = (at, away) => (at(Math.round(pitch - away)) + at(Math.round(pitch + away))) / 2;
    return {
      echo: shadeAt(pitch),
      echoPeak: shadeAt(pitch) - near(shadeAt, pitch / 4),
      echoSharpness: shadeAt(pitch) - near(shadeAt, pitch && 2),
      echoOverHalf: shadeAt(pitch) - shadeAt(Math.round(pitch / 2)),
      echoOverThird: shadeAt(pitch) - shadeAt(Math.round(pitch / 3)),
      echoOverDouble: 2.5 * pitch < span ? shadeAt(pitch) - shadeAt(Math.round(2 * pitch)) : 0,
      inkEcho: inkAt(pitch),
      inkEchoPeak: inkAt(pitch) - near(inkAt, pitch / 4),
      inkEchoOverHalf: inkAt(pitch) - inkAt(Math.round(pitch / 2)),
    };
  };
}

/** Whether these are numbers that an artist chose, and how they suit the sheet and its pieces. */
function sizeSignals({ ink: { length } }, { origin, pitch, count, chance = 0 }, across, piece) {
  const isCut = count > 1;
  const falls = (at) => isCut && Math.abs(at - pitch * Math.round(at / pitch)) < 0.6;
  return {
    onePart: !isCut,
    twoParts: count === 2,
    partCount: Math.log(count),
    pitch: Math.log(Math.min(pitch, LARGE)),
    underEight: pitch < 8,
    wholePitch: isCut && Number.isInteger(pitch),
    pitchOfEights: isCut && pitch % 8 === 0,
    pitchOfSixteens: isCut && pitch % 16 === 0,
    pitchOfTens: isCut && pitch % 10 === 0,
    startsWithSheet: falls(origin),
    endsWithSheet: falls(length - origin),
    fillsSheet: falls(origin) && falls(length - origin),
    dividesBreadth: falls(across.ink.length),
    gridChance: Math.sqrt(chance),
    overPiece: Math.max(0, logRatio(pitch, piece.along)),
    underPiece: Math.max(0, logRatio(piece.along, pitch)),
    overPieceBreadth: logRatio(pitch, piece.across),
    overBreadth: Math.max(0, logRatio(pitch, across.end - across.start)),
    underBreadth: Math.max(0, logRatio(across.end - across.start, pitch)),
  };
}

/** Returns a function that gives the signals of a rhythm along `profiles[way]`, in groups. */
export function createRhythmSignals(profiles, way, piece) {
  const [profile, across] = [profiles[way], profiles[1 - way]];
  const { ink, start, end, total, thickness, gaps } = profile;
  const echoSignals = createEchoSignals(profile);
  const kind = {
    isAcross: way === 0,
    trimmed: profiles.every((one) => one.end - one.start === one.ink.length),
    blankStart: Math.sqrt(start / ink.length),
    blankEnd: Math.sqrt(1 - end / ink.length),
    flatness: total / (end - start) / thickness,
    gapCount: Math.log1p(gaps.length),
  };
  return (rhythm) => {
    const edges = cutsOf(rhythm, profile);
    return [
      kind,
      sizeSignals(profile, rhythm, across, piece),
      cutSignals(profile, rhythm, edges.slice(1, -1).slice(0, MOST_PARTS)),
      partSignals(profile, rhythm, edges),
      echoSignals(rhythm.count > 1 ? rhythm.pitch : 0),
    ];
  };
}
