// Work on masks of one bit a pixel, 32 pixels at a time.

const lowestBit = (word) => 31 - Math.clz32(word & -word);

/** Calls `visit(start, end)` for each stretch of unset bits in row `y`, from `left` up to `right`. */
export function forEachGap({ mask, stride }, y, left, right, visit) {
  const first = y * stride;
  const last = (right - 1) >> 5;
  let start = -1;
  for (let column = left >> 5; column <= last; column++) {
    let word = mask[first + column];
    if (column << 5 < left) word |= ~(~0 << left);
    // Set where a bit differs from the one before it.
    let turns = word ^ ((word << 1) | (start < 0 ? 1 : 0));
    for (; turns !== 0; turns &= turns - 1) {
      const x = (column << 5) + lowestBit(turns);
      if (x >= right) break;
      if (start >= 0) visit(start, x);
      start = start < 0 ? x : -1;
    }
  }
  if (start >= 0) visit(start, right);
}
