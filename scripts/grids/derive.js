// New sheets made from a real one's frames, so that a fit meets more layouts than a folder holds.
import { range } from '../../src/slicing/suggest/numbers.js';
import {
  crop,
  enlarge,
  flatten,
  isVisible,
  layOut,
  mix,
  opaque,
  paint,
  pixelAt,
  recolor,
  resample,
} from './picture.js';

const MAX_PIXELS = 700_000;
const GAPS = [1, 1, 1, 1, 2, 2, 2, 3, 4, 4, 5, 6, 8, 10, 12, 16];
const BACKDROPS = [0xff00ff, 0xffffff, 0x000000, 0x808000, 0x00ff00].map(opaque);

const hasArt = (frame) => frame !== null && frame.words.some(isVisible);
const both = (value) => [value, value];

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

/** Crops all frames to the box that holds the art of each, and `padding` more, as exporters do. */
function trim(frames, padding) {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const { width, height, words } of frames) {
    words.forEach((word, at) => {
      if (!isVisible(word)) return;
      const [x, y] = [at % width, Math.floor(at / width)];
      box.left = Math.min(box.left, Math.max(0, x - padding));
      box.top = Math.min(box.top, Math.max(0, y - padding));
      box.right = Math.max(box.right, Math.min(width, x + 1 + padding));
      box.bottom = Math.max(box.bottom, Math.min(height, y + 1 + padding));
    });
  }
  return frames.map((frame) => crop(frame, box));
}

function restyle(original, kind, random) {
  let frames = original;
  if (kind === 'animation' && random.chance(0.35)) frames = trim(frames, random.pick([0, 0, 1, 2]));
  const { width, height } = frames[0];
  if (random.chance(0.3)) {
    frames = frames.map((frame) =>
      paint(width, height, (x, y) => pixelAt(frame, width - 1 - x, y)),
    );
    frames.reverse();
  }
  const largest = Math.sqrt(MAX_PIXELS / (frames.length * width * height));
  if (random.chance(0.12) && largest >= 2) {
    const factor = Math.min(random.pick([2, 2, 3, 4]), Math.floor(largest));
    return frames.map((frame) => enlarge(frame, factor));
  }
  if (random.chance(0.15)) {
    const factor = Math.min(largest, random.between(20, 140) / Math.max(width, height));
    const scaled = (side) => Math.max(6, Math.round(side * factor));
    return frames.map((frame) => resample(frame, scaled(width), scaled(height)));
  }
  return frames;
}

function makeRagged(frames, cols, random) {
  const lengths = range(0, frames.length / cols).map(() => random.between(1, cols));
  lengths[random.between(0, Math.floor(frames.length / cols) - 1)] = cols;
  return frames.map((frame, at) => (at % cols < lengths[Math.floor(at / cols)] ? frame : null));
}

const PACKINGS = {
  'edge to edge': () => ({}),
  spacing: (random) => ({ spacing: both(random.pick(GAPS)) }),
  'margin and spacing': (random) => {
    const gap = random.pick(GAPS);
    const margin = random.pick([gap, gap, Math.ceil(gap / 2), random.pick(GAPS)]);
    if (random.chance(0.85))
      return { spacing: both(random.pick([gap, gap, gap, 0])), margin: both(margin) };
    return { spacing: [gap, random.pick(GAPS)], margin: [margin, random.pick(GAPS)] };
  },
  'trailing spacing': (random) => {
    const spacing = both(random.pick([1, 1, 2, 2, 4]));
    return random.chance(0.8)
      ? { spacing, tail: spacing }
      : { spacing, margin: spacing, tail: [0, 0] };
  },
  extruded: (random) => {
    const extrude = random.pick([1, 1, 1, 2]);
    return { extrude, margin: both(extrude), spacing: both(2 * extrude) };
  },
  'grid lines': (random) => {
    const spacing = both(random.pick([1, 1, 2]));
    const gapColor = opaque(random.between(0, 0xffffff));
    return { spacing, margin: random.pick([spacing, [0, 0]]), gapColor };
  },
  'left-over pixels': (random, sizes, counts) => {
    const gap = random.pick([0, 0, 0, 0, 1, 2]);
    const margin = random.pick([0, gap]);
    const toPowerOfTwo = random.chance(0.4);
    const tail = sizes.map((size, axis) => {
      const used = margin + counts[axis] * (size + gap) - gap;
      if (toPowerOfTwo) return 2 ** Math.ceil(Math.log2(used)) - used;
      return random.pick([0, random.between(1, 2), random.between(1, size - 1)]);
    });
    return { tail, spacing: both(gap), margin: both(margin) };
  },
};

// Most real sheets are packed edge to edge, and the fit should expect that.
const PACKING_MIX = [
  ...Object.keys(PACKINGS),
  'spacing',
  'margin and spacing',
  'left-over pixels',
  ...Array(11).fill('edge to edge'),
];

function finish(picture, random) {
  if (!random.chance(0.2)) return picture;
  const flat = flatten(picture, random.pick(BACKDROPS));
  if (!random.chance(0.15)) return flat;
  return recolor(flat, (word) => opaque(mix((channel) => channel(word) + random.between(-2, 2))));
}

/** A sheet of the same art in another layout, or null if the chosen part has too little art. */
export function deriveSheet(sheet, random) {
  const { frames: chosen, cols } = chooseFrames(sheet, random);
  if (chosen.filter(hasArt).length < Math.max(2, chosen.length / 10)) return null;
  const frames = restyle(chosen, sheet.kind, random);
  const sizes = [frames[0].width, frames[0].height];
  if (Math.min(...sizes) < 6) return null;

  const rows = Math.ceil(frames.length / cols);
  const isRagged = sheet.kind === 'animation' && rows > 1 && random.chance(0.2);
  const kind = random.pick(PACKING_MIX);
  const packing = PACKINGS[kind](random, sizes, [cols, rows]);
  const { picture, truth } = layOut(
    isRagged ? makeRagged(frames, cols, random) : frames,
    cols,
    packing,
  );
  return { ...sheet, kind, picture: finish(picture, random), truth };
}

export const onePictureTruth = ({ width, height }) =>
  [width, height].map((size) => ({ margin: 0, size, spacing: 0, count: 1 }));

/** One of the sheet's frames as an image of its own, or null if the chosen one is empty. */
export function deriveSingle(sheet, random) {
  const frame = crop(sheet.picture, random.pick(sheet.cells));
  if (!hasArt(frame)) return null;
  const picture = finish(restyle([frame], sheet.kind, random)[0], random);
  return { ...sheet, picture, truth: onePictureTruth(picture) };
}
