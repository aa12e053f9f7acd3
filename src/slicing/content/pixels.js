// A pixel is one 32-bit word. Phones are little-endian, so red is its low byte and alpha its high.
export const ALPHA_BITS = 0xff << 24;

/** A rectangle of the sheet as words, row by row. Valid until the next read. */
export function readWords(sheet, { left, top, right, bottom }) {
  const read = sheet.readPixels(left, top, right - left, bottom - top);
  const bytes = read.byteOffset % 4 === 0 ? read : new Uint8Array(read);
  return new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
}

const swapRedAndBlue = (rgb) => ((rgb & 0xff) << 16) | (rgb & 0xff00) | ((rgb >> 16) & 0xff);

export const toHex = (word) => `#${swapRedAndBlue(word).toString(16).padStart(6, '0')}`;

export const fromHex = (color) => ALPHA_BITS | swapRedAndBlue(parseInt(color.slice(1), 16));
