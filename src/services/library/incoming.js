import { MAX_IMAGE_MEGABYTES, MEGABYTE } from '../../constants/limits.js';
import { Refusal } from '../../utils/Refusal.js';
import { tidyName } from '../../utils/projectName.js';
import { imageName } from './fileNames.js';

/** Examines files on their way in, before anything is stored. */
export function createIncoming({ files, crypto, imaging }) {
  /** A source is the fields that tie a project to its image. */
  async function describe({ name, bytes, hash }, options) {
    const { extension, width, height, animated } = await imaging.inspect(bytes, options);
    const sourceHash = hash ?? (await crypto.sha256(bytes));
    const source = {
      sourceName: tidyName(name ?? '') || imageName(sourceHash.slice(0, 8), extension),
      sourceUri: imageName(sourceHash, extension),
      sourceWidth: width,
      sourceHeight: height,
      sourceHash,
    };
    return { source, animated };
  }

  async function read({ uri }) {
    if ((await files.sizeOf(uri)) > MAX_IMAGE_MEGABYTES * MEGABYTE) {
      throw new Refusal('fileTooLarge', { limit: MAX_IMAGE_MEGABYTES });
    }
    return files.readUri(uri);
  }

  return {
    read,
    describe,
    describePicked: async (picked, options) =>
      describe({ name: picked.name, bytes: await read(picked) }, { ...options, uri: picked.uri }),
  };
}
