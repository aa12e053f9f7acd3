import { createMemoryFiles } from '../fakes/memoryFiles.js';

const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

/** The modules as a new launch finds them, with the log kept in `files`. */
async function launch(files) {
  jest.resetModules();
  const log = {
    ...require('../../src/utils/recordError.js'),
    ...require('../../src/utils/Refusal.js'),
  };
  if (files) log.keepErrorLog(files);
  await settle();
  return { ...log, entries: () => log.errorLogStore.getState().entries };
}

test('an entry holds the place, the error, its calls and its cause', async () => {
  const { recordError, Refusal, entries } = await launch();
  const cause = Object.assign(new Error('No space'), { code: 'ENOSPC' });
  recordError(new Refusal('writeFailed', {}, { cause }), 'exporting');
  expect(entries()).toMatchObject([{ where: 'exporting', count: 1 }]);
  expect(entries()[0].details).toMatch(
    /^Refusal: writeFailed\nCaused by Error: ENOSPC: No space\nat \S+ \(\d+:\d+\)\n/,
  );
});

test('cancellations and plain refusals are no errors', async () => {
  const { recordError, Refusal, entries } = await launch();
  recordError(Object.assign(new Error('Cancelled'), { name: 'AbortError' }), 'exporting');
  recordError(new Refusal('imageTooLarge'), 'importing');
  expect(entries()).toEqual([]);
});

test('anything may be thrown', async () => {
  const { recordError, entries } = await launch();
  const circle = new Error('round');
  circle.cause = circle;
  for (const thrown of [undefined, null, 'text', 7, Object.create(null), circle]) {
    recordError(thrown, 'testing');
  }
  expect(entries()).toHaveLength(6);
});

test('the log is capped, and an error that repeats pushes out no other', async () => {
  const { recordError, entries } = await launch();
  for (let index = 0; index < 30; index++) recordError(`${index}`.padEnd(9000), 'testing');
  for (let index = 0; index < 50; index++) recordError('disk full', 'saving');
  expect(entries()).toHaveLength(20);
  expect(entries()[0]).toMatchObject({ details: 'disk full', count: 50 });
  expect(entries()[1].details).toBe('29'.padEnd(2000));
});

test('entries outlive a restart, also those from before the file was read, until cleared', async () => {
  const files = createMemoryFiles();
  (await launch(files)).recordError('first', 'saving');
  await settle();

  const second = await launch();
  second.recordError('second', 'starting');
  second.keepErrorLog(files);
  await settle();

  const third = await launch(files);
  expect(third.entries().map(({ details }) => details)).toEqual(['second', 'first']);
  third.clearErrorLog();
  await settle();
  expect((await launch(files)).entries()).toEqual([]);
});

test('a run without errors writes nothing', async () => {
  const files = createMemoryFiles();
  await launch(files);
  expect(files.logged.size).toBe(0);
});

test('a damaged log is itself an entry', async () => {
  const files = createMemoryFiles();
  files.logged.set('errors.json', new TextEncoder().encode('[{"time":'));
  expect((await launch(files)).entries()).toMatchObject([{ where: 'reading the error log' }]);
});

test('what a full disk refused is written on the next try, and only once', async () => {
  const files = createMemoryFiles();
  const { recordError, saveErrorLog } = await launch(files);
  const write = jest.spyOn(files.logs, 'write').mockRejectedValueOnce(new Error('No space'));
  for (const step of [() => recordError('disk full', 'saving'), saveErrorLog, saveErrorLog]) {
    step();
    await settle();
  }
  expect(write).toHaveBeenCalledTimes(2);
  expect((await launch(files)).entries()).toMatchObject([{ details: 'disk full' }]);
});

test('a rejection is recorded, and a fatal error is on the disk before it ends the app', async () => {
  const files = createMemoryFiles();
  const { recordUncaughtErrors } = await launch(files);
  const endApp = jest.fn(() => files.logged.get('errors.json'));
  const ErrorUtils = { getGlobalHandler: () => endApp, setGlobalHandler: jest.fn() };
  const HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  recordUncaughtErrors({ ErrorUtils, HermesInternal });

  HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, 'rejected');
  ErrorUtils.setGlobalHandler.mock.lastCall[0]('thrown', true);
  await settle();
  expect(endApp).toHaveBeenCalledWith('thrown', true);
  expect(new TextDecoder().decode(endApp.mock.results[0].value)).toMatch(/thrown.*rejected/);
});
