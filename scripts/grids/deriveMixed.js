// Rough sheets made from the sprites of several real ones, with their truth as roughScore.js reads it.
import { sum } from '../../src/slicing/art/statistics.js';
import { best, range } from '../../src/slicing/suggest/numbers.js';
import { around, grown, heightOf, moved, wholeOf, widthOf } from '../../src/utils/bounds.js';
import { createPicture, crop, enlarge, paste } from './picture.js';
import { asSaved } from './restyle.js';
import { packedByHand } from './roughen.js';

/** Runs of sprites from several animations, packed closely as in a rip. */
export function deriveMixed(animations, random) {
  const runOf = ({ picture, sprites }) => ({
    picture,
    run: random.pick(sprites).slice(0, random.between(2, 8)),
  });
  const rows = range(1, random.between(1, 4)).map(() =>
    range(1, random.between(1, 3)).map(() => runOf(random.pick(animations))),
  );
  const bands = rows.flat().map(({ run }) => around(run));
  const [width, height] = [widthOf, heightOf].map((of) => Math.max(...bands.map(of)));
  const picture = createPicture(3 * width, rows.length * height);
  const sprites = rows.map((runs, row) =>
    runs.flatMap(({ picture: source, run }, place) => {
      const band = around(run);
      const shift = (box) =>
        moved(box, place * width - band.left, (row + 1) * height - band.bottom);
      paste(picture, crop(source, band), shift(band));
      return run.map(shift);
    }),
  );
  const packed = packedByHand({ picture, sprites, other: [], ordered: true }, random, {
    gapShares: [0.04, 0.08, 0.15, 0.3],
    touching: random.pick([0, 0, 0.1]),
  });
  return { ...packed, picture: asSaved(packed.picture, random) };
}

/** A few sprites each from many sheets, of all sizes, dropped wherever there is room. */
export function deriveAtlas(sheets, random) {
  const scale = random.pick([1, 1, 1, 3]);
  const parts = range(1, random.between(3, 10)).flatMap(() => {
    const { picture, sprites } = random.pick(sheets);
    const run = random.pick(sprites).slice(0, random.pick([1, 1, 2, 4, 6]));
    return run.map((sprite) => enlarge(crop(picture, sprite), scale));
  });
  const gap = random.pick([1, 2, 2, 4, 8]) * scale;
  const area = sum(parts.map((part) => (part.width + gap) * (part.height + gap)));
  const width = Math.ceil(Math.max(Math.sqrt(2 * area), ...parts.map((part) => part.width)));
  const skyline = new Int32Array(width);
  const places = parts.map((part) => {
    const topAt = (left) => Math.max(...skyline.subarray(left, left + part.width));
    const [left] = best(range(0, width - part.width), 1, (at) => -topAt(at));
    const place = moved(wholeOf(part), left, topAt(left));
    const room = grown(place, random.between(gap, 2 * gap));
    for (const x of range(Math.max(0, room.left), room.right - 1))
      skyline[x] = Math.max(skyline[x], room.bottom);
    return place;
  });
  const picture = createPicture(width, around(places).bottom + gap);
  parts.forEach((part, at) => paste(picture, part, places[at]));
  return { picture: asSaved(picture, random), sprites: [places], other: [], ordered: false };
}
