// One axis may be plain enough to vouch for a layout that the other, alone, would rule out.
const LOWEST_ODDS = -14;

/** How well a scored layout of each axis make one grid. Swapping the axes changes nothing. */
export function pairSignals(across, down) {
  const [x, y] = [across.layout, down.layout];
  const isWhole = x.count === 1 && y.count === 1;
  const isStrip = !isWhole && (x.count === 1 || y.count === 1);
  const isSquare = x.size === y.size;
  const both = (signal) => across.signals[signal] + down.signals[signal];
  const odds = [across, down].map((axis) => Math.max(axis.odds, LOWEST_ODDS));
  return {
    axisOdds: odds[0] + odds[1],
    weakerAxisOdds: Math.min(...odds),
    wholeSheet: isWhole,
    squareFrames: isSquare && !isWhole,
    squareStrip: isSquare && isStrip,
    stretch: Math.abs(Math.log(x.size / y.size)),
    sameSpacing: isWhole || isStrip || x.spacing === y.spacing,
    sameMargin: x.margin === y.margin,
    sameTail: x.tail === y.tail,
    frameCount: both('cellCount'),
    edgeToEdgeAxes: both('edgeToEdge'),
    leftoverAxes: both('hasLeftover'),
    marginAxes: both('hasMargin'),
    roundAxes: both('sizeOfEights'),
    crossedAxes: both('artCrossing'),
    sharpAxes: both('sharpnessEvidence'),
    frameArea: both('sizeInArtPixels'),
  };
}
