import { foldedName } from '../../slicing/fileNames.js';

/*
 * A place is where a project exports to, and what it keeps as `exportFolder`:
 *   uri, name    the folder that was picked; a provider may hide the name (null)
 *   inSubfolder  whether the files go into a subfolder of it, or null while that is undecided
 *   subfolder    { stem, name, uri } of the subfolder that the last export went into, if one did
 */

/** A project that was never exported starts from the last folder. Null before the first pick. */
export const placeFor = ({ exportFolder }, { lastFolder, useSubfolders }) =>
  exportFolder ?? (lastFolder ? { ...lastFolder, inSubfolder: useSubfolders || null } : null);

/** `{ name, uri? }`, or null. A subfolder is named by the stem, so a new stem means a new one. */
export function subfolderOf(place, stem) {
  if (!place?.inSubfolder) return null;
  return place.subfolder?.stem === stem ? place.subfolder : { name: stem };
}

/** "Sprites/walk", or '' if no name is known. */
export const pathOf = (...names) => names.filter(Boolean).join('/');

/** The place after a folder is picked. Whoever picks the subfolder itself wants no second one. */
export function movedTo(place, { uri, name }, stem) {
  if (place?.uri === uri) return place;
  const subfolder = subfolderOf(place, stem);
  return {
    uri,
    name,
    inSubfolder: subfolder && foldedName(subfolder.name) !== foldedName(name ?? ''),
  };
}

/** The place that leads to a destination again. */
export function placeOf({ uri, name }, { folder, subfolder, isDated }, stem) {
  if (!subfolder || isDated) return { uri, name, inSubfolder: false };
  return {
    uri,
    name,
    inSubfolder: true,
    subfolder: { stem, name: subfolder, uri: folder?.uri ?? null },
  };
}
