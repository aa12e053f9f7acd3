import { Directory, File, Paths } from 'expo-file-system';
import { createFileService } from './fileService.js';
import { readFile, removeFile, sizeOfFile } from './localFile.js';
import { pickDirectory } from './pickedDirectory.js';

// A folder of its own, since unused files are swept and the database lives next door.
const PRIVATE_FOLDER = 'sheets';

/** The file service on expo-file-system. */
export function createDeviceFiles() {
  const home = new Directory(Paths.document, PRIVATE_FOLDER);
  const fileAt = (name) => new File(home, name);
  const makeHome = () => home.create({ idempotent: true, intermediates: true });

  const temporary = {
    sizeOf: async (uri) => sizeOfFile(new File(uri)),
    read: async (uri) => readFile(new File(uri)),
    remove: async (uri) => removeFile(new File(uri)),
  };

  const store = {
    has: async (name) => fileAt(name).exists,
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

  return createFileService({ temporary, store, pickDirectory });
}
