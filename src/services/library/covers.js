import { artBounds, countArt, holdsArt } from '../../slicing/art/index.js';
import { cellCount } from '../../slicing/grid.js';
import { includedFrames } from '../../slicing/layout.js';
import { areaOf, wholeOf } from '../../utils/bounds.js';

const FRAMES_WEIGHED = 64;
// Art runs along the side of a tile, and hardly ever along that of an animation's frame.
const TILE_SIDE_FILL = 0.75;
const TILE_SET_SHARE = 0.05;
// A longer picture would be a thin line on its card.
const MAX_ASPECT = 2;

function isTile(map, frame) {
  const { left, top, right, bottom } = frame;
  return [{ right: left + 1 }, { bottom: top + 1 }, { left: right - 1 }, { top: bottom - 1 }]
    .map((edge) => ({ ...frame, ...edge }))
    .some((side) => countArt(map, side) >= TILE_SIDE_FILL * areaOf(side));
}

function sheetCover(map) {
  const { left, top, right, bottom } = artBounds(map, wholeOf(map)) ?? wholeOf(map);
  const longest = MAX_ASPECT * Math.min(right - left, bottom - top);
  return {
    left,
    top,
    right: Math.min(right, left + longest),
    bottom: Math.min(bottom, top + longest),
  };
}

/** The part of its sheet that a card shows: the art of the first full-grown frame, or the sheet. */
export function chooseCover(map, layout) {
  const frames = includedFrames(layout).filter((frame) => holdsArt(map, frame));
  if (frames.length === 0 || cellCount(layout.grid) === 1) return sheetCover(map);

  const step = Math.ceil(frames.length / FRAMES_WEIGHED);
  const weighed = frames.filter((_, place) => place % step === 0);
  const tiles = weighed.filter((frame) => !frame.edited && isTile(map, frame));
  if (tiles.length >= TILE_SET_SHARE * weighed.length) return sheetCover(map);

  // An explosion starts as a spark.
  const weights = weighed.map((frame) => countArt(map, frame));
  const enough = Math.max(...weights) / 2;
  return artBounds(map, weighed[weights.findIndex((weight) => weight >= enough)]);
}

/** A cover is named by all that it is drawn from, so projects share it and it is never stale. */
export function coverName({ sourceHash, cover, removeBackground, backgroundTolerance }) {
  const cutout = removeBackground ? `-clear${backgroundTolerance ?? ''}` : '';
  return `${sourceHash}-${cover.left}-${cover.top}-${cover.right}-${cover.bottom}${cutout}.png`;
}
