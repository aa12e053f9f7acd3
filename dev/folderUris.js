// A browser's folder is a handle, which only IndexedDB can keep. The app keeps a URI, as on a
// phone: `folder:<the picked handle's key>/<subfolder>`.

const STORE = 'picked';

const answerTo = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

let opening;

function openDatabase() {
  const request = indexedDB.open('folders');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE, { keyPath: 'uri' });
  return answerTo(request);
}

async function askStore(ask) {
  const database = await (opening ??= openDatabase());
  return answerTo(ask(database.transaction(STORE, 'readwrite').objectStore(STORE)));
}

/** A folder that is picked again gets the URI that it had. */
export async function uriOfPicked(handle) {
  for (const known of await askStore((store) => store.getAll())) {
    if (await known.handle.isSameEntry(handle)) return known.uri;
  }
  return askStore((store) => store.add({ uri: `folder:${crypto.randomUUID()}`, handle }));
}

export const uriOfChild = (uri, name) => `${uri}/${name}`;

export async function folderAt(uri) {
  const [pickedUri, ...path] = uri.split('/');
  let handle = (await askStore((store) => store.get(pickedUri)))?.handle;
  for (const name of path) handle = await handle?.getDirectoryHandle(name);
  return handle;
}
