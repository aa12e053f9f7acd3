import { clamp } from '../../src/utils/clamp.js';

/** An image in memory, one word a pixel, that reads as the app's sheets do. */
export function createPicture(width, height, words = new Int32Array(width * height)) {
  function readPixels(left, top, across, down) {
    const part = new Int32Array(across * down);
    for (let row = 0, from = top * width + left; row < down; row++, from += width) {
      if (across === 1) part[row] = words[from];
      else part.set(words.subarray(from, from + across), row * across);
    }
    return new Uint8Array(part.buffer);
  }
  return { width, height, words, readPixels };
}

export const fromBytes = (width, height, bytes) =>
  createPicture(width, height, new Int32Array(new Uint8Array(bytes).buffer));

export function paint(width, height, wordAt) {
  const picture = createPicture(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) picture.words[y * width + x] = wordAt(x, y);
  }
  return picture;
}

/** The pixel at a position, or the nearest one if that is outside the picture. */
export const pixelAt = ({ width, height, words }, x, y) =>
  words[clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)];

export const isVisible = (word) => word >>> 24 > 0;

export const opaque = (word) => word | (0xff << 24);

export const crop = (picture, { left, top, right, bottom }) =>
  paint(right - left, bottom - top, (x, y) => pixelAt(picture, left + x, top + y));

/** Draws the visible pixels of `part`, which must lie within the picture. */
export function paste(picture, { width, words }, { left, top }) {
  words.forEach((word, at) => {
    const y = top + Math.floor(at / width);
    if (isVisible(word)) picture.words[y * picture.width + left + (at % width)] = word;
  });
}

/** By the nearest pixel. */
export const stretch = (picture, width, height) =>
  paint(width, height, (x, y) =>
    pixelAt(
      picture,
      Math.floor(((x + 0.5) * picture.width) / width),
      Math.floor(((y + 0.5) * picture.height) / height),
    ),
  );

export const enlarge = (picture, factor) =>
  stretch(picture, picture.width * factor, picture.height * factor);

function blend(from, to, amount) {
  if (from === to) return from;
  let blended = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const start = (from >>> shift) & 255;
    blended |= Math.round(start + (((to >>> shift) & 255) - start) * amount) << shift;
  }
  return blended;
}

/** Bilinear, which turns pixel art into something like painted art. */
export const resample = (picture, width, height) =>
  paint(width, height, (x, y) => {
    const u = ((x + 0.5) * picture.width) / width - 0.5;
    const v = ((y + 0.5) * picture.height) / height - 0.5;
    const left = Math.floor(u);
    const top = Math.floor(v);
    const upper = blend(pixelAt(picture, left, top), pixelAt(picture, left + 1, top), u - left);
    const lower = blend(
      pixelAt(picture, left, top + 1),
      pixelAt(picture, left + 1, top + 1),
      u - left,
    );
    return blend(upper, lower, v - top);
  });

export function flatten({ width, height, words }, backdrop) {
  const over = (word) =>
    isVisible(word) ? blend(backdrop, opaque(word), (word >>> 24) / 255) : backdrop;
  return createPicture(width, height, words.map(over));
}

/**
 * Lays frames of one size out as a sheet, and returns it with its true divisions. A null frame leaves
 * its cell empty. `margin`, `spacing` and `tail` are [x, y]; `gapColor` fills all around the cells.
 */
export function layOut(frames, cols, options = {}) {
  const { margin = [0, 0], spacing = [0, 0], tail = margin, extrude = 0, gapColor = 0 } = options;
  const { width, height } = frames.find(Boolean);
  const [x, y] = [cols, Math.ceil(frames.length / cols)].map((used, axis) => {
    const size = [width, height][axis];
    const pitch = size + spacing[axis];
    const length = margin[axis] + used * pitch - spacing[axis] + tail[axis];
    const count = used + Math.floor(Math.max(0, tail[axis] - margin[axis]) / pitch);
    return { margin: margin[axis], size, spacing: spacing[axis], count, pitch, length };
  });

  const picture = createPicture(x.length, y.length);
  picture.words.fill(gapColor);
  frames.forEach((frame, index) => {
    const left = x.margin + (index % cols) * x.pitch;
    const top = y.margin + Math.floor(index / cols) * y.pitch;
    for (let v = -extrude; v < height + extrude; v++) {
      for (let u = -extrude; u < width + extrude; u++) {
        picture.words[(top + v) * x.length + left + u] = frame ? pixelAt(frame, u, v) : 0;
      }
    }
  });
  return { picture, truth: [x, y] };
}
