import { foldedName } from '../../slicing/fileNames.js';

/**
 * A folder that the user picked. A name is null where the provider hides it.
 *
 *   name
 *   writesAtOnce                  how many writes are worth overlapping: 1 where they block
 *   list()                        -> [{ name, isFolder, size(), read(), remove() }]
 *   write(name, mimeType, bytes)  -> the new entry. Never overwrites, nor leaves a partial file.
 *   createFolder(name)            -> a new, empty folder
 *
 * `directory` is the platform's side: `{ name, list(), createFile(name, mimeType),
 * createDirectory(name) }`. Its createFile gives a new entry that also has `fill(bytes)`.
 */
export function openFolder(directory) {
  return {
    name: directory.name,
    writesAtOnce: directory.writesAtOnce ?? 1,

    async list() {
      const entries = await directory.list();
      // Removing a folder is recursive, so a listed one has no methods at all.
      return entries.map((entry) =>
        entry.isFolder ? { name: entry.name, isFolder: true } : entry,
      );
    },

    async write(name, mimeType, bytes) {
      const { fill, ...entry } = await directory.createFile(name, mimeType);
      try {
        if (entry.name !== null && foldedName(entry.name) !== foldedName(name)) {
          throw new Error(`Asked for ${name} but got ${entry.name}`);
        }
        await fill(bytes);
        return entry;
      } catch (error) {
        await entry.remove().catch(() => {});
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
