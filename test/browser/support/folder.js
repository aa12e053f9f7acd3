/** Headless Chromium has no folder dialog, so this stands for the user choosing one. */
export function answerFolderPicker() {
  window.pickerStarts = [];
  window.showDirectoryPicker = async (options) => {
    // Only the app passes options.
    if (options) window.pickerStarts.push(options.startIn?.name ?? null);
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(window.chosenFolder ?? 'Sprites', { create: true });
  };
}

/** Makes the user choose this folder from now on. */
export const chooseFolder = (page, name) =>
  page.evaluate((chosen) => void (window.chosenFolder = chosen), name);

/** For each folder dialog since the page loaded, the name of the folder that it opened at. */
export const pickerStarts = (page) => page.evaluate(() => window.pickerStarts);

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

/** The names of the app's own files: sheets and covers, or else the frames in 'staging'. */
export const listPrivateFiles = (page, folder = 'sheets') =>
  page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).keys());
  }, folder);
