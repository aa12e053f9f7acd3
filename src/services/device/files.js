import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { MEGABYTE } from '../../constants/limits.js';
import { createPacer } from '../../utils/pacer.js';
import { createFileService } from './fileService.js';
import { pickDirectory, reopenDirectory } from './pickedDirectory.js';

const PIECE_BYTES = 16 * MEGABYTE;

async function removeFile(file) {
  if (file.exists) await file.delete();
}

function sizeOfFile(file) {
  const { size } = file;
  if (typeof size !== 'number') throw new Error(`Cannot read ${file.uri}`);
  return size;
}

/** Android's bytes() holds a file twice on the small Java heap, so a large one comes in pieces. */
async function readFile(file) {
  const size = sizeOfFile(file);
  if (size <= PIECE_BYTES) return file.bytes();

  const bytes = new Uint8Array(size);
  const pace = createPacer();
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < size;) {
      const piece = await handle.readBytes(Math.min(PIECE_BYTES, size - offset));
      if (piece.length === 0) throw new Error(`${file.uri} ended early`);
      bytes.set(piece, offset);
      offset += piece.length;
      await pace();
    }
  } finally {
    handle.close();
  }
  return bytes;
}

function storeIn(home) {
  const fileAt = (name) => new File(home, name);
  const makeHome = () => home.create({ idempotent: true, intermediates: true });

  return {
    read: async (name) => readFile(fileAt(name)),
    remove: async (name) => removeFile(fileAt(name)),
    rename: async (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),
    list: async () => (home.exists ? (await home.list()).map(({ name }) => name) : []),
    uriOf: async (name) => fileAt(name).uri,

    async moveIn(uri, name) {
      await makeHome();
      await new File(uri).move(fileAt(name), { overwrite: true });
    },

    async write(name, bytes) {
      await makeHome();
      const file = fileAt(name);
      await file.write(bytes);
      // On a full disk Android stops short without an error.
      if (file.size !== bytes.length) throw new Error(`${name} was cut short`);
    },
  };
}

/** The file service on expo-file-system. */
export const createDeviceFiles = () =>
  createFileService({
    temporary: {
      sizeOf: async (uri) => sizeOfFile(new File(uri)),
      read: async (uri) => readFile(new File(uri)),
      remove: async (uri) => removeFile(new File(uri)),
    },
    // Images and staged frames are swept, so nothing else may share their folders.
    images: storeIn(new Directory(Paths.document, 'sheets')),
    logs: storeIn(new Directory(Paths.document, 'logs')),
    staging: storeIn(new Directory(Paths.cache, 'staging')),
    pickDirectory,
    reopenDirectory,
  });
