// The images that teach the choice between a sheet's readings. Each has a `picture`, with its exact
// divisions as `truth` (null for a single picture), its `sprites` as roughScore.js reads them, or both.
import { divisionsOf, openRough, openSheet } from './corpus.js';
import { deriveSheet, deriveTiny } from './derive.js';
import { deriveAtlas, deriveMixed } from './deriveMixed.js';
import { deriveGenerated, deriveRoughCopy, deriveRoughPart, deriveRows } from './deriveRough.js';
import { derivedFrom } from './fitting.js';
import { deriveSingle } from './gridless.js';
import { isVisible } from './picture.js';
import { createRandom } from './random.js';
import { withSprites } from './roughen.js';

const REPEATS = { listed: 3, rough: 14, roughRows: 4 };
const LARGEST_MIXED = 160;
const DERIVATIONS = {
  animation: [
    [deriveSheet, 5],
    [deriveTiny, 0.3],
    [deriveSingle, 1.5],
    [deriveRoughCopy, 6],
    [deriveRoughPart, 10],
    [deriveGenerated, 1.5],
  ],
  tiles: [
    [deriveSheet, 2],
    [deriveSingle, 0.3],
  ],
  picture: [],
  rough: [[deriveRows, 3]],
  many: [
    [deriveMixed, 500],
    [deriveAtlas, 500],
  ],
};

// Not the seed that the exact grids were fitted with, so that their chances are those of new images.
const randomFor = ({ blob }) => createRandom(parseInt(blob.slice(8, 16), 16));

export function* spriteImages(listed, rough) {
  const animations = [];
  for (const entry of listed.filter(({ visible }) => visible)) {
    const sheet = openSheet(entry);
    const { picture, grid } = sheet;
    const kind =
      sheet.kind === 'animation' && picture.words.every(isVisible) ? 'tiles' : sheet.kind;
    const own = kind === 'animation' ? withSprites(sheet) : { picture };
    if (own.sprites?.length > 0 && Math.max(...own.pitches) <= LARGEST_MIXED) animations.push(own);
    yield { ...own, truth: grid && divisionsOf(grid), repeats: REPEATS.listed };
    yield* derivedFrom(sheet, DERIVATIONS[kind], randomFor(entry));
  }
  yield* derivedFrom(animations, DERIVATIONS.many, createRandom(1));

  for (const entry of rough) {
    const sheet = openRough(entry);
    yield { ...sheet, repeats: REPEATS.rough };
    yield* derivedFrom(
      { ...sheet, repeats: REPEATS.roughRows },
      DERIVATIONS.rough,
      randomFor(entry),
    );
  }
}
