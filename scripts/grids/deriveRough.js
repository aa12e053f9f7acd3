// Rough sheets made from real ones, each with its truth as roughScore.js reads it. Those that still
// keep the artist's alignment also have its two `pitches`.
import { gridCells, resolveGrid, wholeSheetGrid } from '../../src/slicing/grid.js';
import { range } from '../../src/slicing/suggest/numbers.js';
import { around, contains, moved, sharedArea, wholeOf } from '../../src/utils/bounds.js';
import { clamp } from '../../src/utils/clamp.js';
import { chooseFrames, makeRagged } from './derive.js';
import { createPicture, crop, layOut, paste, resample, stretch } from './picture.js';
import { asSaved, hasArt, MAX_PIXELS, mirror, onBackdrop, restyle, trim } from './restyle.js';
import {
  mapRows,
  packedByHand,
  scaledBy,
  titled,
  trimmed,
  visibleBounds,
  withSprites,
} from './roughen.js';
import { throughJpeg } from './skia.js';

// Width, height, columns and rows, at half the size that image generators use.
const GENERATED = [
  [512, 512, 2, 2],
  [512, 512, 3, 3],
  [512, 512, 4, 4],
  [627, 627, 4, 4],
  [627, 627, 3, 2],
  [768, 512, 3, 2],
  [768, 512, 4, 1],
  [768, 512, 4, 2],
  [768, 512, 6, 4],
  [724, 543, 5, 3],
  [704, 384, 5, 2],
  [1086, 362, 6, 1],
  [1024, 256, 8, 1],
];

const within = (random, least, most) => least + (most - least) * random.fraction();

/** The sheet seen through a window, which may reach past it. */
function reframed(sheet, window) {
  const shift = (box) => moved(box, -window.left, -window.top);
  const isInside = (box) => contains(window, box);
  const { right: width, bottom: height } = shift(window);
  const isLarger = contains(window, wholeOf(sheet.picture));
  const picture = isLarger ? createPicture(width, height) : crop(sheet.picture, window);
  if (isLarger) paste(picture, sheet.picture, shift(wholeOf(sheet.picture)));
  const rows = sheet.sprites.map((row) => row.filter(isInside)).filter(({ length }) => length > 0);
  return { ...sheet, picture, sprites: mapRows(rows, shift), other: sheet.other.map(shift) };
}

function padded(sheet, random) {
  const edge = () => random.between(0, Math.ceil(sheet.pitches[0] * random.pick([0.2, 1])));
  const { width, height } = sheet.picture;
  const window = { left: -edge(), top: -edge(), right: width + edge(), bottom: height + edge() };
  return reframed(sheet, window);
}

const rescaled = (sheet, random) =>
  scaledBy(sheet, within(random, 0.7, 1.8), random.pick([resample, resample, stretch]));

const ROUGHENINGS = [
  ...[rescaled, rescaled, rescaled, trimmed, trimmed, trimmed],
  ...[titled, titled, packedByHand, packedByHand, padded],
];

function roughened(sheet, random) {
  if (sheet.sprites.flat().length < 2 || sheet.picture.words.length > 2 * MAX_PIXELS) return null;
  const rough = random.pick(ROUGHENINGS)(sheet, random);
  return { ...rough, picture: asSaved(rough.picture, random) };
}

export const deriveRoughCopy = (sheet, random) => roughened(withSprites(sheet), random);

/** Some of an animation's frames, restyled and laid out anew, and then roughened. */
export function deriveRoughPart(sheet, random) {
  const { frames: chosen, cols } = chooseFrames(sheet, random);
  if (chosen.filter(hasArt).length < 2) return null;
  const styled = restyle(chosen, sheet.kind, random);
  const rows = Math.ceil(styled.length / cols);
  const frames = rows > 1 && random.chance(0.2) ? makeRagged(styled, cols, random) : styled;
  const { picture } = layOut(frames, cols);
  const grid = resolveGrid(picture, { ...wholeSheetGrid(picture), rows, cols });
  return deriveRoughCopy({ picture, grid, cells: gridCells(picture, grid) }, random);
}

/** Large sprites that only roughly keep to their cells, as an image generator draws them. */
export function deriveGenerated({ picture: source, cells }, random) {
  const [width, height, cols, rows] = random.pick(GENERATED);
  const drawn = cells.slice(0, 64).map((cell) => crop(source, cell));
  const frames = trim(drawn.filter(hasArt).slice(0, cols * rows));
  if (frames.length < 2) return null;
  const room = [width, height].map((side) => side * within(random, 0.84, 1));
  const fit = Math.min(room[0] / cols / frames[0].width, room[1] / rows / frames[0].height);
  const scale = fit * within(random, 0.6, 0.97);
  const unrest = random.pick([0.02, 0.05, 0.1]);
  const isRagged = rows > 1 && cols > 3 && random.chance(0.3);

  const picture = createPicture(width, height);
  const sprites = range(0, rows - 1).map((row) => {
    const count = isRagged ? random.between(cols - 2, cols) : cols;
    return range(0, count - 1).map((col) => {
      const frame = frames[(row * cols + col) % frames.length];
      const [wide, tall] = [frame.width, frame.height].map((side) =>
        Math.ceil(side * scale * within(random, 0.96, 1.02)),
      );
      const startOf = (side, way, place, parts, size) => {
        const middle =
          ((place + 0.5 + within(random, -unrest, unrest) / (1 + 3 * way)) * room[way]) / parts;
        return clamp(Math.round((side - room[way] - size) / 2 + middle), 0, side - size);
      };
      const [left, top] = [
        startOf(width, 0, col, count, wide),
        startOf(height, 1, row, rows, tall),
      ];
      const sprite = stretch(frame, wide, tall);
      paste(picture, sprite, { left, top });
      return moved(visibleBounds(sprite, wholeOf(sprite)) ?? wholeOf(sprite), left, top);
    });
  });
  const saved = random.chance(0.7) ? throughJpeg(onBackdrop(picture, random), 90) : picture;
  return { picture: saved, sprites, other: [], ordered: true };
}

function mirrored(sheet) {
  const { width } = sheet.picture;
  const flip = (box) => ({ ...box, left: width - box.right, right: width - box.left });
  const sprites = sheet.sprites.map((row) => row.map(flip).reverse());
  return { ...sheet, picture: mirror(sheet.picture), sprites, other: sheet.other.map(flip) };
}

/** Some rows of a real rough sheet, or null if other rows reach into them. */
export function deriveRows(sheet, random) {
  const { picture, sprites } = sheet;
  const first = random.between(0, sprites.length - 1);
  const last = random.between(first, sprites.length - 1);
  const between = (upper, lower) => (around(upper).bottom + around(lower).top) >> 1;
  const window = {
    ...wholeOf(picture),
    ...(first > 0 && { top: between(sprites[first - 1], sprites[first]) }),
    ...(last + 1 < sprites.length && { bottom: between(sprites[last], sprites[last + 1]) }),
  };
  const met = sprites.flat().filter((sprite) => sharedArea(sprite, window) > 0);
  if (met.length < 2 || !met.every((sprite) => contains(window, sprite))) return null;
  const part = reframed(sheet, window);
  return random.chance(0.5) ? mirrored(part) : part;
}
