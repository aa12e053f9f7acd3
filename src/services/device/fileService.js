import { createTaskQueue } from '../../utils/taskQueue.js';
import { openFolder } from './folder.js';
import { showOnePicker } from './onePicker.js';

/** Private names are the app's own. Anything else could leave the folder or break a URI. */
function plain(name) {
  if (typeof name === 'string' && /^\w[\w.-]*$/.test(name)) return name;
  throw new RangeError(`Not a private file name: ${name}`);
}

/**
 * The app's files, built on a platform's bare operations. Every method is async.
 *
 * Temporary files (picker copies, the manipulator's output), by URI:
 *   sizeOf(uri), readUri(uri), discard(uri) which never throws
 * Private files, by name. One is either whole or absent:
 *   adopt(uri, name)   moves a temporary file in, or discards it if the name exists
 *   write(name, bytes), read(name), remove(name), list()
 *   uriOf(name)        a URI that an Image or the manipulator can open
 * The user's folders:
 *   pickFolder()       a folder (see folder.js), or null on cancel
 */
export function createFileService({ temporary, store, pickDirectory }) {
  const inTurn = createTaskQueue();
  const discard = (uri) => temporary.remove(uri).catch(() => {});

  // A file gets its name only once it is whole. A draft that a crash leaves is swept as unused.
  async function throughDraft(name, fill) {
    const draft = `${plain(name)}.part`;
    try {
      await fill(draft);
      await store.rename(draft, name);
    } catch (error) {
      await store.remove(draft).catch(() => {});
      throw error;
    }
  }

  return {
    sizeOf: temporary.sizeOf,
    readUri: temporary.read,
    discard,

    adopt: (uri, name) =>
      inTurn(async () => {
        if (await store.has(plain(name))) await discard(uri);
        else await throughDraft(name, (draft) => store.moveIn(uri, draft));
      }),
    write: (name, bytes) => inTurn(() => throughDraft(name, (draft) => store.write(draft, bytes))),
    remove: (name) => inTurn(() => store.remove(plain(name))),
    list: () => inTurn(() => store.list()),
    read: async (name) => store.read(plain(name)),
    uriOf: async (name) => store.uriOf(plain(name)),

    async pickFolder() {
      const directory = await showOnePicker(pickDirectory);
      return directory && openFolder(directory);
    },
  };
}
