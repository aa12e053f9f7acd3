import { buildPrefixTable } from '../../../png/index.js';
import { ROOT_BITS } from './bits.js';

const LENGTH_ORDER = [17, 18, 0, 1, 2, 3, 4, 5, 16, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15];
const REPEAT_LAST = 16;
const REPEATS = {
  [REPEAT_LAST]: { extraBits: 2, least: 3 },
  17: { extraBits: 3, least: 3 },
  18: { extraBits: 7, least: 11 },
};

const broken = () => new Error('The WebP has a broken prefix code');

// A code of one symbol takes no bits.
export const tableOf = (entries) =>
  entries.length === 1
    ? new Int32Array(1 << ROOT_BITS).fill(entries[0] & ~15)
    : buildPrefixTable(entries, ROOT_BITS);

function readListedSymbols(bits, alphabetSize) {
  const hasSecond = bits.read(1);
  const symbols = new Set([bits.read(bits.read(1) ? 8 : 1)]);
  if (hasSecond) symbols.add(bits.read(8));
  return [...symbols].filter((symbol) => symbol < alphabetSize).map((symbol) => (symbol << 4) | 1);
}

function readCodedLengths(bits, alphabetSize) {
  const lengthCode = tableOf(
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

/** A code's symbols, each as `symbol << 4 | length`. */
export function readPrefixCode(bits, alphabetSize) {
  const readEntries = bits.read(1) ? readListedSymbols : readCodedLengths;
  const entries = readEntries(bits, alphabetSize);
  bits.checkEnd();
  return entries;
}
