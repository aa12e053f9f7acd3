import { ROOT_BITS } from './bits.js';

const MAX_LENGTH = 15;
const ROOT_SIZE = 1 << ROOT_BITS;
const LENGTH_ORDER = [17, 18, 0, 1, 2, 3, 4, 5, 16, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15];
const REPEAT_LAST = 16;
const REPEATS = {
  [REPEAT_LAST]: { extraBits: 2, least: 3 },
  17: { extraBits: 3, least: 3 },
  18: { extraBits: 7, least: 11 },
};

const broken = () => new Error('The WebP has a broken prefix code');

/** Adds one to a code whose bits are in reverse, as the stream has them. */
function nextCode(code, length) {
  let bit = 1 << (length - 1);
  while (code & bit) bit >>= 1;
  return (code & (bit - 1)) + bit;
}

/**
 * A look-up table by the next eight bits. An entry is `symbol << 4 | length`. For longer codes it
 * is `~(offset << 8 | mask)`, and leads to a second table by the bits after those.
 */
function buildTable(entries) {
  if (entries.length === 1) return new Int32Array(ROOT_SIZE).fill(entries[0] & ~15);
  const room = entries.reduce((sum, entry) => sum + (1 << (MAX_LENGTH - (entry & 15))), 0);
  if (room !== 1 << MAX_LENGTH) throw broken();

  entries.sort((a, b) => (a & 15) - (b & 15) || a - b);
  const codes = [0];
  const branchSizes = new Map();
  entries.forEach((entry, position) => {
    const length = entry & 15;
    if (length > ROOT_BITS) branchSizes.set(codes[position] & 255, 1 << (length - ROOT_BITS));
    codes.push(nextCode(codes[position], length));
  });

  const table = new Int32Array([...branchSizes.values()].reduce((a, b) => a + b, ROOT_SIZE));
  let offset = ROOT_SIZE;
  for (const [root, size] of branchSizes) {
    table[root] = ~((offset << 8) | (size - 1));
    offset += size;
  }
  entries.forEach((entry, position) => {
    const code = codes[position];
    const skipped = (entry & 15) > ROOT_BITS ? ROOT_BITS : 0;
    const link = skipped ? ~table[code & 255] : ROOT_SIZE - 1;
    const step = 1 << ((entry & 15) - skipped);
    for (let at = code >> skipped; at <= (link & 255); at += step) table[(link >> 8) + at] = entry;
  });
  return table;
}

function readListedSymbols(bits, alphabetSize) {
  const hasSecond = bits.read(1);
  const symbols = new Set([bits.read(bits.read(1) ? 8 : 1)]);
  if (hasSecond) symbols.add(bits.read(8));
  return [...symbols].filter((symbol) => symbol < alphabetSize).map((symbol) => (symbol << 4) | 1);
}

function readCodedLengths(bits, alphabetSize) {
  const lengthCode = buildTable(
    LENGTH_ORDER.slice(0, 4 + bits.read(4))
      .map((symbol) => (symbol << 4) | bits.read(3))
      .filter((entry) => entry & 15),
  );
  let codesLeft = bits.read(1) ? 2 + bits.read(2 + 2 * bits.read(3)) : alphabetSize;
  if (codesLeft > alphabetSize) throw broken();

  const entries = [];
  let lastLength = 8;
  for (let symbol = 0; symbol < alphabetSize && codesLeft > 0; codesLeft--) {
    const code = bits.symbol(lengthCode);
    const repeat = REPEATS[code];
    const end = symbol + (repeat ? repeat.least + bits.read(repeat.extraBits) : 1);
    if (end > alphabetSize) throw broken();
    if (code > 0 && code <= REPEAT_LAST) {
      if (!repeat) lastLength = code;
      while (symbol < end) entries.push((symbol++ << 4) | lastLength);
    }
    symbol = end;
  }
  return entries;
}

export function readPrefixCode(bits, alphabetSize) {
  const readEntries = bits.read(1) ? readListedSymbols : readCodedLengths;
  const table = buildTable(readEntries(bits, alphabetSize));
  bits.checkEnd();
  return table;
}
