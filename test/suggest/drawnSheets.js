import { layOut, opaque, paint } from '../../scripts/grids/picture.js';
import { createRandom } from '../../scripts/grids/random.js';

const rgb = (red, green, blue) => opaque(red | (green << 8) | (blue << 16));

export const MAGENTA = rgb(255, 0, 255);

/** Frames of an outlined creature that bobs and breathes on a transparent ground. */
export const creatures = (count, width, height) =>
  Array.from({ length: count }, (_, step) =>
    paint(width, height, (x, y) => {
      const u = (x + 0.5 - width / 2) / (width * (0.33 + 0.04 * Math.sin(step)));
      const v = (y + 0.5 - height * (0.55 + 0.03 * Math.cos(step * 2))) / (height * 0.38);
      const radius = Math.hypot(u, v);
      if (radius > 1) return 0;
      if (radius > 0.85) return rgb(20, 30, 40);
      if (Math.hypot(u - 0.3, v + 0.3) < 0.2) return rgb(255, 255, 255);
      return u + v > 0.4 ? rgb(40, 120, 70) : rgb(90, 200, 110);
    }),
  );

/** Opaque speckled tiles, each of its own colour. */
export function tiles(count, size) {
  const random = createRandom(count + size);
  return Array.from({ length: count }, () => {
    const base = [0, 0, 0].map(() => random.between(20, 200));
    return paint(size, size, () => {
      const speck = random.pick([0, 0, 0, 20, 45]);
      return rgb(...base.map((channel) => channel + speck));
    });
  });
}

/** A sheet of the frames, with the fields that its grid must have. */
export function drawSheet(frames, cols, packing) {
  const { picture, truth } = layOut(frames, cols, packing);
  const [x, y] = truth;
  const grid = {
    cols: x.count,
    rows: y.count,
    frameW: x.size,
    frameH: y.size,
    marginL: x.margin,
    marginT: y.margin,
    spacingX: x.spacing,
    spacingY: y.spacing,
  };
  return { picture, grid };
}

/** Hills under a graded sky, with a sensor's grain. */
export function landscape(width, height) {
  const random = createRandom(width);
  return paint(width, height, (x, y) => {
    const ridge = height * (0.55 + 0.1 * Math.sin(x / 83) + 0.04 * Math.sin(x ** 1.1 / 31));
    const shade = Math.round((70 * y) / height) + random.between(0, y > ridge ? 30 : 5);
    return y > ridge ? rgb(30 + shade, 80 + shade, shade) : rgb(90 + shade, 140 + shade, 230);
  });
}
