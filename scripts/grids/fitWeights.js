import { pairAxes } from '../../src/slicing/suggest/ranking.js';
import { sameLayout, sameLayouts, unpaced } from './examples.js';
import { fromTable, toTable } from './table.js';
import { trainScorer } from './trainScorer.js';

const TRAINING = {
  axis: { units: 20, epochs: 20, decay: 0.12, dropout: 0.06 },
  pair: { units: 6, epochs: 10, decay: 0.15 },
};
const REAL_REPEATS = 6;

function toContest({ origin }, table, isRight) {
  const answer = table.rows.findIndex(isRight);
  return answer < 0 ? [] : [{ table, answer, repeats: origin === 'real' ? REAL_REPEATS : 1 }];
}

/** Fits the scorer of one axis, and then the scorer of the pairs that it shortlists. */
export async function fitWeights(examples, omit = []) {
  const axisContests = examples.flatMap((example) =>
    example.tables.flatMap((table, index) =>
      toContest(example, table, ({ layout }) => sameLayout(layout, example.truth[index])),
    ),
  );
  const axis = trainScorer(axisContests, { ...TRAINING.axis, omit });

  const pairContests = [];
  for (const example of examples) {
    const pairs = toTable(await pairAxes(example.tables.map(fromTable), axis, unpaced));
    const isRight = ({ layouts }) => sameLayouts(layouts, example.truth);
    pairContests.push(...toContest(example, pairs, isRight));
  }
  return { axis, pair: trainScorer(pairContests, { ...TRAINING.pair, omit }) };
}
