/**
 * After `allowed` more files in the chosen folder, each write anywhere waits `delayMs` or, without
 * one, finds the disk full. A later call changes the rule, also for the writes that wait.
 */
export const hamperWrites = (page, rule) =>
  page.evaluate((next) => {
    window.disk = next;
    window.workingWrite ??= FileSystemFileHandle.prototype.createWritable;
    FileSystemFileHandle.prototype.createWritable = async function hampered() {
      const isChosen = await (await window.showDirectoryPicker()).resolve(this);
      const since = Date.now();
      while (window.disk.allowed <= 0 && Date.now() - since < window.disk.delayMs) {
        await new Promise((resolve) => setTimeout(resolve, 20));
      }
      if (window.disk.allowed <= 0 && !window.disk.delayMs) {
        throw new DOMException('No space left', 'QuotaExceededError');
      }
      if (isChosen) window.disk.allowed -= 1;
      return window.workingWrite.call(this);
    };
  }, rule);

/** Ends the app's access to the folders that it remembers, until it shows the picker again. */
export const endFolderAccess = (page) =>
  page.evaluate(() => {
    const { length } = window.pickerStarts;
    FileSystemHandle.prototype.queryPermission = async () =>
      window.pickerStarts.length > length ? 'granted' : 'prompt';
  });

/** Makes every call to the database, which runs in a worker, fail or work again. */
export const breakDatabase = (page, broken) =>
  page.evaluate((fails) => {
    window.workingPost ??= Worker.prototype.postMessage;
    const failingPost = () => {
      throw new Error('database or disk is full');
    };
    Worker.prototype.postMessage = fails ? failingPost : window.workingPost;
  }, broken);
