import { PNG } from 'pngjs';

const CLEAR = [0, 0, 0, 0];

/** A PNG file, { name, buffer }, whose pixels are `colorAt(x, y)`. */
export function paintSheet(name, width, height, colorAt) {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) png.data.set(colorAt(x, y), (y * width + x) * 4);
  }
  return { name, buffer: PNG.sync.write(png, { filterType: 1, deflateLevel: 3 }) };
}

/** A shaded, bobbing blob in each cell for which `filled(row, col)` holds. */
export function spriteSheet(name, options = {}) {
  const { rows = 4, cols = 8, size = 32, spacing = 0, ground = CLEAR, filled } = options;
  const pitch = size + spacing;
  return paintSheet(name, cols * pitch - spacing, rows * pitch - spacing, (x, y) => {
    const [col, row] = [Math.floor(x / pitch), Math.floor(y / pitch)];
    const across = ((x % pitch) + 0.5) / size - 0.5;
    const down = ((y % pitch) + 0.5) / size - 0.5 - Math.sin(col) / 16;
    const reach = Math.hypot(across / (0.3 + Math.cos(col + row) / 16), down / 0.34);
    if (reach > 1 || filled?.(row, col) === false) return ground;
    return reach > 0.85 ? [20, 20, 40, 255] : [60 + ((row * 47) % 190), 200 - (y % pitch), 90, 255];
  });
}

/** Opaque tiles that fill their cells, with a transparent gap of one pixel. */
export const tileSheet = (name, rows, cols) =>
  paintSheet(name, cols * 17 - 1, rows * 17 - 1, (x, y) => {
    if (x % 17 === 16 || y % 17 === 16) return CLEAR;
    const tile = Math.floor(x / 17) * 31 + Math.floor(y / 17) * 57;
    return [
      tile % 200,
      80 + ((tile * 7) % 120),
      60 + (((x % 17) >> 2) ^ ((y % 17) >> 2)) * 30,
      255,
    ];
  });

export const KNIGHT = spriteSheet('knight.png');

export const KNIGHT_GRID = { Rows: 4, Columns: 8 };

const LOOSE_CENTRES = [
  ...[25, 70, 140, 185, 270].map((x) => [x, 32]),
  ...[55, 120, 235].map((x) => [x, 95]),
];

/** Eight balls in two rows, placed as if by hand. */
export const LOOSE_SPRITES = paintSheet('balls.png', 300, 130, (x, y) =>
  LOOSE_CENTRES.some(([u, v], place) => Math.hypot(x - u, y - v) < 15 + (place % 3))
    ? [40, 90 + (y % 60), 200, 255]
    : CLEAR,
);

// The shape of an LPC character sheet.
export const HERO = { rows: 21, cols: 13, size: 64, width: 832, height: 1344 };

export const heroRowLength = (row) => [7, 8, 9, 6, 13, 6][row >> 2];

export const heroSheet = (ground) =>
  spriteSheet('hero.png', { ...HERO, ground, filled: (row, col) => col < heroRowLength(row) });
