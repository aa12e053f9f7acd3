import { MAX_IMAGE_MEGABYTES, MEGABYTE } from '../../constants/limits.js';
import { Refusal } from '../../utils/Refusal.js';
import { tidyName } from '../../utils/projectName.js';

// The progress bar's share for checking a file. Storing it and drawing its cover are the rest.
const CHECKING_SHARE = 0.8;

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
  async function withImage({ name, bytes, uri, hash }, options, work) {
    dropKept();
    const found = await imaging.inspect(bytes, { ...options, uri });
    const { extension, width, height } = found;
    const sheet =
      found.sheet ?? (await files.write('new.png', bytes), await imaging.openSheet('new.png'));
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
      const report = (share) => onProgress?.(share * CHECKING_SHARE);
      report(0);
      const file = { ...picked, bytes: await read(picked) };
      return await withImage(file, { signal, onProgress: report }, (image) => {
        report(1);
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
