import { databaseIdle } from './waits.js';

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

/** Waits until the files that `hamperWrites` allowed have been begun. */
export const writesUsedUp = (page) => page.waitForFunction(() => window.disk.allowed <= 0);

/** Ends the app's access to the folders that it remembers, until it shows the picker again. */
export const endFolderAccess = (page) =>
  page.evaluate(() => {
    const { length } = window.pickerStarts;
    FileSystemHandle.prototype.queryPermission = async () =>
      window.pickerStarts.length > length ? 'granted' : 'prompt';
  });

/** Makes every call to the database, which runs in a worker, fail or work again. */
export async function breakDatabase(page, broken) {
  await databaseIdle(page);
  await page.evaluate((fails) => {
    window.workingPost ??= Worker.prototype.postMessage;
    const failingPost = () => {
      throw new Error('database or disk is full');
    };
    Worker.prototype.postMessage = fails ? failingPost : window.workingPost;
  }, broken);
}

/** Starts the knight, breaks the database and excludes a frame. It ends in the Frame panel. */
export async function failToSave(kerf) {
  await kerf.startKnight();
  await kerf.sees('Saved');
  await breakDatabase(kerf.page, true);
  await kerf.tapEach('Frame', kerf.role('switch', 'Include in export'));
  await kerf.sees(/^Your latest changes aren’t saved yet/);
}

/** From now on, across restarts, a timer of `ms` or more fires only at `fireTimers`. */
export async function holdTimers(page, ms) {
  function hold(least) {
    const { setTimeout, clearTimeout } = window;
    const held = (window.heldTimers ??= new Map());
    window.setTimeout = (task, delay, ...values) => {
      const id = setTimeout(delay >= least ? () => {} : task, delay, ...values);
      if (delay >= least) held.set(id, task);
      return id;
    };
    window.clearTimeout = (id) => held.delete(id) || clearTimeout(id);
  }
  await Promise.all([page.addInitScript(hold, ms), page.evaluate(hold, ms)]);
}

export const fireTimers = (page) =>
  page.evaluate(() => {
    for (const [id, task] of [...window.heldTimers]) if (window.heldTimers.delete(id)) task();
  });

/** Keeps each notice until a test has read it, however slow the machine. The shortest lasts 2.5 s. */
export const holdNotices = (page) => holdTimers(page, 2500);

/** Holds the Editor's reading of the art at its first pause, as if on a huge sheet. Returns what frees it. */
export async function holdWork(page) {
  await page.evaluate(() => {
    const [{ now }, { requestIdleCallback }] = [Date, window];
    const held = [];
    // Work pauses by the clock, which has to race for even a small sheet to pause.
    let ahead = 0;
    Date.now = () => now() + (ahead += 100);
    window.requestIdleCallback = (task, options) =>
      document.querySelector('[role=toolbar]')
        ? held.push(task)
        : requestIdleCallback(task, options);
    window.freeWork = () => {
      Date.now = () => now() + ahead;
      window.requestIdleCallback = requestIdleCallback;
      held.forEach((task) => task());
    };
  });
  return () => page.evaluate(() => window.freeWork());
}
