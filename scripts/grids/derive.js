// New sheets made from a real one's frames, so that a fit meets more layouts than a folder holds.
import { range } from '../../src/slicing/suggest/numbers.js';
import { EDGE_TO_EDGE, PACKING_MIX, PACKINGS } from './packings.js';
import { crop, flatten, layOut, opaque } from './picture.js';
import { finish, hasArt, MAX_PIXELS, restyle } from './restyle.js';
import { deriveScene } from './singles.js';
import { throughJpeg } from './skia.js';

/** Part of the sheet with its frames in place, or a run of its frames wrapped at a new width. */
function chooseFrames({ picture, cells, truth: [x, y], kind }, random) {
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

  const run = frames.filter(hasArt).slice(0, random.between(2, shape === 'strip' ? 16 : 64));
  if (shape === 'strip') return { frames: run, cols: random.chance(0.8) ? run.length : 1 };
  return { frames: run, cols: Math.min(run.length, random.between(2, 10)) };
}

/** Each frame on a flat colour of its own, like cards or buttons. */
const onCards = (frames, random) =>
  frames.map((frame) => flatten(frame, opaque(random.between(0, 0xffffff))));

function makeRagged(frames, cols, random) {
  const lengths = range(0, frames.length / cols).map(() => random.between(1, cols));
  lengths[random.between(0, Math.floor(frames.length / cols) - 1)] = cols;
  return frames.map((frame, at) => (at % cols < lengths[Math.floor(at / cols)] ? frame : null));
}

/** A sheet of the same art in another layout, or null if the chosen part has too little art. */
export function deriveSheet(sheet, random) {
  const { frames: chosen, cols } = chooseFrames(sheet, random);
  if (chosen.filter(hasArt).length < Math.max(2, chosen.length / 10)) return null;
  const styled = restyle(chosen, sheet.kind, random);
  const frames = random.chance(0.07) ? onCards(styled, random) : styled;
  const sizes = [frames[0].width, frames[0].height];
  if (Math.min(...sizes) < 6) return null;

  const rows = Math.ceil(frames.length / cols);
  const isRagged = sheet.kind === 'animation' && rows > 1 && random.chance(0.2);
  // Frames of odd sizes come from exporters, which seldom leave gaps.
  const isOddSize = sizes.some((size) => size % 8 !== 0);
  const kind = isOddSize && random.chance(0.65) ? EDGE_TO_EDGE : random.pick(PACKING_MIX);
  const packing = PACKINGS[kind](random, sizes, [cols, rows]);
  const { picture, truth } = layOut(
    isRagged ? makeRagged(frames, cols, random) : frames,
    cols,
    packing,
  );
  return { ...sheet, kind, picture: finish(picture, random), truth };
}

/** A camera's pan over a scene, saved as one JPEG as a video's frames are. */
export function deriveFilm(sheet, random) {
  const scene = flatten(deriveScene(sheet, random, { pieces: 40 }).picture, opaque(0));
  const width = Math.min(scene.width >> 1, random.between(60, 240));
  const height = Math.min(scene.height, Math.round(width * random.pick([9 / 16, 3 / 4, 1])));
  const cols = random.between(2, 8);
  const count = cols * random.between(1, 6);
  const frames = range(0, count - 1).map((step) => {
    const left = Math.floor(((scene.width - width) * step) / count);
    return crop(scene, { left, top: 0, right: left + width, bottom: height });
  });
  const { picture, truth } = layOut(frames, cols);
  return { ...sheet, kind: 'film', picture: throughJpeg(picture, random.between(40, 90)), truth };
}
