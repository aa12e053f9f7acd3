import { openRepository } from './src/services/database/index.js';
import { deviceCrypto } from './src/services/device/crypto.js';
import { picker } from './src/services/device/picker.js';
import { createImaging } from './src/services/imaging/index.js';

/** What the app needs from the device. Each entry point hands in its own `files`. */
export function createPlatform({ files }) {
  return { openRepository, files, picker, crypto: deviceCrypto, imaging: createImaging({ files }) };
}
