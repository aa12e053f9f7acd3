// What a fit learns from: each image's candidates, beside its true divisions or null.
import { mapArt } from '../../src/slicing/art/index.js';
import { findCandidates } from '../../src/slicing/suggest/ranking.js';
import { divisionsOf } from './corpus.js';
import { deriveFilm, deriveSheet, deriveTiny } from './derive.js';
import { derivedFrom } from './fitting.js';
import { deriveLoose, derivePicture, deriveSingle } from './gridless.js';
import { createRandom } from './random.js';

const REAL_REPEATS = 8;
// How many images of each sort a real one gives, on average.
const DERIVATIONS = {
  animation: [
    [deriveSheet, 26],
    [deriveTiny, 0.3],
    [deriveSingle, 2],
    [deriveLoose, 3],
  ],
  tiles: [
    [deriveSheet, 12],
    [deriveTiny, 0.3],
    [deriveSingle, 0.5],
  ],
  picture: [
    [derivePicture, 4],
    [deriveFilm, 8],
  ],
};

export const unpaced = () => {};

/** A fit keeps millions of candidates, so their signals are packed. */
function packed(candidates) {
  const names = candidates[0].signals.flatMap(Object.keys);
  const values = new Float32Array(candidates.length * names.length);
  candidates.forEach((candidate, row) => values.set(candidate.values, row * names.length));
  return { names, values, divisions: candidates.map(({ division }) => division) };
}

export const candidatesOf = ({ names: { length }, values, divisions }) =>
  divisions.map((division, row) => ({
    division,
    values: values.subarray(row * length, (row + 1) * length),
  }));

/** An example of one image, or none if it is blank. */
export async function examplesOf({ picture, ...facts }) {
  const map = await mapArt(picture);
  if (!map.rows.some(Boolean)) return [];
  return [
    { repeats: 1, ...facts, axes: (await findCandidates(picture, map, unpaced)).map(packed) },
  ];
}

/** A real sheet and the images derived from it, which depend on nothing but that sheet. */
export function* imagesFrom(sheet) {
  const { picture, grid, kind, blob, visible } = sheet;
  if (!visible) return;
  yield { picture, truth: grid && divisionsOf(grid), repeats: REAL_REPEATS };
  const random = createRandom(parseInt(blob.slice(0, 8), 16));
  yield* derivedFrom(sheet, DERIVATIONS[kind], random);
}
