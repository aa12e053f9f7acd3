import { tagAt } from '../../../png/index.js';

const FILE_HEADER_BYTES = 12;
const FRAME_HEADER_BYTES = 16;
const TAGS = ['ANMF', 'VP8L', 'ICCP', 'EXIF'];
const UNKNOWN_TAG = [0x4a, 0x55, 0x4e, 0x4b];

const uint24At = (bytes, at) => bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16);
const uint32At = (bytes, at) => uint24At(bytes, at) + bytes[at + 3] * 2 ** 24;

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
    if (tag === 'EXIF' || tag === 'ICCP') copy.set(UNKNOWN_TAG, start - 8);
  }
  return copy;
}
