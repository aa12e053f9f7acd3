import { best } from '../../src/slicing/suggest/numbers.js';
import { rankGrids } from '../../src/slicing/suggest/ranking.js';
import { unpaced } from './examples.js';
import { fitWeights } from './fitWeights.js';
import { fromTable } from './table.js';

const FOLDS = 4;

/** Deals whole projects, largest first, into folds of about equal size. */
function dealFolds(examples) {
  const projects = [...new Set(examples.map(({ project }) => project))].map((name) =>
    examples.filter(({ project }) => project === name),
  );
  const folds = Array.from({ length: Math.min(FOLDS, projects.length) }, () => []);
  for (const project of best(projects, projects.length, ({ length }) => length)) {
    best(folds, 1, ({ length }) => -length)[0].push(...project);
  }
  return folds;
}

/** Ranks each example with weights that were fitted to nothing from its project. */
export async function rankHeldOut(examples, omit) {
  const folds = dealFolds(examples);
  const results = [];
  for (const fold of folds) {
    const weights = await fitWeights(folds.filter((other) => other !== fold).flat(), omit);
    for (const example of fold) {
      const ranked = await rankGrids(example.tables.map(fromTable), weights, unpaced);
      results.push({ ...example, ranked });
    }
  }
  return results;
}
