import {
  chunksOf,
  concat,
  CRC_BYTES,
  crc32,
  DATA_START,
  END,
  int32At,
  makeHead,
  wholeChunk,
} from './chunks.js';
import { COLOR_CHUNKS, GREY, HAS_ALPHA, PALETTE, RGB, soundColors } from './colors.js';

const COLOR_TYPES = {
  [GREY]: { channels: 1, depths: [1, 2, 4, 8, 16] },
  [RGB]: { channels: 3, depths: [8, 16] },
  [PALETTE]: { channels: 1, depths: [1, 2, 4, 8] },
  [GREY | HAS_ALPHA]: { channels: 2, depths: [8, 16] },
  [RGB | HAS_ALPHA]: { channels: 4, depths: [8, 16] },
};
const SEQUENCE_NUMBER_BYTES = 4;
const CRC_STEP_BYTES = 256 * 1024;

const isIntact = (bytes, { start, end }) => crc32(bytes, start - 4, end) === int32At(bytes, end);

function parseHeader(bytes, chunk) {
  const { type, start, end } = chunk ?? {};
  const width = int32At(bytes, start);
  const height = int32At(bytes, start + 4);
  const [depth, colorType, compression, filtering, interlace] = bytes.subarray(start + 8, end);
  const color = COLOR_TYPES[colorType];
  const valid =
    type === 'IHDR' &&
    end - start === 13 &&
    isIntact(bytes, chunk) &&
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

/**
 * A PNG's format and colour chunks. It reads no pixel data, and passes over whatever is wrong with
 * a chunk that the pixels do not need. Of an animation it describes the first frame.
 */
export function parsePng(bytes) {
  const chunks = chunksOf(bytes);
  const png = { ...parseHeader(bytes, chunks.next().value), bytes, dataType: 'IDAT' };
  const found = {};
  let hasData = false;
  // An animation whose first frame comes after IDAT keeps a picture for older viewers there.
  let awaitsFrame = false;

  for (const chunk of chunks) {
    const { type, start, end } = chunk;
    if (type === 'IDAT') hasData = true;
    else if (end + CRC_BYTES > bytes.length) break;
    else if (type === 'acTL') awaitsFrame = true;
    else if (type === 'fcTL') {
      awaitsFrame = false;
      const [width, height] = [4, 8].map((at) => int32At(bytes, start + at));
      const fits = width > 0 && height > 0 && width <= png.width && height <= png.height;
      if (hasData && !(fits && isIntact(bytes, chunk))) throw new Error('The PNG has a bad frame');
      if (hasData) Object.assign(png, { width, height, dataType: 'fdAT' });
    } else if (!hasData && COLOR_CHUNKS.has(type) && !found[type] && isIntact(bytes, chunk)) {
      // A copy, since an open sheet keeps these and must not keep the file with them.
      found[type] = bytes.slice(start, end);
    }
    if (hasData && !awaitsFrame) break;
  }

  png.colors = soundColors(found, png);
  if (!hasData || (awaitsFrame && !hasEnd(bytes))) throw new Error('The PNG has no pixel data');
  if (png.colorType === PALETTE && !png.colors.PLTE) throw new Error('The PNG has no palette');
  return png;
}

/** Whether a PNG has its last chunk. It is searched for, since a length on the way may be damaged. */
export function hasEnd(bytes) {
  const tag = END.subarray(4, DATA_START);
  for (let at = bytes.lastIndexOf(tag[0]); at > 0; at = bytes.lastIndexOf(tag[0], at - 1)) {
    if (int32At(bytes, at) === int32At(tag, 0)) return true;
  }
  return false;
}

function* dataChunksOf({ bytes, dataType }) {
  let hasBegun = false;
  for (const chunk of chunksOf(bytes)) {
    if (hasBegun && chunk.type === 'fcTL') return;
    if (chunk.type !== dataType) continue;
    hasBegun = true;
    yield chunk;
  }
}

/** The pieces of a PNG's zlib stream. */
export function* streamOf(png) {
  const skipped = png.dataType === 'fdAT' ? SEQUENCE_NUMBER_BYTES : 0;
  for (const { start, end } of dataChunksOf(png)) yield png.bytes.subarray(start + skipped, end);
}

/** Rejects if a chunk of pixel data fails its CRC. A file that ends early has none for its last. */
export async function checkCrcs(png, pace) {
  const { bytes } = png;
  for (const { start, end } of dataChunksOf(png)) {
    if (end + CRC_BYTES > bytes.length) return;
    let crc = 0;
    for (let at = start - 4; at < end; at += CRC_STEP_BYTES) {
      crc = crc32(bytes, at, Math.min(at + CRC_STEP_BYTES, end), crc);
      await pace();
    }
    if (crc !== int32At(bytes, end)) throw new Error('The PNG has damaged pixel data');
  }
}

/** A PNG's IDAT chunks as they are, under `head`: by default, its header and colour chunks alone. */
export const plainPng = (png, head = makeHead(png)) =>
  concat(function* listParts() {
    yield head;
    for (const chunk of dataChunksOf(png)) yield wholeChunk(png.bytes, chunk);
    yield END;
  });

/**
 * The image with nothing that a decoder would convert or turn it by, so that it decodes to the
 * samples that are stored. An index past the palette is black, as PNG has it and Skia does not.
 */
export function drawablePng(png) {
  const colors = {};
  if (png.colorType === PALETTE) {
    colors.PLTE = new Uint8Array(3 << png.depth);
    colors.PLTE.set(png.colors.PLTE);
  }
  if (png.colors.tRNS) colors.tRNS = png.colors.tRNS;
  return plainPng(png, makeHead({ ...png, colors }));
}
