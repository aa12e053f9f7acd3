export const ROOT_BITS = 8;

/** Reads a lossless WebP's bits, lowest first. Past the end it gives zeros, until `checkEnd`. */
export function createBitReader(stream) {
  const bytes = new Uint8Array(stream.length + 4);
  bytes.set(stream);
  let at = 0;
  let used = 0;

  return {
    /** Up to 24 bits. */
    read(count) {
      const word = bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16) | (bytes[at + 3] << 24);
      const value = (word >> used) & ((1 << count) - 1);
      const position = used + count;
      at += position >> 3;
      used = position & 7;
      return value;
    },

    /** The next symbol of a table made by tableOf. */
    symbol(table) {
      const ahead = (bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16)) >> used;
      let entry = table[ahead & 255];
      if (entry < 0) entry = table[(~entry >> 8) + ((ahead >> 8) & ~entry & 255)];
      const position = used + (entry & 15);
      at += position >> 3;
      used = position & 7;
      return entry >> 4;
    },

    checkEnd() {
      if (at + Math.sign(used) > stream.length) throw new Error('The WebP is cut short');
    },
  };
}
