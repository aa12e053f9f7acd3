import { GRID_FIELDS } from '../../slicing/grid.js';
import { fieldsOf, listExceptions, partWith } from '../../slicing/project.js';
import { nameGiver } from '../../utils/projectName.js';

const inKeyOrder = (_key, value) =>
  value?.constructor === Object
    ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
    : value;

const contentOf = (record) =>
  JSON.stringify(partWith('compared', fieldsOf(record)), inKeyOrder) +
  JSON.stringify([
    GRID_FIELDS.map((field) => record.layout.grid[field]),
    listExceptions(record.layout),
  ]);

/** What is left of both sides once items with the same key are paired off, one to one. */
function unpaired({ ours, theirs }, keyOf) {
  const waiting = new Map();
  for (const item of ours) {
    const key = keyOf(item);
    waiting.set(key, [...(waiting.get(key) ?? []), item]);
  }
  const left = theirs.filter((item) => !waiting.get(keyOf(item))?.pop());
  return { ours: [...waiting.values()].flat(), theirs: left };
}

/**
 * The backup's records that we lack, each with `differs` if it is another version of one of ours.
 * One of ours stands for only one of theirs, so a deleted duplicate comes back.
 */
export function findLacking(ourRecords, theirRecords) {
  const describe = (record) => ({ record, content: contentOf(record) });
  const all = { ours: ourRecords.map(describe), theirs: theirRecords.map(describe) };
  // A project keeps its time of creation under any name or id, so it first pairs with itself.
  const others = unpaired(all, ({ record, content }) => record.project.createdAt + content);
  const { theirs } = unpaired(others, ({ content }) => content);

  const marksOf = ({ project }) => [`at ${project.createdAt}`, `named ${project.name}`];
  const ourMarks = new Set(ourRecords.flatMap(marksOf));
  return theirs.map(({ record }) => ({
    ...record,
    differs: marksOf(record).some((mark) => ourMarks.has(mark)),
  }));
}

/** The records that a merge adds. Those that differ from ours have `label` in their names. */
export function planMerge(ours, theirs, { label, newId }) {
  const taken = new Set(ours.flatMap(({ project }) => [project.id, project.gridId]));
  const free = (id) => (taken.has(id) ? newId() : id);
  const labelled = nameGiver([...ours, ...theirs].map(({ project }) => project.name));

  return findLacking(ours, theirs).map(({ project, layout, differs }) => ({
    layout,
    project: {
      ...project,
      id: free(project.id),
      gridId: free(project.gridId),
      name: differs ? labelled(project.name, label) : project.name,
    },
  }));
}
