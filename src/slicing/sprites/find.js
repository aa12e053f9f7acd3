// Sprites are looked for on a halved map where the sheet is huge, and then measured on the real one.
import { summarise } from '../art/mask.js';
import { readWords } from '../art/pixels.js';
import { artBounds } from '../art/questions.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import {
  around,
  common,
  grown,
  heightOf,
  scaled,
  sharedArea,
  widthOf,
} from '../../utils/bounds.js';
import { readField } from './field.js';

const MOST_PIXELS = 2_500_000;

function halveBits(word) {
  let bits = (word | (word >>> 1)) & 0x55555555;
  bits = (bits | (bits >>> 1)) & 0x33333333;
  bits = (bits | (bits >>> 2)) & 0x0f0f0f0f;
  bits = (bits | (bits >>> 4)) & 0x00ff00ff;
  return (bits | (bits >>> 8)) & 0xffff;
}

/** Reads every second pixel of a row or a column. */
const halveSheet = (sheet) => ({
  readPixels(x, y, width, height) {
    const line = {
      left: 2 * x,
      top: 2 * y,
      right: 2 * (x + width) - 1,
      bottom: 2 * (y + height) - 1,
    };
    const words = readWords(sheet, line);
    const kept = new Int32Array(width * height);
    for (let at = 0; at < kept.length; at++) kept[at] = words[2 * at];
    return new Uint8Array(kept.buffer);
  },
});

async function halveMap(map, pace) {
  const [width, height, stride] = [map.width, map.height, map.stride].map((size) =>
    Math.ceil(size / 2),
  );
  const mask = new Int32Array(stride * height);
  const { mask: full, stride: fullStride } = map;
  for (let y = 0; y < height; y++) {
    const upper = 2 * y * fullStride;
    const lower = Math.min(2 * y + 1, map.height - 1) * fullStride;
    for (let column = 0; column < fullStride; column++) {
      const word = full[upper + column] | full[lower + column];
      if (word !== 0) mask[y * stride + (column >> 1)] |= halveBits(word) << (16 * (column & 1));
    }
    if (y % 64 === 0) await pace();
  }
  const lines = map.lines.map((some) => some.map((line) => scaled(line, 0.5)));
  return summarise(
    {
      ...map,
      sheet: halveSheet(map.sheet),
      scale: 2 * (map.scale ?? 1),
      width,
      height,
      stride,
      mask,
      lines,
    },
    pace,
  );
}

/** A sprite that stands on a line, or leans on one, goes on to the line's middle. */
function reachInto(sprite, line) {
  const depth = Math.min(widthOf(line), heightOf(line)) >> 1;
  if (depth < 2 || sharedArea(grown(sprite, 1), line) === 0) return sprite;
  const axis = widthOf(line) > heightOf(line) ? Y_AXIS : X_AXIS;
  const reached = around([sprite, common(grown(sprite, depth), line)]);
  return { ...sprite, [axis.start]: reached[axis.start], [axis.end]: reached[axis.end] };
}

/** The field of an area. Null where there is no art, or no background to tell it from. */
export async function fieldOf(map, area, pace) {
  if (!map.background) return null;
  if (map.width * map.height <= MOST_PIXELS) return readField({ scale: 1, ...map }, area, pace);
  return fieldOf(await halveMap(map, pace), scaled(area, 0.5), pace);
}

/** A field's `sprites`, with the `obstacles` among them, as they lie in the sheet's own `area`. */
export async function measureOnSheet(map, area, field, found, pace) {
  const { scale } = field.map;
  const sprites = [];
  for (const sprite of found.map((one) => field.lines.reduce(reachInto, one))) {
    const bounds = common(scaled(sprite, scale), area);
    const centre = sprite.centre.map((at) => scale * at);
    sprites.push({ ...sprite, ...((scale > 1 && artBounds(map, bounds)) || bounds), centre });
    if (sprites.length % 16 === 0) await pace();
  }
  return { sprites, area, obstacles: field.obstacles.map((box) => scaled(box, scale)) };
}
