import { readFileSync } from 'node:fs';
import { requireNativeModule } from 'expo';

/** Has expo-asset's native side put the sample on a fake phone. Returns that call's spy. */
export const bundleSample = (phone) =>
  jest.spyOn(requireNativeModule('ExpoAsset'), 'downloadAsync').mockImplementation(async () => {
    const bytes = Uint8Array.from(readFileSync('assets/fox.png'));
    return phone.uriOf(phone.put(phone.cacheFolder, 'ExponentAsset.png', bytes));
  });
