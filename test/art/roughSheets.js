import { createPicture, flatten, isVisible, opaque, paint } from '../../scripts/grids/picture.js';
import { createRandom } from '../../scripts/grids/random.js';

export const WHITE = ~0;
export const BLACK = opaque(0);
export const TEAL = opaque(0x808000);

export const block = (width, height, color) => paint(width, height, () => color);

/** A shaded oval that reaches all four sides. */
export const body = (width, height) =>
  paint(width, height, (x, y) => {
    const [u, v] = [(2 * x + 1) / width - 1, (2 * y + 1) / height - 1];
    if (Math.hypot(u, v) > 1) return 0;
    return opaque(u + v > 0.4 ? 0x203090 : 0x40a0e0);
  });

/** A line of marks like the letter H. */
export const text = (letters, height) =>
  paint(letters * height - 3, height, (x, y) => {
    const across = x % height;
    const isStroke = across < 2 || across >= height - 5 || y === height >> 1;
    return across < height - 3 && isStroke ? BLACK : 0;
  });

/** A transparent sheet with each [picture, left, top] drawn on it. */
export function collage(width, height, placements) {
  const sheet = createPicture(width, height);
  for (const [picture, left, top] of placements) {
    picture.words.forEach((word, at) => {
      const [x, y] = [left + (at % picture.width), top + Math.floor(at / picture.width)];
      if (isVisible(word) && x < width && y < height) sheet.words[y * width + x] = word;
    });
  }
  return sheet;
}

export const boundsOf = ([{ width, height }, left, top]) => ({
  left,
  top,
  right: left + width,
  bottom: top + height,
});

export function withNoise({ width, height, words }, amount) {
  const random = createRandom(amount);
  const shake = (value) => Math.max(0, Math.min(255, value + random.between(-amount, amount)));
  const shaken = (word) =>
    opaque(shake(word & 255) | (shake((word >> 8) & 255) << 8) | (shake((word >> 16) & 255) << 16));
  return createPicture(width, height, words.map(shaken));
}

export function onChecker(picture, side) {
  const grounds = [opaque(0xcccccc), WHITE].map((grey) => flatten(picture, grey).words);
  const squareAt = (x, y) => (Math.floor(x / side) + Math.floor(y / side)) % 2;
  return paint(
    picture.width,
    picture.height,
    (x, y) => grounds[squareAt(x, y)][y * picture.width + x],
  );
}

export function withHaze({ width, height, words }) {
  const random = createRandom(3);
  return createPicture(
    width,
    height,
    words.map((word) => word || random.pick([0, 0, 1, 2, 4]) << 24),
  );
}
