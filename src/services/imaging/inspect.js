import { MAX_SHEET_SIDE } from '../../constants/limits.js';
import { checkPng } from '../../png/index.js';
import { isCancellation, unlessAborted } from '../../utils/pacer.js';
import { Refusal } from '../../utils/Refusal.js';
import { isComplete } from './complete.js';
import { identify } from './identify.js';
import { drawnSize, isDrawnAsIs } from './sheet.js';

import { checkLossless } from './webp/index.js';

function checkSize({ width, height }) {
  if (Math.max(width, height) > MAX_SHEET_SIDE) {
    throw new Refusal('imageTooLarge', { width, height, limit: MAX_SHEET_SIDE });
  }
}

// EXIF orientations 5 to 8 lay the image on its side.
const upright = ({ width, height, orientation }) =>
  orientation >= 5 ? { width: height, height: width } : { width, height };

function inWholePercents(onProgress) {
  let reported = 0;
  return (share) => {
    const percent = Math.floor(share * 100);
    if (percent > reported) onProgress?.(percent / 100);
    reported = percent;
  };
}

export function createInspector({ manipulator }) {
  /** Tries the file on the decoder that export will use, and returns the size that it sees. */
  async function tryDecoding(bytes, header, { uri, ...pacing }) {
    if (header.type === 'png') return checkPng(bytes, pacing).then(() => header);
    if (header.webp?.lossless) return checkLossless(header, pacing).then(() => header);

    const source = manipulator.open(uri);
    const size = await unlessAborted(source.size(), pacing.signal).finally(source.close);
    const drawn = isDrawnAsIs(header) ? drawnSize(bytes) : size;
    if (drawn.width !== size.width || drawn.height !== size.height) {
      throw new Error('The image would not be cut as it is drawn');
    }
    return size;
  }

  return async function inspect(bytes, { uri, signal, onProgress } = {}) {
    const report = inWholePercents(onProgress);
    try {
      const header = identify(bytes);
      checkSize(upright(header));
      if (!isComplete(bytes, header)) throw new Error('The image is cut short');

      const { width, height } = await tryDecoding(bytes, header, {
        uri,
        signal,
        onProgress: report,
      });
      checkSize({ width, height });
      report(1);
      return { extension: header.type, width, height, animated: Boolean(header.animated) };
    } catch (cause) {
      if (cause instanceof Refusal || isCancellation(cause)) throw cause;
      throw new Refusal('imageUnreadable', {}, { cause });
    }
  };
}
