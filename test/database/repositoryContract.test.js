import { DEFAULT_SETTINGS } from '../../src/constants/choices.js';
import { createRepository } from '../../src/services/database/repository.js';
import { plainLayout } from '../../src/slicing/layout.js';
import { createMemoryRepository } from '../fakes/memoryRepository.js';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase.js';
import { animationOf, entryOf, gridOf, recordFor } from './records.js';

const NO_HISTORY = { entries: [], position: 0 };
const BOUNDS = { left: 1, top: 2, right: 30, bottom: 40 };

describe.each([
  ['SQLite', async () => createRepository(await openSqlJsDatabase())],
  ['memory', createMemoryRepository],
])('the repository on %s', (_, open) => {
  let repository;
  const first = recordFor(
    'a',
    {
      animations: [animationOf('walk', [0, 3], [8, 8])],
      exportStem: '7',
      exportFolder: { uri: 'content://a', path: ['ё'] },
      backgroundTolerance: 0,
    },
    {
      excluded: [
        [3, 4],
        [9, 9],
      ],
      edited: { 9: BOUNDS },
    },
  );
  const second = recordFor('b', { favorite: true, removeBackground: true, sourceUri: null });
  const counts = async () =>
    (await repository.listProjects()).map((row) => `${row.includedCount}/${row.frameCount}`);
  const projectOf = async (id) => (await repository.loadProject(id)).project;
  const historyOf = async (id) => (await repository.loadProject(id)).history;

  /** Saves as the editor does, knowing what is stored. */
  async function save(id, change) {
    const stored = await repository.loadProject(id);
    const edits = { ...stored, ...change(stored) };
    await repository.saveEdits(id, edits, stored);
    return edits;
  }

  beforeEach(async () => {
    repository = await open();
    await repository.addProjects([first, second]);
  });

  test('gives back what was added', async () => {
    expect(await repository.loadRecords()).toEqual([first, second]);
    expect(await repository.loadRecords('b')).toEqual([second]);
    expect(await repository.loadProject('a')).toEqual({ ...first, history: NO_HISTORY });
    expect(await repository.listProjects()).toEqual([
      { ...first.project, frameCount: 32, includedCount: 29 },
      { ...second.project, frameCount: 32, includedCount: 32 },
    ]);
  });

  test('lists each file in use once', async () => {
    await repository.addProjects([recordFor('c', { sourceUri: 'image-a.png' })]);
    const names = ['cover-a.png', 'cover-b.png', 'cover-c.png', 'image-a.png'];
    expect((await repository.listFileNames()).sort()).toEqual(names);
  });

  test.each(["'); DROP TABLE frames; --", '{"a":1}', '007', 'null', 'Рыцарь 🐉 "\\ %_?'])(
    'keeps the name %s as text',
    async (name) => {
      await repository.addProjects([recordFor('c', { name })]);
      await repository.patchProjects([{ id: 'a', name }]);
      const names = (await repository.listProjects()).map((project) => project.name);
      expect(names).toEqual([name, 'Sheet b', name]);
    },
  );

  test('patches only the fields given, and ignores unknown ones', async () => {
    await repository.addProjects([{ ...second, project: { ...recordFor('c').project, mood: 1 } }]);
    await repository.patchProjects([
      { id: 'a', fps: 60, name: undefined, mood: 1 },
      { id: 'b', favorite: false, exportFolder: 'null' },
      { id: 'gone', fps: 1 },
    ]);
    expect(await projectOf('a')).toEqual({ ...first.project, fps: 60 });
    expect(await projectOf('b')).toEqual({
      ...second.project,
      favorite: false,
      exportFolder: 'null',
    });
    expect(await projectOf('c')).toEqual(recordFor('c').project);
  });

  test('sets a field to null where it may be, and otherwise changes nothing', async () => {
    const cleared = { exportStem: null, exportFolder: null, backgroundTolerance: null };
    await repository.patchProjects([{ id: 'a', ...cleared }]);
    const patches = [
      { id: 'a', fps: 1 },
      { id: 'b', name: null },
    ];
    await expect(repository.patchProjects(patches)).rejects.toThrow('NOT NULL');
    await expect(repository.addProjects([recordFor('c', { cover: null })])).rejects.toThrow(
      'NOT NULL',
    );
    expect(await projectOf('a')).toEqual({ ...first.project, ...cleared });
  });

  test.each([
    [
      'other exceptions',
      ({ grid }) => ({ ...plainLayout(grid), excluded: [[4, 5]], edited: { 3: BOUNDS } }),
      '30/32',
    ],
    [
      'only an animation',
      (layout) => ({ ...layout, animations: [animationOf('run', [5, 6])] }),
      '29/32',
    ],
    [
      'a larger grid',
      () => ({ ...plainLayout(gridOf(64, 64)), excluded: [[1, 96]], edited: { 4095: BOUNDS } }),
      '4000/4096',
    ],
    ['a smaller grid', () => plainLayout(gridOf(1, 2)), '2/2'],
  ])('saves a layout with %s', async (_, change, count) => {
    const { layout } = await save('a', (stored) => ({
      fields: { updatedAt: 5 },
      layout: change(stored.layout),
    }));
    expect(await repository.loadRecords('a')).toEqual([
      { project: { ...first.project, updatedAt: 5 }, layout },
    ]);
    expect(await counts()).toEqual([count, '32/32']);
  });

  test('keeps, drops and overwrites history entries, with the undo position', async () => {
    const entries = [1, 2, 3, 4].map(entryOf);
    await save('a', () => ({ history: { entries, position: 4 } }));
    await save('b', () => ({ history: { entries, position: 3 } }));
    const rewritten = { seq: 3, kind: 'grid', before: { a: true }, after: 'text' };
    await save('a', ({ history }) => ({
      history: { entries: [history.entries[1], rewritten], position: 1 },
    }));
    await save('a', () => ({ fields: { fps: 1 } }));

    expect(await historyOf('a')).toEqual({ entries: [entryOf(2), rewritten], position: 1 });
    expect(await historyOf('b')).toEqual({ entries, position: 3 });
  });

  test('caps history at the latest 100 entries', async () => {
    const entries = Array.from({ length: 105 }, (_, n) => entryOf(n + 1));
    await save('a', () => ({ history: { entries, position: 103 } }));
    expect(await historyOf('a')).toEqual({ entries: entries.slice(5), position: 98 });
  });

  test('a late save does not bring a deleted project back', async () => {
    const edits = await save('a', () => ({ history: { entries: [entryOf(1)], position: 1 } }));
    await repository.deleteProject('a');
    await repository.saveEdits('a', edits);
    expect(await repository.loadProject('a')).toBeNull();

    await repository.addProjects([recordFor('a', {}, { grid: gridOf(1, 1) })]);
    expect(await counts()).toEqual(['32/32', '1/1']);
    expect(await historyOf('a')).toEqual(NO_HISTORY);
  });

  test('adds nothing if one id is taken', async () => {
    await expect(repository.addProjects([recordFor('c'), first])).rejects.toThrow();
    expect(await repository.loadRecords()).toEqual([first, second]);
  });

  test('replaces projects, history and settings together or not at all', async () => {
    await save('a', () => ({ history: { entries: [entryOf(1)], position: 1 } }));
    await expect(repository.replaceAll([first, first], { theme: 'dark' })).rejects.toThrow();
    expect(await repository.loadRecords()).toEqual([first, second]);
    expect(await repository.loadSettings()).toEqual(DEFAULT_SETTINGS);

    await repository.replaceAll([recordFor('a')], { theme: 'dark' });
    expect(await repository.loadRecords()).toEqual([recordFor('a')]);
    expect(await historyOf('a')).toEqual(NO_HISTORY);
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
    const saves = [7, 15, 31].map((last) =>
      repository.saveEdits('b', {
        layout: { ...second.layout, excluded: [[0, last]] },
        history: NO_HISTORY,
      }),
    );
    expect(await counts()).toEqual(['29/32', '0/32']);
    await Promise.all(saves);
  });
});
