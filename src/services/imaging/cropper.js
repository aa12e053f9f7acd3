import { cutPng, cutSheet, drawablePng, hasEnd, parsePng, plainPng } from '../../png/index.js';
import { createPacer, unlessAborted } from '../../utils/pacer.js';
import { planBands } from './bands.js';
import { identify, isComplete } from './fileTypes.js';
import { unmultipliedWebp } from './webp/container.js';

const MAX_SYSTEM_PIXELS = 4096 * 4096;
const SCAN_PIXELS = 128 * 1024;

// The system holds a second copy of the sheet, may convert colours by their profile, and what it
// makes of a file with no end is not known.
const suitsSystem = (bytes, { profile }, { width, height }) =>
  width * height <= MAX_SYSTEM_PIXELS && !profile && isComplete(bytes);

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

/** The first frame of an animation may cover only a part of its canvas, which is clear elsewhere. */
function onCanvas(frame, place, canvas) {
  if (frame.width === canvas.width && frame.height === canvas.height) return frame;

  function readPixels(x, y, width, height) {
    const pixels = new Uint8Array(width * height * 4);
    const [left, top] = [Math.max(x, place.left), Math.max(y, place.top)];
    const across = Math.min(x + width, place.left + frame.width) - left;
    const down = Math.min(y + height, place.top + frame.height) - top;
    if (across <= 0 || down <= 0) return pixels;
    const part = frame.readPixels(left - place.left, top - place.top, across, down);
    for (let row = 0, at = 0; row < down; row++, at += across * 4) {
      pixels.set(part.subarray(at, at + across * 4), ((top - y + row) * width + left - x) * 4);
    }
    return pixels;
  }
  return { width: canvas.width, height: canvas.height, readPixels };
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

  async function* cutBySystem(uri, cells, options) {
    const { sheet, signal } = options;
    const bands = planBands(cells);
    const source = manipulator.open(uri);
    const crop = (band) => band && source.crop(band.bounds);
    try {
      const { width, height } = await unlessAborted(source.size(), signal);
      // The frames must be what the canvas showed, however the system lays the file out.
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

  async function* cutFromWebp(lossless, cells, options) {
    const { sheet, cutout, signal } = options;
    if (await isOpaque(sheet, signal)) return yield* cutShown(cells, options);
    const frame = decode(unmultipliedWebp(lossless.stream));
    if (!frame) throw new Error('The WebP could not be decoded again');
    const exactly = { ...options, colors: sheet.colorSpace, key: cutout?.key };
    yield* disposingAfter(frame, () => cutSheet(onCanvas(frame, lossless, sheet), cells, exactly));
  }

  async function* cutOpen(sourceUri, cells, options) {
    const { sheet, cutout } = options;
    // A soft cutout has pixels of its own, but an exact key is cleared in the file's samples.
    if (cutout && !cutout.key) return yield* cutShown(cells, options);

    const bytes = await files.read(sourceUri);
    const header = identify(bytes);
    if (header.type === 'png') {
      yield* cutFromPng(bytes, cells, options);
    } else if (header.webp?.lossless) {
      yield* cutFromWebp(header.webp.lossless, cells, options);
    } else if (!cutout && suitsSystem(bytes, header, sheet)) {
      yield* cutBySystem(await files.uriOf(sourceUri), cells, options);
    } else {
      yield* cutShown(cells, { ...options, asRgb: !cutout && header.type === 'jpg' });
    }
  }

  async function* cut(sourceUri, cells, { sheet, cutout, signal } = {}) {
    const cutFrom = (open) => cutOpen(sourceUri, cells, { sheet: open, cutout, signal, compress });
    yield* sheet ? cutFrom(sheet) : disposingAfter(await openSheet(sourceUri), cutFrom);
  }

  return { cut };
}
