import { cellCount } from '../../slicing/grid.js';
import { planMerge, readBackupFile, writeBackupFile } from '../backup/index.js';
import { coverBounds, coverName, imageKey } from './fileNames.js';

/** A project as it travels: with its cover's bounds, and without this phone's file names. */
function withoutFiles(snapshot) {
  const { sourceUri, thumbnailUri, ...fields } = snapshot.project;
  return { ...snapshot, project: { ...fields, cover: coverBounds(snapshot.project) } };
}

function withFiles(snapshot, imageNames) {
  const { cover, ...fields } = snapshot.project;
  const sourceUri = imageNames.get(imageKey(fields)) ?? null;
  const thumbnailUri = coverName(fields.sourceHash, cover);
  return { ...snapshot, project: { ...fields, sourceUri, thumbnailUri } };
}

const imageNamesByKey = (projects, stored) =>
  new Map(
    projects
      .filter((project) => stored.has(project.sourceUri))
      .map((project) => [imageKey(project), project.sourceUri]),
  );

export function createBackups({ repository, files, picker, crypto, images, autosave, now }) {
  async function saveBackup() {
    const folder = await files.pickFolder();
    if (!folder) return null;
    await autosave.flush();
    const snapshots = (await repository.readSnapshots()).map(withoutFiles);
    const backup = { createdAt: now(), settings: await repository.loadSettings(), snapshots };
    const fileName = await writeBackupFile({ folder, crypto }, backup);
    return { fileName, projects: snapshots.length };
  }

  async function summarize({ createdAt, snapshots }) {
    const ours = await repository.listProjects();
    const imageNames = imageNamesByKey(ours, await images.listStored());
    const keys = snapshots.map(({ project }) => imageKey(project));
    const keptImages = new Set(keys.filter((key) => imageNames.has(key)));
    return {
      projects: snapshots.length,
      frames: snapshots.reduce((sum, { grid }) => sum + cellCount(grid), 0),
      createdAt,
      missingImages: keys.filter((key) => !imageNames.has(key)).length,
      replaces: { projects: ours.length, images: imageNames.size - keptImages.size },
    };
  }

  async function pickBackup() {
    const picked = await picker.pickBackup();
    if (!picked) return null;
    try {
      const backup = await readBackupFile(files, picked.uri);
      return { backup, summary: await summarize(backup) };
    } finally {
      await files.discard(picked.uri);
    }
  }

  async function chooseForMerge(theirs) {
    await autosave.flush();
    return planMerge(await repository.readSnapshots(), theirs, () => crypto.newId());
  }

  const restore = (backup, mode) =>
    images.change(async (store) => {
      const replacing = mode === 'replace';
      const chosen = replacing ? backup.snapshots : await chooseForMerge(backup.snapshots);
      const imageNames = imageNamesByKey(await repository.listProjects(), store);
      const snapshots = chosen.map((snapshot) => withFiles(snapshot, imageNames));
      const linked = snapshots.map(({ project }) => project).filter(({ sourceUri }) => sourceUri);
      await store.addCovers(linked);

      await (replacing
        ? autosave.supersede(null, () => repository.replaceAll(snapshots, backup.settings))
        : repository.addProjects(snapshots));
      return {
        restored: snapshots.length,
        skipped: backup.snapshots.length - snapshots.length,
        missingImages: snapshots.length - linked.length,
      };
    });

  return { saveBackup, pickBackup, restore };
}
