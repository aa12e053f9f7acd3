const NONE = 0;
const SUB = 1;
const UP = 2;
const AVERAGE = 3;
const PAETH = 4;

/** Whether a row under this filter is told by the row above it. */
export const looksUp = (filter) => filter >= UP;

/** Whichever of the three is nearest to left + up - corner, found without the three distances. */
function paeth(left, up, corner) {
  const pivot = 3 * corner - left - up;
  if (left < up) return pivot <= left ? up : pivot >= up ? left : corner;
  return pivot <= up ? left : pivot >= left ? up : corner;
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

/** Where a run of zeros ends. Such runs are most of pixel art, and are restored by one native call. */
function endOfZeros(rows, at, end) {
  for (const last = end - 8; at <= last; at += 8) {
    const half = rows[at] | rows[at + 1] | rows[at + 2] | rows[at + 3];
    if (half !== 0 || (rows[at + 4] | rows[at + 5] | rows[at + 6] | rows[at + 7]) !== 0) break;
  }
  while (at < end && rows[at] === 0) at++;
  return at;
}

function subWords(rows, start, end) {
  let left = 0;
  for (let at = start; at < end;) {
    const delta = rows[at];
    if (delta === 0) {
      const stop = endOfZeros(rows, at, end);
      rows.fill(left, at, stop);
      at = stop;
    } else {
      left = ((left & 0x7f7f7f7f) + (delta & 0x7f7f7f7f)) ^ ((left ^ delta) & ~0x7f7f7f7f);
      rows[at++] = left;
    }
  }
}

/** Copies the row above over a run of zeros, and returns where that ends. */
function repeatAbove(rows, at, end, toAbove) {
  const stop = endOfZeros(rows, at, end);
  rows.copyWithin(at, at + toAbove, stop + toAbove);
  return stop;
}

function upWords(rows, start, end, above) {
  const toAbove = above - start;
  for (let at = start; at < end;) {
    const delta = rows[at];
    if (delta === 0) {
      at = repeatAbove(rows, at, end, toAbove);
    } else {
      const up = rows[at + toAbove];
      rows[at++] = ((up & 0x7f7f7f7f) + (delta & 0x7f7f7f7f)) ^ ((up ^ delta) & ~0x7f7f7f7f);
    }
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
  const toAbove = above - start;
  let left = 0;
  let corner = 0;
  for (let at = start; at < end; at++) {
    const delta = rows[at];
    if (delta === 0 && left === corner) {
      // From here the prediction is the pixel above, until the next change.
      at = repeatAbove(rows, at, end, toAbove) - 1;
      left = corner = rows[at];
      continue;
    }
    const up = rows[at + toAbove];
    if (left === corner || left === up) {
      left = up;
    } else if (up !== corner) {
      const alpha =
        (up ^ corner) >> 24 === 0 ? left >> 24 : paeth(left >>> 24, up >>> 24, corner >>> 24);
      left =
        paeth(left & 0xff, up & 0xff, corner & 0xff) |
        paeth(left & 0xff00, up & 0xff00, corner & 0xff00) |
        paeth(left & 0xff0000, up & 0xff0000, corner & 0xff0000) |
        (alpha << 24);
    }
    corner = up;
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
    if (filter > PAETH) throw new Error('The PNG has a row with an unknown filter');
    if (filter === NONE) return;
    if (pixelBytes === 4 || filter === UP) {
      BY_WORDS[filter](words, start >> 2, (start + rowBytes + 3) >> 2, above >> 2);
    } else {
      BY_BYTES[filter](rows, start, start + rowBytes, above, pixelBytes);
    }
  };
}
