// How closely a grid's numbers follow the habits of artists and packers.
import { isEdgeToEdge } from './divisions.js';

const isPowerOfTwo = (value) => (value & (value - 1)) === 0;

export function habitSignals({ length, grain }, division, grains) {
  const { margin, size, spacing, count, tail } = division;
  const artPixels = size / Math.max(grain, grains.own);
  const isBalanced = tail === margin;
  const isPadded = spacing > 0 && margin + tail === spacing;
  const hasLeftover = !isBalanced && !isPadded;
  return {
    oneCell: count === 1,
    twoCells: count === 2,
    cellCount: Math.log(count),
    sizeInArtPixels: Math.log(artPixels),
    underEight: artPixels < 8,
    underFour: artPixels < 4,
    onGrain: Math.log(Math.max(1, grains.own / grain)),
    offGrain: Math.log(grains.largest / grains.own),
    sixteen: size === 16 || artPixels === 16,
    thirtyTwo: size === 32 || artPixels === 32,
    powerOfTwoSize: isPowerOfTwo(size),
    sizeOfSixteens: size % 16 === 0,
    sizeOfEights: size % 8 === 0,
    sizeOfFours: size % 4 === 0,
    sizeOfTens: size % 10 === 0,
    sizeOfTwentyFives: size % 25 === 0,
    oddSize: size % 2 === 1,
    edgeToEdge: isEdgeToEdge(division),
    // The same cells would also fit edge to edge, with these gaps as their own blank borders.
    needlessGaps: count > 1 && !isEdgeToEdge(division) && length % count === 0,
    spacingOfOne: spacing === 1,
    spacingOfTwo: spacing === 2,
    wideSpacing: spacing > 2,
    spacingShare: Math.sqrt(spacing / size),
    marginOfOne: margin === 1,
    wideMargin: margin > 1,
    marginShare: Math.log1p(margin / size),
    oddMargin: count > 1 && margin > 0 && margin !== spacing && 2 * margin !== spacing,
    padded: isPadded,
    unequalMargins: !isBalanced,
    hasLeftover,
    paddedToPowerOfTwo: hasLeftover && isPowerOfTwo(length),
  };
}

/** Whether a division of each axis make one grid. */
export function pairSignals(x, y) {
  const isOnePicture = x.count === 1 && y.count === 1;
  const isStrip = !isOnePicture && (x.count === 1 || y.count === 1);
  const isSquare = x.size === y.size;
  const shape = Math.log(x.size / y.size);
  return {
    onePicture: isOnePicture,
    squarePicture: isSquare && isOnePicture,
    squareFrames: isSquare && !isOnePicture,
    squareStrip: isSquare && isStrip,
    wideFrames: isOnePicture ? 0 : Math.max(0, shape),
    tallFrames: isOnePicture ? 0 : Math.max(0, -shape),
    sameCounts: !isOnePicture && x.count === y.count,
    unlikeSpacings: !isOnePicture && !isStrip && x.spacing !== y.spacing,
    unlikeMargins: x.margin !== y.margin,
    unlikeTails: x.tail !== y.tail,
  };
}
