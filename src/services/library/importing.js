import { wholeSheetGrid } from '../../slicing/grid.js';
import { recordOf } from '../../slicing/project.js';
import { createPacer } from '../../utils/pacer.js';
import { nameFromFile } from '../../utils/projectName.js';
import { wholeOf } from '../../utils/bounds.js';
import { shareImage } from './relinking.js';

export function createImporting({ repository, images, incoming, locateSample, newIdentity }) {
  function importImage(image, signal) {
    const { source, sheet, caveats } = image;
    const pace = createPacer(signal);
    return images.change(async (store) => {
      const name = nameFromFile(source.sourceName);
      const fields = { ...newIdentity(), ...source, name, cover: wholeOf(sheet) };
      await pace();
      await store.addImage(image);
      const thumbnailUri = await store.addCover(fields, sheet);
      await pace();
      const record = recordOf({ ...fields, thumbnailUri }, { grid: wholeSheetGrid(sheet) });
      await repository.addProjects([record]);
      await shareImage(image, repository, store);
      incoming.keep(image);
      return { project: record.project, caveats };
    });
  }

  return {
    importPicked: (options) =>
      incoming.withPickedImage(options, (image) => importImage(image, options?.signal)),

    async importSample() {
      const { name, uri } = await locateSample();
      return incoming.withImage({ name, bytes: await incoming.read({ uri }) }, {}, importImage);
    },
  };
}
