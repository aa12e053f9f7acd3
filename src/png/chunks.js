import { crc32 } from './crc32.js';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

// A chunk is its length and type, its data, and a CRC.
export const DATA_START = 8;

export const int32At = (bytes, at) =>
  (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];

function putInt32(bytes, at, value) {
  bytes[at] = value >>> 24;
  bytes[at + 1] = value >>> 16;
  bytes[at + 2] = value >>> 8;
  bytes[at + 3] = value;
}

export const tagAt = (bytes, at) =>
  String.fromCharCode(bytes[at], bytes[at + 1], bytes[at + 2], bytes[at + 3]);

/** Every chunk up to IEND as `{ type, start, end }`, where the range is that of its data. */
export function listChunks(bytes) {
  if (SIGNATURE.some((byte, at) => bytes[at] !== byte)) throw new Error('Not a PNG');
  const chunks = [];
  for (let at = SIGNATURE.length; ;) {
    const type = tagAt(bytes, at + 4);
    const start = at + DATA_START;
    const end = start + (int32At(bytes, at) >>> 0);
    at = end + 4;
    if (at > bytes.length) throw new Error('The PNG is cut short');
    chunks.push({ type, start, end });
    if (type === 'IEND') return chunks;
  }
}

/** A listed chunk with its length, type and CRC. */
export const wholeChunk = (bytes, { start, end }) => bytes.subarray(start - DATA_START, end + 4);

/** Frames the data that lies in `chunk` from DATA_START to `end`, and returns the whole. */
export function sealChunk(type, chunk, end) {
  putInt32(chunk, 0, end - DATA_START);
  for (let at = 0; at < 4; at++) chunk[4 + at] = type.charCodeAt(at);
  putInt32(chunk, end, crc32(chunk, 4, end));
  return chunk.subarray(0, end + 4);
}

export function makeChunk(type, data) {
  const end = DATA_START + data.length;
  const chunk = new Uint8Array(end + 4);
  chunk.set(data, DATA_START);
  return sealChunk(type, chunk, end);
}

function concat(parts) {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

/** All that comes before the pixel data of a PNG. */
export function makeHead({ width, height, depth, colorType, interlaced, colorChunks }) {
  const header = new Uint8Array(13);
  putInt32(header, 0, width);
  putInt32(header, 4, height);
  header.set([depth, colorType, 0, 0, interlaced ? 1 : 0], 8);
  return concat([SIGNATURE, makeChunk('IHDR', header), ...colorChunks]);
}

const END = makeChunk('IEND', []);

export const assemblePng = (head, dataChunks) => concat([head, ...dataChunks, END]);
