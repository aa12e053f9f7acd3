import { MEGABYTE } from '../../constants/limits.js';
import { BLANK_RECORD, classifyEntries, isDescriptor } from '../../slicing/exportConflicts.js';
import {
  foldedName,
  freeFolderName,
  namesOf,
  nameStamp,
  withEnding,
} from '../../slicing/fileNames.js';
import { recordError } from '../../utils/recordError.js';
import { refuse } from '../../utils/Refusal.js';
import { subfolderOf } from './place.js';

// The most frames under the longest names take 1.3 MB, and as many animations less than that.
const MAX_DESCRIPTOR_BYTES = 4 * MEGABYTE;

const list = (folder) => folder.list().catch(refuse('folderUnreadable'));

const hidesNames = (entries) => entries.some(({ name }) => name === null);

const inTheWay = ({ replaced, descriptors }) => [...replaced.flat(), ...descriptors];

/** What a folder's sprites.json holds: undefined if nothing, and null if that cannot be told. */
async function readDescriptor(entries) {
  const [entry, twin] = entries.filter((one) => isDescriptor(one) && !one.isFolder);
  try {
    const size = await entry?.size();
    if (!size) return undefined;
    if (twin || size > MAX_DESCRIPTOR_BYTES) return null;
    return JSON.parse(new TextDecoder().decode(await entry.read()));
  } catch (error) {
    if (!(error instanceof SyntaxError)) recordError(error, 'reading a sprites.json');
    return null;
  }
}

/**
 * Settles where in `picked` an export goes, asking at most once and changing nothing. Gives null if
 * the user backs out, or else `{ folder, subfolder, entries, record, conflicts }`. `subfolder` is a
 * name or null, `folder` is null for a subfolder yet to be made, and `isDated` marks one that is
 * never exported to again.
 */
export async function chooseDestination(picked, job) {
  const { files, records, plan, place, projectId, confirm, now } = job;
  let listing;
  const listPicked = () => (listing ??= list(picked));

  async function newSubfolder(wanted) {
    const siblings = await listPicked();
    // With names hidden any entry may collide, and only the time makes a name that is surely free.
    const isDated = hidesNames(siblings);
    const record = BLANK_RECORD;
    return {
      folder: null,
      subfolder: isDated
        ? withEnding(plan.stem, `-${nameStamp(now())}`)
        : freeFolderName(wanted, siblings),
      isDated,
      entries: [],
      record,
      conflicts: classifyEntries(plan, [], { record }),
    };
  }

  async function examine(folder, subfolder) {
    const entries = await (subfolder ? list(folder) : listPicked());
    if (hidesNames(entries)) return newSubfolder(plan.stem);
    const record = entries.length > 0 ? await records.read(folder.uri) : BLANK_RECORD;
    const json = await readDescriptor(entries);
    const conflicts = classifyEntries(plan, entries, { json, record, projectId });
    // Kerf never removes a folder, so one that bears a file's name cannot be overwritten.
    const isBlocked = inTheWay(conflicts).some(({ isFolder }) => isFolder);
    return isBlocked ? newSubfolder(plan.stem) : { folder, subfolder, entries, record, conflicts };
  }

  async function examineSubfolder({ name, uri }) {
    const remembered = uri && (await files.reopenFolder(uri));
    if (remembered) return examine(remembered, name);
    const entry = (await listPicked()).find(
      (one) => one.isFolder && one.name && foldedName(one.name) === foldedName(name),
    );
    const found = entry && (await files.reopenFolder(entry.uri));
    return found ? examine(found, entry.name) : newSubfolder(name);
  }

  async function firstChoice() {
    const wanted = subfolderOf(place, plan.stem);
    if (wanted) return examineSubfolder(wanted);
    const top = await examine(picked, null);
    if (!top.conflicts.isForeign || place.inSubfolder === false) return top;
    // The project may have stepped aside before, on another phone or before a restore.
    const aside = await examineSubfolder({ name: plan.stem });
    return aside.conflicts.earlier.length > 0 && !aside.conflicts.isForeign ? aside : top;
  }

  const destination = await firstChoice();
  const { conflicts, subfolder } = destination;
  const [replaced, stale] = [inTheWay(conflicts), conflicts.stale].map(namesOf);
  if (replaced.length + stale.length === 0) return destination;

  const isOwnSubfolder = subfolder && !conflicts.isForeign;
  const alternative = isOwnSubfolder ? null : await newSubfolder(plan.stem);
  const answer = await confirm({
    replaced,
    stale,
    isForeign: conflicts.isForeign,
    subfolder: alternative?.subfolder ?? null,
  });
  if (answer === 'overwrite') return destination;
  return answer === 'subfolder' ? alternative : null;
}
