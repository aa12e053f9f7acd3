// Quick questions to a map of the art. Bounds may reach past the sheet, where there is no art.

/** Rows in a band. Fifteen is as many as four bits can count. */
export const BAND = 15;
const EVERY_FOURTH_BIT = 0x11111111;

const onSheet = (map, { left, top, right, bottom }) => ({
  left: left > 0 ? left : 0,
  top: top > 0 ? top : 0,
  right: right < map.width ? right : map.width,
  bottom: bottom < map.height ? bottom : map.height,
});

/** The bits of a row's `column`th word that lie from `left` up to `right`. */
export function bitsBetween(column, left, right) {
  const first = column << 5;
  return (left > first ? ~0 << left : ~0) & (right < first + 32 ? ~(~0 << right) : ~0);
}

function countBits(word) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export const artAt = ({ width, height, stride, mask }, x, y) =>
  x >= 0 && x < width && y >= 0 && y < height && ((mask[y * stride + (x >> 5)] >> x) & 1) === 1;

/** The pixels of art in each row and each column of the bounds, from their top left corner. */
export function artProfile(map, bounds) {
  const { left, top, right, bottom } = onSheet(map, bounds);
  const { stride, mask, bands } = map;
  const rows = new Int32Array(Math.max(0, bounds.bottom - bounds.top));
  const columns = new Int32Array(Math.max(0, bounds.right - bounds.left));
  const addCounts = (counts, first) => {
    for (let x = first, rest = counts; rest !== 0; x += 4, rest >>>= 4) {
      if (rest & 15) columns[x] += rest & 15;
    }
  };

  for (let band = (top / BAND) | 0; band * BAND < bottom; band++) {
    const start = Math.max(top, band * BAND);
    const end = Math.min(bottom, (band + 1) * BAND);
    for (let column = left >> 5; column << 5 < right; column++) {
      const bits = bitsBetween(column, left, right) & bands[band * stride + column];
      if (bits === 0) continue;
      // Each of the four sums counts eight columns at once.
      let first = 0;
      let second = 0;
      let third = 0;
      let fourth = 0;
      for (let y = start, row = start - bounds.top; y < end; y++, row++) {
        const word = mask[y * stride + column] & bits;
        if (word === 0) continue;
        rows[row] += word === ~0 ? 32 : countBits(word);
        first += word & EVERY_FOURTH_BIT;
        second += (word >> 1) & EVERY_FOURTH_BIT;
        third += (word >> 2) & EVERY_FOURTH_BIT;
        fourth += (word >> 3) & EVERY_FOURTH_BIT;
      }
      const x = (column << 5) - bounds.left;
      addCounts(first, x);
      addCounts(second, x + 1);
      addCounts(third, x + 2);
      addCounts(fourth, x + 3);
    }
  }
  return { rows, columns };
}

/** The pixels of art in the bounds. Counting stops once there are `enough`. */
export function countArt(map, bounds, enough = Infinity) {
  const { left, top, right, bottom } = onSheet(map, bounds);
  const { stride, mask, bands } = map;
  let count = 0;
  for (let column = left >> 5; column << 5 < right; column++) {
    const bits = bitsBetween(column, left, right);
    for (let band = (top / BAND) | 0; band * BAND < bottom; band++) {
      if ((bands[band * stride + column] & bits) === 0) continue;
      const end = Math.min(bottom, (band + 1) * BAND);
      for (let y = Math.max(top, band * BAND); y < end; y++) {
        const word = mask[y * stride + column] & bits;
        if (word !== 0 && (count += countBits(word)) >= enough) return count;
      }
    }
  }
  return count;
}

export const holdsArt = (map, bounds) => countArt(map, bounds, 1) > 0;

/** The smallest bounds round the art inside `bounds`, or null if there is none. */
export function artBounds(map, bounds) {
  if (!holdsArt(map, bounds)) return null;
  let { left, top, right, bottom } = onSheet(map, bounds);
  while (!holdsArt(map, { left, top, right, bottom: top + 1 })) top++;
  while (!holdsArt(map, { left, top: bottom - 1, right, bottom })) bottom--;
  while (!holdsArt(map, { left, top, right: left + 1, bottom })) left++;
  while (!holdsArt(map, { left: right - 1, top, right, bottom })) right--;
  return { left, top, right, bottom };
}
