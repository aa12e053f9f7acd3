// A sheet's truth is { sprites, other, ordered }: bounds round each sprite by rows, bounds round
// its captions and logos, and whether its rows are plain enough for their order to count.
import { median } from '../../src/slicing/art/statistics.js';
import { areaOf, contains, grown, heightOf, sharedArea, widthOf } from '../../src/utils/bounds.js';

const SLACK = 0.02;
const MOST_OF_A_NEIGHBOUR = 0.05;

const holds = (frame, sprite, sprites) =>
  contains(grown(frame, SLACK * Math.max(widthOf(sprite), heightOf(sprite))), sprite) &&
  sprites.every(
    (other) =>
      sharedArea(frame, other) - sharedArea(sprite, other) <= MOST_OF_A_NEIGHBOUR * areaOf(other),
  );

/** For each sprite, the place of the frame that holds it, or -1. */
const holders = (frames, sprites) =>
  sprites.map((sprite) => frames.findIndex((frame) => holds(frame, sprite, sprites)));

/** The sprites held, as a share of all sprites and of the further frames that touch no caption. */
export function heldShare(frames, { sprites, other }) {
  const places = holders(frames, sprites.flat());
  const isExcused = (frame) => other.some((box) => sharedArea(frame, box) > 0);
  const strays = frames.filter((frame, place) => !places.includes(place) && !isExcused(frame));
  return places.filter((place) => place >= 0).length / (places.length + strays.length);
}

/** Whether every sprite is held, in order, and each further frame touches a caption or logo. */
export function isRight(frames, truth) {
  const isInOrder = (place, at, places) => at === 0 || place > places[at - 1];
  return (
    heldShare(frames, truth) === 1 &&
    (!truth.ordered || holders(frames, truth.sprites.flat()).every(isInOrder))
  );
}

export const isRegular = ({ sprites, ordered }) =>
  ordered && sprites.every((row) => row.length === sprites[0].length);

/**
 * How far the middle of a sprite's bounds travels across its frame while a row plays, as a share of
 * the frame's width, in the row where it travels most. The frames must be right.
 */
export function slide(frames, { sprites }) {
  const held = holders(frames, sprites.flat()).map((place) => frames[place]);
  const slides = sprites.map((row) => {
    const own = held.splice(0, row.length);
    const offsets = row.map(({ left, right }, at) => left + right - own[at].left - own[at].right);
    return (Math.max(...offsets) - Math.min(...offsets)) / 2 / median(own.map(widthOf));
  });
  return Math.max(...slides);
}
