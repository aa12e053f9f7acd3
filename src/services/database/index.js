import { openDatabaseAsync } from 'expo-sqlite';
import { createRepository } from './repository.js';

/** Opens the app's database. A failed attempt keeps nothing open, so it can be tried again. */
export async function openRepository() {
  return createRepository(await openDatabaseAsync('kerf.db'));
}
