// Images with no exact grid, made from real ones.
import { crop, enlarge, isVisible, resample } from './picture.js';
import { asSaved, hasArt, MAX_PIXELS, restyle } from './restyle.js';
import { packedByHand, resized, withSprites } from './roughen.js';
import { throughJpeg } from './skia.js';

const FEWEST_LOOSE_SPRITES = 5;
const SCREEN_SIZES = [
  [256, 256],
  [320, 240],
  [384, 256],
  [512, 512],
  [640, 360],
  [640, 480],
];

const gridless = (picture) => ({ picture, truth: null });

function blowUp(frame, random) {
  const side = random.pick([128, 256, random.between(100, 400)]);
  const factor = side / Math.max(frame.width, frame.height);
  return random.chance(0.5)
    ? enlarge(frame, Math.ceil(factor))
    : resample(frame, Math.ceil(frame.width * factor), Math.ceil(frame.height * factor));
}

/** One of the sheet's frames as an image of its own, or null if the chosen one is empty. */
export function deriveSingle({ picture, cells, kind }, random) {
  const frame = crop(picture, random.pick(cells));
  if (!hasArt(frame)) return null;
  const styled = random.chance(0.2) ? blowUp(frame, random) : restyle([frame], kind, random)[0];
  return gridless(asSaved(styled, random));
}

/** An opaque picture at a screen's size, as a photo would be saved. */
export function derivePicture({ picture }, random) {
  if (!picture.words.every(isVisible)) return null;
  const photo = resample(picture, ...random.pick(SCREEN_SIZES));
  return gridless(throughJpeg(photo, random.between(30, 95)));
}

/** An animation packed by hand, or resized until its pitch is no whole number of pixels. */
export function deriveLoose(sheet, random) {
  const { picture, grid } = sheet;
  if (picture.words.length > 2 * MAX_PIXELS || picture.words.every(isVisible)) return null;
  const sprites = withSprites(sheet);
  if (sprites.sprites.flat().length < FEWEST_LOOSE_SPRITES) return null;
  if (random.chance(0.7)) return gridless(asSaved(packedByHand(sprites, random).picture, random));
  const scaled = resized(sprites, random).picture;
  const slip = scaled.width % grid.cols;
  return Math.min(slip, grid.cols - slip) > 1 ? gridless(scaled) : null;
}
