import { createImaging } from '../../src/services/imaging/index.js';
import { createMemoryFiles } from '../fakes/memoryFiles.js';
import { collectFrames } from '../support/imagesCompare.js';
import { codecs, system } from './phoneLike.js';

jest.mock('@shopify/react-native-skia', () => jest.requireActual('./phoneLike.js').skiaModule());
jest.mock('expo-image-manipulator', () => jest.requireActual('./phoneLike.js').manipulatorModule());

const SHEET = 'sheet';
const files = (system.files = createMemoryFiles());

export const imaging = createImaging({ files });

beforeEach(() => {
  system.decode = jest.fn(codecs.decode);
  system.drawn = [];
  system.unfreed.clear();
});

// Every test also proves that no native object and no cache file is left behind.
afterEach(async () => {
  for (let turn = 0; turn < 4; turn++) await new Promise((resolve) => setTimeout(resolve));
  expect(system.unfreed.size).toBe(0);
  expect(files.temporary.size).toBe(0);
});

/** What import finds out about a file. */
export async function inspect(file, options) {
  const bytes = new Uint8Array(file);
  const uri = files.addTemporary(bytes);
  const { sheet, ...found } = await imaging
    .inspect(bytes, { uri, ...options })
    .finally(() => files.discard(uri));
  sheet.dispose();
  return found;
}

export function store(file) {
  files.stored.set(SHEET, file);
  return SHEET;
}

export async function withSheet(file, work) {
  const sheet = await imaging.openSheet(store(file));
  const result = await work(sheet);
  sheet.dispose();
  return result;
}

export const cut = (file, cells) =>
  withSheet(file, (sheet) => collectFrames(imaging.cropper.cut(SHEET, cells, { sheet })));

/** The picture that the canvas would show. */
export const draw = (file) =>
  withSheet(file, ({ width, height, readPixels }) => ({
    width,
    height,
    data: readPixels(0, 0, width, height),
  }));
