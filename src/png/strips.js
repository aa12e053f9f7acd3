// A compressor that is handed in cannot be interrupted, so a large frame goes to it as strips.
// Each comes back as a PNG of its own, and their zlib streams are spliced into one.
import { assemblePng, concat, int32At, int32Bytes, makeChunk } from './chunks.js';
import { looksUp } from './filters.js';
import { createInflater, STEP_BYTES } from './inflater.js';
import { parsePng, streamOf } from './parse.js';

const ZLIB_HEADER = [0x78, 0x9c];
const BLOCK_HEADER_BITS = 3;
const NO_STORED_BYTES = [0, 0, 255, 255];
const LAST_AND_STORED = 1;
const ADLER_MODULUS = 65521;

/**
 * A strip's data, made ready for more to follow: its last block is no longer marked so, and an
 * empty one brings it to a whole byte. Null if its first row would read the strip above.
 */
export async function openEnded(stripPng, pace) {
  const png = parsePng(stripPng);
  const stream = concat(() => streamOf(png));
  // Only reading a stream tells where its last block lies.
  const inflater = createInflater([stream].values());
  if (looksUp(inflater.next(1)[0])) return null;
  let length = 1;
  for (let more; (more = inflater.next(STEP_BYTES).length) > 0; length += more) await pace();

  const { block, end } = inflater.positions();
  const checksumAt = Math.ceil(end / 8);
  const checksum = int32At(stream, checksumAt);
  stream[block >> 3] &= ~(1 << (block & 7));
  stream[end >> 3] &= (1 << (end & 7)) - 1;
  stream[checksumAt] = 0;
  const blocks = stream.subarray(ZLIB_HEADER.length, Math.ceil((end + BLOCK_HEADER_BITS) / 8));
  const data = concat(() => [blocks, NO_STORED_BYTES]);
  return { chunk: makeChunk('IDAT', data), checksum, length };
}

/** The Adler-32 of the strips together, from that of each. */
function checksumOf(strips) {
  let low = 1;
  let high = 0;
  for (const { checksum, length } of strips) {
    const before = low + ADLER_MODULUS - 1;
    high = (high + (checksum >>> 16) + length * before) % ADLER_MODULUS;
    low = (before + (checksum & 0xffff)) % ADLER_MODULUS;
  }
  return (high << 16) | low;
}

/** One PNG of open-ended strips, from the top down. */
export const joinStrips = (head, strips) =>
  assemblePng(head, [
    makeChunk('IDAT', ZLIB_HEADER),
    ...strips.map(({ chunk }) => chunk),
    makeChunk('IDAT', [LAST_AND_STORED, ...NO_STORED_BYTES, ...int32Bytes(checksumOf(strips))]),
  ]);
