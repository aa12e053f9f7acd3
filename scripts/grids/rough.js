// Sheets with no exact grid: real ones, listed with model-labelled truth in rough.jsonl, and the
// declared animations after the things that people do to them.
import { readFileSync } from 'node:fs';
import { median } from '../../src/slicing/art/statistics.js';
import { cutsSameCells } from '../../src/slicing/grid.js';
import { suggestFrames, suggestLayout } from '../../src/slicing/sprites/index.js';
import { suggestGrids } from '../../src/slicing/suggest/index.js';
import { readSheets } from './corpus.js';
import { isVisible } from './picture.js';
import { createRandom } from './random.js';
import { packedByHand, resized, titled, trimmed, withSprites } from './roughen.js';
import { isRegular, isRight, slide } from './roughScore.js';
import { isCollected, readPicture, storedFile } from './store.js';

const STEADY = 0.03;
const FEWEST_SPRITES = 3;

const toBounds = ([left, top, right, bottom]) => ({ left, top, right, bottom });

export const listRough = () =>
  readFileSync(new URL('rough.jsonl', import.meta.url), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((entry) => ({
      ...entry,
      sprites: entry.sprites.map((row) => row.map(toBounds)),
      other: entry.other.map(toBounds),
    }));

/** Every transparent animation of three or more sprites whose pixels show its grid. */
const animationsOf = (sheets) =>
  sheets
    .filter(({ kind, visible }) => kind === 'animation' && visible)
    .filter(({ picture }) => !picture.words.every(isVisible))
    .map(withSprites)
    .filter(({ sprites }) => sprites.flat().length >= FEWEST_SPRITES);

async function judge(sheet) {
  const frames = await suggestFrames(sheet.picture);
  const right = isRight(frames, sheet);
  return { right, regular: isRegular(sheet), slid: right ? slide(frames, sheet) : Infinity };
}

async function judgeEach(entries, open) {
  const results = [];
  for (const entry of entries) results.push(await judge(open(entry)));
  return results;
}

const tally = (results, passes = ({ right }) => right) => ({
  count: results.filter(passes).length,
  of: results.length,
});

const judgeListed = (set) =>
  judgeEach(
    listRough().filter((entry) => entry.set === set && isCollected(entry)),
    (entry) => ({ ...entry, picture: readPicture(storedFile(entry.blob)) }),
  );

async function measureRoughened(sheets) {
  const animations = animationsOf(sheets);
  const rows = [];
  for (const [name, roughen, target] of [
    ['resized', resized, '93%'],
    ['trimmed', trimmed, '93%'],
    ['titled', titled, '93%'],
    ['packed by hand', packedByHand],
  ]) {
    const random = createRandom(11);
    const results = await judgeEach(animations, (sheet) => roughen(sheet, random));
    rows.push({ measure: `Animations ${name}: frames right`, target, ...tally(results) });
  }
  return rows;
}

/** That looking for sprites does no harm where there is an exact grid, or just one picture. */
async function measureUnspoiled(sheets) {
  const [exact, pictures] = [[], []];
  for (const { picture, grid } of sheets) {
    const layout = (await suggestLayout(picture))?.layout;
    const [first] = await suggestGrids(picture);
    if (!grid) pictures.push({ right: !layout });
    else if (first && cutsSameCells(first, grid)) exact.push({ right: layout?.grid === first });
  }
  return [
    { measure: 'True grids ranked first: on the card', ...tally(exact) },
    { measure: 'Single pictures: no card', ...tally(pictures) },
  ];
}

export async function measureRough() {
  const rough = await judgeListed('rough');
  const regular = rough.filter((result) => result.regular);
  const usualSlide = (100 * median(regular.map(({ slid }) => slid))).toFixed(1);
  const rows = [
    { set: 'rough', measure: 'Frames right', target: '85%', ...tally(rough) },
    {
      set: 'rough',
      measure: 'Regular sheets that slide at most 3%',
      target: `50% (the median slides ${usualSlide}%)`,
      ...tally(regular, ({ slid }) => slid <= STEADY),
    },
    {
      set: 'reported',
      measure: 'Frames right',
      target: '100%',
      ...tally(await judgeListed('reported')),
    },
  ];

  for (const set of ['reference', 'declared', 'test']) {
    const sheets = readSheets([set]);
    const measured = [...(await measureRoughened(sheets)), ...(await measureUnspoiled(sheets))];
    rows.push(...measured.map((row) => ({ set, ...row })));
  }
  return rows.filter((row) => row.of > 0);
}
