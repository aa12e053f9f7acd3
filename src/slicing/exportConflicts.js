import * as z from 'zod/mini';
import { MAX_FRAMES } from '../constants/limits.js';
import { DESCRIPTOR_NAME, DESCRIPTOR_VERSION } from './exportPlan.js';
import { animationPrefixes, foldedName, frameName, namesOf, parseFrameName } from './fileNames.js';

/*
 * A folder has one sprites.json, and none while an export is under way. What that cannot tell is
 * in the folder's record, which the app keeps:
 *   projectId   the project whose export last finished there
 *   owners      [prefix, stem] pairs, folded: knight_walk may be a stem, or an animation of knight
 *   unfinished  ranges of the frames that stopped exports left
 */
export const BLANK_RECORD = { projectId: null, owners: [], unfinished: [] };

const descriptorSchema = z.object({
  version: z.literal(DESCRIPTOR_VERSION),
  image: z.catch(z.looseObject({}), {}),
  frames: z.array(z.object({ file: z.string() })),
  animations: z.catch(z.array(z.object({ name: z.string() })).check(z.maxLength(MAX_FRAMES)), []),
});

/** The frames among `names`, as ranges of consecutive numbers: `{ prefix, digits, from, to }`. */
export function frameRanges(names) {
  const frames = names.map(parseFrameName).filter(Boolean);
  const byPrefix = (a, b) => Number(a.prefix > b.prefix) - Number(a.prefix < b.prefix);
  frames.sort((a, b) => byPrefix(a, b) || a.digits - b.digits || a.number - b.number);
  const ranges = [];
  for (const { prefix, digits, number } of frames) {
    const last = ranges.at(-1);
    if (last?.prefix === prefix && last.digits === digits && number <= last.to + 1)
      last.to = number;
    else ranges.push({ prefix, digits, from: number, to: number });
  }
  return ranges;
}

const namesIn = ({ prefix, digits, from, to }) =>
  Array.from({ length: to - from + 1 }, (_, step) => frameName(prefix, from + step, digits));

export const isDescriptor = ({ name }) => name.toLowerCase() === DESCRIPTOR_NAME;

const prefixOf = (name) => foldedName(parseFrameName(name)?.prefix ?? '');

/** What the folder's sprites.json lists, and whose it is. Another tool's file lists nothing. */
function readListing(plan, json, record, projectId) {
  const { image, frames = [], animations = [] } = descriptorSchema.safeParse(json).data ?? {};
  const names = frames.map(({ file }) => file.normalize('NFC'));
  const listed = [...new Set(names.map(prefixOf))];
  const animated = animationPrefixes(plan.stem, namesOf(animations));
  const underStem = new Set([plan.stem, ...animated].map(foldedName));
  const prefixes = listed.filter((prefix) => underStem.has(prefix));
  const isSameSource = () =>
    record.projectId
      ? record.projectId === projectId
      : Object.entries(plan.descriptor.image).every(([key, value]) => image[key] === value);
  const isOwn = listed.length > 0 && prefixes.length === listed.length && isSameSource();
  return { names: new Set(names), prefixes, isOwn };
}

/**
 * Sorts a folder's entries by what an export does to them. `json` is what its sprites.json holds.
 *   descriptors  go first; `isForeign` if they describe anything but this export
 *   replaced[n]  give way to planned file n
 *   earlier      this stem's frames: listed, recorded as unfinished, or in a numbered run from zero
 *   stale        those of `earlier` that no planned file replaces, the highest number first
 *   others       frames of other stems, which stay
 *   prefixes     the folded prefixes that are this stem's, now or before
 */
export function classifyEntries(plan, entries, { json, record, projectId }) {
  const listing = readListing(plan, json, record, projectId);
  const stem = foldedName(plan.stem);
  const prefixes = new Set([
    ...plan.prefixes.map(foldedName),
    ...listing.prefixes,
    ...record.owners.filter(([, owner]) => owner === stem).map(([prefix]) => prefix),
  ]);

  const places = new Map(plan.files.map(({ name }, place) => [foldedName(name), place]));
  const replaced = plan.files.map(() => []);
  for (const entry of entries) replaced[places.get(foldedName(entry.name))]?.push(entry);

  // Case counts here: on a disk that tells cases apart, a look-alike is someone else's file.
  const files = entries.filter(({ isFolder }) => !isFolder);
  const runs = frameRanges(namesOf(files)).filter(({ from }) => from === 0);
  const known = new Set([...listing.names, ...[...runs, ...record.unfinished].flatMap(namesIn)]);
  const [earlier, others] = [[], []];
  for (const file of files.filter(({ name }) => known.has(name.normalize('NFC')))) {
    const prefix = prefixOf(file.name);
    if (prefix) (prefixes.has(prefix) ? earlier : others).push(file);
  }

  // The animation walk of knight has the same file names as the stem knight_walk.
  const taken = new Set(earlier.map(({ name }) => prefixOf(name)));
  const takesAnothers = record.owners.some(
    ([prefix, owner]) => owner !== stem && taken.has(prefix),
  );

  const inTheWay = new Set(replaced.flat());
  const descriptors = entries.filter(isDescriptor);
  return {
    descriptors,
    isForeign: (json !== undefined && !listing.isOwn) || takesAnothers,
    isListed: ({ name }) => listing.names.has(name.normalize('NFC')),
    prefixes,
    replaced,
    earlier,
    stale: earlier.filter((file) => !inTheWay.has(file)).sort((a, b) => (a.name < b.name ? 1 : -1)),
    others,
  };
}

/** A record in which this stem owns `prefixes`, and no longer what `conflicts` found of it. */
function withStem(record, { stem }, conflicts, prefixes, unfinished) {
  const isAnothers = (prefix) => !conflicts.prefixes.has(foldedName(prefix));
  return {
    ...record,
    owners: [
      ...record.owners.filter(([prefix]) => isAnothers(prefix)),
      ...[...prefixes].map((prefix) => [prefix, stem].map(foldedName)),
    ],
    unfinished: [...record.unfinished.filter(({ prefix }) => isAnothers(prefix)), ...unfinished],
  };
}

/** The record of a folder that holds `names` of this stem, and no descriptor of them. */
export const unfinishedRecord = (record, plan, conflicts, names) =>
  withStem(record, plan, conflicts, conflicts.prefixes, frameRanges(names));

export const finishedRecord = (record, plan, conflicts, projectId) =>
  withStem({ ...record, projectId }, plan, conflicts, plan.prefixes, []);
