import { divisionKey, isWhole } from '../../src/slicing/suggest/divisions.js';
import { pairSignals } from '../../src/slicing/suggest/habitSignals.js';
import { pairAxes } from '../../src/slicing/suggest/ranking.js';
import { candidatesOf, unpaced } from './examples.js';
import { placesOf, trainScorer } from './trainScorer.js';

const AXIS_TRAINING = { views: 1, units: 12, epochs: 8, decay: 0.15, dropout: 0.1 };
const GRID_TRAINING = { views: 2, units: 28, epochs: 12, decay: 0.2, dropout: 0.15 };

const isTrue = (division, truth) =>
  truth ? divisionKey(division) === divisionKey(truth) : isWhole(division);

const axisContests = ({ axes, truth, repeats }) =>
  axes.map(({ divisions, values }, axis) => ({
    tables: [values],
    rivals: Uint16Array.from(divisions.keys()),
    answers: placesOf(divisions, (division) => isTrue(division, truth[axis])),
    repeats,
  }));

async function gridContest({ axes, truth, repeats }, axisWeights) {
  const pairs = await pairAxes(axes.map(candidatesOf), axisWeights, unpaced);
  const members = [...new Set(pairs.flat())];
  const own = new Float32Array([].concat(...members.map(({ values }) => values)));
  const together = pairs.map(([x, y]) => Object.values(pairSignals(x.division, y.division)));
  const views = pairs.map((pair, place) => {
    const [x, y] = pair.map((member) => members.indexOf(member));
    return [x, y, place, y, x, place];
  });
  return {
    tables: [own, own, new Float32Array([].concat(...together))],
    rivals: new Uint16Array([].concat(...views)),
    answers: placesOf(pairs, (pair) =>
      pair.every(({ division }, axis) => isTrue(division, truth?.[axis])),
    ),
    repeats,
  };
}

/** Fits the scorer of one axis, and then the scorer of the grids that it shortlists. */
export async function fitWeights(examples) {
  const [{ names, divisions }] = examples[0].axes;
  const withGrids = examples.filter(({ truth }) => truth);
  const axis = trainScorer(withGrids.flatMap(axisContests), { own: names }, AXIS_TRAINING);

  const contests = [];
  for (const example of examples) contests.push(await gridContest(example, axis));
  const own = [...names, 'axisOdds'];
  const pair = Object.keys(pairSignals(divisions[0], divisions[0]));
  const grid = trainScorer(contests, { own, other: own, pair }, GRID_TRAINING);
  return { axis, grid };
}
