import {
  colorSpaceOf,
  cutPng,
  cutRgba,
  cutSheet,
  drawablePng,
  hasEnd,
  parsePng,
  plainPng,
  profileChunks,
} from '../../png/index.js';
import { createPacer, unlessAborted } from '../../utils/pacer.js';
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

// A cutout is written as Preview shows it, but an exact key is cleared in the file's own samples.
const isRepainted = (cutout) => Boolean(cutout) && !cutout.key;

async function* cutFromPng(bytes, cells, { sheet, cutout, ...options }) {
  const png = parsePng(bytes);
  const isRgb = png.pixelBits === 24 && !png.colors.tRNS;
  const isRgba = png.pixelBits === 32 && png.depth === 8;
  if (!(isRepainted(cutout) || isRgb || (isRgba && (await isOpaque(sheet, options.signal))))) {
    yield* cutPng(bytes, cells, { ...options, key: cutout?.key });
  } else if (cutout) {
    yield* cutSheet(cutout, cells, { ...options, colors: colorSpaceOf(png) });
  } else {
    yield* cutSheet(sheet, cells, { ...options, colors: png.colors, asRgb: isRgb });
  }
}

async function* cutFromWebp(header, cells, { sheet, cutout, ...rest }) {
  const options = { ...rest, colors: profileChunks(header.webp.profile) };
  yield* isRepainted(cutout) || (await isOpaque(sheet, options.signal))
    ? cutSheet(cutout ?? sheet, cells, options)
    : cutRgba(await decodeLossless(header, options), cells, { ...options, key: cutout?.key });
}

async function* disposingAfter(sheet, cutFrom) {
  try {
    yield* cutFrom(sheet);
  } finally {
    sheet.dispose();
  }
}

/**
 * PNG and lossless WebP are cut from their own samples, because decoders premultiply alpha. Where
 * there is none to multiply by, the open sheet holds those very samples, and is much faster to read.
 * The manipulator crops the other formats.
 */
export function createCropper({ files, manipulator, compress, decode, openSheet }) {
  function cutBand(bytes, cells, options) {
    // On a full disk, saving a crop likely stops short without an error.
    if (!hasEnd(bytes)) throw new Error('The system did not write all of a crop');
    const png = parsePng(bytes);
    if (cells.length === 1) return [{ index: 0, bytes: plainPng(png) }];
    const band = decode(drawablePng(png));
    return disposingAfter(band, (sheet) => cutFromPng(bytes, cells, { ...options, sheet }));
  }

  async function* cutBySystem(uri, cells, { sheet, ...options }) {
    const bands = planBands(cells);
    const source = manipulator.open(uri);
    const crop = (band) => band && source.crop(band.bounds);
    try {
      const { width, height } = await unlessAborted(source.size(), options.signal);
      // The frames must be what the canvas showed, however the system lays the file out.
      if (width !== sheet.width || height !== sheet.height) {
        return yield* cutSheet(sheet, cells, options);
      }

      let cropping = crop(bands[0]);
      for (const [position, band] of bands.entries()) {
        const png = await unlessAborted(cropping, options.signal);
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

  async function* cutOpen(sourceUri, cells, options) {
    const { sheet, cutout } = options;
    const bytes = await files.read(sourceUri);
    const header = identify(bytes);
    if (header.type === 'png') {
      yield* cutFromPng(bytes, cells, options);
    } else if (header.webp?.lossless) {
      yield* cutFromWebp(header, cells, options);
    } else if (cutout) {
      yield* cutSheet(cutout, cells, options);
    } else if (suitsSystem(bytes, sheet)) {
      yield* cutBySystem(await files.uriOf(sourceUri), cells, options);
    } else {
      yield* cutSheet(sheet, cells, { ...options, asRgb: header.type === 'jpg' });
    }
  }

  async function* cut(sourceUri, cells, { sheet, cutout, signal } = {}) {
    const cutFrom = (open) => cutOpen(sourceUri, cells, { sheet: open, cutout, signal, compress });
    yield* sheet ? cutFrom(sheet) : disposingAfter(await openSheet(sourceUri), cutFrom);
  }

  return { cut };
}
