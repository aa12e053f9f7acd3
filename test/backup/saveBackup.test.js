import { MAX_FRAMES, MEGABYTE } from '../../src/constants/limits.js';
import { MAX_BACKUP_MEGABYTES } from '../../src/services/backup/file.js';
import { resolveGrid } from '../../src/slicing/grid.js';
import { createMemoryFolder } from '../fakes/memoryFiles.js';
import { applyGrid, createPhone, setFields, sheetFile } from '../library/phone.js';
import { byCount } from '../support/grids.js';
import { textOf } from './backupJson.js';
import { createWorkedPhone } from './workedPhone.js';

const LOCAL_TIME = new Date(2027, 2, 4, 5, 6, 7).getTime();

let phone;
beforeEach(async () => {
  phone = await createWorkedPhone({ now: () => LOCAL_TIME });
});

async function expectRefusal(refusal, folder = createMemoryFolder()) {
  phone.files.offerFolder(folder);
  await expect(phone.library.saveBackup()).rejects.toMatchObject(refusal);
  expect([...folder.contents.keys()]).toEqual([]);
}

test('a backup is named to the second and never overwrites another', async () => {
  phone.files.offerFolder();
  expect([await phone.library.saveBackup(), await phone.library.saveBackup()]).toEqual([
    { fileName: 'kerf-backup-2027-03-04-050607.json', projects: 2 },
    { fileName: 'kerf-backup-2027-03-04-050607-2.json', projects: 2 },
  ]);
});

test('it holds the edits that fail to save, and nothing that is this phone’s own', async () => {
  phone.fillDisk();
  await phone.editUnsaved(phone.slime.id, applyGrid(byCount(1, 4)), setFields({ fps: 7 }));
  await phone.autosave.saveNow();
  const text = textOf(await phone.backUp());
  expect(phone.autosave.unsaved().size).toBe(1);
  phone.fillDisk(false);
  await phone.autosave.flush();

  expect(JSON.parse(text)).toMatchObject({
    format: 'kerf-backup',
    version: 2,
    createdAt: LOCAL_TIME,
    projects: [
      { sourceHash: phone.knight.sourceHash },
      { sourceHash: phone.slime.sourceHash, fps: 7 },
    ],
    frames: [
      { projectId: phone.knight.id, count: 32, excluded: [3], edited: [[9, 33, 33, 256, 63]] },
      { projectId: phone.slime.id, count: 4, excluded: [], edited: [] },
    ],
  });
  expect(text).not.toMatch(/Uri|folder|content:|hasExported|lastGrid|disk is full/i);
});

test('cancelling the folder picker saves nothing', async () => {
  expect(await phone.library.saveBackup()).toBeNull();
});

test('a file that reads back differently is removed', async () => {
  const folder = createMemoryFolder('Backups', { garble: (bytes) => bytes.fill(0, 100, 101) });
  await expectRefusal({ code: 'backupUnverified' }, folder);
});

test.each([
  ['list', 'writeFailed'],
  ['write', 'writeFailed'],
  ['read', 'backupUnverified'],
])('a folder that fails to %s is left empty', async (operation, code) => {
  const folder = createMemoryFolder();
  folder.failOn(operation);
  await expectRefusal({ code }, folder);
});

test('what a restore would refuse is not written', async () => {
  await phone.repository.patchProjects([{ id: phone.slime.id, fps: 0 }]);
  await expectRefusal({ code: 'backupUnverified' });

  const [record] = await phone.repository.loadRecords();
  record.project.sourceName = 'x'.repeat(MEGABYTE);
  phone.repository.loadRecords = async () => Array(MAX_BACKUP_MEGABYTES).fill(record);
  await expectRefusal({ code: 'backupTooLarge', values: { limit: MAX_BACKUP_MEGABYTES } });
});

test('500 of the largest project fit within the size limit', async () => {
  phone = await createPhone();
  const sheet = { width: 8192, height: 8192 };
  const imported = await phone.importFile(sheetFile('🐉'.repeat(200), sheet));
  const largest = {
    project: { ...imported, id: 'p'.repeat(36), gridId: 'g'.repeat(36) },
    layout: {
      grid: resolveGrid(sheet, byCount(64, 64)),
      excluded: [[0, MAX_FRAMES - 1]],
      edited: { ...Array(MAX_FRAMES).fill({ left: 8000, top: 8000, right: 8192, bottom: 8192 }) },
      animations: [],
    },
  };
  await phone.repository.replaceAll([largest], {});

  const backup = await phone.backUp();
  expect(backup.length * 500).toBeLessThan(MAX_BACKUP_MEGABYTES * MEGABYTE);
  await phone.restore(backup, 'replace');
  expect(await phone.repository.loadRecords()).toEqual([largest]);
});
