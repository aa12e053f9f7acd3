import { foxFrames } from './fox.js';
import { OUTLINE, PALETTE } from './foxParts.js';

const FRAME = 32;
const GAP = 2;
const COLS = 6;
const ROWS = 3;
const NEIGHBOURS = [
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
];

const offsetOf = (cell) => GAP + cell * (FRAME + GAP);

// `rise` tilts a part: its right end stands that many pixels above its left end.
function dotsOf({ rows, x, y, rise = 0 }) {
  return rows
    .flatMap((row, down) =>
      [...row].map((colour, across) => ({
        colour,
        x: x + across,
        y: y + down - Math.round((rise * across) / (row.length - 1)),
      })),
    )
    .filter(({ colour }) => colour !== '.');
}

const outlineOf = (dots) =>
  dots.flatMap(({ x, y }) =>
    NEIGHBOURS.map(([dx, dy]) => ({ colour: OUTLINE, x: x + dx, y: y + dy })),
  );

function flatten({ parts, outlined }) {
  const dots = parts.flatMap(dotsOf);
  return outlined ? [...outlineOf(dots), ...dots] : dots;
}

export function paintSheet() {
  const width = offsetOf(COLS);
  const height = offsetOf(ROWS);
  const pixels = new Uint8Array(width * height * 4);
  const view = new DataView(pixels.buffer);
  foxFrames().forEach((layers, index) => {
    const left = offsetOf(index % COLS);
    const top = offsetOf(Math.floor(index / COLS));
    for (const { colour, x, y } of layers.flatMap(flatten)) {
      view.setUint32(((top + y) * width + left + x) * 4, PALETTE[colour]);
    }
  });
  return { width, height, pixels };
}
