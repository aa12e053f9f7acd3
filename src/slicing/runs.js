// A set of frame indexes as sorted [first, last] runs, which keeps history entries small.

export function runsWhere(count, isMember) {
  const runs = [];
  let open = null;
  for (let index = 0; index < count; index++) {
    if (!isMember(index)) open = null;
    else if (open) open[1] = index;
    else runs.push((open = [index, index]));
  }
  return runs;
}

/** One byte for each index: 1 inside a run, 0 outside. */
export function runFlags(runs, count) {
  const flags = new Uint8Array(count);
  for (const [first, last] of runs) flags.fill(1, first, last + 1);
  return flags;
}

export const runsHold = (runs, index) =>
  runs.some(([first, last]) => first <= index && index <= last);

export const runsSize = (runs) => runs.reduce((sum, [first, last]) => sum + last - first + 1, 0);
