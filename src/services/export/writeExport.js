import { MEGABYTE } from '../../constants/limits.js';
import { DESCRIPTOR_NAME } from '../../slicing/exportPlan.js';
import { createPacer } from '../../utils/pacer.js';
import { Refusal } from '../../utils/Refusal.js';
import { createWritePool } from './writePool.js';

const SLICE_MS = 40;

async function removeAll(entries = []) {
  for (const entry of entries) await entry.remove();
}

async function clearEarlierExport({ stale, descriptors }, pace) {
  // If the first removal fails, the earlier export is still whole and keeps its descriptor.
  await removeAll(stale.slice(0, 1));
  try {
    for (const entry of stale.slice(1)) {
      await pace();
      await entry.remove();
    }
  } finally {
    await removeAll(descriptors);
  }
}

async function prepareFolder(destination, pace) {
  if (destination.subfolder) return destination.folder.createFolder(destination.subfolder);
  await clearEarlierExport(destination, pace);
  return destination.folder;
}

/** Writes the cut frames and then the descriptor. When it settles, no write is still running. */
export async function writeExport(plan, cutFrames, destination, { signal, onFolder, onFrame }) {
  const pace = createPacer(signal, SLICE_MS);
  const pool = createWritePool();
  const written = new Map();
  let folder;

  async function writeFrame({ index, bytes }) {
    const { name } = plan.files[index];
    await removeAll(destination.frames?.[index]);
    const entry = await folder.write(name, 'image/png', bytes);
    // iOS decomposes letters such as й, and the descriptor spells a name as the disk does.
    written.set(index, entry.name ?? name);
    onFrame();
  }

  try {
    for await (const frame of cutFrames) {
      await pace();
      if (!folder) {
        // Only with a frame in hand, so that an unreadable sheet costs no earlier export.
        folder = await prepareFolder(destination, pace);
        onFolder(folder);
      }
      pool.add(writeFrame(frame));
      await pool.fewerThan(frame.bytes.length > MEGABYTE ? 1 : folder.writesAtOnce);
    }
  } finally {
    await pool.fewerThan(1);
  }

  await pace();
  if (written.size < plan.files.length) throw new Refusal('imageUnreadable');
  const frames = plan.descriptor.frames.map((row) => ({ ...row, file: written.get(row.index) }));
  const json = JSON.stringify({ ...plan.descriptor, frames });
  await folder.write(DESCRIPTOR_NAME, 'application/json', new TextEncoder().encode(json));
}
