import { Buffer } from 'node:buffer';
import { createDeviceFiles } from '../../src/services/device/files.js';
import { nameFromUri } from '../../src/services/device/pickedDirectory.js';
import { bytesOf, textOf } from '../export/knight.js';
import { JAVA_HEAP_BYTES, startPhone } from '../fakes/expoFileSystem.js';
import { contentsOf, NAMELESS_PHONE, NAMING_PHONES } from '../fakes/expoFileSystemPhone.js';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem.js'));

let phone;
let files;

function start(profile) {
  phone = startPhone(profile);
  files = createDeviceFiles();
}

const pickerCopy = (bytes) => phone.uriOf(phone.put(phone.cacheFolder, 'copy [1].png', bytes));

describe.each(['Android device storage', 'iOS'])('the app’s own files on %s', (profile) => {
  beforeEach(() => start(profile));

  test('a temporary file is measured, read and discarded', async () => {
    const uri = pickerCopy(bytesOf('sheet'));
    expect(await files.sizeOf(uri)).toBe(5);
    expect(textOf(await files.readUri(uri))).toBe('sheet');
    await files.discard(uri);
    await expect(files.sizeOf(uri)).rejects.toThrow('Cannot read');
  });

  test('discarding never throws', async () => {
    phone.planFault('glitch');
    await expect(files.discard(pickerCopy(bytesOf('sheet')))).resolves.toBeUndefined();
    await expect(files.discard(undefined)).resolves.toBeUndefined();
  });

  test('adopting moves a file in, in place of a damaged one', async () => {
    await files.adopt(pickerCopy(bytesOf('damaged')), 'abc.png');
    await files.adopt(pickerCopy(bytesOf('whole')), 'abc.png');
    expect(textOf(await files.readUri(await files.uriOf('abc.png')))).toBe('whole');
    expect(await files.list()).toEqual(['abc.png']);
    expect(contentsOf(phone.cacheFolder)).toEqual({});
  });

  test('the database is out of reach', async () => {
    phone.put(phone.put(phone.documentFolder, 'SQLite'), 'kerf.db', bytesOf('rows'));
    expect(await files.list()).toEqual([]);
    for (const name of ['../SQLite/kerf.db', '..', '', null]) {
      await expect(files.remove(name)).rejects.toThrow(RangeError);
      await expect(files.write(name, bytesOf('x'))).rejects.toThrow(RangeError);
    }
    expect(contentsOf(phone.documentFolder)).toEqual({ SQLite: { 'kerf.db': 'rows' } });
  });

  test('the last of two overlapping writes stands, and removing twice is harmless', async () => {
    await Promise.all(['longer', 'last'].map((text) => files.write('a.png', bytesOf(text))));
    expect(textOf(await files.read('a.png'))).toBe('last');
    await files.remove('a.png');
    await files.remove('a.png');
    await expect(files.read('a.png')).rejects.toThrow('Cannot read');
  });

  test.each([
    ['full', 0],
    ['glitch', 0],
    ['glitch', 1],
  ])('a write that meets the fault "%s" at step %i leaves the old file', async (fault, after) => {
    await files.write('a.png', bytesOf('old'));
    phone.planFault(fault, after);
    await expect(files.write('a.png', bytesOf('the new one'))).rejects.toThrow();
    expect(contentsOf(phone.documentFolder)).toEqual({ sheets: { 'a.png': 'old' } });
  });

  test('a log starts empty, lies apart from the images, and outlives a failed write', async () => {
    expect(await files.logs.read('errors.json')).toEqual([]);
    await files.logs.write('errors.json', ['Ошибка']);
    phone.planFault('full');
    await expect(files.logs.write('errors.json', ['later'])).rejects.toThrow();
    expect(await files.logs.read('errors.json')).toEqual(['Ошибка']);
    expect(await files.list()).toEqual([]);
  });

  test('a file too large for the Java heap is read whole', async () => {
    const large = new Uint8Array(Buffer.alloc(JAVA_HEAP_BYTES + 3, 'eleven long'));
    expect(Buffer.compare(await files.readUri(pickerCopy(large)), large)).toBe(0);
    expect(phone.openHandles).toBe(0);
  });

  test('cancelling the folder picker gives null, and its failure is thrown', async () => {
    phone.pickerAnswer = 'fail';
    await expect(files.pickFolder()).rejects.toThrow('ERR_UNEXPECTED');
    phone.pickerAnswer = 'cancel';
    expect(await files.pickFolder()).toBeNull();
  });

  test('a double tap opens one folder picker', async () => {
    const picked = await Promise.all([files.pickFolder(), files.pickFolder()]);
    expect(picked).toMatchObject([{ name: 'Sprites' }, null]);
  });
});

