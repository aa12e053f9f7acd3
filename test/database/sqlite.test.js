import { connect } from '../../src/services/database/connection.js';
import { MIGRATIONS } from '../../src/services/database/migrations.js';
import { createRepository } from '../../src/services/database/repository.js';
import * as sql from '../../src/services/database/statements.js';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase.js';
import { entryOf, gridOf, snapshotOf } from './snapshots.js';

const TABLES = ['projects', 'grids', 'frames', 'history'];
const frame = { index: 0, left: 0, top: 0, right: 9, bottom: 9, included: false, edited: true };
const edits = {
  project: { fps: 30 },
  grid: gridOf(1, 1),
  frames: [frame],
  history: { kept: [], added: [entryOf(1)], position: 1 },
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
  await repository.addProjects([snapshotOf('a')]);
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
    expect((await repository.loadProject('a')).frames).toEqual([frame]);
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
