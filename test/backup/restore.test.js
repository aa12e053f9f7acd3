import { DEFAULT_SETTINGS } from '../../src/constants/choices.js';
import { animationOf } from '../database/records.js';
import { failEachStep } from '../library/failEachStep.js';
import {
  animate,
  applyGrid,
  createPhone,
  exclude,
  setFields,
  sheetFile,
} from '../library/phone.js';
import { byCount } from '../support/grids.js';
import { altered, textOf } from './backupJson.js';
import { createWorkedPhone } from './workedPhone.js';

const excludeFirst = exclude(0);

let phone;
let backup;
beforeEach(async () => {
  phone = await createWorkedPhone();
  backup = await phone.backUp();
});

/** Has the knight's image under another project, and one image that the backup does not use. */
async function createOtherPhone() {
  const other = await createPhone({ now: () => Date.UTC(2027, 5, 1) });
  await other.importFile(sheetFile('knight'));
  const bat = await other.importFile(sheetFile('bat'));
  await other.edit(bat.id, applyGrid(byCount(1, 2)));
  await other.library.duplicate(bat.id, 'copy');
  return other;
}

test('the summary tells what is in the backup and what replace would remove', async () => {
  const other = await createOtherPhone();
  const before = other.dump();
  expect(await other.library.pickBackup()).toBeNull();
  expect((await other.pickBackup(backup)).summary).toEqual({
    projects: 2,
    frames: 33,
    createdAt: JSON.parse(textOf(backup)).createdAt,
    missingImages: 1,
    merges: { new: 2, identical: 0, different: 0 },
    replaces: { projects: 3, images: 1 },
  });
  expect(other.dump()).toEqual(before);
});

test('images to relink are counted as files, not as projects', async () => {
  await phone.library.duplicate(phone.knight.id, 'copy');
  const { summary } = await (await createPhone()).pickBackup(await phone.backUp());
  expect(summary).toMatchObject({ projects: 3, missingImages: 2 });
});

describe('replace', () => {
  test('with the same projects keeps their images and covers, and decodes nothing', async () => {
    const state = async () => [
      await phone.listed('thumbnailUri'),
      phone.dump().stored,
      phone.imaging.sheets.length,
    ];
    const before = await state();
    expect(await phone.restore(backup, 'replace')).toEqual([phone.knight.id, phone.slime.id]);
    expect(await state()).toEqual(before);
  });

  test('matches images by hash, removes the unused ones and restores the settings', async () => {
    const other = await createOtherPhone();
    await other.restore(backup, 'replace');
    const [knight, slime] = await other.library.list();
    expect([knight.imageMissing, slime.imageMissing]).toEqual([false, true]);
    expect(other.dump().stored).toEqual([knight.thumbnailUri, knight.sourceUri]);
    expect(await other.coverOf(knight.id)).toEqual(await phone.coverOf(knight.id));
    expect(await other.repository.loadSettings()).toMatchObject({ theme: 'dark', language: 'ru' });
  });

  test('drops pending saves and history', async () => {
    await phone.editUnsaved(phone.knight.id, excludeFirst);
    await phone.restore(backup, 'replace');
    await phone.autosave.flush();
    const { layout, history } = await phone.library.open(phone.knight.id);
    expect([layout.excluded, history]).toEqual([[[3, 3]], { entries: [], position: 0 }]);
  });

  test('decodes a sheet once for all the covers cut from it', async () => {
    for (let right = 1; right <= 5; right += 1) {
      const { id } = await phone.library.duplicate(phone.knight.id, 'copy');
      await phone.setCover(id, { left: 0, top: 0, right, bottom: 9 });
    }
    const other = await createOtherPhone();
    other.imaging.sheets.length = 0;
    await other.restore(await phone.backUp(), 'replace');
    expect([other.imaging.sheets.length, other.files.stored.size]).toEqual([1, 7]);
  });

  test('is not stopped by a damaged private copy', async () => {
    const other = await createOtherPhone();
    other.files.stored.set(phone.knight.sourceUri, new Uint8Array(3));
    expect(await other.restore(backup, 'replace')).toHaveLength(2);
  });

  test('trusts neither a path in the file nor a hash of an image of another size', async () => {
    const { sourceUri, sourceHash } = phone.knight;
    const forged = altered(backup, ({ projects }) => {
      Object.assign(projects[0], { sourceUri: '../kerf.db', thumbnailUri: '../kerf.db' });
      Object.assign(projects[1], { sourceUri, sourceHash });
    });
    const [thumbnailUri] = await phone.listed('thumbnailUri');
    await phone.restore(forged, 'replace');
    const slime = { sourceUri: null, imageMissing: true };
    expect(await phone.library.list()).toMatchObject([{ sourceUri, thumbnailUri }, slime]);
  });
});

