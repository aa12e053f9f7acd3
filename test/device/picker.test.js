import { getDocumentAsync } from 'expo-document-picker';
import { picker } from '../../src/services/device/picker.js';
import { createMemoryFiles } from '../fakes/memoryFiles.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const uri = 'file:///cache/DocumentPicker/3f2a.png';
const picked = (name) => ({ canceled: false, assets: [{ uri, name, size: null, mimeType: null }] });

beforeEach(() => getDocumentAsync.mockReset());

test('images come as copies, under their own names with letters composed', async () => {
  getDocumentAsync.mockResolvedValue(picked('герои\u0306 (1).png'));
  expect(await picker.pickImages({ multiple: true })).toEqual([{ uri, name: 'герой (1).png' }]);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'image/*',
    multiple: true,
    copyToCacheDirectory: true,
    base64: false,
  });
});

test('a backup is picked among files of any type', async () => {
  getDocumentAsync.mockResolvedValue(picked('backup.json'));
  expect(await picker.pickBackup()).toEqual({ uri, name: 'backup.json' });
  expect(getDocumentAsync.mock.lastCall).toMatchObject([{ type: '*/*', multiple: false }]);
});

test('cancel gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickImages()).toEqual([]);
  expect(await picker.pickBackup()).toBeNull();
});

test('a failed copy is refused, and the picker opens again afterwards', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('No space')).mockResolvedValue(picked('a.png'));
  await expect(picker.pickImages()).rejects.toMatchObject({ name: 'Refusal', code: 'pickFailed' });
  expect(await picker.pickImages()).toHaveLength(1);
});

test('while one picker is up, no other opens', async () => {
  const files = createMemoryFiles();
  files.offerFolder();
  getDocumentAsync.mockResolvedValue(picked('a.png'));
  const results = await Promise.all([picker.pickImages(), picker.pickBackup(), files.pickFolder()]);
  expect(results).toEqual([[{ uri, name: 'a.png' }], null, null]);
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});
