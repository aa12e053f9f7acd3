import { createRepository } from '../../src/services/database/repository.js';
import { clearErrorLog, errorLogStore } from '../../src/utils/recordError.js';
import { openEditor, PROJECT } from '../editor/openEditor.js';
import { createMemoryRepository } from '../fakes/memoryRepository.js';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase.js';

jest.useFakeTimers();
const wait = jest.advanceTimersByTimeAsync;

test('writes 500 ms after the last change, and only what changed', async () => {
  const db = await openSqlJsDatabase();
  const { editor, disk } = await openEditor(await createRepository(db));
  await db.execAsync(`
    CREATE TABLE written (what);
    CREATE TRIGGER frame AFTER UPDATE ON frames BEGIN INSERT INTO written VALUES (new.id); END;
    CREATE TRIGGER entry BEFORE INSERT ON history BEGIN INSERT INTO written VALUES (new.kind); END`);
  const written = () => db.rows('DELETE FROM written RETURNING what').map(({ what }) => what);

  editor.setIncluded(3, false);
  await wait(400);
  editor.moveEdges(5, { top: 4 });
  await wait(499);
  expect(disk).toMatchObject({ writes: [], status: 'saving' });
  await wait(1);
  expect([written(), disk.status]).toEqual([['p:3', 'p:5', 'include', 'bounds'], 'saved']);

  editor.setFields({ fps: 24 });
  await wait(500);
  expect([written(), Object.keys(disk.writes[1].fields).sort()]).toEqual([
    [],
    ['fps', 'updatedAt'],
  ]);
});

test('saves any field, null too, and never takes back a change made elsewhere', async () => {
  const repository = createMemoryRepository();
  const { editor, disk, stored } = await openEditor(repository);
  const fields = { exportStem: 'walk', exportFolder: { uri: 'a' }, removeBackground: true };
  editor.setFields(fields);
  await wait(500);

  disk.failure = 'before';
  editor.setFields({ exportFolder: null });
  await wait(500);
  await repository.patchProjects([{ id: PROJECT.id, name: 'Paladin' }]);
  disk.failure = null;
  await wait(2000);
  expect((await stored()).project).toMatchObject({
    ...fields,
    exportFolder: null,
    name: 'Paladin',
  });
});

test('an edit made during a write is saved, and "saved" waits for it', async () => {
  const { editor, disk, stored } = await openEditor();
  disk.delay = new Promise((resolve) => setTimeout(resolve, 600));
  editor.setIncluded(3, false);
  await wait(550);
  editor.setIncluded(4, false);
  await wait(100);
  expect(disk.status).toBe('saving');

  await wait(400);
  expect(disk.status).toBe('saved');
  expect((await stored()).layout.excluded).toEqual([[3, 4]]);
});

test('a failed write is reported, and retried until it succeeds', async () => {
  clearErrorLog();
  const { editor, autosave, disk, stored } = await openEditor();
  disk.failure = 'before';
  editor.setIncluded(3, false);
  await expect(autosave.flush()).rejects.toThrow('disk full');
  await wait(4000);
  expect(disk.status).toBe('failed');
  expect(disk.writes).toHaveLength(3);
  expect(errorLogStore.getState().entries).toMatchObject([
    { where: 'saving a project', details: expect.stringContaining('disk full') },
  ]);

  disk.failure = null;
  await wait(2000);
  expect(disk.status).toBe('saved');
  expect((await stored()).layout.excluded).toEqual([[3, 3]]);
});

test.each([[[PROJECT.id]], [null]])('removing %p drops the saves that wait', async (ids) => {
  const { editor, autosave, disk } = await openEditor();
  disk.failure = 'before';
  editor.setIncluded(3, false);
  await wait(500);

  const removal = autosave.supersede(
    ids,
    () => new Promise((resolve) => setTimeout(resolve, 5000)),
  );
  await wait(10_000);
  await removal;
  expect(disk.writes).toHaveLength(1);
  expect(disk.status).toBe('saved');
});

test('a removal that fails keeps the saves that wait', async () => {
  const { editor, autosave, stored } = await openEditor();
  editor.setIncluded(3, false);
  await expect(autosave.supersede(null, () => Promise.reject(new Error('no')))).rejects.toThrow();
  await wait(500);
  expect((await stored()).layout.excluded).toEqual([[3, 3]]);
});
