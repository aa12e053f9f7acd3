import { DEFAULT_PLAYBACK } from '../../constants/choices.js';
import { wholeSheetGrid } from '../../slicing/grid.js';
import { sheetSize } from '../../slicing/layout.js';
import { createPacer, isCancellation } from '../../utils/pacer.js';
import { nameFromFile } from '../../utils/projectName.js';
import { coverName, wholeSheet } from './fileNames.js';
import { relinkWaiting } from './relinking.js';

// The progress bar's share for checking the file. Storing it and drawing its cover are the rest.
const CHECKING_SHARE = 0.8;
const SLICE_MS = 16;

export function createImporting({ repository, files, picker, crypto, images, incoming, now }) {
  function importSource({ source, animated }, writeImage, signal) {
    const pace = createPacer(signal, SLICE_MS);
    return images.change(async (store) => {
      const createdAt = now();
      const project = {
        id: crypto.newId(),
        name: nameFromFile(source.sourceName),
        ...source,
        thumbnailUri: coverName(source.sourceHash, wholeSheet(source)),
        favorite: false,
        createdAt,
        updatedAt: createdAt,
        gridId: crypto.newId(),
        ...DEFAULT_PLAYBACK,
      };
      const grid = wholeSheetGrid(sheetSize(source));

      await pace();
      await store.add(source.sourceUri, writeImage);
      await store.addCovers([project]);
      await pace();
      await repository.addProjects([{ project, grid, excluded: [], edited: [] }]);
      // Restored projects may be waiting for this image. The import stands even if this fails.
      await relinkWaiting(repository, store, [source]).catch(() => {});
      return { project, animated };
    });
  }

  async function importPicked({ signal, onProgress = () => {} } = {}) {
    const [picked] = await picker.pickImages({ multiple: false });
    if (!picked) return null;
    try {
      onProgress(0);
      const described = await incoming.describePicked(picked, {
        signal,
        onProgress: (share) => onProgress(share * CHECKING_SHARE),
      });
      onProgress(CHECKING_SHARE);
      const adopt = (name) => files.adopt(picked.uri, name);
      const imported = await importSource(described, adopt, signal);
      onProgress(1);
      return imported;
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    } finally {
      await files.discard(picked.uri);
    }
  }

  async function importBytes(file) {
    return importSource(await incoming.describe(file, {}), (name) => files.write(name, file.bytes));
  }

  return { importPicked, importBytes };
}
