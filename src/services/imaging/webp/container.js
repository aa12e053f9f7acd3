import { concat, tagAt } from '../../../png/index.js';

const FILE_HEADER_BYTES = 12;
const FRAME_HEADER_BYTES = 16;
const TAGS = ['ANMF', 'VP8L', 'ICCP', 'EXIF'];
const ALPHA_HINT = { byte: 4, bit: 0x10 };

const uint24At = (bytes, at) => bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16);
const uint32At = (bytes, at) => uint24At(bytes, at) + bytes[at + 3] * 2 ** 24;

const uint32Bytes = (value) => [value, value >> 8, value >> 16, value >> 24];
const tagBytes = (tag) => new TextEncoder().encode(tag);

const find = (chunks, wanted) => chunks.find(({ tag }) => tag === wanted);

/** The first chunk of each kind that matters here. A file can hold millions of others. */
function listChunks(bytes, from, to) {
  const chunks = [];
  for (let at = from; at + 8 <= Math.min(to, bytes.length);) {
    const size = uint32At(bytes, at + 4);
    const tag = tagAt(bytes, at);
    if (TAGS.includes(tag) && !find(chunks, tag)) {
      chunks.push({ tag, start: at + 8, end: at + 8 + size });
    }
    at += 8 + size + (size % 2);
  }
  return chunks;
}

/**
 * A WebP's chunks, and its colour profile if any. `lossless` is the image or first frame if that
 * is lossless: its bitstream and its place on the canvas.
 */
export function parseWebp(bytes) {
  const dataOf = (chunk) => chunk && bytes.subarray(chunk.start, chunk.end);
  const chunks = listChunks(bytes, FILE_HEADER_BYTES, 8 + uint32At(bytes, 4));
  const frame = find(chunks, 'ANMF');
  const image = frame ? listChunks(bytes, frame.start + FRAME_HEADER_BYTES, frame.end) : chunks;
  const stream = dataOf(find(image, 'VP8L'));
  const [left, top] = [0, 3].map((at) => (frame ? 2 * uint24At(bytes, frame.start + at) : 0));
  return {
    lossless: stream && { stream, left, top },
    profile: dataOf(find(chunks, 'ICCP')),
    hasExif: Boolean(find(chunks, 'EXIF')),
    chunks,
  };
}

/** A copy in which no decoder finds an orientation or a profile, so it decodes as it is stored. */
export function drawableWebp(bytes, { chunks }) {
  const copy = new Uint8Array(bytes);
  for (const { tag, start } of chunks) {
    if (tag === 'EXIF' || tag === 'ICCP') copy.set(tagBytes('JUNK'), start - 8);
  }
  return copy;
}

/**
 * A file of a lossless bitstream alone, which says that it has no alpha. That is only a hint: libwebp
 * still decodes the alpha, but Skia then sees no reason to multiply the colours by it.
 */
export function unmultipliedWebp(stream) {
  const padding = stream.length % 2 ? [0] : [];
  const start = [...tagBytes('WEBPVP8L'), ...uint32Bytes(stream.length)];
  const size = uint32Bytes(start.length + stream.length + padding.length);
  const head = [...tagBytes('RIFF'), ...size, ...start];
  const file = concat(() => [head, stream, padding]);
  file[head.length + ALPHA_HINT.byte] &= ~ALPHA_HINT.bit;
  return file;
}

/** The first frame of an animation may cover only a part of its canvas, which is clear elsewhere. */
export function onCanvas(frame, place, canvas) {
  if (frame.width === canvas.width && frame.height === canvas.height) return frame;

  function readPixels(x, y, width, height) {
    const pixels = new Uint8Array(width * height * 4);
    const [left, top] = [Math.max(x, place.left), Math.max(y, place.top)];
    const across = Math.min(x + width, place.left + frame.width) - left;
    const down = Math.min(y + height, place.top + frame.height) - top;
    if (across <= 0 || down <= 0) return pixels;
    const part = frame.readPixels(left - place.left, top - place.top, across, down);
    for (let row = 0, at = 0; row < down; row++, at += across * 4) {
      pixels.set(part.subarray(at, at + across * 4), ((top - y + row) * width + left - x) * 4);
    }
    return pixels;
  }
  return { width: canvas.width, height: canvas.height, readPixels };
}
