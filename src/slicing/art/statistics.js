export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const greatestDivisor = (a, b) => (b === 0 ? a : greatestDivisor(b, a % b));

/** The value that `share` of the values lie below. */
export const quantile = (values, share) =>
  new Float64Array(values).sort()[Math.min(values.length - 1, Math.floor(share * values.length))];

export const median = (values) => quantile(values, 0.5);

/** The stretches [start, end) in which the values pass a test. */
export function stretchesWhere(values, passes) {
  const stretches = [];
  let open = null;
  for (let at = 0; at < values.length; at++) {
    if (!passes(values[at])) open = null;
    else if (open) open.end = at + 1;
    else stretches.push((open = { start: at, end: at + 1 }));
  }
  return stretches;
}
