import { createFileService } from '../src/services/device/fileService.js';
import { folderAt, uriOfChild, uriOfPicked } from './folderUris.js';

const bytesOf = async (content) => new Uint8Array(await content.arrayBuffer());

// A response is never made a Blob, since the browser would keep that copy until it is collected.
async function sizeAt(uri) {
  const { headers, body } = await fetch(uri);
  await body.cancel();
  return Number(headers.get('Content-Length'));
}

/** A rejection handler that turns these kinds of DOMException into null. */
const nullOn =
  (...errorNames) =>
  (error) => {
    if (errorNames.includes(error.name)) return null;
    throw error;
  };

const holdsFile = async (directory, name) =>
  (await directory.getFileHandle(name).catch(nullOn('NotFoundError'))) !== null;

async function childrenOf(directory) {
  const handles = [];
  for await (const handle of directory.values()) handles.push(handle);
  return handles;
}

async function fill(handle, content) {
  const stream = await handle.createWritable();
  await stream.write(content);
  await stream.close();
}

const entryOf = (directory, handle) => ({
  name: handle.name,
  isFolder: handle.kind === 'directory',
  size: async () => (await handle.getFile()).size,
  read: async () => bytesOf(await handle.getFile()),
  remove: () => directory.removeEntry(handle.name).catch(nullOn('NotFoundError')),
});

const directoryOf = (directory, uri) => ({
  uri,
  name: directory.name,
  // A write here is mostly waiting for the browser's process.
  writesAtOnce: 32,

  list: async () =>
    (await childrenOf(directory)).map((handle) => ({
      ...entryOf(directory, handle),
      uri: uriOfChild(uri, handle.name),
    })),

  createDirectory: async (name) =>
    directoryOf(await directory.getDirectoryHandle(name, { create: true }), uriOfChild(uri, name)),

  async createFile(name) {
    if (await holdsFile(directory, name)) throw new Error(`${name} already exists`);
    const handle = await directory.getFileHandle(name, { create: true });
    return { ...entryOf(directory, handle), fill: (bytes) => fill(handle, bytes) };
  },
});

async function pickDirectory(startUri) {
  const startIn = startUri && (await folderAt(startUri));
  const directory = await window
    .showDirectoryPicker({ mode: 'readwrite', startIn })
    .catch(nullOn('AbortError'));
  return directory && directoryOf(directory, await uriOfPicked(directory));
}

async function reopenDirectory(uri) {
  try {
    const directory = await folderAt(uri);
    if ((await directory?.queryPermission({ mode: 'readwrite' })) !== 'granted') return null;
    // A handle outlives its folder, and only using it tells.
    await directory.keys().next();
    return directoryOf(directory, uri);
  } catch (error) {
    return nullOn('NotFoundError', 'NotAllowedError', 'TypeMismatchError')(error);
  }
}

/** A folder of the origin-private file system. */
function storeIn(folderName) {
  const urls = new Map();
  let opening;
  const home = () =>
    (opening ??= navigator.storage
      .getDirectory()
      .then((root) => root.getDirectoryHandle(folderName, { create: true })));
  const handleAt = async (name, options) => (await home()).getFileHandle(name, options);
  const fileAt = async (name) => (await handleAt(name)).getFile();

  // An object URL stands for one version of a file.
  function forgetUrl(name) {
    URL.revokeObjectURL(urls.get(name));
    urls.delete(name);
  }

  return {
    write: async (name, bytes) => fill(await handleAt(name, { create: true }), bytes),
    read: async (name) => bytesOf(await fileAt(name)),
    list: async () => (await childrenOf(await home())).map(({ name }) => name),

    async moveIn(uri, name) {
      const { body } = await fetch(uri);
      await body.pipeTo(await (await handleAt(name, { create: true })).createWritable());
      URL.revokeObjectURL(uri);
    },

    async rename(from, to) {
      await (await handleAt(from)).move(to);
      forgetUrl(to);
    },

    async remove(name) {
      await (await home()).removeEntry(name).catch(nullOn('NotFoundError'));
      forgetUrl(name);
    },

    async uriOf(name) {
      if (urls.has(name)) return urls.get(name);
      // As on a phone, a missing file has a URI too, which fails to load.
      const file = (await fileAt(name).catch(nullOn('NotFoundError'))) ?? new Blob();
      if (!urls.has(name)) urls.set(name, URL.createObjectURL(file));
      return urls.get(name);
    },
  };
}

/** The file service in a browser. */
export const createBrowserFiles = () =>
  createFileService({
    temporary: {
      sizeOf: sizeAt,
      read: async (uri) => bytesOf(await fetch(uri)),
      remove: async (uri) => URL.revokeObjectURL(uri),
    },
    images: storeIn('sheets'),
    logs: storeIn('logs'),
    staging: storeIn('staging'),
    pickDirectory,
    reopenDirectory,
  });
