import { readRuns } from '../art/islands.js';

// Work on masks of one bit a pixel, 32 pixels at a time.

const WORDS_PER_PACE = 8 * 1024;
const PIXELS_PER_PACE = 64 * 1024;

/** Calls `visit(y, left, right)` for each run of set bits in an area, from the top left. */
export function forEachRun(bits, area, visit) {
  const ends = new Int32Array(area.right - area.left + 2);
  for (let y = area.top; y < area.bottom; y++) {
    const count = readRuns(bits, y, area, ends);
    for (let at = 0; at < count; at += 2) visit(y, ends[at], ends[at + 1]);
  }
}

/** Calls `work(start, end)` for each batch of `count` things, and gives way between them. */
export async function inBatches(count, size, pace, work) {
  for (let start = 0; start < count; start += size) {
    await pace();
    work(start, Math.min(count, start + size));
  }
}

const combining = (combine) => async (first, second, pace) => {
  const { width, height, stride, mask: one } = first;
  const other = second.mask;
  const mask = new Int32Array(one.length);
  await inBatches(mask.length, WORDS_PER_PACE, pace, (start, end) => {
    for (let at = start; at < end; at++) mask[at] = combine(one[at], other[at]);
  });
  return { width, height, stride, mask };
};

export const both = combining((one, other) => one & other);
export const either = combining((one, other) => one | other);
export const without = combining((one, other) => one & ~other);
export const inverse = (bits, pace) => combining((one) => ~one)(bits, bits, pace);

/** Calls `work(bounds)` for strips of a sheet's rows, and gives way between them. */
export const inStrips = ({ width, height, top = 0, bottom = height }, pace, work) =>
  inBatches(bottom - top, Math.ceil(PIXELS_PER_PACE / width), pace, (start, end) =>
    work({ left: 0, top: top + start, right: width, bottom: top + end }),
  );

/** Set where at least `least` of the nine pixels round each are. The sheet's border repeats. */
export async function crowded(bits, least, pace) {
  const { width, height, stride, mask: from } = bits;
  const mask = new Int32Array(from.length);
  const spare = width % 32 === 0 ? 0 : ~0 << width;
  // Adding this to a count of four bits carries just when the count reaches `least`.
  const [add1, add2, add4, add8] = [1, 2, 4, 8].map((bit) => ((16 - least) & bit ? ~0 : 0));
  // Each column's count of three rows, in two bits, with a word to spare on each side.
  const ones = new Int32Array(stride + 2);
  const twos = new Int32Array(stride + 2);

  function repeatBorder(sums) {
    const last = (sums[stride] << (32 - width)) >> 31;
    sums[0] = sums[1] << 31;
    sums[stride] = (sums[stride] & ~spare) | (last & spare);
    sums[stride + 1] = last;
  }

  function countRow(y) {
    const here = y * stride;
    const above = y > 0 ? here - stride : here;
    const below = y < height - 1 ? here + stride : here;
    for (let column = 0; column < stride; column++) {
      const a = from[above + column];
      const b = from[here + column];
      const c = from[below + column];
      ones[column + 1] = a ^ b ^ c;
      twos[column + 1] = (a & b) | (c & (a ^ b));
    }
    repeatBorder(ones);
    repeatBorder(twos);
    for (let column = 0; column < stride; column++) {
      const one = ones[column + 1];
      const two = twos[column + 1];
      const oneL = (one << 1) | (ones[column] >>> 31);
      const oneR = (one >>> 1) | (ones[column + 2] << 31);
      const twoL = (two << 1) | (twos[column] >>> 31);
      const twoR = (two >>> 1) | (twos[column + 2] << 31);
      const carried = (oneL & oneR) | (one & (oneL ^ oneR));
      const pairs = twoL ^ two ^ twoR;
      const fours = (twoL & twoR) | (two & (twoL ^ twoR));
      const bit2 = pairs ^ carried;
      const bit4 = fours ^ (pairs & carried);
      const bit8 = fours & pairs & carried;
      let carry = (oneL ^ one ^ oneR) & add1;
      carry = (bit2 & add2) | (carry & (bit2 | add2));
      carry = (bit4 & add4) | (carry & (bit4 | add4));
      mask[here + column] = (bit8 & add8) | (carry & (bit8 | add8));
    }
  }

  await inBatches(height, Math.ceil(WORDS_PER_PACE / stride), pace, (top, bottom) => {
    for (let y = top; y < bottom; y++) countRow(y);
  });
  return { ...bits, mask };
}

export const grown = (bits, pace) => crowded(bits, 1, pace);
export const shrunk = (bits, pace) => crowded(bits, 9, pace);
