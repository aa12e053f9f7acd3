// Fits the weights that scorer.js reads, so that in each contest a right rival scores highest:
// softmax cross-entropy, minimised by Adam with weight decay.
//
// A contest is { tables, rivals, answers, repeats }. `tables` has a Float32Array for each table of
// weights, with one list of signals after another. A rival's score is the sum over its views, and a
// view names one list in each table: `rivals` holds those numbers, view after view.
import { logChances } from '../../src/slicing/suggest/scorer.js';
import { createRandom } from './random.js';

const BATCH = 24;
const LEARNING_RATE = 0.008;
const NEGLIGIBLE = 1e-3;
// Rivals that are far behind are looked at again only every few epochs.
const FAR_BEHIND = -11;
const REVIEW_EVERY = 4;

/** Numbers to fit. `step` moves them against their gradient, and clears it. */
function createParameters(count, spread, random) {
  const values = Float64Array.from({ length: count }, () => (random.fraction() - 0.5) * spread);
  const [gradient, momentum, variance] = Array.from({ length: 3 }, () => new Float64Array(count));
  let steps = 0;
  function step(rate, decay) {
    const correction = 1 - 0.999 ** ++steps;
    for (let i = 0; i < count; i++) {
      momentum[i] = 0.9 * momentum[i] + 0.1 * gradient[i];
      variance[i] = 0.999 * variance[i] + 0.001 * gradient[i] * gradient[i];
      const direction = momentum[i] / (Math.sqrt(variance[i] / correction) + 1e-6);
      values[i] -= rate * (direction + decay * values[i]);
    }
    gradient.fill(0);
  }
  return { values, gradient, step };
}

/** Each signal's mean and deviation, so that all are fitted on one scale. */
function measureScales(lists, names) {
  return names.map((_, column) => {
    const average = (of) => lists.reduce((sum, list) => sum + of(list[column]), 0) / lists.length;
    const mean = average((value) => value);
    return { mean, deviation: Math.sqrt(average((value) => (value - mean) ** 2)) + 0.05 };
  });
}

/** One table of weights. It is fitted on scaled signals, and applied to them as they are. */
function createTable(names, scales, units, random) {
  const width = names.length;
  const parameters = createParameters(width * units, 0.2, random);
  // Each has one more row, for what the signals' means add to the bias.
  const applied = new Float64Array((width + 1) * units);
  const pulls = new Float64Array(applied.length);
  const last = width * units;
  let factors;

  return {
    /** Hides some signals for the next batch, so that the scorer leans on no single one. */
    prepare(dropout) {
      factors = scales.map(({ deviation }) =>
        random.chance(dropout) ? 0 : 1 / deviation / (1 - dropout),
      );
      applied.fill(0, last);
      scales.forEach(({ mean }, column) => {
        for (let unit = 0, at = column * units; unit < units; unit++, at++) {
          applied[at] = parameters.values[at] * factors[column];
          applied[last + unit] -= applied[at] * mean;
        }
      });
    },
    weigh(lists, list, levels, to) {
      for (let unit = 0; unit < units; unit++) levels[to + unit] = applied[last + unit];
      for (let column = 0, at = 0; column < width; column++, at += units) {
        const value = lists[list * width + column];
        if (value === 0) continue;
        for (let unit = 0; unit < units; unit++) levels[to + unit] += value * applied[at + unit];
      }
    },
    pull(lists, list, errors, from) {
      for (let column = 0, at = 0; column <= width; column++, at += units) {
        const value = column < width ? lists[list * width + column] : 1;
        if (value === 0) continue;
        for (let unit = 0; unit < units; unit++) pulls[at + unit] += value * errors[from + unit];
      }
    },
    step(rate, decay) {
      scales.forEach(({ mean }, column) => {
        for (let unit = 0, at = column * units; unit < units; unit++, at++) {
          parameters.gradient[at] = factors[column] * (pulls[at] - mean * pulls[last + unit]);
        }
      });
      pulls.fill(0);
      parameters.step(rate, decay);
    },
    row: (column) => applied.subarray(column * units, (column + 1) * units),
    width,
  };
}

