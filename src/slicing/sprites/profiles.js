// A profile is an area's art seen along one axis:
//   ink       the pixels of art at each position
//   crossing  those of them that run on from the position before
//   shades    the brightness along a few lines through the art, one line after another
//   strength  how far the art of those lines is from the background, summed at each position
//   probes    a sample of the places in `shades` that are art
//   gaps      the stretches between `start` and `end` that no art runs across
//   start, end, total, inkUpTo(position), momentUpTo, thickness
import { distanceFrom, fromHex, readWords, spreadIndexes } from '../art/pixels.js';
import { artProfile } from '../art/questions.js';
import { stretchesWhere } from '../art/statistics.js';
import { AXES, X_AXIS } from '../axes.js';
import { lengthOn } from '../../utils/bounds.js';

const SHADED_LINES = 24;
const PROBES = 256;
const NO_SHADE = -1000;

/** Two more maps: of the art that runs on from the left, and of the art that runs on from above. */
export async function mapCrossings(map, pace) {
  const { mask, stride } = map;
  const [across, down] = [new Int32Array(mask.length), new Int32Array(mask.length)];
  await pace();
  for (let at = 0; at < mask.length; at++) {
    const word = mask[at];
    if (word === 0) continue;
    across[at] = word & ((word << 1) | (at % stride === 0 ? 0 : mask[at - 1] >>> 31));
    down[at] = at < stride ? 0 : word & mask[at - stride];
  }
  return [across, down].map((crossing) => ({ ...map, mask: crossing }));
}

function readShades({ sheet, mask, stride, background }, area, [axis, across], inkAcross) {
  const inked = [...inkAcross.keys()].filter((at) => inkAcross[at] > 0);
  const places = spreadIndexes(inked.length, SHADED_LINES).map(
    (at) => area[across.start] + inked[at],
  );
  const length = lengthOn(axis, area);
  const [stepX, stepY] = axis === X_AXIS ? [1, 0] : [0, 1];
  const shades = new Int16Array(places.length * length).fill(NO_SHADE);
  const strength = new Int32Array(length);
  const strengthOf = distanceFrom(background.colors.map(fromHex));
  const art = [];
  places.forEach((place, line) => {
    const strip = { ...area, [across.start]: place, [across.end]: place + 1 };
    const words = readWords(sheet, strip);
    for (let at = 0, x = strip.left, y = strip.top; at < length; at++, x += stepX, y += stepY) {
      if (((mask[y * stride + (x >> 5)] >> x) & 1) === 0) continue;
      const word = words[at];
      shades[line * length + at] = (word & 255) + 2 * ((word >> 8) & 255) + ((word >> 16) & 255);
      strength[at] += strengthOf(word);
      art.push(line * length + at);
    }
  });
  return { shades, strength, probes: spreadIndexes(art.length, PROBES).map((at) => art[at]) };
}

/** A profile with the `start` and `end` of its art, and sums that are asked for often. */
function withTotals(profile) {
  const { ink, crossing } = profile;
  const before = new Float64Array(ink.length + 1);
  const momentUpTo = new Float64Array(ink.length + 1);
  let squares = 0;
  let end = 0;
  for (let at = 0; at < ink.length; at++) {
    before[at + 1] = before[at] + ink[at];
    momentUpTo[at + 1] = momentUpTo[at] + ink[at] * (at + 0.5);
    squares += ink[at] * ink[at];
    if (ink[at] > 0) end = at + 1;
  }
  const total = before[ink.length];
  const start = before.lastIndexOf(0);
  const clear = stretchesWhere(crossing, (count) => count === 0);
  return {
    ...profile,
    gaps: clear.filter((gap) => gap.start > start && gap.end < end),
    start,
    end,
    total,
    momentUpTo,
    inkUpTo: (at) => (at <= 0 ? 0 : at >= end ? total : before[(at + 0.5) | 0]),
    // The ink at the position of an average pixel of art.
    thickness: squares / total,
  };
}

/** A field's profile along each axis. */
export async function readProfiles({ map, crossings, area }, pace) {
  const { columns, rows } = artProfile(map, area);
  const inks = [columns, rows];
  const profiles = [];
  for (const way of [0, 1]) {
    await pace();
    const crossing = artProfile(crossings[way], area)[way === 0 ? 'columns' : 'rows'];
    await pace();
    const shading = readShades(map, area, [AXES[way], AXES[1 - way]], inks[1 - way]);
    profiles.push(withTotals({ ink: inks[way], crossing, ...shading }));
  }
  return profiles;
}
