import fc from 'fast-check';
import { gridCells, resolveGrid } from '../../src/slicing/grid.js';
import { plainLayout } from '../../src/slicing/layout.js';
import { fakeFrameText } from '../fakes/fakeCropper.js';
import { byCount } from '../support/grids.js';

export const bytesOf = (text) => new TextEncoder().encode(text);
export const textOf = (bytes) => new TextDecoder().decode(bytes);

export const KNIGHT = {
  id: 'knight',
  name: 'knight',
  sourceName: 'knight.png',
  sourceUri: 'abc.png',
  sourceWidth: 256,
  sourceHeight: 128,
  fps: 12,
  exportStem: null,
};

export const projectNamed = (name) => ({ ...KNIGHT, id: name, name, sourceName: `${name}.png` });

const SHEET = { width: 256, height: 128 };

/** The knight's layout, with its first `included` frames exported. More than 32 take a finer grid. */
export function knightLayout(included, animations = []) {
  const [rows, cols] = included > 32 ? [64, 64] : [4, 8];
  return {
    ...plainLayout(resolveGrid(SHEET, byCount(rows, cols))),
    excluded: included < rows * cols ? [[included, rows * cols - 1]] : [],
    animations,
  };
}

export const animation = (name, first, last, fields) => ({
  name,
  frames: [[first, last]],
  fps: 10,
  mode: 'loop',
  ...fields,
});

/** The names from `first` to `last`. */
export const numbered = (prefix, first, last, digits = 3) =>
  Array.from(
    { length: last - first + 1 },
    (_, step) => `${prefix}_${String(first + step).padStart(digits, '0')}.png`,
  );

/** What a finished export of the first `count` frames holds, as `{ name: text }`. */
export function knightExport(count, { stem = 'knight', frameText = fakeFrameText } = {}) {
  const contents = {};
  const frames = gridCells(SHEET, byCount(4, 8))
    .slice(0, count)
    .map((frame, index) => {
      const [file] = numbered(stem, index, index);
      contents[file] = frameText(frame);
      return { file, index, x: frame.left, y: frame.top, w: 32, h: 32 };
    });
  const image = { name: 'knight.png', width: 256, height: 128 };
  return { ...contents, 'sprites.json': JSON.stringify({ version: 1, image, fps: 12, frames }) };
}

// Longer than a new frame, so that a write which does not truncate shows.
const EARLIER_FRAME = 'a frame that an earlier export wrote';

export const earlierExport = (count, stem) =>
  knightExport(count, { stem, frameText: () => EARLIER_FRAME });

const awkwardPiece = fc.constantFrom(
  ...'./\\ :|[]{}%#?*"<>^`_aAЯйéΣσςß한🔥\0\n\x7f\u0306\u2028',
  ...['..', '%2F', 'con', 'NUL.', '\ud83d', '\udd25', 'x'.repeat(120), 'й'.repeat(60)],
);

/** Anything that could be typed or pasted as an export's name. */
export const typedStems = fc.oneof(
  fc.string({ unit: awkwardPiece }),
  fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  fc.string({ unit: 'grapheme' }),
);
