// Sheets with no exact grid: real ones, listed with model-labelled truth in rough.jsonl, and the
// declared animations after the things that people do to them.
import { median } from '../../src/slicing/art/statistics.js';
import { cutsSameCells } from '../../src/slicing/grid.js';
import { suggestFrames, suggestLayout } from '../../src/slicing/sprites/index.js';
import { suggestGrids } from '../../src/slicing/suggest/index.js';
import { listRough, openRough, readSheets } from './corpus.js';
import { isVisible } from './picture.js';
import { createRandom } from './random.js';
import { packedByHand, resized, titled, trimmed, withSprites } from './roughen.js';
import { isRegular, isRight, slide } from './roughScore.js';
import { isCollected } from './store.js';

const STEADY = 0.03;
const FEWEST_SPRITES = 3;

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
    openRough,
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

async function measureListed(set) {
  const results = await judgeListed(set);
  const regular = results.filter((result) => result.regular);
  const usualSlide = (100 * median(regular.map(({ slid }) => slid))).toFixed(1);
  return [
    { set, measure: 'Frames right', target: '85%', ...tally(results) },
    {
      set,
      measure: 'Regular sheets that slide at most 3%',
      target: `50% (the median slides ${usualSlide}%)`,
      ...tally(regular, ({ slid }) => slid <= STEADY),
    },
  ];
}

export async function measureRough() {
  const reported = tally(await judgeListed('reported'));
  const rows = [
    ...(await measureListed('rough')),
    ...(await measureListed('rough test')),
    { set: 'reported', measure: 'Frames right', target: '100%', ...reported },
  ];

  for (const set of ['reference', 'declared', 'test']) {
    const sheets = readSheets([set]);
    const measured = [...(await measureRoughened(sheets)), ...(await measureUnspoiled(sheets))];
    rows.push(...measured.map((row) => ({ set, ...row })));
  }
  return rows.filter((row) => row.of > 0);
}
