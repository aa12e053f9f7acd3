import { undoEdit } from '../../src/slicing/history.js';
import { animationOf } from '../database/records.js';
import {
  animate,
  applyGrid,
  createPhone,
  exclude,
  moveEdges,
  setFields,
  sheetFile,
} from '../library/phone.js';
import { bySize } from '../support/grids.js';

/** A phone with changed settings, a project with edits of which one is undone, and a plain one. */
export async function createWorkedPhone(options) {
  const phone = await createPhone(options);
  const knight = await phone.importFile(sheetFile('knight'));
  const slime = await phone.importFile(sheetFile('slime', { width: 64, height: 16 }));

  await phone.library.rename(knight.id, 'Рыцарь 🐉');
  await phone.library.setFavorite(knight.id, true);
  await phone.edit(
    knight.id,
    applyGrid(bySize(30, 30, { margins: [1, 1, 1, 1], spacing: [2, 2] })),
    exclude(3),
    moveEdges(9, { right: 256 }),
    animate(animationOf('walk', [0, 7]), animationOf('удар', [8, 9], [16, 16])),
    exclude(31),
    undoEdit,
    setFields({
      fps: 24,
      previewBg: 'black',
      exportStem: 'sir',
      exportFolder: { uri: 'content://sprites' },
      backgroundTolerance: 30,
    }),
  );
  const cover = { left: 1, top: 1, right: 31, bottom: 31 };
  await phone.setCover(knight.id, cover);
  await phone.library.sweep();
  await phone.repository.patchSettings({
    theme: 'dark',
    language: 'ru',
    lastSort: 'name:asc',
    lastFilter: { favorites: true, exclusions: false },
    lastFolder: { uri: 'content://sprites' },
    useSubfolders: true,
    hasExported: true,
  });
  return { ...phone, knight, slime };
}
