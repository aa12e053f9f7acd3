export const NONE = 0;
const SUB = 1;
const UP = 2;
const AVERAGE = 3;
const PAETH = 4;

export function checkFilter(filter) {
  if (filter > PAETH) throw new Error('The PNG has a row with an unknown filter');
}

/** What a filter predicts for a byte of a row's first pixel, which has nothing to its left. */
export function predictFirst(filter, up) {
  if (filter === AVERAGE) return up >> 1;
  return filter === UP || filter === PAETH ? up : 0;
}

function paeth(left, up, corner) {
  let toLeft = up - corner;
  let toUp = left - corner;
  let toCorner = toLeft + toUp;
  if (toLeft < 0) toLeft = -toLeft;
  if (toUp < 0) toUp = -toUp;
  if (toCorner < 0) toCorner = -toCorner;
  if (toLeft <= toUp && toLeft <= toCorner) return left;
  return toUp <= toCorner ? up : corner;
}

// Each function below restores rows[start..end) in place, given the row at `above`. They run for
// every pixel on an engine with no JIT, so they avoid calls and test for flat colour first.

function subBytes(rows, start, end, above, step) {
  for (let at = start + step; at < end; at++) rows[at] += rows[at - step];
}

function averageBytes(rows, start, end, above, step) {
  let at = start;
  while (at < start + step) rows[at++] += rows[above++] >> 1;
  for (; at < end; at++) rows[at] += (rows[at - step] + rows[above++]) >> 1;
}

function paethBytes(rows, start, end, above, step) {
  const toAbove = above - start;
  for (let first = start; first < start + step; first++) {
    let left = 0;
    let corner = 0;
    for (let at = first; at < end; at += step) {
      const up = rows[at + toAbove];
      if (up !== corner) {
        left = left === corner ? up : paeth(left, up, corner);
        corner = up;
      }
      rows[at] = left = (rows[at] + left) & 255;
    }
  }
}

// These take four bytes at a time. Adding the low seven bits of each byte, and then the top bits
// by XOR, keeps carries from crossing into the next byte.

function subWords(rows, start, end) {
  let left = 0;
  for (let at = start; at < end; at++) {
    const delta = rows[at];
    if (delta !== 0) {
      left = ((left & 0x7f7f7f7f) + (delta & 0x7f7f7f7f)) ^ ((left ^ delta) & ~0x7f7f7f7f);
    }
    rows[at] = left;
  }
}

function upWords(rows, start, end, above) {
  for (let at = start; at < end; at++) {
    const delta = rows[at];
    const up = rows[above++];
    rows[at] =
      delta === 0 ? up : ((up & 0x7f7f7f7f) + (delta & 0x7f7f7f7f)) ^ ((up ^ delta) & ~0x7f7f7f7f);
  }
}

function averageWords(rows, start, end, above) {
  let left = 0;
  for (let at = start; at < end; at++) {
    const delta = rows[at];
    const up = rows[above++];
    const mean = (left & up) + (((left ^ up) >> 1) & 0x7f7f7f7f);
    left = ((mean & 0x7f7f7f7f) + (delta & 0x7f7f7f7f)) ^ ((mean ^ delta) & ~0x7f7f7f7f);
    rows[at] = left;
  }
}

function paethWords(rows, start, end, above) {
  let left = 0;
  let corner = 0;
  for (let at = start; at < end; at++) {
    const up = rows[above++];
    if (up !== corner) {
      left =
        left === corner || left === up
          ? up
          : paeth(left & 255, up & 255, corner & 255) |
            (paeth((left >> 8) & 255, (up >> 8) & 255, (corner >> 8) & 255) << 8) |
            (paeth((left >> 16) & 255, (up >> 16) & 255, (corner >> 16) & 255) << 16) |
            (paeth(left >>> 24, up >>> 24, corner >>> 24) << 24);
      corner = up;
    }
    const delta = rows[at];
    if (delta !== 0) {
      left = ((left & 0x7f7f7f7f) + (delta & 0x7f7f7f7f)) ^ ((left ^ delta) & ~0x7f7f7f7f);
    }
    rows[at] = left;
  }
}

const BY_BYTES = { [SUB]: subBytes, [AVERAGE]: averageBytes, [PAETH]: paethBytes };
const BY_WORDS = { [SUB]: subWords, [UP]: upWords, [AVERAGE]: averageWords, [PAETH]: paethWords };

/** Returns `unfilter(filter, start, above)` for rows that lie in `rows` on four-byte boundaries. */
export function createUnfilter(rows, rowBytes, pixelBytes) {
  const words = new Int32Array(rows.buffer);
  return function unfilter(filter, start, above) {
    checkFilter(filter);
    if (filter === NONE) return;
    if (pixelBytes === 4 || filter === UP) {
      BY_WORDS[filter](words, start >> 2, (start + rowBytes + 3) >> 2, above >> 2);
    } else {
      BY_BYTES[filter](rows, start, start + rowBytes, above, pixelBytes);
    }
  };
}
