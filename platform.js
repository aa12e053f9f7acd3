import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import fox from './assets/fox.png';
import { createRepository } from './src/services/database/repository.js';
import { deviceCrypto } from './src/services/device/crypto.js';
import { picker } from './src/services/device/picker.js';
import { createImaging } from './src/services/imaging/index.js';

/** A failed attempt keeps nothing open, so it can be tried again. */
const openRepository = async () => createRepository(await openDatabaseAsync('kerf.db'));

/** The sample sheet that ships with the app, as `{ name, uri }`. The file is only to be read. */
async function locateSample() {
  // In an Android release, the module's own asset passes for downloaded, with a resource's name for
  // its URI. A fresh one copies the resource into a file.
  const { localUri } = await new Asset(Asset.fromModule(fox)).downloadAsync();
  return { name: 'fox.png', uri: localUri };
}

/** What the app needs from the device. Each entry point hands in its own `files`. */
export function createPlatform({ files }) {
  return {
    openRepository,
    locateSample,
    files,
    picker,
    crypto: deviceCrypto,
    imaging: createImaging({ files }),
  };
}
