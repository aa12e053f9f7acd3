// What can be told about a file without decoding it.
import { imageMeta } from 'image-meta';
import { concat, hasEnd, tagAt } from '../../png/index.js';
import { jpegEnding, jpegEnds, jpegProfile } from './jpeg.js';
import { parseWebp } from './webp/container.js';

// By a file's first bytes. Any text may begin with "BM" and TGA has no signature at all, so those
// two are known by the values that their headers can have.
const SIGNATURES = {
  png: /^\x89PNG/,
  jpg: /^\xff\xd8\xff/,
  gif: /^GIF8[79]a/,
  webp: /^RIFF[^]{4}WEBP/,
  bmp: /^BM[^]{12}[\x0c\x10\x28\x34\x38\x40\x6c\x7c]\0/,
  avif: /^[^]{4}ftyp[^]{0,16}avi[fs]/,
  heic: /^[^]{4}ftyp(he[iv][cx]|m[is]f1)/,
  psd: /^8BPS\0/,
  tiff: /^(II[*+]\0|MM\0[*+])/,
  aseprite: /^[^]{4}\xe0\xa5/,
  svg: /^(\xef\xbb\xbf)?\s*(<[?!][^]*)?<svg[\s>]/,
  tga: /^[^](\x01[\x01\x09]|\0[\x02\x03\x0a\x0b])[^]{13}[\x08\x0f\x10\x18\x20]/,
};
const SIGNATURE_BYTES = 1024;

/** The format that a file claims to have, however little of it follows. */
export function claimedType(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return Object.keys(SIGNATURES).find((type) => SIGNATURES[type].test(start));
}

/** What a file's header says: `{ type, width, height, animated, profile, webp }`. Throws if nothing. */
export function identify(bytes) {
  const { type, width, height, orientation, animated = false } = imageMeta(bytes);
  const isGuess = (type === 'bmp' || type === 'tga') && claimedType(bytes) !== type;
  if (isGuess || type === 'svg') throw new Error('Not a bitmap image');
  // EXIF orientations 5 to 8 lay the image on its side.
  const upright = orientation >= 5 ? { width: height, height: width } : { width, height };
  const webp = type === 'webp' ? parseWebp(bytes) : null;
  const profile = type === 'jpg' ? jpegProfile(bytes) : webp?.profile;
  return { type, ...upright, animated, profile, webp };
}

const GIF_TRAILER = 0x3b;
const UNCOMPRESSED_BMP = [0, 3, 6];

function bmpEnds(bytes, view) {
  const available = bytes.length - view.getUint32(10, true);
  const headerSize = view.getUint32(14, true);
  if (bytes.length < 14 + headerSize) return false;
  if (headerSize >= 40 && !UNCOMPRESSED_BMP.includes(view.getUint32(30, true))) {
    return available >= view.getUint32(34, true);
  }
  const [width, height, depth] =
    headerSize === 12
      ? [18, 20, 24].map((at) => view.getUint16(at, true))
      : [view.getInt32(18, true), Math.abs(view.getInt32(22, true)), view.getUint16(28, true)];
  // Some writers leave out the last row's padding.
  const rowBits = width * depth;
  return available >= Math.ceil(rowBits / 32) * 4 * (height - 1) + Math.ceil(rowBits / 8);
}

function boxesEnd(bytes, view) {
  for (let at = 0; at + 16 <= bytes.length;) {
    const stated = view.getUint32(at);
    if (stated === 0) return true;
    const size = stated === 1 ? view.getUint32(at + 12) : stated;
    if (tagAt(bytes, at + 4) === 'mdat') return at + size <= bytes.length;
    at += Math.max(size, 8);
  }
  return false;
}

const END_CHECKS = {
  png: hasEnd,
  jpg: jpegEnds,
  bmp: bmpEnds,
  heic: boxesEnd,
  avif: boxesEnd,
  gif: (bytes) => bytes.at(-1) === GIF_TRAILER,
  webp: (bytes, view) => view.getUint32(4, true) + 8 <= bytes.length,
};
const SMALLEST_FILE_BYTES = 26;

/** Whether a file reaches the end that its format gives it. */
export function isComplete(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const reachesEnd = END_CHECKS[claimedType(bytes)];
  return !reachesEnd || (bytes.length >= SMALLEST_FILE_BYTES && reachesEnd(bytes, view));
}

function missingEnding(bytes, type) {
  if (isComplete(bytes)) return type === 'bmp' ? [0, 0, 0] : [];
  if (type === 'gif') return [0, GIF_TRAILER];
  return type === 'jpg' ? jpegEnding(bytes) : [];
}

/** The file with the few bytes that Skia reads past the last pixel, and that a writer may leave out. */
export function withLastBytes(bytes, type) {
  const ending = missingEnding(bytes, type);
  return ending.length > 0 ? concat(() => [bytes, ending]) : bytes;
}
