import fc from 'fast-check';
import { paint } from '../../scripts/grids/picture.js';
import { mapArt } from '../../src/slicing/art/index.js';
import { cutoutFor } from '../../src/slicing/cutout/index.js';
import { FIGURE, GROUNDS, laidOn, partAt } from './figures.js';

const ON = { removeBackground: true, backgroundTolerance: null };

const sheetOf = (width, height, colorAt) =>
  paint(width, height, (x, y) => new Int32Array(Uint8Array.from(colorAt(x, y)).buffer)[0]);

/** Each pixel of the result, as `{ x, y, color, alpha }`. */
async function removed(sheet, project = ON) {
  const { width, height } = sheet;
  const bytes = (await cutoutFor(sheet, project)).readPixels(0, 0, width, height);
  return Array.from({ length: width * height }, (_, at) => ({
    x: at % width,
    y: Math.floor(at / width),
    color: [...bytes.subarray(4 * at, 4 * at + 3)],
    alpha: bytes[4 * at + 3],
  }));
}

const knights = (ground, noise) =>
  sheetOf(
    3 * FIGURE,
    FIGURE,
    laidOn(ground, (x, y) => partAt(x, y, { outlined: true }), noise),
  );

/** Discs whose edge fades out over `blur` pixels. */
const discs = (color, blur) => (x, y) => ({
  color,
  alpha: Math.max(0, Math.min(1, (40 - Math.hypot((x % 96) - 48, y - 48)) / blur)),
});

test('there is no cutout until it is asked for, nor of a sheet that is already transparent', async () => {
  const transparent = sheetOf(64, 32, (x, y) => [200, 0, 0, x % 16 > 4 && y % 16 > 4 ? 255 : 0]);
  expect(await cutoutFor(transparent, ON)).toBeNull();
  expect(await cutoutFor(knights(GROUNDS.magenta), { ...ON, removeBackground: false })).toBeNull();
});

test('an exact key loses its alpha, and no other sample changes at any tolerance', async () => {
  const sheet = knights(() => [0, 128, 128], 0);
  const expected = sheet.readPixels(0, 0, sheet.width, sheet.height);
  sheet.words.forEach((word, at) => word === sheet.words[0] && (expected[4 * at + 3] = 0));

  const cutout = await cutoutFor(sheet, { ...ON, backgroundTolerance: 100 });
  expect(cutout.key).toEqual([0, 128, 128]);
  expect(cutout.readPixels(0, 0, sheet.width, sheet.height)).toEqual(expected);
});

test('an exact key is found from the map, with no further read of the sheet', async () => {
  const sheet = knights(GROUNDS.magenta, 0);
  await mapArt(sheet);
  const reads = jest.spyOn(sheet, 'readPixels');
  expect((await cutoutFor(sheet, ON)).key).toEqual([255, 0, 255]);
  expect(reads).not.toHaveBeenCalled();
});

test.each([0, 3])('drawn grid lines stay on magenta with a noise of %i', async (noise) => {
  const isLine = (x, y) => x % FIGURE === 0 || y % FIGURE === 0;
  const artAt = (x, y) =>
    isLine(x, y) ? { color: [20, 20, 20] } : partAt(x, y % FIGURE, { outlined: true });
  const sheet = sheetOf(3 * FIGURE, 3 * FIGURE, laidOn(GROUNDS.magenta, artAt, noise));
  expect((await mapArt(sheet)).lines.flat()).not.toEqual([]);
  const pixels = await removed(sheet);
  expect(pixels.filter(({ x, y, alpha }) => alpha !== (artAt(x, y).color ? 255 : 0))).toEqual([]);
});

describe.each(Object.keys(GROUNDS))('on noisy %s', (name) => {
  test.each([
    { scale: 1, outlined: true },
    { scale: 3, outlined: true },
    { scale: 2, outlined: false },
  ])('the hole under an arm goes, while eyes and armour stay as they are: %j', async (style) => {
    const { scale } = style;
    const artAt = (x, y) => partAt(Math.floor(x / scale), Math.floor(y / scale), style);
    const sheet = sheetOf(3 * FIGURE * scale, FIGURE * scale, laidOn(GROUNDS[name], artAt));

    const wrong = (await removed(sheet)).filter(({ x, y, color, alpha }) =>
      artAt(x, y).color
        ? String([...color, alpha]) !== String(sheet.readPixels(x, y, 1, 1))
        : alpha,
    );
    expect([...new Set(wrong.map(({ x, y }) => artAt(x, y).name))]).toEqual([]);
  });
});

