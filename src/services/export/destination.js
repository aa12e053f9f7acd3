import { MEGABYTE } from '../../constants/limits.js';
import {
  describesSameExport,
  findCollisions,
  findStaleFrames,
  freeFolderName,
} from '../../slicing/exportConflicts.js';
import { nameStamp, withEnding } from '../../slicing/fileNames.js';

// The most frames under the longest names take 1.3 MB.
const MAX_DESCRIPTOR_BYTES = 4 * MEGABYTE;

async function readDescriptor(entry) {
  try {
    if ((await entry.size()) > MAX_DESCRIPTOR_BYTES) return null;
    return JSON.parse(new TextDecoder().decode(await entry.read()));
  } catch {
    return null;
  }
}

/**
 * Settles where an export goes and what it displaces, asking at most once and changing nothing.
 * Gives `{ folder, subfolder }` with the name of a folder to make, or `{ folder, stale, descriptors,
 * frames }` with the entries to remove (`frames[n]` for frame n), or null if the user backs out.
 */
export async function chooseDestination(folder, plan, { confirm, now }) {
  const entries = await folder.list();
  // With names hidden any entry may collide, and only the time makes a name that is surely free.
  if (entries.some(({ name }) => name === null)) {
    return { folder, subfolder: withEnding(plan.stem, `-${nameStamp(now())}`) };
  }

  const subfolder = freeFolderName(plan.stem, entries);
  const { frames, descriptors } = findCollisions(plan, entries);
  const replaced = [...frames.flat(), ...descriptors];
  if (replaced.length === 0) return { folder, stale: [], descriptors, frames };
  if (replaced.some(({ isFolder }) => isFolder)) return { folder, subfolder };

  const earlier = descriptors.length === 1 ? await readDescriptor(descriptors[0]) : null;
  const stale = findStaleFrames(plan, entries, earlier);
  const answer = await confirm({
    replaced: replaced.length,
    stale: stale.length,
    foreignDescriptor: descriptors.length > 0 && !describesSameExport(plan, earlier),
    subfolder,
  });
  if (answer === 'overwrite') return { folder, stale, descriptors, frames };
  return answer === 'subfolder' ? { folder, subfolder } : null;
}
