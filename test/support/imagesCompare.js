import { PNG } from 'pngjs';

/** `{ width, height, data }` by pngjs: RGBA at the file's own depth. */
export const decodePng = (bytes) => PNG.sync.read(Buffer.from(bytes), { skipRescale: true });

export const cellAt = (left, top, width, height) => ({
  left,
  top,
  right: left + width,
  bottom: top + height,
});

/** What a cutter yields, in the order of its cells. */
export async function collectFrames(cutting) {
  const frames = [];
  for await (const { index, bytes } of cutting) {
    if (frames[index]) throw new Error(`Frame ${index} came twice`);
    frames[index] = bytes;
  }
  return frames;
}

/** The bytes of a cell of a decoded picture. */
export function regionOf({ width, data }, { left, top, right, bottom }) {
  const rows = [];
  for (let y = top; y < bottom; y++) {
    const row = data.subarray((y * width + left) * 4, (y * width + right) * 4);
    rows.push(Buffer.from(row.buffer, row.byteOffset, row.byteLength));
  }
  return Buffer.concat(rows);
}

const isExact = (sheet, cell, frame) =>
  frame.width === cell.right - cell.left &&
  regionOf(sheet, cell).equals(regionOf(frame, cellAt(0, 0, frame.width, frame.height)));

/** The cells whose frame is missing, or differs from the decoded sheet in any sample. */
export const changedCells = (sheet, cells, frames) =>
  cells.filter((cell, index) => !frames[index] || !isExact(sheet, cell, decodePng(frames[index])));

export const isOpaque = ({ data }) => data.every((value, at) => at % 4 < 3 || value === 255);

export const meanDifference = (a, b) =>
  a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;

/** The largest difference between two RGBA arrays as a screen shows them: colour counts by its alpha. */
export function shownDifference(a, b) {
  const shown = (data, at) => (at % 4 === 3 ? data[at] : (data[at] * data[at | 3]) / 255);
  return a.reduce((most, _, at) => Math.max(most, Math.abs(shown(a, at) - shown(b, at))), 0);
}
