// Fits the weights that createScorer reads, so that in each contest the right candidate scores
// highest: softmax cross-entropy, minimised by Adam with weight decay.
import { sum } from '../../src/slicing/suggest/numbers.js';
import { logChances } from '../../src/slicing/suggest/scorer.js';
import { createRandom } from './random.js';

const BATCH = 16;
const LEARNING_RATE = 0.01;
const NEGLIGIBLE = 1e-3;
// Candidates that are far behind are looked at again only every few epochs.
const FAR_BEHIND = -11;
const REVIEW_EVERY = 5;

/** Each signal's mean and deviation, so that all are fitted on one scale. */
function measureScales(contests, omit) {
  const { names } = contests[0].table;
  const sample = contests.flatMap(({ table: { values, rows }, answer }) =>
    [answer, rows.length >> 1].map((row) => values.subarray(row * names.length)),
  );
  return names
    .map((name, column) => {
      const average = (of) => sum(sample.map((row) => of(row[column]))) / sample.length;
      const mean = average((value) => value);
      const deviation = Math.sqrt(average((value) => (value - mean) ** 2)) || 1;
      return { name, column, mean, deviation };
    })
    .filter(({ name }) => !omit.includes(name));
}

/** A table's scaled signals, one candidate after another, each ending in a 1 for the bias. */
function toInputs({ names, values, rows }, scales) {
  const inputs = new Float32Array(rows.length * (scales.length + 1)).fill(1);
  for (let row = 0, at = 0; row < rows.length; row++, at++) {
    for (const { column, mean, deviation } of scales) {
      inputs[at++] = (values[row * names.length + column] - mean) / deviation;
    }
  }
  return inputs;
}

function createNetwork(width, units, random) {
  const outputAt = width * units;
  const weights = Float64Array.from(
    { length: outputAt + units },
    () => (random.fraction() - 0.5) * 0.3,
  );
  const gradient = new Float64Array(weights.length);
  const shown = new Float64Array(width).fill(1);
  const inUse = new Float64Array(outputAt);

  /** Hides some signals for the next batch, so that the scorer leans on no single one. */
  function hideSignals(dropout) {
    for (let i = 0; i < width - 1; i++) shown[i] = random.chance(dropout) ? 0 : 1 / (1 - dropout);
    for (let i = 0; i < outputAt; i++) inUse[i] = weights[i] * shown[i % width];
  }

  function activation(inputs, from, unit) {
    let total = 0;
    for (let i = 0, row = unit * width; i < width; i++) total += inUse[row + i] * inputs[from + i];
    return unit === 0 || total > 0 ? total : 0;
  }
  function score(inputs, candidate) {
    let total = 0;
    for (let unit = 0; unit < units; unit++) {
      total += weights[outputAt + unit] * activation(inputs, candidate * width, unit);
    }
    return total;
  }
  function blame(inputs, candidate, error) {
    const from = candidate * width;
    for (let unit = 0; unit < units; unit++) {
      const active = activation(inputs, from, unit);
      if (active === 0) continue;
      gradient[outputAt + unit] += error * active;
      const pull = error * weights[outputAt + unit];
      for (let i = 0; i < width; i++)
        gradient[unit * width + i] += pull * shown[i] * inputs[from + i];
    }
  }
  return { weights, gradient, hideSignals, score, blame };
}

function createAdam({ weights, gradient }, decay) {
  const momentum = new Float64Array(weights.length);
  const energy = new Float64Array(weights.length);
  let steps = 0;
  return (rate) => {
    const warmth = 1 - 0.999 ** ++steps;
    for (let i = 0; i < weights.length; i++) {
      momentum[i] = 0.9 * momentum[i] + 0.1 * gradient[i];
      energy[i] = 0.999 * energy[i] + 0.001 * gradient[i] ** 2;
      weights[i] -=
        rate * (momentum[i] / (Math.sqrt(energy[i] / warmth) + 1e-6) + decay * weights[i]);
    }
    gradient.fill(0);
  };
}

/** The weights by signal name, with the scaling folded in. */
function toNamedWeights(weights, scales, units) {
  const width = scales.length + 1;
  const perUnit = (valueOf) =>
    Array.from({ length: units }, (_, unit) => Number(valueOf(unit).toFixed(3)));
  const unscaled = (unit, index) => weights[unit * width + index] / scales[index].deviation;
  const shift = (unit) =>
    scales.reduce((sum, { mean }, index) => sum + mean * unscaled(unit, index), 0);
  return {
    signals: Object.fromEntries(
      scales.map(({ name }, index) => [name, perUnit((unit) => unscaled(unit, index))]),
    ),
    bias: perUnit((unit) => weights[(unit + 1) * width - 1] - shift(unit)),
    output: perUnit((unit) => weights[units * width + unit]),
  };
}

/** A contest is { table of candidates, answer: the right one's row, repeats }. */
export function trainScorer(contests, { units, epochs, decay, dropout = 0, omit = [] }) {
  const random = createRandom(1);
  const scales = measureScales(contests, omit);
  const network = createNetwork(scales.length + 1, units, random);
  const step = createAdam(network, decay);
  const lessons = contests.flatMap((contest) => {
    const everyone = contest.table.rows.map((_, index) => index);
    const lesson = { inputs: toInputs(contest.table, scales), answer: contest.answer, everyone };
    return Array(contest.repeats).fill(lesson);
  });

  function study(lesson, isReview) {
    const { inputs, answer } = lesson;
    const rivals = isReview ? lesson.everyone : lesson.rivals;
    const odds = logChances(rivals.map((candidate) => network.score(inputs, candidate)));
    rivals.forEach((candidate, at) => {
      const error = Math.exp(odds[at]) - (candidate === answer);
      if (Math.abs(error) > NEGLIGIBLE) network.blame(inputs, candidate, error);
    });
    if (isReview)
      lesson.rivals = rivals.filter((rival) => rival === answer || odds[rival] > FAR_BEHIND);
  }

  for (let epoch = 0; epoch < epochs; epoch++) {
    random.shuffled(lessons).forEach((lesson, index) => {
      if (index % BATCH === 0) network.hideSignals(dropout);
      study(lesson, epoch === 0 || epoch % REVIEW_EVERY === 1);
      const progress = (epoch + index / lessons.length) / epochs;
      if (index % BATCH === BATCH - 1) step(LEARNING_RATE * (1 - progress));
    });
  }
  return toNamedWeights(network.weights, scales, units);
}
