import { getDocumentAsync } from 'expo-document-picker';
import { refuse } from '../../utils/Refusal.js';
import { showOnePicker } from './fileService.js';

async function pick(type, multiple) {
  const result = await showOnePicker(() =>
    getDocumentAsync({ type, multiple, copyToCacheDirectory: true, base64: false }),
  ).catch(refuse('pickFailed'));
  if (!result || result.canceled) return [];
  return result.assets.map(({ uri, name }) => ({ uri, name: name.normalize('NFC') }));
}

/**
 * The system's file picker. Each `uri` is a temporary copy, to be adopted or discarded.
 *
 *   pickImages({ multiple })  -> [{ uri, name }], empty on cancel
 *   pickBackup()              -> { uri, name }, or null on cancel
 */
export const picker = {
  pickImages: ({ multiple = false } = {}) => pick('image/*', multiple),
  // A JSON filter greys out real backups on Android.
  pickBackup: async () => (await pick('*/*', false))[0] ?? null,
};
