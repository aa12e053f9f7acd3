// A score is a sum of units, and a unit is a weighted sum of signals. The first unit always counts;
// each further one counts only above zero, which lets a signal matter on one kind of sheet and not
// on another. A table of weights has a row for each signal, in the order in which they are measured.

/** Groups of named signals as one list of numbers. */
export const valuesOf = (groups) => [].concat(...groups.map(Object.values));

/** Returns a function that gives each unit's weighted sum of a list of signals. */
export function createWeigher(table) {
  const rows = Object.values(table);
  const unitCount = rows[0].length;
  return (values) => {
    const units = new Float64Array(unitCount);
    for (let index = 0; index < values.length; index++) {
      const value = +values[index];
      if (value === 0) continue;
      const row = rows[index];
      for (let unit = 0; unit < unitCount; unit++) units[unit] += value * row[unit];
    }
    return units;
  };
}

/** The score of one or more weighed lists of signals. */
export function score({ bias, output }, ...weighed) {
  let total = 0;
  for (let unit = 0; unit < bias.length; unit++) {
    let level = bias[unit];
    for (let list = 0; list < weighed.length; list++) level += weighed[list][unit];
    if (unit === 0 || level > 0) total += output[unit] * level;
  }
  return total;
}

/** Turns rival scores into the logarithms of chances that add up to 1. */
export function logChances(scores) {
  const top = scores.reduce((highest, value) => Math.max(highest, value), -Infinity);
  const total = Math.log(scores.reduce((mass, value) => mass + Math.exp(value - top), 0));
  return scores.map((value) => value - top - total);
}

/** Rivals with the `odds` that their `values` give them, best first. */
export async function rank(rivals, weights, pace) {
  const weigh = createWeigher(weights.own);
  const scores = [];
  for (const { values } of rivals) {
    if (scores.push(score(weights, weigh(values))) % 16 === 0) await pace();
  }
  return logChances(scores)
    .map((odds, index) => ({ ...rivals[index], odds }))
    .sort((a, b) => b.odds - a.odds);
}
