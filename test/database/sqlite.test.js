import { connect } from '../../src/services/database/connection.js';
import { MIGRATIONS } from '../../src/services/database/migrations.js';
import { createRepository } from '../../src/services/database/repository.js';
import * as sql from '../../src/services/database/statements.js';
import { resolveGrid } from '../../src/slicing/grid.js';
import { listFrames, plainLayout } from '../../src/slicing/layout.js';
import { PROJECT_FIELDS } from '../../src/slicing/project.js';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase.js';
import { bySize } from '../support/grids.js';
import { SHEET, entryOf, gridOf, recordFor } from './records.js';

const TABLES = ['projects', 'grids', 'frames', 'history'];
const edits = {
  fields: { fps: 30 },
  layout: {
    ...plainLayout(gridOf(1, 1)),
    excluded: [[0, 0]],
    edited: { 0: { left: 0, top: 0, right: 9, bottom: 9 } },
  },
  history: { entries: [entryOf(1)], position: 1 },
};

let db;
beforeEach(async () => {
  db = await openSqlJsDatabase();
});

const dump = () => TABLES.map((table) => db.rows(`SELECT * FROM ${table}`));

function failWhen(shouldFail) {
  db.intercept = (statement) => {
    if (shouldFail(statement)) throw new Error('disk is full');
  };
}

async function openWithProject() {
  const repository = await createRepository(db);
  await repository.addProjects([recordFor('a')]);
  return repository;
}

describe('opening', () => {
  test('runs only the migrations that the file lacks', async () => {
    await openWithProject();
    await connect(db, [...MIGRATIONS, "UPDATE projects SET name = name || '!'"]);
    await connect(db, [...MIGRATIONS, 'not run again']);
    expect(db.rows('SELECT name FROM projects')).toEqual([{ name: 'Sheet a!' }]);
  });

  test('a failed migration leaves no trace, closes the connection and can be retried', async () => {
    await expect(connect(db, [...MIGRATIONS, 'not SQL'])).rejects.toThrow('syntax error');
    expect(db.closed).toBe(true);
    expect(db.rows('SELECT name FROM sqlite_master')).toEqual([]);

    const repository = await createRepository(await openSqlJsDatabase(db.exportFile()));
    expect(await repository.listProjects()).toEqual([]);
  });

  test('a database from a newer version is refused with not a byte changed', async () => {
    await db.execAsync(`CREATE TABLE future (x); PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const before = db.exportFile();
    await expect(createRepository(db)).rejects.toMatchObject({ code: 'databaseNewer' });
    expect(db.exportFile()).toEqual(before);
  });
});

describe('a failed write', () => {
  test('changes nothing, whichever statement fails, and works when retried', async () => {
    const repository = await openWithProject();
    const before = dump();
    for (let failing = 0; ; failing += 1) {
      let seen = 0;
      failWhen(() => seen++ === failing);
      const error = await repository.saveEdits('a', edits).catch((reason) => reason);
      if (seen <= failing) break;
      expect(error.message).toBe('disk is full');
      expect(dump()).toEqual(before);
    }
    failWhen(() => false);
    expect((await repository.loadProject('a')).layout).toEqual(edits.layout);
  });

  test('reports its own cause when SQLite has already rolled back', async () => {
    const repository = await openWithProject();
    failWhen((statement) => statement === 'COMMIT' && db.rows('ROLLBACK'));
    await expect(repository.deleteProject('a')).rejects.toThrow('disk is full');
    expect(await repository.listProjects()).toHaveLength(1);
  });

  test('is never read, even if its rollback failed too', async () => {
    const repository = await openWithProject();
    failWhen((statement) => ['COMMIT', 'ROLLBACK'].includes(statement));
    await expect(repository.deleteProject('a')).rejects.toThrow('disk is full');
    await expect(repository.listFileNames()).rejects.toThrow('disk is full');
    failWhen(() => false);
    expect(await repository.listFileNames()).toContain('image-a.png');
  });
});

test('deleting a project leaves no row of it in any table', async () => {
  const repository = await openWithProject();
  await repository.saveEdits('a', edits);
  expect(dump().map((rows) => rows[0].id)).toEqual(['a', 'grid-a', 'a:0', 1]);
  await repository.deleteProject('a');
  expect(dump().flat()).toEqual([]);
});

test('the migrations give each field a column, which takes null only if the field does', async () => {
  await createRepository(db);
  const columns = db
    .rows('PRAGMA table_info(projects)')
    .map(({ name, notnull, pk }) => [name, !notnull && !pk]);
  const fields = Object.entries(PROJECT_FIELDS).map(([name, { schema }]) => [
    name,
    schema.safeParse(null).success,
  ]);
  expect(Object.fromEntries(columns)).toMatchObject(Object.fromEntries(fields));
});

test('each frame has a row, laid out by its own project’s margins and spacing', async () => {
  const records = Array.from({ length: 60 }, (_, n) => {
    const grid = resolveGrid(
      SHEET,
      bySize(20 + n, 30, { margins: [n, 2, 3, 4], spacing: [n % 5, 1] }),
    );
    return recordFor(`p${n}`, {}, { ...edits.layout, grid });
  });
  await (await createRepository(db)).addProjects(records);
  for (const { project, layout } of records) {
    const rows = listFrames(layout).map((frame) => ({
      ...frame,
      included: +frame.included,
      edited: +frame.edited,
    }));
    expect(db.rows('SELECT * FROM frames WHERE projectId = ?', [project.id])).toMatchObject(rows);
  }
});

test.each([
  ['a new file', () => {}],
  ['a version 1 file', () => db.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`)],
])('%s gives back the space of what is deleted or replaced', async (_, prepare) => {
  await prepare();
  const repository = await openWithProject();
  const pages = () => db.rows('PRAGMA page_count')[0].page_count;
  const small = pages();
  const large = (id) => recordFor(id, {}, { grid: gridOf(64, 64) });

  await repository.addProjects([large('b')]);
  expect(pages()).toBeGreaterThan(2 * small);
  await repository.deleteProject('b');
  expect(pages()).toBe(small);

  await repository.addProjects(['b', 'c', 'd'].map(large));
  await repository.replaceAll([recordFor('a')], {});
  expect(pages()).toBe(small);
});

describe('query plans', () => {
  const stepsOnFrames = (statement) =>
    db
      .rows(`EXPLAIN QUERY PLAN ${statement}`)
      .map(({ detail }) => detail)
      .filter((step) => /^(SCAN|SEARCH) frames/.test(step));

  beforeEach(() => createRepository(db));

  test('the list reads no frames', () => {
    expect(stepsOnFrames(sql.LIST_PROJECTS)).toEqual([]);
  });

  test('a restore finds each edited or excluded frame by its whole key', () => {
    const byKey = ['SEARCH frames USING PRIMARY KEY (projectId=? AND index=?)'];
    expect([sql.EDIT_FRAMES, sql.EXCLUDE_FRAMES].map(stepsOnFrames)).toEqual([byKey, byKey]);
  });
});
