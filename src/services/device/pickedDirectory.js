import { Directory } from 'expo-file-system';

const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// The Android providers whose document ids end in a real path, and what precedes that path.
const PATH_PREFIXES = new Map([
  ['com.android.externalstorage.documents', /^[^:]+:/],
  ['com.android.providers.downloads.documents', /^raw:/],
]);

/** The real name of the file or folder at a URI, or null where the URI does not tell it. */
export function nameFromUri(uri) {
  const [scheme, , authority, ...segments] = uri.replace(/\/$/, '').split('/');
  const tail = decodeURIComponent(segments.pop());
  if (scheme === 'file:') return tail;

  const prefix = PATH_PREFIXES.get(authority);
  if (!prefix?.test(tail)) return null;
  return tail.replace(prefix, '').split('/').pop() || null;
}

// `item` always comes from list or createFile: on Android a joined path addresses no child.
function entryOf(directory, item) {
  const { uri } = item;
  return {
    uri,
    name: nameFromUri(uri),
    isFolder: item instanceof Directory,
    size: async () => item.size,
    read: async () => item.bytes(),

    async remove() {
      // `exists` is false for a folder in the file's place, which delete would empty. It is also
      // false once access has ended, when the file is still there.
      if (item.exists) await item.delete();
      else if (!directory.exists) throw new Error(`Cannot reach ${uri}`);
    },
  };
}

const directoryOf = (directory) => ({
  uri: directory.uri,
  name: nameFromUri(directory.uri),
  createDirectory: async (name) => directoryOf(await directory.createDirectory(name)),

  async list() {
    const items = await directory.list();
    // Android answers a failed query with an empty list.
    if (items.length === 0 && !directory.exists) throw new Error(`Cannot reach ${directory.uri}`);
    return items.map((item) => entryOf(directory, item));
  },

  async createFile(name, mimeType) {
    // On iOS, createFile removes a folder of that name with all that it holds.
    if (directory.uri.startsWith('file:') && new Directory(directory, name).exists) {
      throw new Error(`${name} is a folder`);
    }
    const file = await directory.createFile(name, mimeType);
    return { ...entryOf(directory, file), fill: async (bytes) => file.write(bytes) };
  },
});

/** The directory that the user picks, in the form that `openFolder` takes, or null on cancel. */
export async function pickDirectory(startUri) {
  try {
    return directoryOf(await Directory.pickDirectoryAsync(startUri));
  } catch (error) {
    if (CANCEL_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** Android keeps the access to a picked folder. On iOS it ends with the app's process. */
export async function reopenDirectory(uri) {
  const directory = new Directory(uri);
  return directory.exists ? directoryOf(directory) : null;
}
