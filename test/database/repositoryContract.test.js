import { DEFAULT_SETTINGS } from '../../src/constants/choices.js';
import { createRepository } from '../../src/services/database/repository.js';
import { resolveGrid } from '../../src/slicing/grid.js';
import { listFrames } from '../../src/slicing/layout.js';
import { createMemoryRepository } from '../fakes/memoryRepository.js';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase.js';
import { bySize } from '../support/grids.js';
import { SHEET, entryOf, gridOf, snapshotOf } from './snapshots.js';

const cellsOf = (grid) => listFrames({ grid, excluded: [], edited: {} });

describe.each([
  ['SQLite', async () => createRepository(await openSqlJsDatabase())],
  ['memory', createMemoryRepository],
])('the repository on %s', (_, open) => {
  let repository;
  const first = snapshotOf('a', { excluded: [3, 9], edited: [[9, 1, 2, 30, 40]] });
  const second = snapshotOf('b', { project: { favorite: true, sourceUri: null } });
  const counts = async () =>
    (await repository.listProjects()).map((row) => `${row.includedCount}/${row.frameCount}`);
  const historyOf = async (id) => (await repository.loadProject(id)).history;

  beforeEach(async () => {
    repository = await open();
    await repository.addProjects([first, second]);
  });

  test('gives back what was added', async () => {
    expect(await repository.readSnapshots()).toEqual([first, second]);
    expect(await repository.readSnapshots('b')).toEqual([second]);
    expect(await repository.findProject('b')).toEqual(second.project);
    expect(await repository.listProjects()).toEqual([
      { ...first.project, frameCount: 32, includedCount: 30 },
      { ...second.project, frameCount: 32, includedCount: 32 },
    ]);
  });

  test('loads every frame, with the exceptions in their places', async () => {
    const frames = cellsOf(first.grid);
    frames[3].included = false;
    frames[9] = { index: 9, left: 1, top: 2, right: 30, bottom: 40, included: false, edited: true };
    expect(await repository.loadProject('a')).toEqual({
      project: first.project,
      grid: first.grid,
      frames,
      history: { entries: [], position: 0 },
    });
  });

  test('lays out many projects at once, each by its own margins and spacing', async () => {
    const snapshots = Array.from({ length: 60 }, (_, n) => {
      const spec = bySize(20 + n, 30, { margins: [n, 2, 3, 4], spacing: [n % 5, 1] });
      return snapshotOf(`p${n}`, { grid: resolveGrid(SHEET, spec) });
    });
    await repository.addProjects(snapshots);
    for (const { project, grid } of snapshots) {
      expect((await repository.loadProject(project.id)).frames).toEqual(cellsOf(grid));
    }
  });

  test('lists each file in use once', async () => {
    await repository.addProjects([snapshotOf('c', { project: { sourceUri: 'image-a.png' } })]);
    const names = ['cover-a.png', 'cover-b.png', 'cover-c.png', 'image-a.png'];
    expect((await repository.listFileNames()).sort()).toEqual(names);
  });

  test.each(["'); DROP TABLE frames; --", '{"a":1}', '007', 'null', 'Рыцарь 🐉 "\\ %_?'])(
    'keeps the name %s as text',
    async (name) => {
      await repository.addProjects([snapshotOf('c', { project: { name } })]);
      await repository.patchProjects([{ id: 'a', name }]);
      const names = (await repository.listProjects()).map((project) => project.name);
      expect(names).toEqual([name, 'Sheet b', name]);
    },
  );

  test('patches only the fields given', async () => {
    await repository.patchProjects([
      { id: 'a', fps: 60 },
      { id: 'b', favorite: false },
    ]);
    expect(await repository.findProject('a')).toEqual({ ...first.project, fps: 60 });
    expect(await repository.findProject('b')).toEqual({ ...second.project, favorite: false });
  });

  test('saves a changed frame and leaves the others', async () => {
    const { frames } = await repository.loadProject('a');
    frames[3] = { ...frames[3], right: 256, included: true, edited: true };
    await repository.saveEdits('a', { project: { updatedAt: 5 }, frames: [frames[3]] });
    expect(await repository.loadProject('a')).toMatchObject({ project: { updatedAt: 5 }, frames });
    expect(await counts()).toEqual(['31/32', '32/32']);
  });

  test.each([
    [64, 64, '4096/4096'],
    [1, 2, '2/2'],
  ])('saves a new grid of %i×%i', async (rows, cols, count) => {
    const grid = gridOf(rows, cols);
    await repository.saveEdits('a', { grid, frames: cellsOf(grid) });
    const loaded = await repository.loadProject('a');
    expect([loaded.grid, loaded.frames]).toEqual([grid, cellsOf(grid)]);
    expect(await counts()).toEqual([count, '32/32']);
  });

  test('keeps, drops and overwrites history entries, with the undo position', async () => {
    const added = [1, 2, 3, 4].map(entryOf);
    await repository.saveEdits('a', { history: { kept: [], added, position: 4 } });
    await repository.saveEdits('b', { history: { kept: [], added, position: 3 } });
    const rewritten = { seq: 3, kind: 'grid', before: { a: true }, after: 'text' };
    await repository.saveEdits('a', { history: { kept: [2, 3], added: [rewritten], position: 1 } });
    await repository.saveEdits('a', { project: { fps: 1 } });

    expect(await historyOf('a')).toEqual({ entries: [entryOf(2), rewritten], position: 1 });
    expect(await historyOf('b')).toEqual({ entries: added, position: 3 });
  });

  test('caps history at the latest 100 entries', async () => {
    const added = Array.from({ length: 105 }, (_, n) => entryOf(n + 1));
    await repository.saveEdits('a', { history: { kept: [], added, position: 103 } });
    expect(await historyOf('a')).toEqual({ entries: added.slice(5), position: 98 });
  });

  test('a late save does not bring a deleted project back', async () => {
    const history = { kept: [], added: [entryOf(1)], position: 1 };
    const edits = { project: { fps: 3 }, grid: first.grid, frames: cellsOf(first.grid), history };
    await repository.saveEdits('a', edits);
    await repository.deleteProject('a');
    await repository.saveEdits('a', edits);
    expect(await repository.loadProject('a')).toBeNull();
    expect(await repository.findProject('a')).toBeNull();

    await repository.addProjects([snapshotOf('a', { grid: gridOf(1, 1) })]);
    expect(await counts()).toEqual(['32/32', '1/1']);
    expect(await historyOf('a')).toEqual({ entries: [], position: 0 });
  });

  test('adds nothing if one id is taken', async () => {
    await expect(repository.addProjects([snapshotOf('c'), first])).rejects.toThrow();
    expect(await repository.readSnapshots()).toEqual([first, second]);
  });

  test('replaces projects, history and settings together or not at all', async () => {
    await repository.saveEdits('a', { history: { kept: [], added: [entryOf(1)], position: 1 } });
    await expect(repository.replaceAll([first, first], { theme: 'dark' })).rejects.toThrow();
    expect(await repository.readSnapshots()).toEqual([first, second]);
    expect(await repository.loadSettings()).toEqual(DEFAULT_SETTINGS);

    await repository.replaceAll([snapshotOf('a')], { theme: 'dark' });
    expect(await repository.readSnapshots()).toEqual([snapshotOf('a')]);
    expect(await historyOf('a')).toEqual({ entries: [], position: 0 });
    expect((await repository.loadSettings()).theme).toBe('dark');
  });

  test('saves settings over their defaults', async () => {
    const lastFilter = { favorites: true, exclusions: false };
    await repository.patchSettings({ language: 'en', lastFilter });
    await repository.patchSettings({ language: 'ru' });
    const expected = { ...DEFAULT_SETTINGS, language: 'ru', lastFilter };
    expect(await repository.loadSettings()).toEqual(expected);
  });

  test('runs overlapping calls whole and in order', async () => {
    const saves = cellsOf(second.grid).map((frame) =>
      repository.saveEdits('b', { frames: [{ ...frame, included: false }] }),
    );
    expect(await counts()).toEqual(['30/32', '0/32']);
    await Promise.all(saves);
  });
});
