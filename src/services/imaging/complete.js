import { tagAt } from '../../png/index.js';

const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const UNCOMPRESSED_BMP = [0, 3, 6];

// Padding, a stuffed zero and the restart markers stand alone. All others lead a segment.
const leadsSegment = (marker) =>
  marker >= 0xc0 && marker < 0xff && (marker < 0xd0 || marker > 0xd9);

// Segments are skipped whole, since an EXIF thumbnail has an end marker of its own.
function jpegEnds(bytes) {
  let scanned = false;
  for (let at = bytes.indexOf(0xff, 2); at !== -1; at = bytes.indexOf(0xff, at)) {
    const marker = bytes[at + 1];
    if (marker === END_OF_IMAGE) return scanned;
    scanned ||= marker === START_OF_SCAN;
    at += leadsSegment(marker) ? 2 + ((bytes[at + 2] << 8) | bytes[at + 3]) : 1;
  }
  return false;
}

function bmpEnds(bytes, view, { width, height }) {
  const available = bytes.length - view.getUint32(10, true);
  const headerSize = view.getUint32(14, true);
  if (headerSize >= 40 && !UNCOMPRESSED_BMP.includes(view.getUint32(30, true))) {
    return available >= view.getUint32(34, true);
  }
  const rowBits = width * view.getUint16(headerSize === 12 ? 24 : 28, true);
  // Some writers leave out the last row's padding.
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

const CHECKS = {
  jpg: jpegEnds,
  bmp: bmpEnds,
  heic: boxesEnd,
  avif: boxesEnd,
  // Frames are counted only when the trailer is reached.
  gif: (bytes, view, { pages }) => pages > 0,
  webp: (bytes, view) => view.getUint32(4, true) + 8 <= bytes.length,
};

/** Whether a file reaches its end. Decoders fill in what is missing without a word. */
export function isComplete(bytes, header) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return CHECKS[header.type]?.(bytes, view, header) ?? true;
}
