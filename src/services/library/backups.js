import { cellCount } from '../../slicing/grid.js';
import { readBackupFile, writeBackupFile } from '../backup/file.js';
import { findLacking, planMerge } from '../backup/merge.js';
import { coverName } from './covers.js';
import { imageKey } from './imageStore.js';

/** The names of our stored images, by their keys. */
const imageNamesOf = (records, stored) =>
  new Map(
    records
      .filter(({ project }) => stored.has(project.sourceUri))
      .map(({ project }) => [imageKey(project), project.sourceUri]),
  );

function withFiles({ project, layout }, imageNames) {
  const sourceUri = imageNames.get(imageKey(project)) ?? null;
  return { project: { ...project, sourceUri, thumbnailUri: coverName(project) }, layout };
}

export function createBackups({
  repository,
  latest,
  files,
  picker,
  crypto,
  images,
  autosave,
  now,
}) {
  async function saveBackup() {
    const folder = await files.pickFolder();
    if (!folder) return null;
    const records = await latest.loadRecords();
    const backup = { createdAt: now(), settings: await repository.loadSettings(), records };
    const fileName = await writeBackupFile({ folder, crypto }, backup);
    return { fileName, projects: records.length };
  }

  async function summarize({ createdAt, records }) {
    const ours = await latest.loadRecords();
    const imageNames = imageNamesOf(ours, await images.listStored());
    const keys = [...new Set(records.map(({ project }) => imageKey(project)))];
    const keptImages = keys.filter((key) => imageNames.has(key)).length;
    const lacking = findLacking(ours, records);
    const different = lacking.filter(({ differs }) => differs).length;
    return {
      createdAt,
      projects: records.length,
      frames: records.reduce((sum, { layout }) => sum + cellCount(layout.grid), 0),
      missingImages: keys.length - keptImages,
      merges: {
        new: lacking.length - different,
        identical: records.length - lacking.length,
        different,
      },
      replaces: { projects: ours.length, images: imageNames.size - keptImages },
    };
  }

  async function pickBackup() {
    const picked = await picker.pickBackup();
    if (!picked) return null;
    try {
      const backup = await readBackupFile(files, picked);
      return { backup, summary: await summarize(backup) };
    } finally {
      await files.discard(picked.uri);
    }
  }

  /** Resolves to the ids of the added projects. In a merge, `label` marks those that differ from ours. */
  const restore = (backup, mode, label) =>
    images.change(async (store) => {
      const replacing = mode === 'replace';
      const ours = await latest.loadRecords();
      const chosen = replacing
        ? backup.records
        : planMerge(ours, backup.records, { label, newId: () => crypto.newId() });
      const imageNames = imageNamesOf(ours, store);
      const records = chosen.map((record) => withFiles(record, imageNames));
      const projects = records.map(({ project }) => project);
      await store.addCovers(projects.filter(({ sourceUri }) => sourceUri));

      await (replacing
        ? autosave.supersede(null, () => repository.replaceAll(records, backup.settings))
        : repository.addProjects(records));
      return projects.map(({ id }) => id);
    });

  return { saveBackup, pickBackup, restore };
}
