// The same frames as another artist or exporter might have saved them.
import { crop, enlarge, flatten, isVisible, opaque, paint, pixelAt, resample } from './picture.js';
import { throughJpeg } from './skia.js';

export const MAX_PIXELS = 160_000;
// Any more doubles a frame's border, just as extruding does.
const LARGEST_SMOOTH_SCALE = 2.75;
const BACKDROPS = [0xff00ff, 0xffffff, 0x000000, 0x808000, 0x00ff00].map(opaque);

export const hasArt = (frame) => frame.words.some(isVisible);

/** Crops all frames to the box that holds the art of each. */
export function trim(frames) {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const { width, words } of frames) {
    for (let at = 0; at < words.length; at++) {
      if (!isVisible(words[at])) continue;
      box.left = Math.min(box.left, at % width);
      box.top = Math.min(box.top, Math.floor(at / width));
      box.right = Math.max(box.right, (at % width) + 1);
      box.bottom = Math.max(box.bottom, Math.floor(at / width) + 1);
    }
  }
  return box.right === 0 ? frames : frames.map((frame) => crop(frame, box));
}

/** Puts the art on a new canvas: a thin border all round, a round size, or any size. */
function recanvas(original, random) {
  const frames = trim(original);
  const { width, height } = frames[0];
  const border = random.pick([0, 0, 1, 1, 2, 3, 4]);
  const step = random.pick([8, 8, 8, 16, 16, 32, 5, 10, 10, 25, 50]);
  const grow = random.pick([
    (side) => side + 2 * border,
    (side) => Math.ceil(side / step) * step,
    (side) => side + random.between(0, random.pick([3, 8, side])),
  ]);
  const sides = [grow(width), grow(height)];
  const [wide, tall] = random.chance(0.3) ? sides.fill(Math.max(...sides)) : sides;
  const left = Math.floor((wide - width) * random.pick([0.5, 0.5, 0.5, random.fraction()]));
  const top = Math.floor((tall - height) * random.pick([0.5, 0.5, 1, 1, 0, random.fraction()]));
  const isInside = (x, y) => x >= left && x < left + width && y >= top && y < top + height;
  return frames.map((frame) =>
    paint(wide, tall, (x, y) => (isInside(x, y) ? pixelAt(frame, x - left, y - top) : 0)),
  );
}

const largestScale = (frames) => Math.sqrt(MAX_PIXELS / (frames.length * frames[0].words.length));

function enlargeAll(frames, random) {
  const wanted = random.pick([2, 2, 3, 3, 4, 4, 5, 8, 10]);
  const factor = Math.min(wanted, Math.floor(largestScale(frames)));
  return factor > 1 ? frames.map((frame) => enlarge(frame, factor)) : frames;
}

function rescale(frames, random) {
  const { width, height } = frames[0];
  const wanted = random.between(12, 200) / Math.max(width, height);
  const factor = Math.min(largestScale(frames), LARGEST_SMOOTH_SCALE, wanted);
  const squeeze = random.pick([1, 1, 0.75, 0.5, 0.33]);
  const [wide, tall] = random
    .shuffled([1, squeeze])
    .map((part, axis) => Math.max(6, Math.round([width, height][axis] * factor * part)));
  return frames.map((frame) => resample(frame, wide, tall));
}

export const mirror = (frame) =>
  paint(frame.width, frame.height, (x, y) => pixelAt(frame, frame.width - 1 - x, y));

/** Each frame as a row or block of copies of itself, as spikes and fences are. */
function multiply(frames, random) {
  const [across, down] = random.pick([
    [2, 2],
    [2, 2],
    [2, 1],
    [3, 1],
  ]);
  const { width, height } = frames[0];
  return frames.map((frame) =>
    paint(width * across, height * down, (x, y) => pixelAt(frame, x % width, y % height)),
  );
}

export function restyle(original, kind, random) {
  let frames = original;
  if (kind === 'animation' && random.chance(0.3)) frames = frames.map(mirror);
  if (kind === 'animation' && frames.length > 2 && random.chance(0.025)) {
    frames = multiply(frames, random);
  }
  const isLarge = frames.length * frames[0].words.length > 2 * MAX_PIXELS;
  if (isLarge || random.chance(0.14)) frames = rescale(frames, random);
  if (kind === 'animation' && random.chance(0.5)) frames = recanvas(frames, random);
  // Last, since an exporter enlarges the canvas along with the art.
  return random.chance(0.22) ? enlargeAll(frames, random) : frames;
}

export const onBackdrop = (picture, random) => flatten(picture, random.pick(BACKDROPS));

/** Now and then puts a picture on a solid colour, and saves it as a JPEG. */
export function asSaved(picture, random) {
  if (!random.chance(0.15)) return picture;
  const flat = onBackdrop(picture, random);
  return random.chance(0.25) ? throughJpeg(flat, random.between(60, 95)) : flat;
}
