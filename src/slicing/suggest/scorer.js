/**
 * Returns a function that scores named signals with fitted weights. Each signal has one weight for
 * every unit. The first unit is a plain weighted sum; each further one counts only above zero,
 * which lets a signal matter on one kind of sheet and not on another.
 */
export function createScorer({ signals: weights, bias, output }) {
  const names = Object.keys(weights);
  const rows = Object.values(weights);
  const unitCount = bias.length;

  return (signals) => {
    const units = bias.slice();
    for (let index = 0; index < names.length; index++) {
      const value = +signals[names[index]];
      if (value === 0) continue;
      const row = rows[index];
      for (let unit = 0; unit < unitCount; unit++) units[unit] += value * row[unit];
    }
    let score = 0;
    for (let unit = 0; unit < unitCount; unit++) {
      if (unit === 0 || units[unit] > 0) score += output[unit] * units[unit];
    }
    return score;
  };
}

/** Turns rival scores into the logarithms of chances that add up to 1. */
export function logChances(scores) {
  const top = scores.reduce((highest, score) => Math.max(highest, score), -Infinity);
  const total = Math.log(scores.reduce((mass, score) => mass + Math.exp(score - top), 0));
  return scores.map((score) => score - top - total);
}
