import { createRandom } from '../../scripts/grids/random.js';
import { toTable } from '../../scripts/grids/table.js';
import { trainScorer } from '../../scripts/grids/trainScorer.js';
import { findCandidates } from '../../src/slicing/suggest/candidates.js';
import { pairAxes } from '../../src/slicing/suggest/ranking.js';
import { createScorer } from '../../src/slicing/suggest/scorer.js';
import { WEIGHTS } from '../../src/slicing/suggest/weights.js';
import { creatures, drawSheet } from './drawnSheets.js';

test('the weights were fitted to exactly the signals that are measured, and all are numbers', async () => {
  const axes = await findCandidates(drawSheet(creatures(6, 16, 16), 3).picture, () => {});
  const rivals = { axis: axes.flat(), pair: await pairAxes(axes, WEIGHTS.axis, () => {}) };

  for (const [stage, candidates] of Object.entries(rivals)) {
    expect(Object.keys(candidates[0].signals).sort()).toEqual(
      Object.keys(WEIGHTS[stage].signals).sort(),
    );
    const values = candidates.flatMap(({ signals }) => Object.values(signals).map(Number));
    expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
  }
});

test('a fit learns a signal that counts one way on one kind of sheet and the other way on another', () => {
  const random = createRandom(2);
  const rivalsOn = (isTiles) =>
    [100, 140].map((edge) => ({ signals: { isTiles, edge: edge + random.between(0, 20) } }));
  const contests = Array.from({ length: 400 }, (_, index) => ({
    table: toTable(rivalsOn(index % 2)),
    answer: index % 2,
    repeats: 1,
  }));

  const score = createScorer(trainScorer(contests, { units: 6, epochs: 12, decay: 0 }));

  expect(score({ isTiles: 1, edge: 150 })).toBeGreaterThan(score({ isTiles: 1, edge: 110 }));
  expect(score({ isTiles: 0, edge: 150 })).toBeLessThan(score({ isTiles: 0, edge: 110 }));
});
