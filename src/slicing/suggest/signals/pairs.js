/** How well a scored layout of each axis make one grid. Swapping the axes changes nothing. */
export function pairSignals(across, down) {
  const [x, y] = [across.layout, down.layout];
  const isWhole = x.count === 1 && y.count === 1;
  const isStrip = !isWhole && (x.count === 1 || y.count === 1);
  const isSquare = x.size === y.size;
  const stretch = Math.abs(Math.log(x.size / y.size));
  const both = (signal) => across.signals[signal] + down.signals[signal];
  return {
    axisOdds: across.odds + down.odds,
    weakerAxisOdds: Math.min(across.odds, down.odds),
    wholeSheet: isWhole,
    strip: isStrip,
    squareFrames: isSquare && !isWhole,
    squareStrip: isSquare && isStrip,
    stretch,
    extremeStretch: Math.max(0, stretch - Math.LN2),
    sameSpacing: isWhole || isStrip || x.spacing === y.spacing,
    sameMargin: x.margin === y.margin,
    sameTail: x.tail === y.tail,
    frameCount: both('cellCount'),
    edgeToEdgeAxes: both('edgeToEdge'),
    leftoverAxes: both('hasLeftover'),
    spacedAxes: both('hasSpacing'),
    marginAxes: both('hasMargin'),
    roundAxes: both('sizeOfEights'),
    crossedAxes: both('artCrossing'),
    sharpAxes: both('sharpnessEvidence'),
    alikeAxes: both('likenessPeak'),
    frameArea: both('sizeInArtPixels'),
  };
}
