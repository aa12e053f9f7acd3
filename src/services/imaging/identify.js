import { imageMeta } from 'image-meta';
import { parseWebp } from './webp/container.js';

const BMP_HEADER_SIZES = [12, 16, 40, 52, 56, 64, 108, 124];
const TGA_IMAGE_TYPES = [2, 3, 10, 11];

// Any text may begin with "BM", TGA has no signature at all, and a drawing has no pixels to cut.
function holdsPixels(bytes, type) {
  if (type === 'bmp') return BMP_HEADER_SIZES.includes(bytes[14]) && bytes[15] === 0;
  if (type === 'tga') return TGA_IMAGE_TYPES.includes(bytes[2]);
  return type !== 'svg';
}

/** What a file's header says: `{ type, width, height, animated, pages, webp }`. Throws if nothing. */
export function identify(bytes) {
  const header = imageMeta(bytes);
  if (!holdsPixels(bytes, header.type)) throw new Error('Not a bitmap image');
  return { ...header, webp: header.type === 'webp' ? parseWebp(bytes) : null };
}
