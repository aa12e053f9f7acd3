// A decoder for lossless WebP (RFC 9649). The platform's decoders premultiply alpha, and Hermes
// has no WebAssembly to run libwebp.
import { createPacer } from '../../../utils/pacer.js';
import { createBitReader } from './bits.js';
import { readCoding, readPixels } from './entropy.js';
import { readTransforms, swapRedAndBlue } from './transforms.js';

const SIGNATURE = 0x2f;

/** Reads up to the main image. `coded` is its size as the encoder's transforms left it. */
function* readPreamble({ width: canvasWidth, height: canvasHeight, webp: { lossless } }) {
  const bits = createBitReader(lossless.stream);
  const signature = bits.read(8);
  const width = bits.read(14) + 1;
  const height = bits.read(14) + 1;
  const version = bits.read(4) >> 1;
  const fits = lossless.left + width <= canvasWidth && lossless.top + height <= canvasHeight;
  if (signature !== SIGNATURE || version !== 0 || !fits) {
    throw new Error('The WebP has a bad header');
  }

  const { transforms, width: codedWidth } = yield* readTransforms(bits, width, height);
  return { bits, width, height, transforms, coded: { width: codedWidth, height, isMain: true } };
}

// The first frame of an animation may cover only a part of the canvas.
function onCanvas({ width, height, pixels }, canvas) {
  if (width === canvas.width && height === canvas.height) return pixels;
  const { left, top } = canvas.webp.lossless;
  const placed = new Int32Array(canvas.width * canvas.height);
  for (let y = 0; y < height; y++) {
    placed.set(pixels.subarray(y * width, (y + 1) * width), (top + y) * canvas.width + left);
  }
  return placed;
}

function* decode(header) {
  const { bits, width, height, transforms, coded } = yield* readPreamble(header);
  const pixels = new Int32Array(width * height);
  yield* readPixels(bits, { ...coded, target: pixels });
  for (const { undoRow, packedWidth } of [...transforms, swapRedAndBlue(width)]) {
    for (let row = 0; row < height; row++) {
      undoRow(pixels, packedWidth ? height - 1 - row : row);
      yield;
    }
  }
  const placed = onCanvas({ width, height, pixels }, header);
  return { width: header.width, height: header.height, pixels: new Uint8Array(placed.buffer) };
}

function* check(header) {
  const { bits, coded } = yield* readPreamble(header);
  yield* readCoding(bits, coded);
}

async function runPaced(steps, { signal } = {}) {
  const pace = createPacer(signal);
  for (;;) {
    await pace();
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** Rejects a file whose codes would take any decoder hundreds of megabytes. It reads no pixels. */
export const checkLossless = (header, options) => runPaced(check(header), options);

/** Resolves to `{ width, height, pixels }`, with the exact, unpremultiplied RGBA. */
export const decodeLossless = (header, options) => runPaced(decode(header), options);