describe.each(NAMING_PHONES)('a picked folder on %s', (profile) => {
  let folder;
  beforeEach(async () => {
    start(profile);
    phone.put(phone.folder, 'Рыцарь 50%.png', bytesOf('mine'));
    phone.put(phone.put(phone.folder, 'art.png'), 'layers.psd', bytesOf('work'));
    folder = await files.pickFolder();
  });
  const untouched = { 'Рыцарь 50%.png': 'mine', 'art.png': { 'layers.psd': 'work' } };

  test('lists real names, and lets only files be removed', async () => {
    const [file, subfolder] = await folder.list();
    expect(subfolder).toEqual({ name: 'art.png', isFolder: true, uri: expect.any(String) });
    expect(file).toMatchObject({ name: 'Рыцарь 50%.png', isFolder: false });
    expect([await file.size(), textOf(await file.read())]).toEqual([4, 'mine']);
    await file.remove();
    expect(Object.keys(contentsOf(phone.folder))).toEqual(['art.png']);
  });

  test.each(['РЫЦАРЬ 50%.png', 'art.png'])('refuses to write over %s', async (name) => {
    await expect(folder.write(name, 'image/png', bytesOf('new'))).rejects.toThrow();
    expect(contentsOf(phone.folder)).toEqual(untouched);
  });

  test('is opened again by its URI, as is a subfolder, until it is gone', async () => {
    const [, { uri }] = await folder.list();
    expect(await (await files.reopenFolder(folder.uri)).list()).toHaveLength(2);
    expect(await (await files.reopenFolder(uri)).list()).toMatchObject([{ name: 'layers.psd' }]);
    phone.remove(phone.childOf(phone.folder, 'art.png'));
    expect(await files.reopenFolder(uri)).toBeNull();
  });

  test('is not taken for empty, nor a file for removed, once access has ended', async () => {
    const [file] = await folder.list();
    phone.fault = 'revoked';
    expect(await files.reopenFolder(folder.uri)).toBeNull();
    await expect(folder.list()).rejects.toThrow('Cannot reach');
    await expect(file.remove()).rejects.toThrow('Cannot reach');
  });

  test('spares a folder that has taken a listed file’s place', async () => {
    const [file] = await folder.list();
    phone.put(phone.folder, file.name);
    await folder.list();
    await file.remove();
    expect(contentsOf(phone.folder)).toEqual({ ...untouched, [file.name]: {} });
  });
});

test('where a provider hides names, a written file can still be read back', async () => {
  start(NAMELESS_PHONE);
  const folder = await files.pickFolder();
  const entry = await folder.write('backup.json', 'application/json', bytesOf('{}'));
  expect(textOf(await entry.read())).toBe('{}');
  expect([folder, ...(await folder.list())]).toMatchObject([{ name: null }, { name: null }]);
  expect(contentsOf(phone.folder)).toEqual({ 'backup.json': '{}' });
});

test.each([
  ['com.android.externalstorage.documents', 'primary:Art/12:30.png', '12:30.png'],
  ['com.android.externalstorage.documents', 'AB12-CD34:', null],
  ['com.android.providers.downloads.documents', 'raw:/storage/Download/Art/a.png', 'a.png'],
  ['com.android.providers.downloads.documents', '31', null],
  ['com.example.cloud.documents', 'account:files/a.png', null],
])('the name in %s of %s is %s', (authority, id, name) => {
  expect(nameFromUri(`content://${authority}/tree/t/document/${encodeURIComponent(id)}`)).toBe(
    name,
  );
});
