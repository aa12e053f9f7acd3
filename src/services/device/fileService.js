import { recordError } from '../../utils/recordError.js';
import { createTaskQueue } from '../../utils/taskQueue.js';
import { openFolder } from './folder.js';

let pickerIsUp = false;

/** Shows a system picker. While one is up, a second call (a double tap) gives null at once. */
export async function showOnePicker(show) {
  if (pickerIsUp) return null;
  pickerIsUp = true;
  try {
    return await show();
  } finally {
    pickerIsUp = false;
  }
}

/** Private names are the app's own. Anything else could leave the folder or break a URI. */
function plain(name) {
  if (typeof name === 'string' && /^\w[\w.-]*$/.test(name)) return name;
  throw new RangeError(`Not a private file name: ${name}`);
}

const asFolder = (directory) => directory && openFolder(directory);

/**
 * The app's files, built on a platform's bare operations. Every method is async.
 *
 * Temporary files (picker copies, the manipulator's output), by URI:
 *   sizeOf(uri), readUri(uri), discard(uri) which never throws
 * Private images, by name. One is either whole or absent:
 *   adopt(uri, name)       moves a temporary file in, in place of any with that name
 *   write(name, bytes), read(name), remove(name), list()
 *   uriOf(name)            a URI that an Image or the manipulator can open
 * Private lists, as JSON. They are files and not tables, since the database may be what failed:
 *   logs.read(name) which is empty at first, .write(name, list)
 * An export's frames on their way to a folder, in the app's cache:
 *   staging.write(name, bytes), .read(name), .remove(name), .list()
 * The user's folders (see folder.js):
 *   pickFolder(startUri)   a folder, or null on cancel
 *   reopenFolder(uri)      a folder from before, or null if it is gone or access has ended
 */
export function createFileService(platform) {
  const { temporary, images, logs, staging, pickDirectory, reopenDirectory } = platform;
  const inTurn = createTaskQueue();

  // A file gets its name only once it is whole. A draft that a crash leaves is swept or written over.
  const throughDraft = (store, name, fill) =>
    inTurn(async () => {
      const draft = `${plain(name)}.part`;
      try {
        await fill(draft);
        await store.rename(draft, name);
      } catch (error) {
        // The caller reports the first error. Recording this one would write the log, and loop.
        await Promise.allSettled([store.remove(draft)]);
        throw error;
      }
    });

  const writeWhole = (store, name, bytes) =>
    throughDraft(store, name, (draft) => store.write(draft, bytes));

  async function readLog(name) {
    if (!(await logs.list()).includes(name)) return [];
    return JSON.parse(new TextDecoder().decode(await logs.read(name)));
  }

  return {
    sizeOf: temporary.sizeOf,
    readUri: temporary.read,
    discard: (uri) =>
      temporary.remove(uri).catch((error) => recordError(error, 'removing a temporary file')),

    adopt: (uri, name) => throughDraft(images, name, (draft) => images.moveIn(uri, draft)),
    write: (name, bytes) => writeWhole(images, name, bytes),
    remove: (name) => inTurn(() => images.remove(plain(name))),
    list: () => inTurn(() => images.list()),
    read: async (name) => images.read(plain(name)),
    uriOf: async (name) => images.uriOf(plain(name)),

    logs: {
      read: (name) => inTurn(() => readLog(name)),
      write: (name, list) => writeWhole(logs, name, new TextEncoder().encode(JSON.stringify(list))),
    },
    staging,

    pickFolder: (startUri) => showOnePicker(() => pickDirectory(startUri)).then(asFolder),
    reopenFolder: (uri) => reopenDirectory(uri).then(asFolder),
  };
}
