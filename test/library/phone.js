import { createAutosave } from '../../src/services/autosave.js';
import { createRepository } from '../../src/services/database/repository.js';
import { createLibrary } from '../../src/services/library/index.js';
import { boundsEdit, gridEdit, partsEdit, withEdges } from '../../src/slicing/edits.js';
import { resolveGrid } from '../../src/slicing/grid.js';
import { recordEdit } from '../../src/slicing/history.js';
import { boundsAt, sheetSize } from '../../src/slicing/layout.js';
import { joinRuns } from '../../src/slicing/runs.js';
import { createFakeCrypto } from '../fakes/fakeCrypto.js';
import { createFakeImaging, fakeImage, readFakeImage } from '../fakes/fakeImaging.js';
import { createFakePicker } from '../fakes/fakePicker.js';
import { createMemoryFiles } from '../fakes/memoryFiles.js';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase.js';

export const sheetFile = (art, facts) => ({
  name: `${art}.png`,
  bytes: fakeImage({ art, ...facts }),
});

// Steps for `phone.edit`.

const step = (makeEdit) => (state) =>
  recordEdit(state, makeEdit(state.layout, sheetSize(state.project)));

export const applyGrid = (spec) =>
  step((layout, sheet) => gridEdit(layout, { grid: resolveGrid(sheet, spec) }));

export const exclude = (index) =>
  step((layout) =>
    partsEdit('include', layout, { excluded: joinRuns(layout.excluded, [[index, index]]) }),
  );

export const moveEdges = (index, edges) =>
  step((layout, sheet) =>
    boundsEdit(layout, index, withEdges(sheet, boundsAt(layout, index), edges)),
  );

export const animate = (...animations) =>
  step((layout) => partsEdit('batch', layout, { animations }));

export const setFields = (fields) => (state) => ({ project: { ...state.project, ...fields } });

let phones = 0;

/** The library on real SQL and the real save queue. Its clock gains a second at each reading. */
export async function createPhone({ databaseFile, now } = {}) {
  let time = Date.UTC(2027, 0, 8, 12);
  const db = await openSqlJsDatabase(databaseFile);
  const repository = await createRepository(db);
  const files = createMemoryFiles();
  const picker = createFakePicker(files);
  const autosave = createAutosave({ repository, onStatus() {} });
  const crypto = createFakeCrypto(`phone${(phones += 1)}`);
  const imaging = createFakeImaging({ files });
  const locateSample = async () => ({ name: 'fox.png', uri: files.addTemporary(fakeImage()) });
  const services = { repository, files, picker, autosave, crypto, imaging, locateSample };
  const library = createLibrary({ ...services, now: now ?? (() => (time += 1000)) });

  /** Edits as the Editor does, and leaves the save pending. */
  async function editUnsaved(id, ...steps) {
    const saved = await library.open(id);
    const latest = steps.reduce((state, next) => ({ ...state, ...next(state) }), saved);
    autosave.schedule(saved, latest);
  }

  /** Takes and frees the sheet that a job has kept for the Editor. */
  async function visitEditor(result) {
    if (result) (await library.openSheet(result.project.sourceUri)).dispose();
    return result;
  }

  function pickBackup(bytes, name = 'backup.json') {
    picker.offer({ name, bytes });
    return library.pickBackup();
  }

  return {
    ...services,
    db,
    library,
    editUnsaved,
    pickBackup,
    edit: (...edits) => editUnsaved(...edits).then(autosave.flush),
    async importFile(file, options) {
      picker.offer(file);
      return (await library.importPicked(options).then(visitEditor)).project;
    },
    replaceImage(id, file, confirm) {
      picker.offer(file);
      return library.replaceImage(id, { confirm }).then(visitEditor);
    },
    async setCover(id, cover, art = 'knight') {
      const { project } = await library.open(id);
      await library.setCover({ ...project, cover }, { art });
    },
    /** While the disk is full, the database can only be read. */
    fillDisk(full = true) {
      db.intercept = (statement) => {
        if (full && statement === 'COMMIT') throw new Error('database or disk is full');
      };
    },
    async backUp() {
      const folder = files.offerFolder();
      const { fileName } = await library.saveBackup();
      return folder.contents.get(fileName);
    },
    restore: async (bytes, mode) =>
      library.restore((await pickBackup(bytes)).backup, mode, 'backup of Jan 8'),
    listed: async (field) => (await library.list()).map((project) => project[field]),
    async coverOf(id) {
      const { thumbnailUri } = (await library.list()).find((project) => project.id === id);
      return thumbnailUri && readFakeImage(files.stored.get(thumbnailUri));
    },
    /** Every row and every file. */
    dump: () => ({
      rows: ['projects', 'grids', 'frames', 'history', 'settings'].flatMap((table) =>
        db.rows(`SELECT * FROM ${table}`),
      ),
      stored: [...files.stored.keys()].sort(),
      temporary: [...files.temporary.keys()],
    }),
  };
}
