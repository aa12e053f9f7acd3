// A decoder for lossless WebP (RFC 9649). The platform's decoders premultiply alpha, and Hermes
// has no WebAssembly to run libwebp.
import { createPacer } from '../../../utils/pacer.js';
import { createBitReader } from './bits.js';
import { readPixels } from './entropy.js';
import { readTransforms, swapRedAndBlue } from './transforms.js';

const SIGNATURE = 0x2f;
const SLICE_MS = 24;

/** All of the decoding that can fail: the pixels as the encoder's transforms left them. */
function* readStream({ width: canvasWidth, height: canvasHeight, webp: { lossless } }) {
  const bits = createBitReader(lossless.stream);
  const signature = bits.read(8);
  const width = bits.read(14) + 1;
  const height = bits.read(14) + 1;
  const version = bits.read(4) >> 1;
  const fits = lossless.left + width <= canvasWidth && lossless.top + height <= canvasHeight;
  if (signature !== SIGNATURE || version !== 0 || !fits) {
    throw new Error('The WebP has a bad header');
  }

  const target = new Int32Array(width * height);
  const { transforms, width: codedWidth } = yield* readTransforms(bits, width, height);
  yield* readPixels(bits, { width: codedWidth, height, target, isMain: true });
  return { width, height, pixels: target, transforms };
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
  const image = yield* readStream(header);
  for (const { undoRow, packedWidth } of [...image.transforms, swapRedAndBlue(image.width)]) {
    for (let row = 0; row < image.height; row++) {
      undoRow(image.pixels, packedWidth ? image.height - 1 - row : row);
      yield 1;
    }
  }
  const pixels = new Uint8Array(onCanvas(image, header).buffer);
  return { width: header.width, height: header.height, pixels, profile: header.webp.profile };
}

async function runPaced(steps, { signal, onProgress } = {}) {
  const pace = createPacer(signal, SLICE_MS);
  for (;;) {
    await pace();
    const { done, value } = steps.next();
    if (done) return value;
    onProgress?.(value);
  }
}

/** Rejects unless the lossless WebP that `identify` described can be decoded. */
export const checkLossless = (header, options) => runPaced(readStream(header), options);

/** Resolves to `{ width, height, pixels, profile }`, with the exact, unpremultiplied RGBA. */
export const decodeLossless = (header, options) => runPaced(decode(header), options);