test('a white body stays inside its outline, while the cells between drawn lines are cleared', async () => {
  const reach = (x, y) => Math.hypot((x % 64) - 32, (y % 64) - 32);
  const isInk = (x, y) => x % 64 === 0 || y % 64 === 0 || Math.abs(reach(x, y) - 20) < 1.5;
  const artAt = (x, y) => (isInk(x, y) ? { color: [20, 20, 20] } : {});
  const pixels = await removed(sheetOf(192, 192, laidOn(GROUNDS.white, artAt)));
  const isArt = (x, y) => isInk(x, y) || reach(x, y) < 20;
  expect(pixels.filter(({ x, y, alpha }) => alpha !== (isArt(x, y) ? 255 : 0))).toHaveLength(0);
});

test.each([
  ['an edge', 'magenta', [30, 30, 30], 2],
  ['an edge', 'magenta', [250, 220, 40], 2],
  ['an edge', 'green', [200, 60, 50], 2],
  ['an edge', 'white', [30, 60, 120], 2],
  ['a glow', 'magenta', [255, 255, 90], 30],
  ['a shadow', 'green', [0, 0, 0], 30],
])('%s on %s gets back its own colour and alpha: %j', async (_kind, name, color, blur) => {
  const artAt = discs(color, blur);
  const pixels = await removed(sheetOf(192, 96, laidOn(GROUNDS[name], artAt)));
  const errorsOver = (level) =>
    pixels.flatMap((pixel) =>
      pixel.color.map((value, at) => {
        const shown = ((value - level) * pixel.alpha) / 255;
        return Math.abs(shown - (color[at] - level) * artAt(pixel.x, pixel.y).alpha);
      }),
    );
  // A fringe of the ground's colour would be off by up to 255.
  expect([0, 255].flatMap(errorsOver).filter((error) => error > 48)).toEqual([]);
});

test("paint of the key's own hue stays solid inside a soft outline", async () => {
  const reach = (x, y) => Math.hypot((x % 96) - 48, y - 48);
  const artAt = (x, y) =>
    reach(x, y) < 30 ? { color: [181, 37, 162] } : discs([30, 30, 30], 2)(x, y);
  const pixels = await removed(sheetOf(192, 96, laidOn(GROUNDS.magenta, artAt)));
  expect(pixels.filter(({ x, y, alpha }) => reach(x, y) < 36 && alpha < 255)).toHaveLength(0);
});

test('a flat shadow turns translucent, while violet paint with no outline stays', async () => {
  const artAt = (x, y) => {
    const isUnder = Math.abs((x % FIGURE) - 26) < 14 && y >= 41 && y < 50;
    if (!isUnder) return partAt(x, y, { outlined: true });
    return x < FIGURE ? { color: [150, 40, 220] } : { color: [0, 0, 0], alpha: 0.5 };
  };
  const pixels = await removed(sheetOf(3 * FIGURE, 56, laidOn(GROUNDS.magenta, artAt)));
  const inRow = (from, to) => pixels.filter(({ x, y }) => y === 45 && x >= from && x < to);
  expect(inRow(18, 34).filter(({ color, alpha }) => alpha < 255 || color[2] < 200)).toEqual([]);
  const isShadow = ({ color, alpha }) => Math.abs(alpha - 128) < 20 && Math.max(...color) < 20;
  expect(inRow(61, 88).filter((pixel) => !isShadow(pixel))).toEqual([]);
});

test('a small spark beside crisp art fades out, and the art stays solid', async () => {
  const sparkAt = (x, y) => 1 - Math.hypot((x % FIGURE) - 6, y - 12) / 5;
  const artAt = (x, y) =>
    sparkAt(x, y) > 0
      ? { color: [255, 255, 80], alpha: sparkAt(x, y) }
      : partAt(x, y, { outlined: true });
  const pixels = await removed(sheetOf(3 * FIGURE, FIGURE, laidOn(GROUNDS.magenta, artAt)));
  const outer = pixels.filter(({ x, y }) => sparkAt(x, y) > 0.25 && sparkAt(x, y) < 0.5);
  expect(outer.filter(({ x, y, alpha }) => Math.abs(alpha - 255 * sparkAt(x, y)) > 64)).toEqual([]);
  expect(pixels.filter(({ x, y, alpha }) => artAt(x, y).name === 'outline' && alpha < 255)).toEqual(
    [],
  );
});

test.each([255, 204])('a disc of grey %i keeps its shape on a checkerboard of it', async (grey) => {
  const artAt = discs([grey, grey, grey], 0.01);
  const pixels = await removed(sheetOf(192, 96, laidOn(GROUNDS.checkerboard, artAt)));
  const wrong = pixels.filter(({ x, y, alpha }) => alpha !== 255 * artAt(x, y).alpha);
  const strays = wrong.map(({ x, y }) => Math.abs(Math.hypot((x % 96) - 48, y - 48) - 40));
  expect(Math.max(0, ...strays)).toBeLessThan(2);
});

