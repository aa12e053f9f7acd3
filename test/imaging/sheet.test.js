/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { cellAt, decodePng, meanDifference, shownDifference } from '../support/imagesCompare.js';
import { paint, QUARTERS, quartersOf } from '../support/imagesFormats.js';
import { PNG_LAYOUTS, randomPng } from '../support/imagesPng.js';
import { codecs } from './phoneLike.js';
import { draw, imaging, withSheet } from './setUp.js';

const thumbnailOf = async (picture, bounds) =>
  decodePng(
    await withSheet(codecs.encodePng(picture), (sheet) => imaging.thumbnail(sheet, bounds)),
  );

test.each(PNG_LAYOUTS)('opens colour type $colorType at $depth bits as RGBA', async (layout) => {
  const file = randomPng(layout);
  expect(shownDifference((await draw(file)).data, codecs.decode(file).data)).toBeLessThan(1);
});

test('reads a region, not premultiplied', async () => {
  const file = codecs.encodePng(paint(9, 9, (x, y) => [x * 25, y * 25, 255, 51]));
  const region = await withSheet(file, (sheet) => sheet.readPixels(3, 7, 2, 1));
  expect([...region]).toEqual([75, 175, 255, 51, 100, 175, 255, 51]);
});

test('a private copy that was damaged is refused', () =>
  expect(draw(randomPng().subarray(0, 90))).rejects.toMatchObject({ code: 'imageUnreadable' }));

describe('a thumbnail', () => {
  const checker = (x, y) => ((x + y) % 2 ? [255, 255, 255, 255] : [0, 0, 0, 0]);

  test('enlarges a small frame by a whole factor, with hard edges', async () => {
    const thumbnail = await thumbnailOf(paint(40, 40, checker), cellAt(3, 2, 32, 10));
    const expected = paint(224, 70, (x, y) => checker(3 + Math.floor(x / 7), Math.floor(y / 7)));
    expect(thumbnail).toMatchObject({ width: 224, height: 70 });
    expect(meanDifference(thumbnail.data, expected.data)).toBe(0);
  });

  test('keeps the picture the right way up', async () => {
    expect(quartersOf(await thumbnailOf(QUARTERS, cellAt(0, 0, 64, 32)))).toBe('RGBW');
  });

  test('averages a large sheet down to 240', async () => {
    const stripes = paint(960, 40, (x) => [x % 4 ? 0 : 240, 0, 0, 255]);
    const thumbnail = await thumbnailOf(stripes, cellAt(0, 0, 960, 40));
    const haze = paint(240, 10, () => [60, 0, 0, 255]);
    expect(thumbnail).toMatchObject({ width: 240, height: 10 });
    expect(meanDifference(thumbnail.data, haze.data)).toBeLessThan(2);
  });

  test('of a thin strip is at least a pixel wide', async () => {
    const thumbnail = await thumbnailOf(paint(1, 2000, checker), cellAt(0, 0, 1, 2000));
    expect(thumbnail).toMatchObject({ width: 1, height: 240 });
  });
});
