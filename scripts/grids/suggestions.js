// Scores suggestGrids against the grids that the sheets' own projects declare.
import { AXES } from '../../src/slicing/axes.js';
import { cutsSameCells } from '../../src/slicing/grid.js';
import { suggestGrids } from '../../src/slicing/suggest/index.js';
import { listCollected, openSheet } from './corpus.js';

const hasGaps = ({ grid }) =>
  AXES.some((axis) => grid[axis.before] > 0 || (grid[axis.count] > 1 && grid[axis.spacing] > 0));

async function judge(entry) {
  const { picture, grid } = openSheet(entry);
  const suggested = await suggestGrids(picture);
  const place = grid ? suggested.findIndex((other) => cutsSameCells(other, grid)) : -1;
  const isRight = grid ? place === 0 : suggested.length === 0;
  return { ...entry, grid, suggested, place, isRight };
}

/** `onMiss` hears of each image whose first suggestion is wrong. */
export async function measureSuggestions(onMiss) {
  const rows = [];
  for (const set of ['reference', 'declared', 'test']) {
    const results = [];
    for (const entry of listCollected([set])) results.push(await judge(entry));
    results.filter(({ isRight }) => !isRight).forEach((miss) => onMiss?.(miss));
    const sheets = results.filter(({ grid }) => grid);
    const ofKind = (wanted) => results.filter(({ kind }) => kind === wanted);
    for (const [measure, cases, target, passes = ({ isRight }) => isRight] of [
      ['True grid first', sheets, '92%'],
      ['True grid in the top three', sheets, '97%', ({ place }) => place >= 0],
      ['With a margin or spacing: first', sheets.filter(hasGaps), '75%'],
      ['Where the grid shows: first', sheets.filter(({ visible }) => visible)],
      ['Animations: first', ofKind('animation')],
      ['Tile sets: first', ofKind('tiles')],
      ['Single pictures: no grid', ofKind('picture')],
    ]) {
      const [count, of] = [cases.filter(passes).length, cases.length];
      if (of > 0) rows.push({ set, measure, count, of, target: set === 'declared' ? target : '' });
    }
  }
  return rows;
}
