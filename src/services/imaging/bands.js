import { areaOf, around, moved } from '../../utils/bounds.js';

const MAX_SHARING_PIXELS = 320 * 320;
const MAX_BAND_PIXELS = 2048 * 2048;

/**
 * Each crop by the system has a high fixed cost, so small cells share one. A large cell is a band
 * of its own, which leaves its compression to the system too.
 * Returns `[{ bounds, indexes, cells }]`, with the cells measured from their band's corner.
 */
export function planBands(cells) {
  const bands = [];
  let shared = null;
  const fromTheTop = [...cells.keys()].sort((a, b) => cells[a].top - cells[b].top || a - b);
  for (const index of fromTheTop) {
    const cell = cells[index];
    if (areaOf(cell) > MAX_SHARING_PIXELS) {
      bands.push({ bounds: cell, indexes: [index] });
    } else if (shared && areaOf(around([shared.bounds, cell])) <= MAX_BAND_PIXELS) {
      shared.bounds = around([shared.bounds, cell]);
      shared.indexes.push(index);
    } else {
      shared = { bounds: cell, indexes: [index] };
      bands.push(shared);
    }
  }
  return bands.map((band) => ({
    ...band,
    cells: band.indexes.map((index) => moved(cells[index], -band.bounds.left, -band.bounds.top)),
  }));
}
