import { DESCRIPTOR_NAME, DESCRIPTOR_VERSION } from './exportPlan.js';
import { isFrameOf, foldedName, withEnding } from './fileNames.js';

/** The folder's entries that stand in the way: of each planned frame, and of the descriptor. */
export function findCollisions(plan, entries) {
  const byKey = new Map();
  const named = (name) => byKey.get(foldedName(name)) ?? [];
  for (const entry of entries) byKey.set(foldedName(entry.name), [...named(entry.name), entry]);
  return { frames: plan.files.map(({ name }) => named(name)), descriptors: named(DESCRIPTOR_NAME) };
}

/** `earlier` is whatever the folder's sprites.json holds. Another tool's file lists nothing. */
function listedFiles(earlier) {
  if (earlier?.version !== DESCRIPTOR_VERSION || !Array.isArray(earlier.frames)) return [];
  const names = earlier.frames.map((frame) => frame?.file);
  return names.every((name) => typeof name === 'string') ? names : [];
}

/** Frames of the earlier export that bear this stem and that no new frame replaces. */
export function findStaleFrames(plan, entries, earlier) {
  // Case counts here: on a disk that tells cases apart, a look-alike is someone else's file.
  const listed = new Set(listedFiles(earlier).map((name) => name.normalize('NFC')));
  const planned = new Set(plan.files.map(({ name }) => foldedName(name)));
  return entries.filter(
    ({ name, isFolder }) =>
      !isFolder &&
      listed.has(name.normalize('NFC')) &&
      !planned.has(foldedName(name)) &&
      isFrameOf(plan.stem, name),
  );
}

/** Whether the earlier descriptor is of the same sheet under the same stem. */
export function describesSameExport(plan, earlier) {
  const names = listedFiles(earlier);
  return (
    names.length > 0 &&
    names.every((name) => isFrameOf(plan.stem, name)) &&
    Object.entries(plan.descriptor.image).every(([key, value]) => earlier.image?.[key] === value)
  );
}

/** "knight", or else "knight (2)" and so on: the first name that no entry bears. */
export function freeFolderName(stem, entries) {
  const taken = new Set(entries.map(({ name }) => foldedName(name)));
  let name = stem;
  for (let copy = 2; taken.has(foldedName(name)); copy += 1) name = withEnding(stem, ` (${copy})`);
  return name;
}
