const PRIVATE_FOLDER = 'sheets';

/** Headless Chromium has no folder dialog, so this stands for the user choosing one. */
export function answerFolderPicker() {
  window.showDirectoryPicker = async () => {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle('Sprites', { create: true });
  };
}

/** The files in the chosen folder, as a Map of Buffers by relative path. */
export async function readFolder(page) {
  const files = await page.evaluate(async () => {
    async function walk(folder, prefix) {
      const found = [];
      for await (const [name, handle] of folder) {
        if (handle.kind === 'directory') found.push(...(await walk(handle, `${prefix}${name}/`)));
        else
          found.push([prefix + name, new Uint8Array(await (await handle.getFile()).arrayBuffer())]);
      }
      return found;
    }
    return walk(await window.showDirectoryPicker(), '');
  });
  files.sort(([a], [b]) => (a < b ? -1 : 1));
  return new Map(files.map(([name, bytes]) => [name, Buffer.from(bytes)]));
}

export const writeToFolder = (page, name, text) =>
  page.evaluate(
    async (file) => {
      const folder = await window.showDirectoryPicker();
      const stream = await (
        await folder.getFileHandle(file.name, { create: true })
      ).createWritable();
      await stream.write(file.text);
      await stream.close();
    },
    { name, text },
  );

/** The names of the app's own files: sheets and covers. */
export const listPrivateFiles = (page) =>
  page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).keys());
  }, PRIVATE_FOLDER);
