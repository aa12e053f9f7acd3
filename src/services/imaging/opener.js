import { MAX_SHEET_SIDE } from '../../constants/limits.js';
import { drawablePng, parsePng, rewritePng } from '../../png/index.js';
import { createPacer, isCancellation, unlessAborted } from '../../utils/pacer.js';
import { Refusal } from '../../utils/Refusal.js';
import { claimedType, identify, isComplete, withEnding } from './fileTypes.js';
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

/** Opens files as sheets that lie exactly as the cropper cuts them. Decoding is the only check. */
export function createOpener({ files, manipulator, compress, decode }) {
  const decodePng = (bytes) => decode(drawablePng(parsePng(bytes)));

  async function bySystem(bytes, { uri, signal }) {
    // The system's decoders fill in what is missing.
    if (!isComplete(bytes)) return null;
    const source = manipulator.open(uri);
    try {
      checkSize(await unlessAborted(source.size(), signal));
      return decode(await unlessAborted(source.toPng(), signal));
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
    if (webp?.lossless) await checkLossless(header, { signal });
    if (webp && (webp.lossless || !isComplete(bytes))) return decode(drawableWebp(bytes, webp));
    // Skia and the system differ on a WebP's orientation.
    if (!SKIA_TYPES.includes(type) || webp?.hasExif) return bySystem(bytes, { uri, signal });

    // A project may rest on a damaged file that only the system reads, and must still open.
    return decode(withEnding(bytes, header)) ?? (isStored ? bySystem(bytes, { uri }) : null);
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
