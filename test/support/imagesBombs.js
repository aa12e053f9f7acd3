// Small pictures in files that make a careless reader take a gigabyte.
import { joinChunks, randomPng, splitChunks } from './imagesPng.js';

/** `file` with empty IDAT chunks before its own. */
export function withEmptyChunks(count, file = randomPng()) {
  const empty = joinChunks([['IDAT', []]]).subarray(8);
  const head = joinChunks(splitChunks(file).slice(0, -2));
  const empties = Buffer.alloc(count * empty.length, empty);
  return new Uint8Array(Buffer.concat([head, empties, file.subarray(head.length)]));
}

function createBitWriter() {
  const bytes = [];
  let position = 0;
  function write(value, count) {
    for (let bit = 0; bit < count; bit++, position++) {
      bytes[position >> 3] |= ((value >> bit) & 1) << (position & 7);
    }
  }
  return { bytes, write };
}

export const BOMB_COLOR = [1, 1, 1, 1];

/** A lossless WebP with a tile of 4×4 for each of `groups`, which declares codes up to the highest. */
export function webpWithGroups(groups) {
  const { bytes, write } = createBitWriter();
  const writeAll = (...fields) => fields.forEach((field) => write(...field));
  const oneSymbol = (symbol) => write(1 | (symbol << 3), 4);
  // The only code length is 8, the twelfth in the format's order, and 256 symbols have it.
  const anyByte = () => writeAll([0, 1], [8, 4], [0, 30], [8, 6], [1, 1], [3, 3], [254, 8]);
  const byte = (value) => [7, 6, 5, 4, 3, 2, 1, 0].forEach((bit) => write(value >> bit, 1));

  const side = 4 * Math.sqrt(groups.length);
  writeAll([0x2f, 8], [side - 1, 14], [side - 1, 14], [0, 4]);
  // No transform or cache, then the picture of groups, which has no cache either.
  writeAll([0, 2], [1, 1], [0, 3], [0, 1]);
  [anyByte, anyByte, oneSymbol, oneSymbol, oneSymbol].forEach((code) => code(0));
  for (const group of groups) [group & 255, group >> 8].forEach(byte);
  for (let left = Math.max(...groups); left >= 0; left--) [...BOMB_COLOR, 0].forEach(oneSymbol);

  const file = Buffer.alloc(20 + bytes.length + (bytes.length % 2));
  file.write('RIFF....WEBPVP8L');
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(bytes.length, 16);
  file.set(bytes, 20);
  return new Uint8Array(file);
}
