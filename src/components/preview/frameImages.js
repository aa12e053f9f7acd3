import { scheduleOnUI } from 'react-native-worklets';
import { imageOf, scaled } from '../../services/imaging/pictures.js';
import { commonBox } from '../../slicing/playback.js';

const KEPT_PIXELS = 8 * 1024 * 1024;

function disposeAll(images) {
  'worklet';
  for (const image of images) image.dispose();
}

/**
 * Skia images of a cutout's frames, each made when first shown. A second copy of a whole sheet may
 * not fit in memory, so only the first are kept.
 *
 *   get(frame, scale)   { image, bounds, isKept }; the caller disposes an image that is not kept
 *   clear()             disposes the kept ones, after whatever the UI thread has been asked to do
 */
export function createFrameImages(cutout) {
  const kept = new Map();
  let room = KEPT_PIXELS;

  return {
    get(frame, scale = 1) {
      const key = [frame.left, frame.top, frame.right, frame.bottom, scale].join();
      if (kept.has(key)) return kept.get(key);
      const { width, height } = scaled(commonBox([frame]), scale);
      const made = {
        image: imageOf(cutout, frame, scale < 1 ? { width, height } : undefined),
        bounds: { left: 0, top: 0, right: width, bottom: height },
        isKept: width * height <= room,
      };
      if (made.isKept) {
        kept.set(key, made);
        room -= width * height;
      }
      return made;
    },

    clear() {
      scheduleOnUI(
        disposeAll,
        [...kept.values()].map(({ image }) => image),
      );
      kept.clear();
      room = KEPT_PIXELS;
    },
  };
}
