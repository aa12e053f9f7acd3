import { assemblePng, int32At, listChunks, makeHead, wholeChunk } from './chunks.js';

const PALETTE = 3;

const COLOR_TYPES = {
  0: { channels: 1, depths: [1, 2, 4, 8, 16] },
  2: { channels: 3, depths: [8, 16] },
  [PALETTE]: { channels: 1, depths: [1, 2, 4, 8] },
  4: { channels: 2, depths: [8, 16] },
  6: { channels: 4, depths: [8, 16] },
};

// These say what the samples look like, and hold for any part of the image.
const COLOR_CHUNKS = 'PLTE tRNS iCCP sRGB gAMA cHRM cICP mDCV cLLI sBIT bKGD pHYs'.split(' ');
const CRITICAL_CHUNKS = ['IHDR', 'PLTE', 'IDAT', 'IEND'];

// A capital first letter says that the image cannot be read without the chunk.
const isUnknownButCritical = ({ type }) =>
  (type.charCodeAt(0) & 0x20) === 0 && !CRITICAL_CHUNKS.includes(type);

function parseHeader(bytes, { type, start, end }) {
  const width = int32At(bytes, start);
  const height = int32At(bytes, start + 4);
  const [depth, colorType, compression, filtering, interlace] = bytes.subarray(start + 8, end);
  const color = COLOR_TYPES[colorType];
  const valid =
    type === 'IHDR' &&
    end - start === 13 &&
    width > 0 &&
    height > 0 &&
    color?.depths.includes(depth) &&
    compression === 0 &&
    filtering === 0 &&
    interlace <= 1;
  if (!valid) throw new Error('The PNG has a bad header');
  const pixelBits = depth * color.channels;
  return { width, height, depth, colorType, pixelBits, interlaced: interlace === 1 };
}

/** A PNG's header and chunks. Throws if its structure is broken; reads no pixel data. */
export function parsePng(bytes) {
  const chunks = listChunks(bytes);
  const header = parseHeader(bytes, chunks[0]);
  if (chunks.some(isUnknownButCritical)) {
    throw new Error('The PNG needs a chunk that is not in the standard');
  }

  const data = chunks.filter(({ type }) => type === 'IDAT');
  if (data.length === 0) throw new Error('The PNG has no pixel data');

  // Decoders ignore these chunks once the pixel data has begun.
  const color = chunks.filter(
    ({ type, start }) => start < data[0].start && COLOR_CHUNKS.includes(type),
  );
  if (header.colorType === PALETTE && !color.some(({ type }) => type === 'PLTE')) {
    throw new Error('The PNG has no palette');
  }
  const colorChunks = color.map((chunk) => wholeChunk(bytes, chunk));
  return { ...header, bytes, chunks, data, colorChunks };
}

export const dataChunksOf = ({ bytes, data }) => data.map((chunk) => wholeChunk(bytes, chunk));

/** The same image with no animation, orientation or other chunk that decoders treat differently. */
export const barePng = (png) => assemblePng(makeHead(png), dataChunksOf(png));

export const rowBytesOf = (width, pixelBits) => Math.ceil((width * pixelBits) / 8);

/** How far back a filter looks for the pixel to the left. */
export const pixelBytesOf = (pixelBits) => rowBytesOf(1, pixelBits);
