import { MEGABYTE } from '../../constants/limits.js';
import { recordError } from '../../utils/recordError.js';
import { Refusal } from '../../utils/Refusal.js';
import { createTaskQueue } from '../../utils/taskQueue.js';
import { MIGRATIONS } from './migrations.js';

// A restore that outgrows the cache writes its pages, and waits for the disk, many times over.
const CACHE_KILOBYTES = 16 * 1024;

// The connection is never closed, so without a limit the log would keep the size of a large restore.
const PRAGMAS = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -${CACHE_KILOBYTES};
  PRAGMA journal_size_limit = ${4 * MEGABYTE}`;

/** A file that was made without auto_vacuum has to be rebuilt once to take it up. */
async function takeUpAutoVacuum(db) {
  const { auto_vacuum: isOn } = await db.getFirstAsync('PRAGMA auto_vacuum');
  // Android gives SQLite no folder for temporary files.
  if (!isOn) await db.execAsync('PRAGMA temp_store = MEMORY; VACUUM');
}

/**
 * Migrates an expo-sqlite database and returns the two ways to use it: `read(task)`, and
 * `write(task)` for a transaction. Tasks take turns, because on one connection a second task
 * would run inside the first one's transaction.
 */
export async function connect(db, migrations = MIGRATIONS) {
  const enqueue = createTaskQueue();
  let owesRollback = false;

  async function rollBack() {
    // On a full disk SQLite has already rolled back by itself.
    if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
    owesRollback = false;
  }

  const read = (task) =>
    enqueue(async () => {
      if (owesRollback) await rollBack();
      return task();
    });

  // withTransactionAsync would report a failed rollback in place of the cause.
  const write = (task) =>
    read(async () => {
      try {
        await db.execAsync('BEGIN IMMEDIATE');
        await task();
        await db.execAsync('COMMIT');
      } catch (error) {
        owesRollback = true;
        await rollBack().catch((failure) => recordError(failure, 'rolling a write back'));
        throw error;
      }
    });

  try {
    const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
    if (version > migrations.length) throw new Refusal('databaseNewer');

    await db.execAsync(PRAGMAS);
    if (version < migrations.length) {
      await write(async () => {
        for (const migration of migrations.slice(version)) await db.execAsync(migration);
        await db.execAsync(`PRAGMA user_version = ${migrations.length}`);
      });
    }
  } catch (error) {
    await db.closeAsync().catch((failure) => recordError(failure, 'closing the database'));
    throw error;
  }
  await takeUpAutoVacuum(db).catch((error) => recordError(error, 'compacting the database'));
  return { read, write };
}
