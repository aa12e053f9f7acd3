import { createExporter } from '../../src/services/export/index.js';
import { createFakeCropper } from '../fakes/fakeCropper.js';
import { createMemoryFiles, createMemoryFolder } from '../fakes/memoryFiles.js';
import { bytesOf, KNIGHT, knightFrames, textOf } from './knight.js';

const contentsOf = (folder) =>
  Object.fromEntries(
    [...folder.contents].map(([name, held]) => [
      name,
      held.contents ? contentsOf(held) : textOf(held),
    ]),
  );

/** An export of the knight into a folder in memory that holds `existing`, as `{ name: text }`. */
export function setUpExport(existing = {}, folderOptions = {}) {
  const files = createMemoryFiles();
  const folder = files.offerFolder(createMemoryFolder('Sprites', folderOptions));
  for (const [name, text] of Object.entries(existing)) folder.contents.set(name, bytesOf(text));
  const confirm = jest.fn(async () => 'overwrite');

  function run(count, { cropper = createFakeCropper(), now, ...options } = {}) {
    const job = { project: KNIGHT, frames: knightFrames(count), stem: 'knight', confirm };
    return createExporter({ files, cropper, now }).run({ ...job, ...options });
  }

  return { files, folder, confirm, run, contents: () => contentsOf(folder) };
}
