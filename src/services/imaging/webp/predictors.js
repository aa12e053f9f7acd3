const OPAQUE_BLACK = 255 << 24;

/** Adds two pixels channel by channel. */
export const addPixels = (a, b) => ((a & 0x7f7f7f7f) + (b & 0x7f7f7f7f)) ^ ((a ^ b) & ~0x7f7f7f7f);

const mean = (a, b) => ((a & b) + (((a ^ b) >> 1) & 0x7f7f7f7f)) | 0;

function nearer(left, up, corner) {
  if (up === corner) return left;
  if (left === corner || left === up) return up;
  let leftIsFurther = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const base = (corner >> shift) & 255;
    const toLeft = ((up >> shift) & 255) - base;
    const toUp = ((left >> shift) & 255) - base;
    leftIsFurther += (toLeft < 0 ? -toLeft : toLeft) - (toUp < 0 ? -toUp : toUp);
  }
  return leftIsFurther < 0 ? left : up;
}

/** `base + (to - from) / divisor` in each channel, held within a byte. */
function extrapolate(base, to, from, divisor) {
  if (to === from) return base;
  let pixel = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const slope = ((((to >> shift) & 255) - ((from >> shift) & 255)) / divisor) | 0;
    const value = ((base >> shift) & 255) + slope;
    if (value > 0) pixel |= (value > 255 ? 255 : value) << shift;
  }
  return pixel;
}

export const BLACK_MODE = 0;
export const LEFT_MODE = 1;
export const UP_MODE = 2;

/** By mode. Each takes the pixels to the left, above, above left and above right. */
export const PREDICTORS = [
  () => OPAQUE_BLACK,
  (left) => left,
  (left, up) => up,
  (left, up, corner, ahead) => ahead,
  (left, up, corner) => corner,
  (left, up, corner, ahead) => mean(mean(left, ahead), up),
  (left, up, corner) => mean(left, corner),
  mean,
  (left, up, corner) => mean(corner, up),
  (left, up, corner, ahead) => mean(up, ahead),
  (left, up, corner, ahead) => mean(mean(left, corner), mean(up, ahead)),
  nearer,
  (left, up, corner) => extrapolate(left, up, corner, 1),
  (left, up, corner) => {
    const middle = mean(left, up);
    return extrapolate(middle, middle, corner, 2);
  },
  () => OPAQUE_BLACK,
  () => OPAQUE_BLACK,
];
