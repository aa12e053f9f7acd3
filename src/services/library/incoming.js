import { MAX_IMAGE_MEGABYTES, MEGABYTE } from '../../constants/limits.js';
import { Refusal } from '../../utils/Refusal.js';
import { throwIfAborted } from '../../utils/pacer.js';
import { tidyName } from '../../utils/projectName.js';

// Decoding is one native call, so the progress bar moves in steps.
const PROGRESS = { picked: 0, read: 0.3, checked: 0.8 };

/**
 * Examines files on their way in, before anything is stored. An incoming image is
 *   source       the fields that tie a project to it
 *   sheet        its pixels
 *   caveats      'animated', 'maybeCutShort', both or neither
 *   bytes, uri   the file, and the picker's copy of it if there is one
 */
export function createIncoming({ files, picker, crypto, imaging }) {
  // The image that has just come in, so that the Editor need not decode it again.
  let kept = null;

  function dropKept() {
    kept?.sheet.dispose();
    kept = null;
  }

  async function read({ uri }) {
    if ((await files.sizeOf(uri)) > MAX_IMAGE_MEGABYTES * MEGABYTE) {
      throw new Refusal('fileTooLarge', { limit: MAX_IMAGE_MEGABYTES });
    }
    return files.readUri(uri);
  }

  /** Hands the image to `work`, and then frees its pixels unless `work` has kept them. */
  async function withImage({ name, bytes, uri, hash }, { signal }, work) {
    dropKept();
    const found = await imaging.inspect(bytes, { uri, signal });
    const { extension, width, height, sheet } = found;
    try {
      const sourceHash = hash ?? (await crypto.sha256(bytes));
      const source = {
        sourceName: tidyName(name) || `${sourceHash.slice(0, 8)}.${extension}`,
        // Named by its content, so projects share it and no user's text is in a path.
        sourceUri: `${sourceHash}.${extension}`,
        sourceWidth: width,
        sourceHeight: height,
        sourceHash,
      };
      const caveats = ['animated', 'maybeCutShort'].filter((caveat) => found[caveat]);
      return await work({ source, sheet, caveats, bytes, uri });
    } finally {
      if (kept?.sheet !== sheet) sheet.dispose();
    }
  }

  /** As withImage, for a file that the user picks. Resolves to null if none is. */
  async function withPickedImage({ signal, onProgress } = {}, work) {
    const [picked] = await picker.pickImages({ multiple: false });
    if (!picked) return null;
    try {
      onProgress?.(PROGRESS.picked);
      const file = { ...picked, bytes: await read(picked) };
      onProgress?.(PROGRESS.read);
      return await withImage(file, { signal }, (image) => {
        throwIfAborted(signal);
        onProgress?.(PROGRESS.checked);
        return work(image);
      });
    } finally {
      await files.discard(picked.uri);
    }
  }

  return {
    read,
    withImage,
    withPickedImage,

    keep({ source, sheet }) {
      dropKept();
      kept = { sourceUri: source.sourceUri, sheet };
    },

    /** The caller disposes of the sheet. */
    async openSheet(sourceUri) {
      if (kept?.sourceUri !== sourceUri) dropKept();
      const sheet = kept?.sheet;
      kept = null;
      return sheet ?? imaging.openSheet(sourceUri);
    },
  };
}
