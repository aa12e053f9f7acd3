// The storage of a make-believe phone, behind the double in expoFileSystem.js.

function pathOf(node) {
  return node.parent ? [...pathOf(node.parent), node.name] : [];
}

const EXTERNAL = 'com.android.externalstorage.documents';

/** Where the picked folder lies, and on Android how its provider makes document ids. */
const PROFILES = {
  'Android device storage': {
    picked: ['Pictures', 'Sprites'],
    authority: EXTERNAL,
    idOf: (node) => `primary:${pathOf(node).join('/')}`,
  },
  'an Android volume root': {
    picked: [],
    authority: EXTERNAL,
    idOf: (node) => `AB12-CD34:${pathOf(node).join('/')}`,
  },
  'an Android provider that hides names': {
    picked: ['Download', 'Sprites'],
    authority: 'com.android.providers.downloads.documents',
    idOf: (node) => `${node.children ? 'msd' : 'msf'}:${node.serial}`,
  },
  iOS: { picked: ['File Provider Storage', 'Sprites'] },
};

export const ALL_PHONES = Object.keys(PROFILES);
export const NAMELESS_PHONE = 'an Android provider that hides names';
export const NAMING_PHONES = ALL_PHONES.filter((name) => name !== NAMELESS_PHONE);

const folded = (name) => name.normalize('NFD').toUpperCase();

/** A node is `{ name, parent, serial }` with either `bytes` or `children`. */
export function createPhone(profileName) {
  const { picked, authority, idOf } = PROFILES[profileName];
  const isIos = !authority;
  let serial = 0;
  let plannedFault = null;

  const childOf = (folder, name) => folder?.children?.get(folded(name));
  const attached = (node) => !node.parent || childOf(node.parent, node.name) === node;

  function put(parent, name, bytes) {
    const content = bytes ? { bytes } : { children: new Map() };
    const node = { name, parent, serial: (serial += 1), ...content };
    parent.children.set(folded(name), node);
    return node;
  }

  const makePath = (from, path) =>
    path.reduce((folder, name) => childOf(folder, name) ?? put(folder, name), from);

  const root = { children: new Map() };
  const folder = makePath(isIos ? root : { children: new Map() }, picked);
  const treeUri = isIos ? null : `content://${authority}/tree/${encodeURIComponent(idOf(folder))}`;
  const documents = new Map();
  const inPickedFolder = (node) =>
    Boolean(node) && (node === folder || inPickedFolder(node.parent));
  const segmentsOf = (uri) => uri.split('/').slice(3).filter(Boolean).map(decodeURIComponent);

  const phone = {
    isIos,
    folder,
    documentFolder: makePath(root, ['app', 'files']),
    cacheFolder: makePath(root, ['app', 'cache']),
    /** What the folder picker does next: 'pick', 'cancel' or 'fail'. */
    pickerAnswer: 'pick',
    /** Where each folder picker was asked to open. */
    pickerStarts: [],
    /**
     * The fault in force, or null: 'full', 'cardFull' (only the picked folder's volume), 'revoked',
     * 'glitch' (one call fails) or 'killed' (the app changes nothing more until `restart`).
     */
    fault: null,
    changes: 0,
    providerCalls: 0,
    openHandles: 0,
    childOf,
    put,
    remove: (node) => node.parent.children.delete(folded(node.name)),
    makePathTo: (uri) => makePath(root, segmentsOf(uri)),

    isFull: (node) =>
      phone.fault === 'full' || (phone.fault === 'cardFull' && inPickedFolder(node)),

    /** Without permission, the picked folder seems not to exist. */
    canReach: (node) =>
      Boolean(node) && attached(node) && !(phone.fault === 'revoked' && inPickedFolder(node)),

    /** The app starts again with room on the disk. On iOS its access to the folder has ended. */
    restart() {
      plannedFault = null;
      phone.fault = isIos || phone.fault === 'revoked' ? 'revoked' : null;
    },

    /** Brings a fault on at the change that follows `after` more. */
    planFault(fault, after = 0) {
      plannedFault = { fault, at: phone.changes + after };
    },

    /** Called before each create, write, move and delete. */
    beginChange() {
      if (plannedFault?.at === phone.changes) phone.fault = plannedFault.fault;
      phone.changes += 1;
      if (phone.fault === 'killed') throw new Error('The app is gone');
      if (phone.fault === 'glitch') {
        phone.fault = null;
        throw new Error('Input/output error');
      }
    },

    uriOf(node) {
      const slash = node.children ? '/' : '';
      if (isIos || !inPickedFolder(node)) {
        return `file:///${pathOf(node).map(encodeURIComponent).join('/')}${slash}`;
      }
      if (node === folder) return `${treeUri}/`;
      documents.set(idOf(node), node);
      return `${treeUri}/document/${encodeURIComponent(idOf(node))}${slash}`;
    },

    /** Where a file: URI points, whether or not anything is there. */
    placeOf(uri) {
      if (!isIos && /[[\]|^]/.test(uri)) throw new Error('Illegal character in path');
      const path = segmentsOf(uri);
      return { name: path.pop(), parent: path.reduce(childOf, root) };
    },

    nodeAt(uri) {
      let node;
      if (uri.startsWith('file:')) {
        const { parent, name } = phone.placeOf(uri);
        node = childOf(parent, name);
      } else {
        // Segments joined on to a tree or a document are ignored, so they reach that folder itself.
        const [, , kind, id] = segmentsOf(uri);
        node = kind === 'document' ? documents.get(id) : folder;
      }
      return phone.canReach(node) ? node : null;
    },
  };
  return phone;
}

/** A folder as `{ name: text }`, with its subfolders nested. */
export const contentsOf = (folder) =>
  Object.fromEntries(
    [...folder.children.values()].map((node) => [
      node.name,
      node.children ? contentsOf(node) : new TextDecoder().decode(node.bytes),
    ]),
  );
