// The files in test/fixtures were written by released versions, and are never written again.
// A new schema or format adds its own beside them.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { redoEdit, undoEdit } from '../../src/slicing/history.js';
import { listFrames } from '../../src/slicing/layout.js';
import { createPhone } from '../library/phone.js';

const fixture = (name) => readFileSync(join(__dirname, '../fixtures', name));

const UNCHOSEN = {
  project: {
    removeBackground: false,
    backgroundTolerance: null,
    exportStem: null,
    exportFolder: null,
  },
  layout: { animations: [] },
};

const CHOSEN = {
  project: { removeBackground: true, backgroundTolerance: 30, exportStem: 'sir' },
  layout: {
    animations: [
      { name: 'walk', frames: [[0, 7]], fps: 24, mode: 'pingPong' },
      {
        name: 'удар',
        frames: [
          [8, 9],
          [16, 16],
        ],
        fps: 6,
        mode: 'loop',
      },
    ],
  },
};

const travelled = (state, ...moves) => moves.reduce((reached, move) => move(reached), state).layout;

async function expectVersion1Data({ library, repository }) {
  const [knight, slime] = await library.list();
  expect(knight).toMatchObject({
    name: 'Рыцарь 🐉',
    sourceName: 'knight.png',
    sourceHash: '91b1923127d9e23a326ed2bc3d9d9ecf4f486054a0fd1258a9829b5bff9505f4',
    favorite: true,
    createdAt: Date.UTC(2027, 0, 8, 12, 0, 1),
    updatedAt: Date.UTC(2027, 0, 8, 12, 0, 3),
    fps: 24,
    previewBg: 'black',
    frameCount: 32,
    includedCount: 31,
  });
  expect(slime).toMatchObject({ name: 'slime', sourceWidth: 64, sourceHeight: 16, frameCount: 1 });

  const opened = await library.open(knight.id);
  expect(opened.project.cover).toEqual({ left: 1, top: 1, right: 31, bottom: 31 });
  expect(opened.layout.grid).toMatchObject({
    mode: 'size',
    rows: 4,
    cols: 8,
    marginL: 1,
    spacingY: 2,
  });
  expect([3, 9, 31].map((index) => listFrames(opened.layout)[index])).toEqual([
    { index: 3, left: 97, top: 1, right: 127, bottom: 31, included: false, edited: false },
    { index: 9, left: 33, top: 33, right: 256, bottom: 63, included: true, edited: true },
    { index: 31, left: 225, top: 97, right: 255, bottom: 127, included: true, edited: false },
  ]);
  expect(await repository.loadSettings()).toMatchObject({
    theme: 'dark',
    language: 'ru',
    lastSort: 'name:asc',
    lastFilter: { favorites: true, exclusions: false },
  });
  return opened;
}

test('a version 1 backup restores whole', async () => {
  const phone = await createPhone();
  await phone.restore(fixture('backup-v1.json'), 'replace');
  expect(await expectVersion1Data(phone)).toMatchObject(UNCHOSEN);
});

test('a version 1 database opens whole, and its history still undoes and redoes', async () => {
  const phone = await createPhone({ databaseFile: fixture('database-v1.db') });
  const { project, layout, history } = await expectVersion1Data(phone);
  expect({ project, layout }).toMatchObject(UNCHOSEN);
  expect(project.thumbnailUri).toBe(`${project.sourceHash}-1-1-31-31.png`);
  expect(project.sourceUri).toBe(`${project.sourceHash}.png`);
  expect(history.entries.map(({ kind }) => kind)).toEqual(['grid', 'include', 'bounds', 'include']);

  const after = (...moves) => travelled({ layout, history }, ...moves);
  const framesAfter = (...moves) => listFrames(after(...moves));
  const undoAll = [undoEdit, undoEdit, undoEdit];
  expect(framesAfter(redoEdit)[31].included).toBe(false);
  expect(framesAfter(undoEdit)[9]).toMatchObject({ right: 63, edited: false });
  expect(framesAfter(...undoAll)).toMatchObject([{ right: 256, bottom: 128 }]);
  expect(after(...undoAll, redoEdit, redoEdit, redoEdit)).toEqual(layout);
});

test('a version 2 backup restores whole', async () => {
  const phone = await createPhone();
  await phone.restore(fixture('backup-v2.json'), 'replace');
  expect(await expectVersion1Data(phone)).toMatchObject(CHOSEN);
});

test('a version 2 database opens whole, and its animations undo and redo', async () => {
  const phone = await createPhone({ databaseFile: fixture('database-v2.db') });
  const opened = await expectVersion1Data(phone);
  expect(opened).toMatchObject(CHOSEN);
  const lastFolder = { uri: 'content://sprites', name: 'Sprites' };
  expect(opened.project.exportFolder).toMatchObject({ ...lastFolder, subfolder: { name: 'sir' } });
  expect(await phone.repository.loadSettings()).toMatchObject({
    lastFolder,
    useSubfolders: true,
    hasExported: true,
  });

  const [undoAll, redoAll] = [undoEdit, redoEdit].map((move) => Array(6).fill(move));
  expect(travelled(opened, redoEdit).animations).toMatchObject([{ name: 'удар' }]);
  expect(travelled(opened, undoEdit, undoEdit).animations).toMatchObject([
    { mode: 'loop' },
    { fps: 24 },
  ]);
  expect(travelled(opened, ...undoAll)).toMatchObject({ grid: { cols: 1 }, animations: [] });
  expect(travelled(opened, ...undoAll, ...redoAll)).toEqual(opened.layout);
});

test.each([1, 2])(
  'a version %i backup adds nothing to the database that it was made from',
  async (version) => {
    const phone = await createPhone({ databaseFile: fixture(`database-v${version}.db`) });
    expect(await phone.restore(fixture(`backup-v${version}.json`), 'merge')).toEqual([]);
  },
);
