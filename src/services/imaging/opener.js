import { MAX_SHEET_SIDE } from '../../constants/limits.js';
import { colorSpaceOf, drawablePng, parsePng, profileChunks, rewritePng } from '../../png/index.js';
import { createPacer, isCancellation, unlessAborted } from '../../utils/pacer.js';
import { Refusal } from '../../utils/Refusal.js';
import { claimedType, identify, isComplete, withLastBytes } from './fileTypes.js';
import { drawableJpeg } from './jpeg.js';
import { drawableWebp } from './webp/container.js';
import { checkLossless } from './webp/index.js';

const SKIA_TYPES = ['png', 'jpg', 'webp', 'gif', 'bmp'];

function checkSize({ width, height }) {
  if (Math.max(width, height) > MAX_SHEET_SIDE) {
    throw new Refusal('imageTooLarge', { width, height, limit: MAX_SHEET_SIDE });
  }
}

/** The key, under `refusalDetails`, of why a file did not open. Nothing if it is no image at all. */
function detailOf(bytes) {
  const type = claimedType(bytes);
  if (!isComplete(bytes)) return 'cutShort';
  return SKIA_TYPES.includes(type) ? 'damaged' : type;
}

async function refusingFailure(bytes, work) {
  try {
    return await work();
  } catch (cause) {
    if (cause instanceof Refusal || isCancellation(cause)) throw cause;
    const detail = detailOf(bytes);
    // Only damage leaves more to tell, and may hide a fault of Kerf's own.
    throw new Refusal('imageUnreadable', { detail }, detail === 'damaged' ? { cause } : undefined);
  }
}

function drawableOf(bytes, { type, webp }, colorSpace) {
  if (webp) return drawableWebp(bytes, webp);
  // A profile that frames cannot have stays: Skia needs that of a CMYK file to make RGB of it.
  return withLastBytes(colorSpace.iCCP ? drawableJpeg(bytes) : bytes, type);
}

/**
 * Opens files as sheets that lie exactly as the cropper cuts them. Decoding is the only check.
 * Skia's readPixels converts by a profile in a browser and not on a phone, so Skia is shown none: a
 * sheet holds the stored samples, and its `colorSpace` has the PNG chunks that say how they look.
 */
export function createOpener({ files, manipulator, compress, decode }) {
  function decodePng(bytes) {
    const png = parsePng(bytes);
    return decode(drawablePng(png), colorSpaceOf(png));
  }

  async function bySystem(bytes, { uri, signal }) {
    // The system's decoders fill in what is missing.
    if (!isComplete(bytes)) return null;
    const source = manipulator.open(uri);
    try {
      checkSize(await unlessAborted(source.size(), signal));
      return decodePng(await unlessAborted(source.toPng(), signal));
    } finally {
      source.close();
    }
  }

  async function tryDecoding(bytes, header, { uri, signal, isStored }) {
    const { type, webp } = header;
    if (type === 'png') {
      // Skia also refuses a fault beside the pixels, so the reader that export uses decides.
      return decodePng(bytes) ?? decodePng(await rewritePng(bytes, { compress, signal }));
    }
    // Skia and the system differ on a WebP's orientation.
    const isTurnedWebp = webp?.hasExif && !webp.lossless && isComplete(bytes);
    if (!SKIA_TYPES.includes(type) || isTurnedWebp) return bySystem(bytes, { uri, signal });

    if (webp?.lossless) await checkLossless(header, { signal });
    const colorSpace = profileChunks(header.profile);
    const sheet = decode(drawableOf(bytes, header, colorSpace), colorSpace);
    // A project may rest on a damaged file that only the system reads, and must still open.
    return sheet ?? (isStored && !webp?.lossless ? bySystem(bytes, { uri }) : null);
  }

  const open = (bytes, options) =>
    refusingFailure(bytes, async () => {
      const header = identify(bytes);
      checkSize(header);
      // Decoding blocks, so whatever says that it has begun is drawn first.
      await createPacer(options.signal, 0)();
      const sheet = await tryDecoding(bytes, header, options);
      if (!sheet) throw new Error('The image does not have all its pixels');
      return { header, sheet };
    });

  async function inspect(bytes, { uri, signal } = {}) {
    const { header, sheet } = await open(bytes, { uri, signal });
    const { type: extension, animated } = header;
    // Only a JPEG's data does not tell where it ends.
    const maybeCutShort = extension === 'jpg' && !isComplete(bytes);
    return { extension, width: sheet.width, height: sheet.height, animated, maybeCutShort, sheet };
  }

  async function openSheet(sourceUri) {
    const bytes = await files.read(sourceUri);
    return (await open(bytes, { uri: await files.uriOf(sourceUri), isStored: true })).sheet;
  }

  return { inspect, openSheet };
}
