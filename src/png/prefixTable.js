// Deflate and lossless WebP write their prefix codes alike, so both are decoded by this table.

const MAX_LENGTH = 15;

/** Adds one to a code whose bits are in reverse, as the stream has them. */
function nextCode(code, length) {
  let bit = 1 << (length - 1);
  while (code & bit) bit >>= 1;
  return (code & (bit - 1)) + bit;
}

/**
 * A look-up table by the next `rootBits` bits. An entry is `symbol << 4 | length`. For longer codes
 * it is `~(offset << 8 | mask)`, and leads to a second table by the bits after those.
 */
export function buildPrefixTable(entries, rootBits) {
  const rootMask = (1 << rootBits) - 1;
  const room = entries.reduce((sum, entry) => sum + (1 << (MAX_LENGTH - (entry & 15))), 0);
  if (room !== 1 << MAX_LENGTH) throw new Error('The image has a broken prefix code');

  entries.sort((a, b) => (a & 15) - (b & 15) || a - b);
  const codes = [0];
  const branchSizes = new Map();
  entries.forEach((entry, position) => {
    const length = entry & 15;
    if (length > rootBits) branchSizes.set(codes[position] & rootMask, 1 << (length - rootBits));
    codes.push(nextCode(codes[position], length));
  });

  let offset = rootMask + 1;
  const table = new Int32Array([...branchSizes.values()].reduce((a, b) => a + b, offset));
  for (const [root, size] of branchSizes) {
    table[root] = ~((offset << 8) | (size - 1));
    offset += size;
  }
  entries.forEach((entry, position) => {
    const code = codes[position];
    const skipped = (entry & 15) > rootBits ? rootBits : 0;
    const link = ~table[code & rootMask];
    const first = skipped ? link >> 8 : 0;
    const last = first + (skipped ? link & 255 : rootMask);
    const step = 1 << ((entry & 15) - skipped);
    for (let at = first + (code >> skipped); at <= last; at += step) table[at] = entry;
  });
  return table;
}
