/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { deflateSync, inflateSync } from 'node:zlib';
import { cutoutFor } from '../../src/slicing/cutout/index.js';
import { cellAt, changedCells, collectFrames } from '../support/imagesCompare.js';
import { colorOf, extendWebp, paint, withJpegProfile } from '../support/imagesFormats.js';
import { rewriteChunk, splitChunks, uint32 } from '../support/imagesPng.js';
import { codecs, system } from './phoneLike.js';
import { cut, imaging, store, withSheet } from './setUp.js';

/** An ICC profile whose red and green have changed places, so that a conversion shows at once. */
function swappingProfile(space = 'RGB ') {
  const fixed = (value) => uint32(value * 65536);
  const xyz = (...values) => ['XYZ \0\0\0\0', ...values.map(fixed)];
  const linear = ['curv', new Uint8Array(16)];
  const tags = Object.entries({
    rXYZ: xyz(0.385, 0.717, 0.097),
    gXYZ: xyz(0.436, 0.222, 0.014),
    bXYZ: xyz(0.143, 0.061, 0.714),
    rTRC: linear,
    gTRC: linear,
    bTRC: linear,
  });
  const offsetOf = (place) => uint32(132 + 12 * tags.length + 20 * place);
  const parts = [
    [offsetOf(tags.length), `\0\0\0\0\x02\0\0\0mntr${space}XYZ `.padEnd(32, '\0')],
    ['acsp'.padEnd(32, '\0'), ...[0.9642, 1, 0.8249].map(fixed), new Uint8Array(48)],
    [uint32(tags.length), ...tags.flatMap(([name], place) => [name, offsetOf(place), uint32(20)])],
    tags.flatMap(([, data]) => data),
  ];
  return Buffer.concat(parts.flat().map((part) => Buffer.from(part)));
}

const PROFILE = swappingProfile();
const isArt = (x, y) => Math.hypot((x % 60) - 30, y - 30) < 20;
const DISCS = paint(120, 60, (x, y) => (isArt(x, y) ? [0, 255, 0, 255] : [255, 0, 255, 255]));
const INSIDE_ART = [cellAt(24, 24, 12, 12)];
const JPEG = codecs.encodeJpeg(DISCS);

function profileOf(frame) {
  const [, data] = splitChunks(frame).find(([type]) => type === 'iCCP') ?? [];
  return data && inflateSync(data.subarray(data.indexOf(0) + 2));
}

const cutWith = (file, removeBackground) =>
  withSheet(file, async (sheet) => {
    const cutout = await cutoutFor(sheet, { removeBackground });
    expect(Boolean(cutout)).toBe(removeBackground);
    return collectFrames(imaging.cropper.cut(store(file), INSIDE_ART, { sheet, cutout }));
  });

const taggedWebp = (webp) => extendWebp(DISCS, { webp, profile: PROFILE });

const taggedJpeg = (jpeg) => withJpegProfile(jpeg, PROFILE);

test.each([
  ['JPEG with no end marker', false, JPEG, (jpeg) => taggedJpeg(jpeg).subarray(0, -2)],
  ['JPEG', true, JPEG, taggedJpeg],
  ['lossy WebP', true, codecs.encodeLossyWebp(DISCS), taggedWebp],
  ['lossless WebP', false, codecs.encodeLosslessWebp(DISCS), taggedWebp],
  ['lossless WebP', true, codecs.encodeLosslessWebp(DISCS), taggedWebp],
])(
  'a %s keeps its samples and profile, with Remove background %s',
  async (_, removes, plain, tag) => {
    expect(colorOf(codecs.decode(tag(plain)), 0.25)).toBe('R');
    const frames = await cutWith(tag(plain), removes);
    expect(changedCells(codecs.decode(plain), INSIDE_ART, frames)).toEqual([]);
    expect(profileOf(frames[0])).toEqual(PROFILE);
  },
);

describe.each([false, true])('with Remove background %s, frames keep', (removeBackground) => {
  test('the samples and profile that the system gives a format that only it decodes', async () => {
    const { encodePng } = codecs;
    const saving = jest.spyOn(codecs, 'encodePng').mockImplementation((picture) => {
      const iCCP = ['iCCP', [80, 0, 0, ...deflateSync(PROFILE)]];
      return rewriteChunk(encodePng(picture), 'IHDR', (data) => [['IHDR', data], iCCP]);
    });
    system.decode.mockReturnValue(DISCS);
    const frames = await cutWith(Buffer.from('P6 120 60 255 pixels'), removeBackground);
    saving.mockRestore();
    expect(changedCells(DISCS, INSIDE_ART, frames)).toEqual([]);
    expect(profileOf(frames[0])).toEqual(PROFILE);
  });
});

test.each([
  ['cut short', PROFILE.subarray(0, 200)],
  ['for inks', swappingProfile('CMYK')],
  ['no profile at all', Buffer.from('hello')],
])('frames do not inherit one that is %s', async (_, profile) => {
  const frames = await cut(withJpegProfile(JPEG, profile), INSIDE_ART);
  expect(changedCells(codecs.decode(JPEG), INSIDE_ART, frames)).toEqual([]);
  expect(profileOf(frames[0])).toBeUndefined();
});
