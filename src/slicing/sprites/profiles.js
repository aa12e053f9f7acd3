// A profile is an area's art seen along one axis:
//   ink       the pixels of art at each position
//   crossing  those of them that run on from the position before
//   shades    the brightness along a few lines through the art, one line after another
//   probes    a sample of the places in `shades` that are art
import { readWords, spreadIndexes } from '../art/pixels.js';
import { artProfile } from '../art/questions.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import { lengthOn } from './boxes.js';

const SHADED_LINES = 24;
const PROBES = 320;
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

function readShades({ sheet, mask, stride }, area, [axis, across], inkAcross) {
  const inked = [...inkAcross.keys()].filter((at) => inkAcross[at] > 0);
  const places = spreadIndexes(inked.length, SHADED_LINES).map(
    (at) => area[across.start] + inked[at],
  );
  const length = lengthOn(axis, area);
  const [stepX, stepY] = axis === X_AXIS ? [1, 0] : [0, 1];
  const shades = new Int16Array(places.length * length).fill(NO_SHADE);
  const art = [];
  places.forEach((place, line) => {
    const strip = { ...area, [across.start]: place, [across.end]: place + 1 };
    const words = readWords(sheet, strip);
    for (let at = 0, x = strip.left, y = strip.top; at < length; at++, x += stepX, y += stepY) {
      if (((mask[y * stride + (x >> 5)] >> x) & 1) === 0) continue;
      const word = words[at];
      shades[line * length + at] = (word & 255) + 2 * ((word >> 8) & 255) + ((word >> 16) & 255);
      art.push(line * length + at);
    }
  });
  return { shades, probes: spreadIndexes(art.length, PROBES).map((at) => art[at]) };
}

/** The profile of part of a field along the X axis (`way` 0) or the Y axis (1). */
export function readProfile({ map, crossings }, area, way) {
  const [along, aside] = way === 0 ? ['columns', 'rows'] : ['rows', 'columns'];
  const counts = artProfile(map, area);
  return {
    ink: counts[along],
    crossing: artProfile(crossings[way], area)[along],
    ...readShades(map, area, way === 0 ? [X_AXIS, Y_AXIS] : [Y_AXIS, X_AXIS], counts[aside]),
  };
}
