import { imageMeta } from 'image-meta';
import { parseWebp } from './webp/container.js';

const BMP_HEADER_SIZES = [12, 16, 40, 52, 56, 64, 108, 124];

// Any text may begin with "BM", and a drawing has no pixels to cut.
function holdsPixels(bytes, type) {
  if (type === 'bmp') return BMP_HEADER_SIZES.includes(bytes[14]) && bytes[15] === 0;
  return type !== 'svg';
}

/** What a file's header says: `{ type, width, height, animated, pages, webp }`. Throws if nothing. */
export function identify(bytes) {
  const header = imageMeta(bytes);
  if (!holdsPixels(bytes, header.type)) throw new Error('Not a bitmap image');
  return { ...header, webp: header.type === 'webp' ? parseWebp(bytes) : null };
}
