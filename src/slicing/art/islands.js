import { bitsBetween } from './questions.js';

const ROWS_PER_PACE = 32;

/** Writes where each run of art in a row starts and ends, and returns how many numbers that is. */
export function readRuns({ mask, stride }, y, { left, right }, edges) {
  let count = 0;
  let carried = 0;
  for (let column = left >> 5; column << 5 < right; column++) {
    let word = mask[y * stride + column];
    if (word === 0 && carried === 0) continue;
    word &= bitsBetween(column, left, right);
    for (let changes = word ^ ((word << 1) | carried); changes !== 0; changes &= changes - 1) {
      edges[count++] = (column << 5) + 31 - Math.clz32(changes & -changes);
    }
    carried = word >>> 31;
  }
  if (carried) edges[count++] = right;
  return count;
}

/** The island that this one has become a part of. */
export function rootOf(island) {
  let root = island;
  while (root.into) root = root.into;
  if (island.into) island.into = root;
  return root;
}

function extend(island, left, top, right, bottom, mass, runs) {
  if (left < island.left) island.left = left;
  if (top < island.top) island.top = top;
  if (right > island.right) island.right = right;
  if (bottom > island.bottom) island.bottom = bottom;
  island.mass += mass;
  island.runs += runs;
}

/**
 * The connected pieces of a mask in an area: bounds, with their `mass` in pixels and the number of
 * level `runs` that draw them. `corners` says whether pixels that meet at a corner are connected.
 */
export async function findIslands(map, area, pace, { corners = true, onRun } = {}) {
  const inset = corners ? 0 : 1;
  const islands = [];
  const createRow = () => ({ edges: new Int32Array(map.width + 2), owners: [], count: 0 });
  let [above, row] = [createRow(), createRow()];

  for (let y = area.top; y < area.bottom; y++) {
    row.count = readRuns(map, y, area, row.edges);
    for (let at = 0, first = 0; at < row.count; at += 2) {
      const left = row.edges[at];
      const right = row.edges[at + 1];
      while (first < above.count && above.edges[first + 1] < left + inset) first += 2;

      let island = null;
      for (let over = first; over < above.count && above.edges[over] <= right - inset; over += 2) {
        const met = rootOf(above.owners[over >> 1]);
        island ??= met;
        if (met === island) continue;
        met.into = island;
        extend(island, met.left, met.top, met.right, met.bottom, met.mass, met.runs);
      }
      if (!island) {
        island = { left, top: y, right, bottom: y, mass: 0, runs: 0, into: null };
        islands.push(island);
      }
      extend(island, left, y, right, y + 1, right - left, 1);
      row.owners[at >> 1] = island;
      onRun?.(island, y, left, right);
    }
    [above, row] = [row, above];
    if (y % ROWS_PER_PACE === 0) await pace();
  }
  return islands.filter(({ into }) => !into);
}
