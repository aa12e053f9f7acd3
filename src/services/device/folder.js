import { foldedName } from '../../slicing/fileNames.js';
import { recordError } from '../../utils/recordError.js';

/**
 * A folder that the user picked. A name is null where the provider hides it.
 *
 *   uri, name
 *   writesAtOnce                  how many writes are worth overlapping: 1 where they block
 *   list()                        -> [{ name, isFolder }], a file with size(), read() and remove(),
 *                                 a folder with its uri
 *   write(name, mimeType, bytes)  -> the new entry. Never overwrites, and removes a partial file.
 *   brokenFiles                   the names of partial files that could not be removed
 *   createFolder(name)            -> a new, empty folder
 *
 * `directory` is the platform's side: `{ uri, name, list(), createFile(name, mimeType),
 * createDirectory(name) }`. Its createFile gives a new entry that also has `fill(bytes)`.
 */
export function openFolder(directory) {
  const brokenFiles = [];

  return {
    uri: directory.uri,
    name: directory.name,
    writesAtOnce: directory.writesAtOnce ?? 1,
    brokenFiles,

    async list() {
      const entries = await directory.list();
      // Removing a folder is recursive, so a listed one has no methods at all.
      return entries.map((entry) =>
        entry.isFolder ? { name: entry.name, isFolder: true, uri: entry.uri } : entry,
      );
    },

    async write(name, mimeType, bytes) {
      const { fill, ...entry } = await directory.createFile(name, mimeType);
      const given = entry.name ?? name;
      try {
        if (given !== name && foldedName(given) !== foldedName(name)) {
          throw new Error(`Asked for ${name} but got ${given}`);
        }
        await fill(bytes);
        return entry;
      } catch (error) {
        await entry.remove().catch((refusal) => {
          brokenFiles.push(given);
          recordError(refusal, 'removing a partial file');
        });
        throw error;
      }
    },

    async createFolder(name) {
      const created = await directory.createDirectory(name);
      // A provider is free to answer with a folder that was already there.
      if ((await created.list()).length > 0) throw new Error(`${name} already exists`);
      return openFolder({ ...created, name: created.name ?? name });
    },
  };
}
