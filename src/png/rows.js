import { createUnfilter } from './filters.js';
import { pixelBytesOf, rowBytesOf } from './parse.js';
import { rowsPerStep } from './steps.js';

/*
 * A row source hands out an image from the top down:
 *   advance()       makes a few more rows ready, and returns how many have been so far
 *   bytes           holds row y at offsetOf(y)
 *   scanlineOf(y)   if present: a row of the last advance as the file has it, filter byte first
 */

/** Decodes into a ring that holds the rows of the last advance and `keptRows` before them. */
export function streamRows(inflate, { width, height, pixelBits }, keptRows) {
  const rowBytes = rowBytesOf(width, pixelBits);
  const stride = Math.ceil(rowBytes / 4) * 4;
  const step = Math.min(rowsPerStep(rowBytes), height);
  // The spare row is the one that filters look up to. It starts as zeros, as they expect.
  const capacity = keptRows + step + 1;
  const bytes = new Uint8Array(capacity * stride);
  const scanlines = new Uint8Array(step * (rowBytes + 1));
  const unfilter = createUnfilter(bytes, rowBytes, pixelBytesOf(pixelBits));
  const offsetOf = (y) => ((y + 1) % capacity) * stride;
  let first = 0;
  let ready = 0;

  function advance() {
    first = ready;
    ready = Math.min(first + step, height);
    inflate(scanlines, (ready - first) * (rowBytes + 1));
    for (let y = first, at = 0; y < ready; y++, at += rowBytes + 1) {
      bytes.set(scanlines.subarray(at + 1, at + 1 + rowBytes), offsetOf(y));
      unfilter(scanlines[at], offsetOf(y), offsetOf(y - 1));
    }
    return ready;
  }

  const scanlineOf = (y) => scanlines.subarray((y - first) * (rowBytes + 1));
  return { bytes, pixelBits, offsetOf, advance, scanlineOf };
}

/** A row source for an image that is already whole in memory. */
export function heldRows(bytes, { width, height, pixelBits }) {
  const rowBytes = rowBytesOf(width, pixelBits);
  let ready = 0;
  return {
    bytes,
    pixelBits,
    offsetOf: (y) => y * rowBytes,
    advance: () => (ready = Math.min(ready + rowsPerStep(rowBytes), height)),
  };
}

/** Copies a region's rows into `target`, the first at `at` and each `stride` after the last. */
export function copyRegion(rows, { left, top, right, bottom }, target, at, stride) {
  const { bytes, pixelBits, offsetOf } = rows;
  const length = rowBytesOf(right - left, pixelBits);
  const skipped = (left * pixelBits) >> 3;
  const shift = (left * pixelBits) & 7;
  const spareBits = length * 8 - (right - left) * pixelBits;

  for (let y = top; y < bottom; y++, at += stride) {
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
}
