import { createPacer } from '../../src/utils/pacer.js';
import { Refusal } from '../../src/utils/Refusal.js';
import { createFakeCropper } from '../fakes/fakeCropper.js';
import { earlierExport, knightExport } from './knight.js';
import { setUpExport } from './memoryExport.js';

const cropperThat = (act, atFrame) =>
  createFakeCropper({ beforeFrame: (count) => count === atFrame && act() });

describe.each([1, 8])('with %i writes at once', (writesAtOnce) => {
  const setUp = (existing) => setUpExport(existing, { writesAtOnce });

  test.each([false, true])(
    'writes each frame, then the descriptor (reversed: %s)',
    async (reversed) => {
      const { run, contents, confirm, folder } = setUp({ 'notes.txt': 'mine' });
      const result = await run(30, { cropper: createFakeCropper({ reversed }) });
      expect(result).toEqual({ state: 'done', done: 30, total: 30, folderName: 'Sprites' });
      expect(contents()).toEqual({ 'notes.txt': 'mine', ...knightExport(30) });
      expect(folder.log.at(-1)).toBe('write sprites.json');
      expect(confirm).not.toHaveBeenCalled();
    },
  );

  test.each([0, 1, 17, 29])('Cancel at frame %i leaves whole frames only', async (done) => {
    const { run, contents } = setUp();
    const controller = new AbortController();
    const cropper = cropperThat(() => controller.abort(), done);
    const result = await run(30, { cropper, signal: controller.signal });
    expect(result).toEqual({ state: 'cancelled', done, total: 30, folderName: 'Sprites' });
    expect(contents()).toEqual({ ...knightExport(done), 'sprites.json': undefined });
  });

  test.each([0, 9, 29, 30])('a failure of write %i stops with an exact count', async (after) => {
    const { run, contents, folder } = setUp();
    folder.failOn('write', { after, times: 1 });
    const result = await run(30);
    expect(result).toMatchObject({ state: 'failed', error: { code: 'writeFailed' } });
    expect(result.done).toBeLessThan(after + writesAtOnce);
    expect(Object.keys(contents())).toHaveLength(result.done);
    expect({ ...knightExport(30), 'sprites.json': null }).toMatchObject(contents());
  });

  test('a stop waits for the writes that are under way', async () => {
    const { run, contents, folder } = setUp();
    const { createFile } = folder;
    let running = 0;
    let most = 0;
    folder.createFile = async (name) => {
      most = Math.max(most, (running += 1));
      await new Promise((resolve) => setTimeout(resolve, 5));
      running -= 1;
      return createFile(name);
    };
    const result = await run(30, { cropper: cropperThat(() => Promise.reject(new Error()), 20) });
    expect(result).toMatchObject({ done: 20, error: { code: 'imageUnreadable' } });
    expect(Object.keys(contents())).toHaveLength(20);
    expect(most).toBe(writesAtOnce);
  });
});

describe('the sheet', () => {
  test.each([
    ['an error', new Error('No such file'), 'imageUnreadable'],
    ['a value that is no error', undefined, 'imageUnreadable'],
    ['a refusal', new Refusal('imageTooLarge'), 'imageTooLarge'],
  ])('failing with %s costs no earlier export', async (_, thrown, code) => {
    const { run, contents } = setUpExport(earlierExport(32));
    const result = await run(30, { cropper: cropperThat(() => Promise.reject(thrown), 0) });
    expect(result).toMatchObject({ state: 'failed', done: 0, error: { code } });
    expect(result.error).toBeInstanceOf(Refusal);
    expect(contents()).toEqual(earlierExport(32));
  });

  test('running out of frames early gets no descriptor', async () => {
    const { run, contents } = setUpExport();
    const cropper = { cut: (uri, cells) => createFakeCropper().cut(uri, cells.slice(0, 1)) };
    expect(await run(3, { cropper })).toMatchObject({
      done: 1,
      error: { code: 'imageUnreadable' },
    });
    expect(Object.keys(contents())).toEqual(['knight_000.png']);
  });

  test('is released when a write fails', async () => {
    const { run, folder } = setUpExport();
    const release = jest.fn();
    async function* cut(sourceUri, cells) {
      try {
        yield* createFakeCropper().cut(sourceUri, cells);
      } finally {
        release(sourceUri);
      }
    }
    folder.failOn('write');
    await run(3, { cropper: { cut } });
    expect(release).toHaveBeenCalledWith('abc.png');
  });
});

describe('stopping', () => {
  test('Cancel during decoding changes nothing', async () => {
    const { run, contents } = setUpExport(earlierExport(32));
    const controller = new AbortController();
    async function* cut(sourceUri, cells, { signal }) {
      controller.abort();
      await createPacer(signal, 0)();
      throw new Error('The cropper got no signal');
    }
    const result = await run(30, { cropper: { cut }, signal: controller.signal });
    expect(result).toMatchObject({ state: 'cancelled', done: 0 });
    expect(contents()).toEqual(earlierExport(32));
  });

  test('Cancel among the stale frames takes the descriptor that lists them', async () => {
    const { run, folder } = setUpExport(earlierExport(32));
    const signal = {
      get aborted() {
        return folder.log.length > 0;
      },
    };
    expect(await run(2, { signal })).toMatchObject({ state: 'cancelled', done: 0 });
    expect(folder.log).toEqual(['remove knight_002.png', 'remove sprites.json']);
  });

  test('a write that the disk aborts is a failure, not a Cancel', async () => {
    const { run, folder } = setUpExport();
    folder.failOn('write', { error: Object.assign(new Error(), { name: 'AbortError' }) });
    expect(await run(3)).toMatchObject({ state: 'failed', error: { code: 'writeFailed' } });
  });

  test('a picker or a listing that fails is reported, not thrown', async () => {
    const { run, files, folder } = setUpExport();
    const failed = { state: 'failed', done: 0, total: 3, error: { code: 'writeFailed' } };
    folder.failOn('list');
    expect(await run(3)).toMatchObject(failed);
    files.failOn('pickFolder');
    expect(await run(3)).toMatchObject(failed);
  });

  test('no frames, or no folder, is no export', async () => {
    const { run, files, contents } = setUpExport();
    const onProgress = jest.fn();
    expect(await run(0, { onProgress })).toBeNull();
    files.offerFolder(null);
    expect(await run(3, { onProgress })).toBeNull();
    expect(onProgress).not.toHaveBeenCalled();
    expect(contents()).toEqual({});
  });
});

describe('progress', () => {
  test('can paint before decoding starts', async () => {
    const events = [];
    await setUpExport().run(1, {
      now: () => 0,
      onProgress: ({ done }) => setTimeout(() => events.push(`painted ${done}`)),
      cropper: cropperThat(() => events.push('decoding'), 0),
    });
    expect(events).toEqual(['painted 0', 'decoding']);
  });

  test('comes ten times a second', async () => {
    let time = 0;
    const reports = [];
    await setUpExport().run(32, {
      now: () => time,
      onProgress: (report) => reports.push(report),
      cropper: createFakeCropper({ beforeFrame: () => (time += 10) }),
    });
    expect(reports).toEqual([0, 10, 20, 30].map((done) => ({ done, total: 32 })));
  });
});
