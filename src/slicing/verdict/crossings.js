import { readRuns } from '../art/islands.js';
import { X_AXIS } from '../axes.js';

// A line lies at a position on an axis, and so runs along the other. Stretches of it are kept as
// one flat list: [from, to, from, to, …].

const NONE = [];
// A step moves the lines of one axis, and a fix tries many of them again.
const LINES_KEPT = 1024;
const keptByMap = new WeakMap();

function artInColumn({ mask, stride }, x) {
  const stretches = [];
  const [first, bit, end] = [x >> 5, 1 << x, mask.length];
  for (let at = first, wanted = 0; at < end; wanted ^= bit) {
    while (at < end && (mask[at] & bit) === wanted) at += stride;
    if (at < end || wanted) stretches.push((at - first) / stride);
  }
  return stretches;
}

function artInRow(map, y) {
  const stretches = [];
  readRuns(map, y, { left: 0, right: map.width }, stretches);
  return stretches;
}

/** The pixels of art at each position on an axis. */
export const artAlong = (map, axis) => (axis === X_AXIS ? map.columns : map.rows);

function readCrossings(map, axis, position) {
  const amounts = artAlong(map, axis);
  if (!amounts[position - 1] || !amounts[position]) return NONE;

  const artIn = axis === X_AXIS ? artInColumn : artInRow;
  const [near, far] = [artIn(map, position - 1), artIn(map, position)];
  const crossings = [];
  for (let i = 0, j = 0; i < near.length && j < far.length;) {
    const from = near[i] > far[j] ? near[i] : far[j];
    const to = near[i + 1] < far[j + 1] ? near[i + 1] : far[j + 1];
    if (from < to) crossings.push(from, to);
    else if (from === to) crossings.push(from - 1, to + 1);
    if (near[i + 1] === to) i += 2;
    else j += 2;
  }
  return crossings;
}

/** Where art runs across the line just before `position`, if only from corner to corner. */
export function crossingsAt(map, axis, position) {
  if (!(keptByMap.get(map)?.size < LINES_KEPT)) keptByMap.set(map, new Map());
  const [kept, key] = [keptByMap.get(map), axis.start + position];
  if (!kept.has(key)) kept.set(key, readCrossings(map, axis, position));
  return kept.get(key);
}