const wireAt = (x, y) =>
  x % FIGURE < 9 && x % 4 === 2 && y > 8 && y < 36 ? { color: [30, 30, 30] } : {};

test("a JPEG's smeared colour leaves neither a rim of the ground nor a tint on the art", async () => {
  const artAt = (x, y) => ({ ...partAt(x, y, { outlined: true }), ...wireAt(x, y) });
  const flat = (x, y) => artAt(x, y).color ?? GROUNDS.magenta();
  const luma = ([red, green, blue]) => 0.299 * red + 0.587 * green + 0.114 * blue;
  function smeared(x, y) {
    const block = [0, 1, 2, 3].map((at) => flat((x & ~1) + (at & 1), (y & ~1) + (at >> 1)));
    const chroma = (at) => block.reduce((sum, color) => sum + color[at] - luma(color), 0) / 4;
    return { color: [0, 1, 2].map((at) => luma(flat(x, y)) + chroma(at)) };
  }
  const pixels = await removed(sheetOf(3 * FIGURE, FIGURE, laidOn(GROUNDS.magenta, smeared)));

  const wrong = pixels.filter(({ x, y, alpha }) => alpha !== (artAt(x, y).color ? 255 : 0));
  expect(wrong.length / pixels.length).toBeLessThan(0.005);
  const tinted = pixels.filter(({ color: [r, g, b], alpha }) => alpha && Math.min(r, b) - g > 40);
  expect(tinted).toEqual([]);
  const green = pixels.filter(({ color: [r, g, b], alpha }) => alpha && g - Math.max(r, b) > 20);
  expect(green).toEqual([]);
});

test('a pixel is the same in whatever region it is read', async () => {
  const sheet = sheetOf(192, 96, laidOn(GROUNDS.magenta, discs([255, 255, 90], 12)));
  const cutout = await cutoutFor(sheet, ON);
  const words = new Int32Array(cutout.readPixels(0, 0, 192, 96).buffer);
  const whole = paint(192, 96, (x, y) => words[y * 192 + x]);
  const span = (max) => fc.uniqueArray(fc.nat(max), { minLength: 2, maxLength: 2 });

  fc.assert(
    fc.property(span(192), span(96), (xs, ys) => {
      const region = [
        Math.min(...xs),
        Math.min(...ys),
        Math.abs(xs[1] - xs[0]),
        Math.abs(ys[1] - ys[0]),
      ];
      return Buffer.from(cutout.readPixels(...region)).equals(whole.readPixels(...region));
    }),
    { seed: 1 },
  );
});

describe('the tolerance', () => {
  const withStain = (x, y) =>
    x > 2 && x < 10 && y > 2 && y < 10
      ? { color: [195, 195, 195] }
      : partAt(x, y, { outlined: true });
  const stained = () => sheetOf(3 * FIGURE, FIGURE, laidOn(GROUNDS.white, withStain));
  const at = (backgroundTolerance) => ({ ...ON, backgroundTolerance });

  test('takes more as it is raised, and the same again when it is put back', async () => {
    const sheet = stained();
    const alphaOfStain = async (project) =>
      (await cutoutFor(sheet, project)).readPixels(6, 6, 1, 1)[3];
    expect(await alphaOfStain(ON)).toBe(255);
    expect(await alphaOfStain(at(100))).toBe(0);
    expect(await alphaOfStain(ON)).toBe(255);
  });

  test.each(Object.keys(GROUNDS))('may be 0 on %s, which keeps all of the art', async (name) => {
    const pixels = await removed(knights(GROUNDS[name]), at(0));
    const body = pixels.filter(({ x, y }) => partAt(x, y, { outlined: true }).name === 'body');
    expect(body.filter(({ alpha }) => alpha === 0)).toEqual([]);
  });

  test('stops the work on the last one when it changes, and is worked out once', async () => {
    const sheet = stained();
    const [first, second] = await Promise.allSettled(
      [20, 21].map((value) => cutoutFor(sheet, at(value))),
    );
    expect(first.reason.name).toBe('AbortError');
    expect(await cutoutFor(sheet, at(21))).toBe(second.value);
  });
});

test('a removal that is cancelled reads the sheet no more, and can be asked for again', async () => {
  const sheet = knights(GROUNDS.white);
  await cutoutFor(sheet, ON);
  const controller = new AbortController();
  const { readPixels } = sheet;
  sheet.readPixels = jest.fn((...region) => (controller.abort(), readPixels(...region)));

  const project = { ...ON, backgroundTolerance: 30 };
  await expect(cutoutFor(sheet, project, controller)).rejects.toThrow('Cancelled');
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect(sheet.readPixels).toHaveBeenCalledTimes(1);
  expect((await cutoutFor(sheet, project)).readPixels(0, 0, 1, 1)[3]).toBe(0);
});
