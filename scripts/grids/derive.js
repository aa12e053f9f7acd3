// New sheets made from a real one's frames, so that a fit meets more packings than the real ones show.
import { range } from '../../src/slicing/suggest/numbers.js';
import { divisionsOf } from './corpus.js';
import { EDGE_TO_EDGE, PACKING_MIX, PACKINGS } from './packings.js';
import { crop, flatten, isVisible, layOut, opaque, paint } from './picture.js';
import { asSaved, hasArt, MAX_PIXELS, onBackdrop, restyle, trim } from './restyle.js';
import { throughJpeg } from './skia.js';

/** Part of the sheet with its frames in place, or a run of its frames wrapped at a new width. */
export function chooseFrames({ picture, cells, grid, kind }, random) {
  const [x, y] = divisionsOf(grid);
  const span = (count, least) => {
    const length = random.between(Math.min(least, count), count);
    const first = random.between(0, count - length);
    return range(first, first + length - 1);
  };
  const least = kind === 'tiles' ? 4 : 2;
  const shape = random.pick(['whole', 'block', 'block', 'strip', 'wrapped']);
  const cols = span(x.count, shape === 'whole' ? x.count : least);
  const rows = span(y.count, shape === 'whole' ? y.count : least);
  const mostRows = Math.ceil(MAX_PIXELS / (cols.length * x.size * y.size));
  const frames = rows
    .slice(0, shape === 'strip' && x.count > 1 ? 1 : mostRows)
    .flatMap((row) => cols.map((col) => crop(picture, cells[row * x.count + col])));
  if (shape === 'whole' || shape === 'block') return { frames, cols: cols.length };

  const run = frames
    .filter(hasArt)
    .slice(0, random.between(2, shape === 'strip' ? random.pick([3, 8, 16]) : 64));
  if (shape === 'strip') return { frames: run, cols: random.chance(0.75) ? run.length : 1 };
  return { frames: run, cols: Math.min(run.length, random.between(2, 10)) };
}

/** Each frame on a flat colour of its own, like cards or buttons. */
const onCards = (frames, random) =>
  frames.map((frame) => flatten(frame, opaque(random.between(0, 0xffffff))));

export function makeRagged(frames, cols, random) {
  const lengths = range(0, frames.length / cols).map(() => random.between(1, cols));
  lengths[random.between(0, Math.floor(frames.length / cols) - 1)] = cols;
  return frames.map((frame, at) => (at % cols < lengths[Math.floor(at / cols)] ? frame : null));
}

/** A sheet of the same art packed another way, or null if the chosen part has too little art. */
export function deriveSheet(sheet, random) {
  const { frames: chosen, cols } = chooseFrames(sheet, random);
  if (chosen.filter(hasArt).length < Math.max(2, chosen.length / 10)) return null;
  const styled = restyle(chosen, sheet.kind, random);
  const frames = random.chance(0.04) ? onCards(styled, random) : styled;
  const sizes = [frames[0].width, frames[0].height];
  if (Math.min(...sizes) < 4 || frames.length * sizes[0] * sizes[1] > 3 * MAX_PIXELS) return null;

  const rows = Math.ceil(frames.length / cols);
  const isRagged = sheet.kind === 'animation' && rows > 1 && random.chance(0.2);
  // Frames of odd sizes with blank borders come from exporters, which seldom leave gaps.
  const isSnug = trim(frames)[0].words.length === sizes[0] * sizes[1];
  const isExported = !isSnug && sizes.some((size) => size % 8 !== 0);
  const kind = isExported && random.chance(0.7) ? EDGE_TO_EDGE : random.pick(PACKING_MIX);
  const packing = PACKINGS[kind](random, sizes, [cols, rows]);
  if (packing.spacing?.some((gap, axis) => gap > (isSnug ? sizes[axis] / 2 : 4))) return null;
  const { picture, truth } = layOut(
    isRagged ? makeRagged(frames, cols, random) : frames,
    cols,
    packing,
  );
  return { picture: asSaved(picture, random), truth };
}

/** A camera's pan over an opaque picture, saved as one JPEG as a video's frames are. */
export function deriveFilm({ picture: scene }, random) {
  if (Math.min(scene.width, scene.height) < 120 || !scene.words.every(isVisible)) return null;
  const width = Math.min(scene.width >> 1, random.between(60, 200));
  const height = Math.min(scene.height, Math.round(width * random.pick([9 / 16, 3 / 4, 1])));
  const cols = random.between(2, 8);
  const count = cols * random.between(1, 5);
  const top = (scene.height - height) >> 1;
  const frames = range(0, count - 1).map((step) => {
    const left = (scene.width >> 1) - Math.floor((width * step) / count);
    return crop(scene, { left, top, right: left + width, bottom: top + height });
  });
  if (new Set(frames[0].words).size < 2 * height) return null;
  const { picture, truth } = layOut(frames, cols);
  return { picture: throughJpeg(picture, random.between(40, 90)), truth };
}

/** Frames of a few pixels in the sheet's colours, as particles and swatches are. */
export function deriveTiny({ picture }, random) {
  const colors = range(1, 200)
    .map(() => random.pick(picture.words))
    .filter(isVisible);
  if (new Set(colors).size < 4) return null;
  const size = random.pick([1, 2, 2, 3, 3, 3, 4, 5]);
  const gap = random.pick(size < 3 ? [1, 1, 2] : [0, 1, 1, 2]);
  const cols = random.between(3, 10);
  const holes = size > 2 ? random.pick([0, 0.25]) : 0;
  const palette = gap > 0 && random.chance(0.4) ? colors.slice(0, 1) : colors;
  const isMottled = gap > 0 && random.chance(0.3);
  const frames = range(1, cols * random.between(1, 6)).map(() => {
    const own = random.pick(palette);
    const color = () => opaque(isMottled ? random.pick(colors) : own);
    return paint(size, size, () => (random.chance(holes) ? 0 : color()));
  });
  const margin = random.pick([0, gap]);
  const sheet = layOut(frames, cols, { spacing: [gap, gap], margin: [margin, margin] });
  return random.chance(0.3) ? { ...sheet, picture: onBackdrop(sheet.picture, random) } : sheet;
}
