import { isEdgeToEdge, usualMargins } from '../layouts.js';

const isPowerOfTwo = (value) => (value & (value - 1)) === 0;

/** How closely a layout's numbers follow the habits of artists and packers. */
export function habitSignals({ length, grain }, { margin, size, spacing, count, tail }) {
  const isBalanced = tail === margin;
  const isPadded = spacing > 0 && margin + tail === spacing;
  const hasLeftover = !isBalanced && !isPadded;
  return {
    oneCell: count === 1,
    twoCells: count === 2,
    cellCount: Math.log(count),
    sizeInArtPixels: Math.log(size / grain),
    tinySize: size < 8 * grain,
    powerOfTwoSize: isPowerOfTwo(size),
    sizeOfEights: size % 8 === 0,
    edgeToEdge: isEdgeToEdge({ margin, spacing, tail }),
    hasSpacing: spacing > 0,
    spacingWidth: Math.log1p(spacing),
    hasMargin: margin > 0,
    oddMargin: count > 1 && !usualMargins(spacing).includes(margin),
    equalMargins: isBalanced,
    hasLeftover,
    paddedToPowerOfTwo: hasLeftover && isPowerOfTwo(length),
  };
}