function createNetwork(contests, names, { units, views }, random) {
  const tableCount = names.length;
  const stride = views * tableCount;
  const tables = names.map((own, table) => {
    const lists = contests.flatMap(({ tables: all, rivals, answers }) =>
      [answers[0], (rivals.length / stride) >> 1].map((rival) =>
        all[table].subarray(rivals[rival * stride + table] * own.length),
      ),
    );
    return createTable(own, measureScales(lists, own), units, random);
  });
  const [bias, output] = [0, 0.3].map((spread) => createParameters(units, spread, random));
  const most = contests.reduce((count, { rivals }) => Math.max(count, rivals.length), 0);
  // Rivals share lists, so each list is weighed, and pulled on, once in a contest.
  const [weighed, errors, levels] = [1, 2, 3].map(() => new Float64Array(most * units));
  const [isWeighed, isPulled] = [1, 2].map(() => new Uint8Array(most));

  function score({ tables: lists, rivals }, rival) {
    let total = 0;
    for (let view = rival * views; view < (rival + 1) * views; view++) {
      const own = view * units;
      for (let unit = 0; unit < units; unit++) levels[own + unit] = bias.values[unit];
      for (let table = 0; table < tableCount; table++) {
        const list = rivals[view * tableCount + table];
        const slot = list * tableCount + table;
        if (!isWeighed[slot]) tables[table].weigh(lists[table], list, weighed, slot * units);
        isWeighed[slot] = 1;
        for (let unit = 0; unit < units; unit++) levels[own + unit] += weighed[slot * units + unit];
      }
      for (let unit = 0; unit < units; unit++) {
        if (unit > 0 && levels[own + unit] < 0) levels[own + unit] = 0;
        total += output.values[unit] * levels[own + unit];
      }
    }
    return total;
  }

  function spreadError({ rivals }, rival, error) {
    for (let view = rival * views; view < (rival + 1) * views; view++) {
      for (let unit = 0; unit < units; unit++) {
        const level = levels[view * units + unit];
        if (level === 0) continue;
        const pull = error * output.values[unit];
        output.gradient[unit] += error * level;
        bias.gradient[unit] += pull;
        for (let table = 0; table < tableCount; table++) {
          const slot = rivals[view * tableCount + table] * tableCount + table;
          errors[slot * units + unit] += pull;
          isPulled[slot] = 1;
        }
      }
    }
  }

  /** Adds a contest between some of its rivals to the gradient, and returns their log chances. */
  function learn(contest, entrants) {
    const odds = logChances(entrants.map((rival) => score(contest, rival)));
    // The right rivals share the whole chance, each by the chance that it has.
    const wanted = logChances(
      odds.map((own, place) => (contest.answers.includes(entrants[place]) ? own : -Infinity)),
    );
    entrants.forEach((rival, place) => {
      const error = Math.exp(odds[place]) - Math.exp(wanted[place]);
      if (Math.abs(error) > NEGLIGIBLE) spreadError(contest, rival, error);
    });
    for (let slot = isPulled.indexOf(1); slot >= 0; slot = isPulled.indexOf(1, slot + 1)) {
      const table = slot % tableCount;
      tables[table].pull(contest.tables[table], (slot / tableCount) | 0, errors, slot * units);
      errors.fill(0, slot * units, (slot + 1) * units);
    }
    isWeighed.fill(0);
    isPulled.fill(0);
    return odds;
  }
  return { tables, bias, output, learn, stride };
}

const rounded = (values) => Array.from(values, (value) => Number(value.toFixed(3)) + 0);

function toWeights({ tables, bias, output }, namesByTable) {
  tables.forEach((table) => table.prepare(0));
  const named = Object.entries(namesByTable).map(([key, names], table) => [
    key,
    Object.fromEntries(names.map((name, column) => [name, rounded(tables[table].row(column))])),
  ]);
  const withMeans = (own, unit) =>
    tables.reduce((sum, { row, width }) => sum + row(width)[unit], own);
  return {
    ...Object.fromEntries(named),
    bias: rounded(bias.values.map(withMeans)),
    output: rounded(output.values),
  };
}

export const placesOf = (rivals, isRight) => [...rivals.keys()].filter((at) => isRight(rivals[at]));

/** `names` has the signals' names for each table of weights. */
export function trainScorer(all, names, { epochs, decay, dropout, seed = 1, ...shape }) {
  const contests = all.filter(({ answers }) => answers.length > 0);
  const random = createRandom(seed);
  const network = createNetwork(contests, Object.values(names), shape, random);
  const { tables, bias, output, learn, stride } = network;
  const lessons = contests.flatMap((contest) => Array(contest.repeats).fill({ contest }));

  for (let epoch = 0; epoch < epochs; epoch++) {
    const isReview = epoch === 0 || epoch % REVIEW_EVERY === 1;
    random.shuffled(lessons).forEach((lesson, index) => {
      const { contest } = lesson;
      if (index % BATCH === 0) tables.forEach((table) => table.prepare(dropout));
      if (isReview) {
        const everyone = [...Array(contest.rivals.length / stride).keys()];
        const odds = learn(contest, everyone);
        lesson.close = everyone.filter(
          (at) => contest.answers.includes(at) || odds[at] > FAR_BEHIND,
        );
      } else learn(contest, lesson.close);
      if (index % BATCH < BATCH - 1) return;
      const rate = LEARNING_RATE * (1 - (epoch + index / lessons.length) / epochs);
      for (const part of [...tables, bias, output]) part.step(rate, decay);
    });
  }
  return toWeights(network, names);
}
