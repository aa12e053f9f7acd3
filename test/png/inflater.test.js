import { constants, deflateSync, inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { createRandom } from '../../scripts/grids/random.js';
import { createInflater } from '../../src/png/inflater.js';

/** Skewed literals, which get codes of every length, among repeats from every distance. */
function sampleData(seed, length) {
  const { between, chance } = createRandom(seed);
  const data = Buffer.alloc(length);
  for (let at = 0; at < length;) {
    const back = between(1, 2 ** between(0, 15));
    const end = Math.min(length, at + between(1, 2 ** between(1, 9)));
    const repeats = back <= at && chance(0.5);
    for (; at < end; at++) data[at] = repeats ? data[at - back] : between(0, 255) >> between(0, 7);
  }
  return data;
}

const DATA = sampleData(1, 1_300_000);

function inflate(stream, { pieceBytes = stream.length, readBytes = 1000 } = {}) {
  const pieces = [];
  for (let at = 0; at < stream.length; at += pieceBytes) {
    pieces.push(stream.subarray(at, at + pieceBytes));
  }
  const { next } = createInflater(pieces.values());
  const reads = [];
  do reads.push(next(readBytes).slice());
  while (reads.at(-1).length === readBytes);
  return Buffer.concat(reads);
}

test('reads what zlib writes, in pieces and steps of any size', () =>
  fc.assert(
    fc.property(
      fc.record({
        start: fc.nat(100_000),
        length: fc.constantFrom(0, 1, 300, 70_000, 1_200_000),
        level: fc.constantFrom(0, 1, 6, 9),
        memLevel: fc.constantFrom(1, 9),
        strategy: fc.constantFrom(0, constants.Z_FIXED, constants.Z_RLE, constants.Z_HUFFMAN_ONLY),
        pieceBytes: fc.constantFrom(77, 8192, 2_000_000),
        readBytes: fc.constantFrom(1029, 65_537, 600_001),
      }),
      ({ start, length, pieceBytes, readBytes, ...settings }) => {
        const data = DATA.subarray(start, start + length);
        return inflate(deflateSync(data, settings), { pieceBytes, readBytes }).equals(data);
      },
    ),
    { seed: 11, numRuns: 40 },
  ));

test.each([{ level: 0 }, { strategy: constants.Z_FIXED }, {}])(
  'a stream that is cut short or changed fails, or reads, as it does in zlib: %j',
  (settings) => {
    const stream = deflateSync(sampleData(2, 400), settings).subarray(0, -4);
    function outcomeOf(read) {
      try {
        return read().toString('hex');
      } catch {
        return 'broken';
      }
    }
    for (let at = 2; at < stream.length; at++) {
      const changed = Buffer.from(stream).fill(stream[at] ^ (1 << (at % 8)), at, at + 1);
      for (const faulty of [stream.subarray(0, at), changed]) {
        const expected = outcomeOf(() => inflateRawSync(faulty.subarray(2)));
        expect(outcomeOf(() => inflate(faulty))).toBe(expected);
      }
    }
  },
);
