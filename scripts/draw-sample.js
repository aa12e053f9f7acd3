// Draws assets/fox.png, the sample sheet.
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { foxFrames } from './sample/fox.js';
import { OUTLINE, PALETTE } from './sample/foxParts.js';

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

const sheet = new PNG({ width: offsetOf(COLS), height: offsetOf(ROWS) });
foxFrames().forEach((layers, index) => {
  const left = offsetOf(index % COLS);
  const top = offsetOf(Math.floor(index / COLS));
  for (const { colour, x, y } of layers.flatMap(flatten)) {
    sheet.data.writeUInt32BE(PALETTE[colour], ((top + y) * sheet.width + left + x) * 4);
  }
});
writeFileSync(
  new URL('../assets/fox.png', import.meta.url),
  PNG.sync.write(sheet, { filterType: 0, deflateStrategy: 0 }),
);
