import { tagAt } from '../../../png/index.js';

const FILE_HEADER_BYTES = 12;
const FRAME_HEADER_BYTES = 16;
const UNKNOWN_TAG = [0x4a, 0x55, 0x4e, 0x4b];

const uint24At = (bytes, at) => bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16);
const uint32At = (bytes, at) => uint24At(bytes, at) + bytes[at + 3] * 2 ** 24;

function listChunks(bytes, from, to) {
  const chunks = [];
  for (let at = from; at + 8 <= Math.min(to, bytes.length);) {
    const size = uint32At(bytes, at + 4);
    chunks.push({ tag: tagAt(bytes, at), start: at + 8, end: at + 8 + size });
    at += 8 + size + (size % 2);
  }
  return chunks;
}

const find = (chunks, wanted) => chunks.find(({ tag }) => tag === wanted);

/**
 * A WebP's colour profile and EXIF chunk, if any. `lossless` is the image or first frame if that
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
    exif: find(chunks, 'EXIF'),
  };
}

/** A copy in which no decoder finds an orientation. */
export function withoutExif(bytes, { exif }) {
  const copy = new Uint8Array(bytes);
  copy.set(UNKNOWN_TAG, exif.start - 8);
  return copy;
}
