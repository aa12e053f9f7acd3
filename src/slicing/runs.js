// A set of frame indexes as sorted [first, last] runs, which keeps history entries small.

/** One byte for each index: 1 inside a run, 0 outside. */
export function runFlags(runs, count) {
  const flags = new Uint8Array(count);
  for (const [first, last] of runs) flags.fill(1, first, last + 1);
  return flags;
}

export const runsHold = (runs, index) =>
  runs.some(([first, last]) => first <= index && index <= last);

export const runsSize = (runs) => runs.reduce((sum, [first, last]) => sum + last - first + 1, 0);

/** The runs of some indexes, given in any order. */
export function runsOf(indexes) {
  const runs = [];
  let open = null;
  for (const index of indexes) {
    if (open && open[1] === index - 1) open[1] = index;
    else runs.push((open = [index, index]));
  }
  return joinRuns(runs);
}

/** Each index of the runs, in order. */
export function runIndexes(runs) {
  const indexes = [];
  for (const [first, last] of runs) {
    for (let index = first; index <= last; index++) indexes.push(index);
  }
  return indexes;
}

/** The indexes that are in any of the sets. */
export function joinRuns(...sets) {
  const joined = [];
  for (const [first, last] of sets.flat().sort((a, b) => a[0] - b[0])) {
    const open = joined[joined.length - 1];
    if (open && first <= open[1] + 1) open[1] = Math.max(open[1], last);
    else joined.push([first, last]);
  }
  return joined;
}

export function runsWithout(runs, removed) {
  const kept = [];
  let next = 0;
  for (const [start, last] of runs) {
    let first = start;
    while (next < removed.length && removed[next][1] < first) next++;
    for (let at = next; at < removed.length && removed[at][0] <= last; at++) {
      if (removed[at][0] > first) kept.push([first, removed[at][0] - 1]);
      first = removed[at][1] + 1;
    }
    if (first <= last) kept.push([first, last]);
  }
  return kept;
}
