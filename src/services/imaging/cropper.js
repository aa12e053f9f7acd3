import {
  colorSpaceOf,
  cutPng,
  cutRgba,
  cutSheet,
  parsePng,
  plainPng,
  profileChunks,
} from '../../png/index.js';
import { createPacer, unlessAborted } from '../../utils/pacer.js';
import { planBands } from './bands.js';
import { identify, isComplete } from './formats.js';
import { decodeLossless } from './webp/index.js';

// The system would hold a second copy of the sheet, and a phone may not have that much memory.
const MAX_SYSTEM_PIXELS = 4096 * 4096;
const SCAN_PIXELS = 128 * 1024;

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

/**
 * PNG and lossless WebP are cut from their own samples, because decoders premultiply alpha. Where
 * there is none to multiply by, the open sheet holds those very samples, and is much faster to read.
 * The manipulator crops the other formats. A cutout is written as Preview shows it, but an exact key
 * is cleared in the file's own samples.
 */
export function createCropper({ files, manipulator, compress, openSheet }) {
  async function cutFromPng(bytes, cells, { sheet, cutout, ...options }) {
    const png = parsePng(bytes);
    const isRgb = png.pixelBits === 24 && !png.colors.tRNS;
    const isRgba = png.pixelBits === 32 && png.depth === 8;
    const isDrawn =
      (cutout && !cutout.key) || isRgb || (isRgba && (await isOpaque(sheet, options.signal)));
    if (!isDrawn) return cutPng(bytes, cells, { ...options, key: cutout?.key });
    return cutout
      ? cutSheet(cutout, cells, { ...options, colors: colorSpaceOf(png) })
      : cutSheet(sheet, cells, { ...options, colors: png.colors, asRgb: isRgb });
  }

  async function cutFromWebp(header, cells, { sheet, cutout, ...rest }) {
    const options = { ...rest, colors: profileChunks(header.webp.profile) };
    const isDrawn = (cutout && !cutout.key) || (await isOpaque(sheet, options.signal));
    if (isDrawn) return cutSheet(cutout ?? sheet, cells, options);
    return cutRgba(await decodeLossless(header, options), cells, { ...options, key: cutout?.key });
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
        const frames =
          band.cells.length === 1
            ? [{ index: 0, bytes: plainPng(parsePng(png)) }]
            : cutPng(png, band.cells, options);
        for await (const { index, bytes } of frames) yield { index: band.indexes[index], bytes };
      }
    } finally {
      source.close();
    }
  }

  async function startCutting(sourceUri, cells, { sheet, cutout, ...options }) {
    const bytes = await files.read(sourceUri);
    const header = identify(bytes);
    if (header.type === 'png') return cutFromPng(bytes, cells, { ...options, sheet, cutout });
    if (header.webp?.lossless) return cutFromWebp(header, cells, { ...options, sheet, cutout });
    if (cutout) return cutSheet(cutout, cells, options);

    // What a system makes of a file without an end is not known.
    const suitsSystem = sheet.width * sheet.height <= MAX_SYSTEM_PIXELS && isComplete(bytes);
    return suitsSystem
      ? cutBySystem(await files.uriOf(sourceUri), cells, { ...options, sheet })
      : cutSheet(sheet, cells, { ...options, asRgb: header.type === 'jpg' });
  }

  async function* cut(sourceUri, cells, { sheet, cutout, signal } = {}) {
    const opened = sheet ? null : await openSheet(sourceUri);
    try {
      yield* await startCutting(sourceUri, cells, {
        sheet: sheet ?? opened,
        cutout,
        signal,
        compress,
      });
    } finally {
      opened?.dispose();
    }
  }

  return { cut };
}
