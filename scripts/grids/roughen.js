// What happens to a clean sheet on its way to a user. Each of these takes { picture, sprites } and
// a seeded random, and gives a picture with its truth, as roughScore.js reads it.
import { AXES } from '../../src/slicing/axes.js';
import { pitchOf } from '../../src/slicing/grid.js';
import { around, heightOf, moved, widthOf } from '../../src/utils/bounds.js';
import {
  createPicture,
  crop,
  flatten,
  isVisible,
  opaque,
  paint,
  paste,
  pixelAt,
  resample,
} from './picture.js';

const BACKDROP = opaque(0x878a1c);
const INK = ~0;

export const mapRows = (rows, change) => rows.map((row) => row.map(change));

export function visibleBounds({ width, words }, cell) {
  let bounds = null;
  for (let y = cell.top; y < cell.bottom; y++) {
    const row = words.subarray(y * width + cell.left, y * width + cell.right);
    const left = row.findIndex(isVisible);
    if (left < 0) continue;
    const line = { left, top: 0, right: row.findLastIndex(isVisible) + 1, bottom: 1 };
    bounds = around([moved(line, cell.left, y), ...(bounds ? [bounds] : [])]);
  }
  return bounds;
}

/** A transparent sheet with the bounds of the art in each of its cells, by rows. */
export function withSprites({ picture, grid, cells }) {
  const bounds = cells.map((cell) => visibleBounds(picture, cell));
  const rows = Array.from({ length: grid.rows }, () => bounds.splice(0, grid.cols).filter(Boolean));
  const sprites = rows.filter((row) => row.length > 0);
  const pitches = AXES.map((axis) => pitchOf(grid, axis));
  return { picture, sprites, other: [], ordered: true, pitches };
}

export function scaledBy(sheet, factor, scale = resample) {
  const { picture, sprites, other } = sheet;
  const [width, height] = [picture.width, picture.height].map((side) => Math.round(side * factor));
  const across = (x) => Math.round((x * width) / picture.width);
  const down = (y) => Math.round((y * height) / picture.height);
  const scaled = ({ left, top, right, bottom }) => ({
    left: across(left),
    top: down(top),
    right: across(right),
    bottom: down(bottom),
  });
  return {
    ...sheet,
    picture: scale(picture, width, height),
    sprites: mapRows(sprites, scaled),
    other: other.map(scaled),
    pitches: sheet.pitches?.map((pitch) => pitch * factor),
  };
}

export const resized = (sheet, random) =>
  scaledBy(sheet, random.pick([0.83, 1.13, 1.37, 1.37, 1.71]));

export function trimmed(sheet) {
  const art = around(sheet.sprites.flat());
  const sprites = mapRows(sheet.sprites, (sprite) => moved(sprite, -art.left, -art.top));
  return { ...sheet, picture: crop(sheet.picture, art), sprites };
}

/** On a solid colour, under a line of marks that stand for letters. */
export function titled(sheet, random) {
  const { width, height } = sheet.picture;
  const strip = random.between(11, 17);
  const title = {
    left: 2,
    top: 3,
    right: Math.ceil(width * random.pick([0.4, 0.55, 0.8])),
    bottom: 9,
  };
  const isInk = (x, y) => y >= title.top && y < title.bottom && x < title.right && x % 5 >= 2;
  const picture = paint(width, height + strip, (x, y) => {
    if (y >= strip) return pixelAt(sheet.picture, x, y - strip);
    return isInk(x, y) ? INK : 0;
  });
  const sprites = mapRows(sheet.sprites, (sprite) => moved(sprite, 0, strip));
  return { ...sheet, picture: flatten(picture, BACKDROP), sprites, other: [title] };
}

/** Each row's sprites side by side at uneven gaps, as a person packs them. */
export function packedByHand(sheet, random, { gapShares = [0.1, 0.25, 0.5], touching } = {}) {
  const tallest = Math.max(...sheet.sprites.flat().map(heightOf));
  const usualGap = Math.max(2, Math.round(tallest * random.pick(gapShares)));
  const gap = () => random.between(usualGap, 2 * usualGap);
  let floor = 0;
  const sprites = sheet.sprites.map((row) => {
    const band = around(row);
    floor += gap() + heightOf(band);
    let edge = 0;
    return row.map((sprite) => {
      edge += (touching && random.chance(touching) ? 0 : gap()) + widthOf(sprite);
      return moved(sprite, edge - sprite.right, floor - band.bottom);
    });
  });

  const places = sprites.flat();
  const picture = createPicture(around(places).right + gap(), floor + gap());
  sheet.sprites
    .flat()
    .forEach((sprite, at) => paste(picture, crop(sheet.picture, sprite), places[at]));
  return { ...sheet, picture, sprites, pitches: null };
}
