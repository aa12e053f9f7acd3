const MAX_SHARING_PIXELS = 320 * 320;
const MAX_BAND_PIXELS = 2048 * 2048;

const areaOf = ({ left, top, right, bottom }) => (right - left) * (bottom - top);

const union = (a, b) => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

const within = (cell, { left, top }) => ({
  left: cell.left - left,
  top: cell.top - top,
  right: cell.right - left,
  bottom: cell.bottom - top,
});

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
    } else if (shared && areaOf(union(shared.bounds, cell)) <= MAX_BAND_PIXELS) {
      shared.bounds = union(shared.bounds, cell);
      shared.indexes.push(index);
    } else {
      shared = { bounds: cell, indexes: [index] };
      bands.push(shared);
    }
  }
  return bands.map((band) => ({
    ...band,
    cells: band.indexes.map((index) => within(cells[index], band.bounds)),
  }));
}