describe('merge', () => {
  test('adds projects beside ours and keeps our settings', async () => {
    const other = await createOtherPhone();
    const ours = await other.library.list();
    await other.restore(backup, 'merge');
    const theirs = [{ id: phone.knight.id }, { id: phone.slime.id }];
    expect(await other.library.list()).toMatchObject([...ours, ...theirs]);
    expect(await other.repository.loadSettings()).toEqual(DEFAULT_SETTINGS);
  });

  const foreseen = async (file = backup) => (await phone.pickBackup(file)).summary.merges;

  test('skips a project that differs only by its name, star or destination', async () => {
    await phone.library.setFavorite(phone.slime.id, true);
    await phone.library.rename(phone.slime.id, 'Ooze');
    await phone.edit(phone.knight.id, setFields({ exportStem: 'k', exportFolder: null }));
    const before = phone.dump();
    expect(await foreseen()).toEqual({ new: 0, identical: 2, different: 0 });
    expect(await phone.restore(backup, 'merge')).toEqual([]);
    expect(phone.dump()).toEqual(before);
  });

  test.each([
    ['an exclusion', excludeFirst],
    ['a new grid', applyGrid(byCount(4, 8))],
    ['another animation', animate(animationOf('run', [0, 7]))],
    ['a new speed', setFields({ fps: 5 })],
    ['its background removed', setFields({ removeBackground: true })],
  ])(
    'adds the backup’s version of a project with %s once, whatever is renamed',
    async (_, change) => {
      const { id } = phone.knight;
      const { layout } = await phone.library.open(id);
      await phone.editUnsaved(id, change);
      expect(await foreseen()).toEqual({ new: 0, identical: 1, different: 1 });
      const [theirId] = await phone.restore(backup, 'merge');
      await phone.autosave.flush();

      expect(await phone.listed('name')).toEqual([
        'Рыцарь 🐉',
        'slime',
        'Рыцарь 🐉 (backup of Jan 8)',
      ]);
      expect((await phone.library.open(id)).history.entries).not.toEqual([]);
      const project = { fps: 24, removeBackground: false };
      expect(await phone.library.open(theirId)).toMatchObject({
        project,
        layout,
        imageMissing: false,
      });

      for (const renamed of [id, theirId]) {
        await phone.library.rename(renamed, 'Paladin');
        expect(await phone.restore(backup, 'merge')).toEqual([]);
      }
    },
  );

  test('tells apart the versions from two backups of one day', async () => {
    await phone.edit(phone.slime.id, setFields({ fps: 1 }));
    const later = await phone.backUp();
    await phone.edit(phone.slime.id, setFields({ fps: 2 }));
    for (const file of [backup, later]) await phone.restore(file, 'merge');
    const names = ['slime', 'slime (backup of Jan 8)', 'slime (backup of Jan 8, 2)'];
    expect((await phone.listed('name')).slice(1)).toEqual(names);
  });

  test('brings back a deleted duplicate, though its original is the same', async () => {
    const { id } = await phone.library.duplicate(phone.slime.id, 'copy');
    const withCopy = await phone.backUp();
    await phone.library.remove(id);
    expect(await foreseen(withCopy)).toEqual({ new: 1, identical: 2, different: 0 });
    expect(await phone.restore(withCopy, 'merge')).toEqual([id]);
    expect(await phone.restore(withCopy, 'merge')).toEqual([]);
  });

  test.each([
    ['skips it', [], []],
    ['marks the backup’s if they differ', [excludeFirst], ['slime (backup of Jan 8)']],
  ])('where a sheet was imported on both phones, %s', async (_, steps, added) => {
    const other = await createPhone({ now: () => Date.UTC(2027, 5, 1) });
    const { id } = await other.importFile(sheetFile('slime', { width: 64, height: 16 }));
    await other.edit(id, ...steps);
    await other.restore(backup, 'merge');
    expect(await other.listed('name')).toEqual(['slime', 'Рыцарь 🐉', ...added]);
  });
});

test.each([
  ['replace', [false, true]],
  ['merge', [false, false, false, false, true]],
])('a failure at any step of a %s leaves projects and images whole', async (mode, missing) => {
  const fatal = await failEachStep(
    async () => {
      const other = await createOtherPhone();
      return { phone: other, job: () => other.restore(backup, mode) };
    },
    async (other) => expect(await other.listed('imageMissing')).toEqual(missing),
  );
  expect(fatal).toBe('list readUri sizeOf sql');
});
