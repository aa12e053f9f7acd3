// A double of expo-file-system's File and Directory, with the traps that its Kotlin and Swift set.
// Use: jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem.js')).
import { createPhone } from './expoFileSystemPhone.js';

const actual = jest.requireActual('expo-file-system');

const EXTENSIONS = {
  'image/png': '.png',
  'application/json': '.json',
  'application/octet-stream': '',
  'text/plain': '.txt',
};
// Far below a real heap, so that a test need not build a file of hundreds of megabytes.
export const JAVA_HEAP_BYTES = 40 * 1024 * 1024;

let phone;

/** Puts a fresh phone behind the double. */
export const startPhone = (profileName) => (phone = createPhone(profileName));

export const { FileMode } = actual;

export const Paths = {
  get document() {
    return new Directory(phone.uriOf(phone.documentFolder));
  },
  get cache() {
    return new Directory(phone.uriOf(phone.cacheFolder));
  },
};

const isSaf = (item) => item.uri.startsWith('content:');

/** Counts the blocking calls to a document provider that the Kotlin makes for one of ours. */
function charge(item, calls) {
  if (isSaf(item)) phone.providerCalls += calls;
}

function reach(item) {
  const node = phone.nodeAt(item.uri);
  if (!node) throw new Error(`Cannot reach ${item.uri}`);
  return node;
}

function createChild(directory, asked, bytes) {
  charge(directory, 3);
  phone.beginChange();
  const parent = reach(directory);
  if (phone.isFull(parent)) {
    // iOS ignores the result of making a file.
    if (phone.isIos && bytes) return join([directory, asked]);
    throw new Error('No space left on device');
  }

  let name = phone.isIos ? asked.normalize('NFD') : asked.replace(/["*:<>?|\x7f]/g, '_');
  if (/[/\\]/.test(name) || new TextEncoder().encode(name).length > 255) {
    throw new Error('Invalid name');
  }
  if (phone.isIos) {
    // A folder does not count as an existing file, and the new file takes its place.
    const there = phone.childOf(parent, name);
    if (there && !(bytes && there.children)) throw new Error('File already exists');
  } else {
    const first = name;
    for (let copy = 1; phone.childOf(parent, name); copy += 1) {
      name = first.replace(bytes ? /(\.\w+)?$/ : /()$/, ` (${copy})$1`);
    }
  }
  return phone.uriOf(phone.put(parent, name, bytes));
}

// Parsing URLs would take most of a test's time.
const joined = new Map();

function join(parts) {
  const key = JSON.stringify(parts);
  if (!joined.has(key)) joined.set(key, actual.Paths.join(...parts));
  return joined.get(key);
}

class Item {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get name() {
    return decodeURIComponent(this.uri).replace(/\/$/, '').split('/').pop();
  }

  /** Takes a folder with all that it holds, even when called on a File. */
  delete() {
    charge(this, 3);
    phone.beginChange();
    phone.remove(reach(this));
  }
}

export class File extends Item {
  get exists() {
    charge(this, 1);
    return Boolean(phone.nodeAt(this.uri)?.bytes);
  }

  get size() {
    charge(this, 2);
    return phone.nodeAt(this.uri)?.bytes?.length ?? null;
  }

  async bytes() {
    charge(this, 3);
    const { bytes } = reach(this);
    if (!phone.isIos && bytes.length * 2 > JAVA_HEAP_BYTES) throw new Error('OutOfMemoryError');
    return bytes.slice();
  }

  open() {
    const { bytes } = reach(this);
    const leaks = isSaf(this);
    let offset = 0;
    phone.openHandles += 1;
    return {
      readBytes: (length) => bytes.slice(offset, (offset += length)),
      close() {
        if (!leaks) phone.openHandles -= 1;
      },
    };
  }

  write(bytes) {
    charge(this, 4);
    phone.beginChange();
    if (!isSaf(this) && !this.exists) {
      const { parent, name } = phone.placeOf(this.uri);
      if (phone.canReach(parent)) phone.put(parent, name, new Uint8Array());
    }
    const node = reach(this);
    const full = phone.isFull(node);
    const fitting = full ? bytes.subarray(0, bytes.length >> 1) : bytes;
    const oldTail = isSaf(this) ? node.bytes.subarray(fitting.length) : [];
    node.bytes = new Uint8Array(fitting.length + oldTail.length);
    node.bytes.set(fitting);
    node.bytes.set(oldTail, fitting.length);
    // Android writes a private file with one channel call, and ignores a short count.
    if (full && (phone.isIos || isSaf(this))) throw new Error('No space left on device');
  }

  async move(target, { overwrite = false } = {}) {
    phone.beginChange();
    const node = reach(this);
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    if (isSaf(target)) {
      // Android deletes the target, and then writes to its dead URI.
      target.delete();
      reach(target);
    }
    const { parent, name } = phone.placeOf(target.uri);
    phone.put(parent, name, node.bytes);
    phone.remove(node);
    this.uri = target.uri;
  }
}

export class Directory extends Item {
  static async pickDirectoryAsync(startUri) {
    phone.pickerStarts.push(startUri);
    if (phone.pickerAnswer === 'pick') {
      if (phone.fault === 'revoked') phone.fault = null;
      return new Directory(phone.uriOf(phone.folder));
    }
    const cancelCode = phone.isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    const code = phone.pickerAnswer === 'cancel' ? cancelCode : 'ERR_UNEXPECTED';
    throw Object.assign(new Error(code), { code });
  }

  get exists() {
    charge(this, 1);
    return Boolean(phone.nodeAt(this.uri)?.children);
  }

  create({ idempotent = false } = {}) {
    if (isSaf(this) || (this.exists && !idempotent)) throw new Error('Unable to create');
    phone.makePathTo(this.uri);
  }

  list() {
    // Android swallows a failed query.
    if (isSaf(this) && !phone.nodeAt(this.uri)) return [];
    const children = [...reach(this).children.values()];
    charge(this, 3 + children.length);
    return children.map((node) => new (node.children ? Directory : File)(phone.uriOf(node)));
  }

  createFile(name, mimeType) {
    const extension = phone.isIos ? '' : EXTENSIONS[mimeType ?? 'text/plain'];
    const fullName = name.toLowerCase().endsWith(extension) ? name : name + extension;
    return new File(createChild(this, fullName, new Uint8Array()));
  }

  createDirectory(name) {
    return new Directory(createChild(this, name));
  }
}
