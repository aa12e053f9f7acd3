import { clamp } from '../../utils/clamp.js';
import { sum } from '../art/statistics.js';

/** A quotient that is 0 where there is nothing to divide by. */
export const share = (part, whole) => (whole > 0 ? part / whole : 0);

/** From -1, where `b` dwarfs `a`, to 1. `floor` damps the result when both are small. */
export const contrast = (a, b, floor) => (a - b) / (a + b + floor);

/** The whole numbers from `first` to `last`. */
export const range = (first, last) =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);

/** The `count` items that measure highest, best first. */
export const best = (items, count, measure) =>
  items
    .map((item) => ({ item, value: measure(item) }))
    .sort((a, b) => b.value - a.value)
    .slice(0, count)
    .map(({ item }) => item);

/** `totals[n]` is the sum of the first n values. */
export function runningTotals(values) {
  const length = values.length;
  const totals = new Float64Array(length + 1);
  for (let at = 0; at < length; at++) totals[at + 1] = totals[at] + values[at];
  return totals;
}

/** Remembers the results of a function of one value. */
export function remembered(compute) {
  const known = new Map();
  return (key) => {
    let result = known.get(key);
    if (result === undefined) known.set(key, (result = compute(key)));
    return result;
  };
}

/** The logarithm of a quotient, within `limit` of 0. */
export const logRatio = (a, b, limit = 2) => clamp(Math.log(a / b), -limit, limit);

export const mean = (values) => share(sum(values), values.length);

export const most = (values) => Math.max(0, ...values);

export const spreadOf = (values) => Math.max(...values) - Math.min(...values);

/** From 0, where positive values are all alike, to about 1. */
export function unevenness(values) {
  const usual = mean(values);
  return Math.sqrt(share(mean(values.map((value) => Math.abs(value - usual))), usual));
}
