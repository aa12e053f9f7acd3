import { DEFAULT_SETTINGS } from '../../src/constants/choices.js';
import { includeEdit } from '../../src/slicing/edits.js';
import { failEachStep } from '../library/failEachStep.js';
import { applyGrid, createPhone, sheetFile, step } from '../library/phone.js';
import { byCount } from '../support/grids.js';
import { altered, textOf } from './backupJson.js';
import { createWorkedPhone } from './workedPhone.js';

const excludeFirst = step((layout) => includeEdit(layout, 0, false));

let phone;
let backup;
beforeEach(async () => {
  phone = await createWorkedPhone();
  backup = await phone.backUp();
});

/** Has the knight's image under another project, and one image that the backup does not use. */
async function createOtherPhone() {
  const other = await createPhone();
  await other.importFile(sheetFile('knight'));
  const bat = await other.importFile(sheetFile('bat'));
  await other.edit(bat.id, applyGrid(byCount(1, 2)));
  await other.library.duplicate(bat.id, ' (copy)');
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
    replaces: { projects: 3, images: 1 },
  });
  expect(other.dump()).toEqual(before);
});

describe('replace', () => {
  test('with the same projects keeps their images and covers, and decodes nothing', async () => {
    const before = [await phone.library.list(), phone.dump().stored, phone.imaging.sheets.length];
    const result = await phone.restore(backup, 'replace');
    expect(result).toEqual({ restored: 2, skipped: 0, missingImages: 0 });
    const after = [await phone.library.list(), phone.dump().stored, phone.imaging.sheets.length];
    expect(after).toEqual(before);
  });

  test('matches images by hash, removes the unused ones and restores the settings', async () => {
    const other = await createOtherPhone();
    expect(await other.restore(backup, 'replace')).toMatchObject({ missingImages: 1 });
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
    const { frames, history } = await phone.library.open(phone.knight.id);
    expect([frames[0].included, history]).toEqual([true, { entries: [], position: 0 }]);
  });

  test('decodes a sheet once for all the covers cut from it', async () => {
    for (let right = 1; right <= 5; right += 1) {
      const { id } = await phone.library.duplicate(phone.knight.id, ' (copy)');
      await phone.library.setCover(id, { art: 'knight' }, { left: 0, top: 0, right, bottom: 9 });
    }
    const other = await createOtherPhone();
    other.imaging.sheets.length = 0;
    await other.restore(await phone.backUp(), 'replace');
    expect([other.imaging.sheets.length, other.files.stored.size]).toEqual([1, 7]);
  });

  test('trusts neither a path in the file nor a hash of an image of another size', async () => {
    const { sourceUri, sourceHash } = phone.knight;
    const forged = altered(backup, ({ projects }) => {
      Object.assign(projects[0], { sourceUri: '../kerf.db', thumbnailUri: '../kerf.db' });
      Object.assign(projects[1], { sourceUri, sourceHash });
    });
    const [knight] = await phone.library.list();
    await phone.restore(forged, 'replace');
    const slime = { sourceUri: null, imageMissing: true };
    expect(await phone.library.list()).toMatchObject([knight, slime]);
  });
});

describe('merge', () => {
  test('adds projects beside ours and keeps our settings', async () => {
    const other = await createOtherPhone();
    const ours = await other.library.list();
    const result = await other.restore(backup, 'merge');
    expect(result).toEqual({ restored: 2, skipped: 0, missingImages: 1 });
    const theirs = [{ id: phone.knight.id }, { id: phone.slime.id }];
    expect(await other.library.list()).toMatchObject([...ours, ...theirs]);
    expect(await other.repository.loadSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('skips a project that differs only by its star or its time of last edit', async () => {
    await phone.library.setFavorite(phone.slime.id, true);
    await phone.library.rename(phone.slime.id, 'slime');
    const before = phone.dump();
    expect(await phone.restore(backup, 'merge')).toMatchObject({ restored: 0, skipped: 2 });
    expect(phone.dump()).toEqual(before);
  });

  test.each([
    ['an unsaved edit', (id) => phone.editUnsaved(id, excludeFirst)],
    ['a new grid', (id) => phone.edit(id, applyGrid(byCount(4, 8)))],
    ['a new name', (id) => phone.library.rename(id, 'Paladin')],
    ['a new speed', (id) => phone.repository.patchProjects([{ id, fps: 5 }])],
  ])('keeps both versions of a project with %s, once', async (_, change) => {
    const { id } = phone.knight;
    const { grid, frames } = await phone.library.open(id);
    await change(id);
    expect(await phone.restore(backup, 'merge')).toMatchObject({ restored: 1, skipped: 1 });

    const [ourId, , theirId] = await phone.listed('id');
    expect(ourId).toBe(id);
    expect((await phone.library.open(ourId)).history.entries).not.toEqual([]);
    const project = { name: 'Рыцарь 🐉', fps: 24 };
    const theirs = await phone.library.open(theirId);
    expect(theirs).toMatchObject({ project, grid, frames, imageMissing: false });
    expect(await phone.restore(backup, 'merge')).toMatchObject({ restored: 0, skipped: 2 });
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
  expect(fatal).toBe('list openSheet read readUri sizeOf sql thumbnail write');
});
