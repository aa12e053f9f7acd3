import { createFileService } from '../../src/services/device/fileService.js';

function createFailures() {
  const plans = new Map();
  return {
    /** Lets `after` more calls of an operation pass, then fails `times` of them. */
    failOn(operation, { after = 0, times = Infinity, error = new Error('Disk trouble') } = {}) {
      plans.set(operation, { after, times, error });
    },
    heal: () => plans.clear(),
    check(operation) {
      const plan = plans.get(operation);
      if (plan && plan.after-- <= 0 && plan.times-- > 0) throw plan.error;
    },
  };
}

function bytesAt(map, key) {
  if (!map.has(key)) throw new Error(`No such file: ${key}`);
  return map.get(key);
}

/**
 * A folder for `files.offerFolder`. `contents` maps a name to bytes or to another such folder, and
 * `log` records each change. `failOn` takes 'list', 'read', 'write', 'remove' or 'createFolder'.
 * Options: `hidesNames`, `writesAtOnce`, and `garble(bytes)` for what a write really stores.
 */
export function createMemoryFolder(name = 'Sprites', options = {}) {
  const { hidesNames = false, garble = (bytes) => bytes, failures = createFailures() } = options;
  const uri = `${options.parentUri ?? 'memory:/'}/${name}`;
  const contents = new Map();
  const log = [];

  const entryOf = (child) => ({
    uri: `${uri}/${child}`,
    name: hidesNames ? null : child,
    isFolder: !ArrayBuffer.isView(contents.get(child)),
    size: async () => bytesAt(contents, child).length,
    async read() {
      failures.check('read');
      return new Uint8Array(bytesAt(contents, child));
    },
    async remove() {
      failures.check('remove');
      contents.delete(child);
      log.push(`remove ${child}`);
    },
  });

  function add(child, content) {
    if (contents.has(child)) throw new Error(`${child} exists`);
    contents.set(child, content);
    return content;
  }

  return {
    uri,
    name: hidesNames ? null : name,
    writesAtOnce: options.writesAtOnce,
    contents,
    log,
    failOn: failures.failOn,
    heal: failures.heal,
    async list() {
      failures.check('list');
      return [...contents.keys()].map(entryOf);
    },
    async createFile(child) {
      add(child, new Uint8Array());
      async function fill(bytes) {
        failures.check('write');
        contents.set(child, garble(new Uint8Array(bytes)));
        log.push(`write ${child}`);
      }
      return { ...entryOf(child), fill };
    },
    async createDirectory(child) {
      failures.check('createFolder');
      return add(child, createMemoryFolder(child, { ...options, failures, parentUri: uri }));
    },
  };
}

const withSubfolders = (folder) =>
  folder.contents ? [folder, ...[...folder.contents.values()].flatMap(withSubfolders)] : [];

/**
 * The real file service over Maps. For tests it also has:
 *   stored, logged, staged  Maps of images, logs and staged files by name
 *   temporary             a Map of temporary files by URI
 *   addTemporary(bytes)   -> uri
 *   offerFolder(folder)   what pickFolder gives from now on: a memory folder, or null for cancel
 *   failOn(operation, { after, times, error }), heal()
 *                         'sizeOf', 'readUri', 'adopt', 'write', 'read', 'remove', 'list', 'stage',
 *                         'pickFolder'
 */
export function createMemoryFiles() {
  const { failOn, heal, check } = createFailures();
  const stored = new Map();
  const logged = new Map();
  const staged = new Map();
  const temporary = new Map();
  const granted = new Set();
  let offered = null;
  let issued = 0;

  const fallible =
    (operation, work) =>
    async (...args) => {
      check(operation);
      return work(...args);
    };

  function storeOn(map) {
    function move(source, key, name) {
      map.set(name, bytesAt(source, key));
      source.delete(key);
    }
    return {
      uriOf: async (name) => `memory://private/${name}`,
      rename: async (from, to) => move(map, from, to),
      moveIn: fallible('adopt', (uri, name) => move(temporary, uri, name)),
      write: fallible('write', (name, bytes) => void map.set(name, new Uint8Array(bytes))),
      read: fallible('read', (name) => new Uint8Array(bytesAt(map, name))),
      remove: fallible('remove', (name) => void map.delete(name)),
      list: fallible('list', () => [...map.keys()]),
    };
  }

  const files = createFileService({
    temporary: {
      sizeOf: fallible('sizeOf', (uri) => bytesAt(temporary, uri).length),
      read: fallible('readUri', (uri) => new Uint8Array(bytesAt(temporary, uri))),
      remove: async (uri) => void temporary.delete(uri),
    },
    images: storeOn(stored),
    logs: storeOn(logged),
    staging: {
      write: fallible('stage', (name, bytes) => void staged.set(name, new Uint8Array(bytes))),
      read: async (name) => bytesAt(staged, name),
      remove: async (name) => void staged.delete(name),
      list: async () => [...staged.keys()],
    },
    pickDirectory: fallible('pickFolder', () => {
      if (offered) granted.add(offered);
      return offered;
    }),
    reopenDirectory: async (uri) =>
      [...granted].flatMap(withSubfolders).find((folder) => folder.uri === uri) ?? null,
  });

  return {
    ...files,
    stored,
    logged,
    staged,
    temporary,
    failOn,
    heal,
    offerFolder: (folder = createMemoryFolder()) => (offered = folder),
    addTemporary(bytes) {
      const uri = `memory://temporary/${(issued += 1)}`;
      temporary.set(uri, bytes);
      return uri;
    },
  };
}
