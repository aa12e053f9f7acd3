import { pairAxes } from '../../src/slicing/suggest/ranking.js';
import { sameLayout, sameLayouts, unpaced } from './examples.js';
import { trainScorer } from './trainScorer.js';

export const TRAINING = {
  axis: { units: 12, epochs: 15, decay: 0.05 },
  pair: { units: 6, epochs: 10, decay: 0.02 },
};
const REAL_REPEATS = 6;

function toContest({ origin }, candidates, isRight) {
  const answer = candidates.findIndex(isRight);
  return answer < 0 ? [] : [{ candidates, answer, repeats: origin === 'real' ? REAL_REPEATS : 1 }];
}

/** Fits the scorer of one axis, and then the scorer of the pairs that it shortlists. */
export async function fitWeights(examples) {
  const axisContests = examples.flatMap((example) =>
    example.axes.flatMap((candidates, index) =>
      toContest(example, candidates, ({ layout }) => sameLayout(layout, example.truth[index])),
    ),
  );
  const axis = trainScorer(axisContests, TRAINING.axis);

  const pairContests = [];
  for (const example of examples) {
    const pairs = await pairAxes(example.axes, axis, unpaced);
    pairContests.push(
      ...toContest(example, pairs, ({ layouts }) => sameLayouts(layouts, example.truth)),
    );
  }
  return { axis, pair: trainScorer(pairContests, TRAINING.pair) };
}
