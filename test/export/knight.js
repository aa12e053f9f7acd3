import { gridCells } from '../../src/slicing/grid.js';
import { fakeFrameText } from '../fakes/fakeCropper.js';
import { byCount } from '../support/grids.js';

export const bytesOf = (text) => new TextEncoder().encode(text);
export const textOf = (bytes) => new TextDecoder().decode(bytes);

export const KNIGHT = {
  name: 'knight',
  sourceName: 'knight.png',
  sourceUri: 'abc.png',
  sourceWidth: 256,
  sourceHeight: 128,
  fps: 12,
};

/** The knight's frames, of which the first `included` are exported. */
export const knightFrames = (included = Infinity, rows = 4, cols = 8) =>
  gridCells({ width: 256, height: 128 }, byCount(rows, cols)).map((bounds, index) => ({
    ...bounds,
    index,
    included: index < included,
    edited: false,
  }));

/** What a finished export of the first `count` frames holds, as `{ name: text }`. */
export function knightExport(count, { stem = 'knight', frameText = fakeFrameText } = {}) {
  const contents = {};
  const frames = knightFrames()
    .slice(0, count)
    .map((frame, index) => {
      const file = `${stem}_${String(1000 + index).slice(1)}.png`;
      contents[file] = frameText(frame);
      return { file, index, x: frame.left, y: frame.top, w: 32, h: 32 };
    });
  const image = { name: 'knight.png', width: 256, height: 128 };
  return { ...contents, 'sprites.json': JSON.stringify({ version: 1, image, fps: 12, frames }) };
}

// Longer than a new frame, so that a write which does not truncate shows.
export const EARLIER_FRAME = 'a frame that an earlier export wrote';

export const earlierExport = (count, stem) =>
  knightExport(count, { stem, frameText: () => EARLIER_FRAME });
