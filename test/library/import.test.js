import { MAX_IMAGE_MEGABYTES, MEGABYTE } from '../../src/constants/limits.js';
import { fakeImage } from '../fakes/fakeImaging.js';
import { failEachStep } from './failEachStep.js';
import { createPhone, sheetFile } from './phone.js';

const NOTHING = { rows: [], stored: [], temporary: [] };
const WHOLE = { left: 0, top: 0, right: 256, bottom: 128 };
const knight = sheetFile('knight');

let phone;
beforeEach(async () => {
  phone = await createPhone();
});

test('an import is a project with a 1×1 grid, a private copy and a cover', async () => {
  const project = await phone.importFile(knight);
  const hash = await phone.crypto.sha256(knight.bytes);
  expect(project).toMatchObject({
    name: 'knight',
    sourceName: 'knight.png',
    sourceUri: `${hash}.png`,
    sourceHash: hash,
    sourceWidth: 256,
    sourceHeight: 128,
    favorite: false,
    fps: 12,
    previewBg: 'checker',
  });
  expect(await phone.library.open(project.id)).toMatchObject({
    project,
    layout: {
      excluded: [],
      edited: {},
      animations: [],
      grid: { mode: 'count', rows: 1, cols: 1, frameW: 256, frameH: 128 },
    },
    imageMissing: false,
  });
  expect(phone.files.stored.get(project.sourceUri)).toEqual(knight.bytes);
  expect(await phone.coverOf(project.id)).toEqual({ art: 'knight', ...WHOLE });
  expect(phone.dump().temporary).toEqual([]);
});

test.each([
  ['hero.v2.PNG', 'hero.v2'],
  ['Рыцарь (1).png', 'Рыцарь (1)'],
  ['hero[1].png', 'hero[1]'],
  ['🐉 dragon.webp', '🐉 dragon'],
  ['dragon\ud83d.png', 'dragon'],
  ['hero', 'hero'],
  ['Mr. Fox walking', 'Mr. Fox walking'],
  ['.png', '.png'],
  ['  .png', '.png'],
  ['two\nlines .png', 'two lines'],
  ['геро\u0438\u0306.png', 'герой'],
  [`${'a'.repeat(196)}_left.png`, `${'a'.repeat(39)}…${'a'.repeat(35)}_left`],
  [`a${'🐉'.repeat(100)}.png`, `a${'🐉'.repeat(38)}…${'🐉'.repeat(40)}`],
])('the file %j gives the name %j, and a private name of its content', async (name, expected) => {
  const project = await phone.importFile({ name, bytes: fakeImage({ extension: 'jpg' }) });
  expect(await phone.listed('name')).toEqual([expected]);
  expect(project.sourceUri).toMatch(/^[0-9a-f]{64}\.jpg$/);
});

test('a file with no name is named by its hash', async () => {
  const project = await phone.importFile({ ...knight, name: '' });
  expect(project.name).toBe(project.sourceHash.slice(0, 8));
});

test('the sample is copied, and stays where it is', async () => {
  const { project } = await phone.library.importSample();
  expect(project.name).toBe('fox');
  expect([...phone.files.temporary.values()]).toEqual([phone.files.stored.get(project.sourceUri)]);
});

test.each([[[]], [['animated']], [['maybeCutShort']]])(
  'an import reports the caveats %j',
  async (caveats) => {
    phone.picker.offer(sheetFile('fox', Object.fromEntries(caveats.map((name) => [name, true]))));
    expect((await phone.library.importPicked()).caveats).toEqual(caveats);
  },
);

test('one decoding serves the check, the cover and the Editor', async () => {
  phone.picker.offer(knight);
  const { project } = await phone.library.importPicked();
  const sheet = await phone.library.openSheet(project.sourceUri);
  expect([phone.imaging.sheets.length, sheet.disposed]).toEqual([1, false]);
  expect(await phone.library.openSheet(project.sourceUri)).not.toBe(sheet);
});

