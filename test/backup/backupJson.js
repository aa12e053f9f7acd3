export const textOf = (bytes) => Buffer.from(bytes).toString();

export const bytesOf = (text, encoding) => Uint8Array.from(Buffer.from(text, encoding));

/** A backup file after `change(json)` has altered its JSON in place. */
export function altered(bytes, change) {
  const json = JSON.parse(textOf(bytes));
  change(json);
  return bytesOf(JSON.stringify(json));
}

/** A backup of one project, turned into a backup of `count` like it. */
export function multiplied({ name, buffer }, count) {
  const backup = JSON.parse(buffer);
  const copies = (list, fields) =>
    Array.from({ length: count }, (_, n) => ({
      ...backup[list][0],
      ...fields(`p${n}`, `g${n}`, n),
    }));
  const lists = {
    projects: copies('projects', (id, gridId, n) => ({ id, gridId, name: `walk ${n}.` })),
    grids: copies('grids', (projectId, id) => ({ id, projectId })),
    frames: copies('frames', (projectId) => ({ projectId })),
  };
  return { name, buffer: Buffer.from(JSON.stringify({ ...backup, ...lists })) };
}
