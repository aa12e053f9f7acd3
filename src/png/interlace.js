import { createInflater } from './inflater.js';
import { streamOf } from './parse.js';
import { rowBytesOf, streamRows } from './rows.js';

const ADAM7 = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

/** The small images that a PNG's data holds, one after another, and where their pixels belong. */
function passesOf({ width, height, pixelBits }) {
  return ADAM7.map(([left, top, stepX, stepY]) => ({
    left,
    top,
    stepX,
    stepY,
    pixelBits,
    width: Math.ceil((width - left) / stepX),
    height: Math.ceil((height - top) / stepY),
  })).filter((pass) => pass.width > 0 && pass.height > 0);
}

function spreadBits(source, from, image, to, { width, left, stepX, pixelBits }) {
  const topBits = 255 & (255 << (8 - pixelBits));
  for (let x = 0; x < width; x++) {
    const fromBit = x * pixelBits;
    const toBit = (left + x * stepX) * pixelBits;
    const sample = (source[from + (fromBit >> 3)] << (fromBit & 7)) & topBits;
    image[to + (toBit >> 3)] |= sample >> (toBit & 7);
  }
}

function spreadBytes(source, from, image, to, { width, left, stepX, pixelBits }) {
  const size = pixelBits >> 3;
  const end = from + width * size;
  const jump = stepX * size;
  for (let byte = 0; byte < size; byte++) {
    let target = to + left * size + byte;
    for (let at = from + byte; at < end; at += size, target += jump) image[target] = source[at];
  }
}

function copyRow(source, from, image, to, { width, pixelBits }) {
  image.set(source.subarray(from, from + rowBytesOf(width, pixelBits)), to);
}

function spreaderFor({ stepX, pixelBits }) {
  if (stepX === 1) return copyRow;
  return pixelBits < 8 ? spreadBits : spreadBytes;
}

/** All rows of an interlaced PNG. No frame is complete before the last pass, so it cannot stream. */
export async function deinterlace(png, pace) {
  const rowBytes = rowBytesOf(png.width, png.pixelBits);
  const image = new Uint8Array(rowBytes * png.height);
  const inflater = createInflater(streamOf(png));
  for (const pass of passesOf(png)) {
    const rows = streamRows(inflater, pass, 0);
    const spread = spreaderFor(pass);
    for (let y = 0; y < pass.height;) {
      for (const ready = rows.advance(); y < ready; y++) {
        spread(rows.bytes, rows.offsetOf(y), image, (pass.top + y * pass.stepY) * rowBytes, pass);
      }
      await pace();
    }
  }
  return image;
}
