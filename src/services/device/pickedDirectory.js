import { Directory } from 'expo-file-system';
import { removeFile } from './localFile.js';
import { nameFromUri } from './nameFromUri.js';

const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// `item` always comes from list or createFile: on Android a joined path addresses no child.
const entryOf = (item) => ({
  name: nameFromUri(item.uri),
  isFolder: item instanceof Directory,
  size: async () => item.size,
  read: async () => item.bytes(),
  remove: () => removeFile(item),
});

const directoryOf = (directory) => ({
  name: nameFromUri(directory.uri),
  list: async () => (await directory.list()).map(entryOf),
  createDirectory: async (name) => directoryOf(await directory.createDirectory(name)),

  async createFile(name, mimeType) {
    // On iOS, createFile removes a folder of that name with all that it holds.
    if (directory.uri.startsWith('file:') && new Directory(directory, name).exists) {
      throw new Error(`${name} is a folder`);
    }
    const file = await directory.createFile(name, mimeType);
    return { ...entryOf(file), fill: async (bytes) => file.write(bytes) };
  },
});

/** The directory that the user picks, in the form that `openFolder` takes, or null on cancel. */
export async function pickDirectory() {
  try {
    return directoryOf(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (CANCEL_CODES.includes(error.code)) return null;
    throw error;
  }
}
