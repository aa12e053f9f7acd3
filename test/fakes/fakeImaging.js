import { MAX_SHEET_SIDE } from '../../src/constants/limits.js';
import { Refusal } from '../../src/utils/Refusal.js';
import { createPacer } from '../../src/utils/pacer.js';

const toBytes = (value) => Uint8Array.from(Buffer.from(JSON.stringify(value)));

/** A fake image is the JSON of its facts. Two of one size differ by their `art`. */
export const fakeImage = (facts) =>
  toBytes({ extension: 'png', width: 256, height: 128, animated: false, art: 'knight', ...facts });

export function readFakeImage(bytes) {
  try {
    return JSON.parse(Buffer.from(bytes).toString());
  } catch {
    throw new Refusal('imageUnreadable');
  }
}

/** A thumbnail is the sheet's `art` and the bounds. `sheets` lists every sheet that was decoded. */
export function createFakeImaging({ files }) {
  const sheets = [];

  function decode(bytes) {
    const sheet = { ...readFakeImage(bytes), disposed: false };
    sheet.dispose = () => (sheet.disposed = true);
    sheets.push(sheet);
    return sheet;
  }

  return {
    sheets,
    async inspect(bytes, { signal } = {}) {
      const { extension, width, height, animated, maybeCutShort = false } = readFakeImage(bytes);
      if (Math.max(width, height) > MAX_SHEET_SIDE) {
        throw new Refusal('imageTooLarge', { width, height, limit: MAX_SHEET_SIDE });
      }
      await createPacer(signal, Infinity)();
      return { extension, width, height, animated, maybeCutShort, sheet: decode(bytes) };
    },
    openSheet: async (sourceUri) => decode(await files.read(sourceUri)),
    thumbnail: ({ art }, bounds) => toBytes({ art, ...bounds }),
  };
}