test('a sheet that no Editor took is freed before the next is decoded', async () => {
  const { sourceUri } = await phone.importFile(knight);
  await phone.library.importSample();
  phone.picker.offer(sheetFile('slime'));
  await phone.library.importPicked();
  await phone.library.openSheet(sourceUri);
  expect(phone.imaging.sheets.map(({ disposed }) => disposed)).toEqual([true, true, true, false]);
});

test('importing a good file heals a damaged private copy of it', async () => {
  const { sourceUri } = await phone.importFile(knight);
  phone.files.stored.set(sourceUri, knight.bytes.slice(0, 9));
  await phone.importFile(knight);
  expect(phone.files.stored.get(sourceUri)).toEqual(knight.bytes);
});

test('two imports of one file share its copy and its cover', async () => {
  await phone.importFile(knight);
  await phone.importFile({ ...knight, name: 'again.png' });
  expect(await phone.listed('name')).toEqual(['knight', 'again']);
  expect([phone.files.stored.size, phone.files.temporary.size]).toEqual([2, 0]);
});

test('progress starts once a file is picked', async () => {
  const onProgress = jest.fn();
  expect(await phone.library.importPicked({ onProgress })).toBeNull();
  expect(onProgress).not.toHaveBeenCalled();
  await phone.importFile(knight, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.3, 0.8]);
});

test('a file past the limit is refused before it is read', async () => {
  phone.files.sizeOf = async () => MAX_IMAGE_MEGABYTES * MEGABYTE + 1;
  phone.files.failOn('readUri');
  const refusal = { code: 'fileTooLarge', values: { limit: MAX_IMAGE_MEGABYTES } };
  await expect(phone.importFile(knight)).rejects.toMatchObject(refusal);
  expect(phone.dump()).toEqual(NOTHING);
});

test.each([
  ['imageUnreadable', new Uint8Array()],
  ['imageTooLarge', fakeImage({ width: 8193 })],
])('a file refused as %s is never moved in', async (code, bytes) => {
  phone.files.failOn('adopt');
  await expect(phone.importFile({ name: 'a.png', bytes })).rejects.toMatchObject({ code });
  expect(phone.dump()).toEqual(NOTHING);
});

test.each([
  ['files', 'readUri'],
  ['crypto', 'sha256'],
  ['files', 'adopt'],
  ['imaging', 'thumbnail'],
])('cancelling during %s.%s leaves nothing behind', async (service, method) => {
  const controller = new AbortController();
  const original = phone[service][method];
  phone[service][method] = (...values) => {
    controller.abort();
    return original(...values);
  };
  await expect(phone.importFile(knight, { signal: controller.signal })).rejects.toThrow(
    'Cancelled',
  );
  expect(phone.imaging.sheets.filter((sheet) => !sheet.disposed)).toEqual([]);
  expect(phone.dump()).toEqual(NOTHING);
});

test.each([
  ['a new image', 'slime', 'adopt inspect list readUri sha256 sizeOf sql thumbnail write'],
  ['an image in use', 'knight', 'inspect list readUri sha256 sizeOf sql'],
])('a failure at any step of importing %s changes nothing', async (_, art, steps) => {
  const fatal = await failEachStep(
    async () => {
      phone = await createPhone();
      await phone.importFile(knight);
      return { phone, job: () => phone.importFile(sheetFile(art)) };
    },
    async () => expect(await phone.listed('imageMissing')).toEqual([false, false]),
  );
  expect(fatal).toBe(steps);
});

test('a sweep that starts in the middle of an import takes only the stray file', async () => {
  await phone.files.write('stray.png', new Uint8Array(1));
  await phone.files.logs.write('errors.json', ['kept']);
  const { thumbnail } = phone.imaging;
  let sweeping;
  phone.imaging.thumbnail = async (...values) => {
    sweeping = phone.library.sweep();
    await new Promise((resolve) => setTimeout(resolve, 5));
    return thumbnail(...values);
  };
  const { sourceUri, thumbnailUri } = await phone.importFile(knight);
  await sweeping;
  expect(phone.dump().stored).toEqual([thumbnailUri, sourceUri].sort());
  expect(await phone.files.logs.read('errors.json')).toEqual(['kept']);
});
