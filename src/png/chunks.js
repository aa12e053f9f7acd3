const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

// A chunk is its length and type, its data, and a CRC.
export const DATA_START = 8;
export const CRC_BYTES = 4;

export const int32At = (bytes, at) =>
  (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];

export const int32Bytes = (value) => Uint8Array.of(value >> 24, value >> 16, value >> 8, value);

export const tagAt = (bytes, at) =>
  String.fromCharCode(bytes[at], bytes[at + 1], bytes[at + 2], bytes[at + 3]);

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit++) value = value & 1 ? 0xedb88320 ^ (value >>> 1) : value >>> 1;
  return value;
});

/** The CRC of a range as a signed integer. Pass an earlier result to carry on from it. */
export function crc32(bytes, start, end, previous = 0) {
  const table = CRC_TABLE;
  let crc = ~previous;
  for (let at = start; at < end; at++) crc = table[(crc ^ bytes[at]) & 255] ^ (crc >>> 8);
  return ~crc;
}

const IEND = 0x49454e44;

/**
 * Each chunk that has data, as `{ type, start, end }` with the range of that data. The last may
 * reach past the end of the file. They are never listed, since a file can hold millions.
 */
export function* chunksOf(bytes) {
  if (SIGNATURE.some((byte, at) => bytes[at] !== byte)) throw new Error('Not a PNG');
  for (let start = SIGNATURE.length + DATA_START; start <= bytes.length;) {
    if (int32At(bytes, start - 4) === IEND) return;
    const end = start + (int32At(bytes, start - DATA_START) >>> 0);
    if (end > start) yield { type: tagAt(bytes, start - 4), start, end };
    start = end + CRC_BYTES + DATA_START;
  }
}

/** A chunk with its length, type and CRC. */
export const wholeChunk = (bytes, { start, end }) =>
  bytes.subarray(start - DATA_START, end + CRC_BYTES);

/** Frames the data that lies in `chunk` from DATA_START to `end`, and returns the whole. */
export function sealChunk(type, chunk, end) {
  chunk.set(int32Bytes(end - DATA_START));
  for (let at = 0; at < 4; at++) chunk[4 + at] = type.charCodeAt(at);
  chunk.set(int32Bytes(crc32(chunk, 4, end)), end);
  return chunk.subarray(0, end + CRC_BYTES);
}

export function makeChunk(type, data) {
  const end = DATA_START + data.length;
  const chunk = new Uint8Array(end + CRC_BYTES);
  chunk.set(data, DATA_START);
  return sealChunk(type, chunk, end);
}

/** Joins arrays. `listParts()` is called twice, so that it can be a generator. */
export function concat(listParts) {
  let length = 0;
  for (const part of listParts()) length += part.length;
  const joined = new Uint8Array(length);
  let at = 0;
  for (const part of listParts()) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

/** All that comes before the pixel data of a PNG. `colors` has the data of each chunk by type. */
export function makeHead({ width, height, depth, colorType, interlaced, colors }) {
  const format = [depth, colorType, 0, 0, interlaced ? 1 : 0];
  const IHDR = [...int32Bytes(width), ...int32Bytes(height), ...format];
  const chunks = Object.entries({ IHDR, ...colors }).map(([type, data]) => makeChunk(type, data));
  return concat(() => [SIGNATURE, ...chunks]);
}

export const END = makeChunk('IEND', []);

export const assemblePng = (head, dataChunks) => concat(() => [head, ...dataChunks, END]);
