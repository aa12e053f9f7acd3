import {
  cutPng,
  cutRgba,
  cutSheet,
  drawablePng,
  hasEnd,
  parsePng,
  plainPng,
} from '../../png/index.js';
import { createPacer, unlessAborted } from '../../utils/pacer.js';
import { recordError } from '../../utils/recordError.js';
import { planBands } from './bands.js';
import { identify, isComplete } from './fileTypes.js';
import { decodeLossless } from './webp/index.js';

const MAX_SYSTEM_PIXELS = 4096 * 4096;
const SCAN_PIXELS = 128 * 1024;

// The system holds a second copy of the sheet, and what it makes of a file with no end is not known.
const suitsSystem = (bytes, { width, height }) =>
  width * height <= MAX_SYSTEM_PIXELS && isComplete(bytes);

async function isOpaque({ width, height, readPixels }, signal) {
  const pace = createPacer(signal);
  const step = Math.ceil(SCAN_PIXELS / width);
  for (let top = 0; top < height; top += step) {
    await pace();
    const words = new Int32Array(readPixels(0, top, width, Math.min(step, height - top)).buffer);
    for (let at = 0, end = words.length; at < end; at++) if (words[at] >> 24 !== -1) return false;
  }
  return true;
}

/** Cuts the pixels that Preview shows. */
const cutShown = (cells, { sheet, cutout, ...options }) =>
  cutSheet(cutout ?? sheet, cells, { colors: sheet.colorSpace, ...options });

async function* cutFromPng(bytes, cells, options) {
  const { sheet, cutout, signal } = options;
  const png = parsePng(bytes);
  const isRgb = png.pixelBits === 24 && !png.colors.tRNS;
  const isRgba = png.pixelBits === 32 && png.depth === 8;
  if (isRgb || (isRgba && (await isOpaque(sheet, signal)))) {
    yield* cutShown(cells, cutout ? options : { ...options, colors: png.colors, asRgb: isRgb });
  } else {
    yield* cutPng(bytes, cells, { ...options, key: cutout?.key });
  }
}

async function* cutFromWebp(header, cells, options) {
  const { sheet, cutout, signal } = options;
  if (await isOpaque(sheet, signal)) return yield* cutShown(cells, options);
  const exactly = { ...options, colors: sheet.colorSpace, key: cutout?.key };
  yield* cutRgba(await decodeLossless(header, options), cells, exactly);
}

/**
 * PNG and lossless WebP are cut from their own samples, because decoders premultiply alpha. Where
 * there is none to multiply by, the open sheet holds those very samples, and is much faster to read.
 * The manipulator crops the other formats.
 */
export function createCropper({ files, manipulator, compress, decode }) {
  /** Decodes a file for as long as `cutFrom(sheet)` yields. */
  async function* withDecoded(bytes, cutFrom) {
    const sheet = decode(bytes);
    if (!sheet) throw new Error('Skia could not decode the pixels to cut');
    try {
      yield* cutFrom(sheet);
    } finally {
      sheet.dispose();
    }
  }

  function cutBand(bytes, cells, options) {
    // On a full disk, saving a crop likely stops short without an error.
    if (!hasEnd(bytes)) throw new Error('The system did not write all of a crop');
    const png = parsePng(bytes);
    if (cells.length === 1) return [{ index: 0, bytes: plainPng(png) }];
    return withDecoded(drawablePng(png), (sheet) =>
      cutFromPng(bytes, cells, { ...options, sheet }),
    );
  }

  async function* cutBySystem(uri, cells, options) {
    const { sheet, signal } = options;
    const bands = planBands(cells);
    const source = manipulator.open(uri);
    const crop = (band) => band && source.crop(band.bounds);
    try {
      const sizing = source.size().catch((error) => recordError(error, 'decoding by the system'));
      const { width, height } = (await unlessAborted(sizing, signal)) ?? {};
      // The frames must be what the canvas showed, whatever the system makes of the file.
      if (width !== sheet.width || height !== sheet.height) return yield* cutShown(cells, options);

      let cropping = crop(bands[0]);
      for (const [position, band] of bands.entries()) {
        const png = await unlessAborted(cropping, signal);
        // The system crops the next band on its own thread while this one is cut.
        cropping = crop(bands[position + 1]);
        for await (const { index, bytes } of cutBand(png, band.cells, options)) {
          yield { index: band.indexes[index], bytes };
        }
      }
    } finally {
      source.close();
    }
  }

  async function* cut(sourceUri, cells, { sheet, cutout, signal }) {
    const options = { sheet, cutout, signal, compress };
    // A soft cutout has pixels of its own, but an exact key is cleared in the file's samples.
    if (cutout && !cutout.key) return yield* cutShown(cells, options);

    const bytes = await files.read(sourceUri);
    const header = identify(bytes);
    if (header.type === 'png') {
      yield* cutFromPng(bytes, cells, options);
    } else if (header.webp?.lossless) {
      yield* cutFromWebp(header, cells, options);
    } else if (!cutout && suitsSystem(bytes, sheet)) {
      yield* cutBySystem(await files.uriOf(sourceUri), cells, options);
    } else {
      yield* cutShown(cells, { ...options, asRgb: !cutout && header.type === 'jpg' });
    }
  }

  return { cut };
}
