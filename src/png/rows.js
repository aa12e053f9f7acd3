import { createUnfilter } from './filters.js';
import { STEP_BYTES } from './inflater.js';

/*
 * A row source hands out an image from the top down:
 *   advance()      makes a few more rows ready, and returns how many have been so far
 *   read(region)   a whole array of the region's rows, good until the next read
 */

export const rowBytesOf = (width, pixelBits) => Math.ceil((width * pixelBits) / 8);

/** How far back a filter looks for the pixel to the left. */
export const pixelBytesOf = (pixelBits) => rowBytesOf(1, pixelBits);

const rowsPerStep = (rowBytes) => Math.max(1, Math.floor(STEP_BYTES / (rowBytes + 1)));

/** Returns `read(region)` for the rows that lie in `bytes`, each at `offsetOf(y)`. */
function createReader(bytes, offsetOf, pixelBits) {
  let target = new Uint8Array(0);

  return function read({ left, top, right, bottom }) {
    const length = rowBytesOf(right - left, pixelBits);
    const skipped = (left * pixelBits) >> 3;
    const shift = (left * pixelBits) & 7;
    const spareBits = length * 8 - (right - left) * pixelBits;
    if (target.length !== length * (bottom - top)) target = new Uint8Array(length * (bottom - top));

    for (let y = top, at = 0; y < bottom; y++, at += length) {
      let from = offsetOf(y) + skipped;
      if (shift === 0) {
        target.set(bytes.subarray(from, from + length), at);
      } else {
        for (let to = at; to < at + length; to++) {
          target[to] = (bytes[from] << shift) | (bytes[++from] >> (8 - shift));
        }
      }
      // A neighbour's pixels must not ride along in the last byte.
      if (spareBits > 0) target[at + length - 1] &= 255 << spareBits;
    }
    return target;
  };
}

/** Decodes into a ring that holds the rows of the last advance and `keptRows` before them. */
export function streamRows(inflater, { width, height, pixelBits }, keptRows) {
  const rowBytes = rowBytesOf(width, pixelBits);
  const stride = Math.ceil(rowBytes / 4) * 4;
  const step = Math.min(rowsPerStep(rowBytes), height);
  // The spare row is the one that filters look up to. It starts as zeros, as they expect.
  const capacity = keptRows + step + 1;
  const bytes = new Uint8Array(capacity * stride);
  const unfilter = createUnfilter(bytes, rowBytes, pixelBytesOf(pixelBits));
  const offsetOf = (y) => ((y + 1) % capacity) * stride;
  let ready = 0;

  function advance() {
    const length = Math.min(step, height - ready) * (rowBytes + 1);
    const scanlines = inflater.next(length);
    if (scanlines.length < length) throw new Error('The PNG has too little pixel data');
    for (let at = 0; at < length; ready++, at += rowBytes + 1) {
      bytes.set(scanlines.subarray(at + 1, at + 1 + rowBytes), offsetOf(ready));
      unfilter(scanlines[at], offsetOf(ready), offsetOf(ready - 1));
    }
    return ready;
  }

  return { bytes, offsetOf, advance, read: createReader(bytes, offsetOf, pixelBits) };
}

/** A row source for an image that is already whole in memory. */
export function heldRows(bytes, { width, height, pixelBits }) {
  const rowBytes = rowBytesOf(width, pixelBits);
  return { advance: () => height, read: createReader(bytes, (y) => y * rowBytes, pixelBits) };
}
