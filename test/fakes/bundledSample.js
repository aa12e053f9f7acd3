import { readFileSync } from 'node:fs';
import { Asset } from 'expo-asset';

/** Has expo-asset copy the sample onto a fake phone, unless it takes the asset for downloaded. */
export function bundleSample(phone) {
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function download() {
    if (this.downloaded) return this;
    const bytes = Uint8Array.from(readFileSync('assets/fox.png'));
    const localUri = phone.uriOf(phone.put(phone.cacheFolder, 'ExponentAsset.png', bytes));
    return Object.assign(this, { downloaded: true, localUri });
  });
}
