import { openDatabaseAsync } from 'expo-sqlite';
import { createRepository } from './src/services/database/repository.js';
import { deviceCrypto } from './src/services/device/crypto.js';
import { picker } from './src/services/device/picker.js';
import { createImaging } from './src/services/imaging/index.js';

/** A failed attempt keeps nothing open, so it can be tried again. */
const openRepository = async () => createRepository(await openDatabaseAsync('kerf.db'));

/** What the app needs from the device. Each entry point hands in its own `files`. */
export function createPlatform({ files }) {
  return { openRepository, files, picker, crypto: deviceCrypto, imaging: createImaging({ files }) };
}
