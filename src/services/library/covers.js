import { artBounds, countArt, holdsArt } from '../../slicing/art/index.js';
import { cellCount } from '../../slicing/grid.js';
import { includedFrames } from '../../slicing/layout.js';

const FRAMES_WEIGHED = 64;
// A frame is a tile if art fills this much of it, and a sheet is a tile set if this many are.
const TILE_FILL = 0.97;
const TILE_SHARE = 0.25;
// A longer picture would be a thin line on its card.
const MAX_ASPECT = 2;

export const wholeSheet = ({ width, height }) => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

const areaOf = ({ left, top, right, bottom }) => (right - left) * (bottom - top);

function sheetCover(map) {
  const { left, top, right, bottom } = artBounds(map, wholeSheet(map)) ?? wholeSheet(map);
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
  const weighed = frames
    .filter((_, place) => place % step === 0)
    .map((frame) => ({ frame, art: countArt(map, frame) }));
  const tiles = weighed.filter(({ frame, art }) => art >= TILE_FILL * areaOf(frame));
  if (tiles.length >= TILE_SHARE * weighed.length) return sheetCover(map);

  // An explosion starts as a spark.
  const most = Math.max(...weighed.map(({ art }) => art));
  return artBounds(map, weighed.find(({ art }) => art >= most / 2).frame);
}

/** A cover is named by all that it is drawn from, so projects share it and it is never stale. */
export function coverName({ sourceHash, cover, removeBackground, backgroundTolerance }) {
  const cutout = removeBackground ? `-clear${backgroundTolerance ?? ''}` : '';
  return `${sourceHash}-${cover.left}-${cover.top}-${cover.right}-${cover.bottom}${cutout}.png`;
}
