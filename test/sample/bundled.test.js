import { Asset } from 'expo-asset';
import { createPlatform } from '../../platform.js';
import { createDeviceFiles } from '../../src/services/device/files.js';
import { bundleSample } from '../fakes/bundledSample.js';
import { startPhone } from '../fakes/expoFileSystem.js';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem.js'));
jest.mock('expo-sqlite', () => ({}));
jest.mock('../../src/services/imaging/index.js', () => ({ createImaging() {} }));

test('in an Android release, where the sample is a drawable, it is still read as a file', async () => {
  bundleSample(startPhone('Android device storage'));
  // What expo-asset gives there for an image.
  const drawable = new Asset({ name: 'fox', type: 'png', hash: 'md5', uri: 'assets_fox' });
  Object.assign(drawable, { downloaded: true, localUri: drawable.uri });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(drawable);

  const { files, locateSample } = createPlatform({ files: createDeviceFiles() });
  const bytes = await files.readUri((await locateSample()).uri);
  expect(String.fromCharCode(...bytes.slice(1, 4))).toBe('PNG');
});
