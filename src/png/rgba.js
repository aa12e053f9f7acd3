import { deflate } from 'pako';
import { assemblePng, makeChunk, makeHead } from './chunks.js';
import { cutRows, framesOf } from './cut.js';
import { copyRegion, heldRows } from './rows.js';
import { createStepPacer } from './steps.js';

// The profile's name, "ICC", its terminator and the compression method.
const PROFILE_PREFIX = [0x49, 0x43, 0x43, 0, 0];

function describe({ width, height, profile }) {
  const colorChunks = profile ? [makeChunk('iCCP', [...PROFILE_PREFIX, ...deflate(profile)])] : [];
  return { width, height, depth: 8, colorType: 6, pixelBits: 32, colorChunks };
}

/** A PNG of unpremultiplied RGBA pixels. */
export function encodeRgba({ width, height, pixels }) {
  const image = describe({ width, height });
  const stride = width * 4 + 1;
  const scanlines = new Uint8Array(stride * height);
  const whole = { left: 0, top: 0, right: width, bottom: height };
  copyRegion(heldRows(pixels, image), whole, scanlines, 1, stride);
  return assemblePng(makeHead(image), [makeChunk('IDAT', deflate(scanlines))]);
}

/** As cutPng, for `{ width, height, pixels, profile? }`: RGBA and its ICC profile. */
export function cutRgba(source, cells, { compress, signal } = {}) {
  const image = describe(source);
  const openRows = () => heldRows(source.pixels, image);
  const pace = createStepPacer(signal);
  return cutRows(image, openRows, framesOf(cells, image), { compress, pace });
}
