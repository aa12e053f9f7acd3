import { MEGABYTE } from '../../src/constants/limits.js';
import { createExporter } from '../../src/services/export/index.js';
import { createPacer } from '../../src/utils/pacer.js';
import { clearErrorLog, errorLogStore } from '../../src/utils/recordError.js';
import { Refusal } from '../../src/utils/Refusal.js';
import { createFakeCropper } from '../fakes/fakeCropper.js';
import { createMemoryFiles, createMemoryFolder } from '../fakes/memoryFiles.js';
import {
  bytesOf,
  earlierExport,
  KNIGHT,
  knightExport,
  knightLayout,
  numbered,
  textOf,
} from './knight.js';

/** An export of the knight into a folder in memory that holds `existing`, as `{ name: text }`. */
function setUpExport(existing = {}, folderOptions = {}) {
  const files = createMemoryFiles();
  const folder = files.offerFolder(createMemoryFolder('Sprites', folderOptions));
  for (const [name, text] of Object.entries(existing)) folder.contents.set(name, bytesOf(text));

  function run(count, { cropper = createFakeCropper(), now, ...options } = {}) {
    const job = { project: KNIGHT, layout: knightLayout(count), confirm: async () => 'overwrite' };
    return createExporter({ files, cropper, now }).run({ ...job, ...options });
  }

  const contents = () =>
    Object.fromEntries([...folder.contents].map(([name, bytes]) => [name, textOf(bytes)]));
  return { files, folder, run, contents };
}

const cropperThat = (act, atFrame) =>
  createFakeCropper({ beforeFrame: (count) => count === atFrame && act() });

const loggedErrors = () => errorLogStore.getState().entries;

beforeEach(clearErrorLog);

test('every frame is cut and the folder tried before anything old is touched', async () => {
  const { run, folder, files } = setUpExport(earlierExport(4));
  const beforeFrame = (count) => folder.log.push(`cut ${count}`);
  await run(2, { cropper: createFakeCropper({ reversed: true, beforeFrame }) });
  expect(folder.log).toEqual([
    'cut 0',
    'cut 1',
    'write kerf-write-test.tmp',
    'remove kerf-write-test.tmp',
    'remove sprites.json',
    'remove knight_000.png',
    'write knight_000.png',
    'remove knight_001.png',
    'write knight_001.png',
    'remove knight_003.png',
    'remove knight_002.png',
    'write sprites.json',
  ]);
  expect([files.staged.size, loggedErrors()]).toEqual([0, []]);
});

test('a folder that refuses removals keeps its export, and the next one clears the test file', async () => {
  const { run, folder, contents } = setUpExport(earlierExport(4));
  folder.failOn('remove');
  expect(await run(2)).toMatchObject({ state: 'failed', isUntouched: true, probeLeft: true });
  expect(contents()).toMatchObject(earlierExport(4));
  folder.heal();
  expect(await run(2)).toMatchObject({ state: 'done', probeLeft: false });
  expect(contents()).toEqual(knightExport(2));
});

describe.each([1, 2])('with %i writes at once', (writesAtOnce) => {
  const setUp = (existing) => setUpExport(existing, { writesAtOnce });

  test('each frame is written, then the descriptor, with no question', async () => {
    const { run, contents, folder } = setUp({ 'notes.txt': 'mine' });
    const result = await run(30, { confirm: null });
    expect(result).toMatchObject({ state: 'done', done: 30, total: 30, path: 'Sprites' });
    expect(contents()).toEqual({ 'notes.txt': 'mine', ...knightExport(30) });
    expect(folder.log.at(-1)).toBe('write sprites.json');
  });

  test.each([0, 18, 29, 30])('a failure of write %i stops with an exact count', async (after) => {
    const { run, contents, folder } = setUp();
    folder.failOn('write', { after, times: 1 });
    const result = await run(30);
    expect(result).toMatchObject({ state: 'failed', error: { code: 'writeFailed' } });
    expect(Object.keys(contents())).toHaveLength(result.done);
    expect({ ...knightExport(30), 'sprites.json': null }).toMatchObject(contents());

    await run(2);
    expect(contents()).toEqual(knightExport(2));
  });

  test('a disk that fills early in an overwrite costs one old frame', async () => {
    const { run, folder } = setUp(earlierExport(32));
    folder.failOn('write', { after: 4 });
    expect(await run(32)).toMatchObject({ done: 3, earlier: numbered('knight', 4, 31) });
  });

  test('Cancel waits for the writes that are under way', async () => {
    const { run, contents, folder } = setUp();
    const controller = new AbortController();
    const { createFile } = folder;
    let running = 0;
    let most = 0;
    folder.createFile = async (name) => {
      most = Math.max(most, (running += 1));
      if (name === 'knight_019.png') controller.abort();
      await new Promise((resolve) => setTimeout(resolve, 2));
      running -= 1;
      return createFile(name);
    };
    const { state, done } = await run(32, { signal: controller.signal });
    expect([state, running, most]).toEqual(['cancelled', 0, writesAtOnce]);
    expect(Object.keys(contents()).sort()).toEqual(numbered('knight', 0, done - 1));
    expect(loggedErrors()).toEqual([]);
  });

  test('frames that fill many staged files, in any order, arrive whole and free their room', async () => {
    const { run, folder, files } = setUp();
    const bytesFor = (index) => new Uint8Array(MEGABYTE / 4 + index).fill(index);
    async function* cut(sourceUri, cells) {
      for (const count of cells.keys())
        yield { index: (count * 7) % 18, bytes: bytesFor((count * 7) % 18) };
    }
    const stagedAt = new Map();
    const { createFile } = folder;
    folder.createFile = (name) => stagedAt.set(name, files.staged.size) && createFile(name);

    await run(18, { cropper: { cut } });
    const isWhole = (name, index) =>
      Buffer.compare(folder.contents.get(name), bytesFor(index)) === 0;
    expect(numbered('knight', 0, 17).filter(isWhole)).toHaveLength(18);
    expect([stagedAt.get('knight_000.png'), stagedAt.get('sprites.json')]).toEqual([5, 0]);
  });
});

describe('the sheet', () => {
  test.each([
    ['a bug', new TypeError('x is undefined'), 1],
    ['a value that is no error', undefined, 1],
    ['a refusal', new Refusal('imageUnreadable'), 0],
  ])(
    'failing late with %s is told as it is, and costs no earlier export',
    async (_, thrown, logged) => {
      const { run, contents } = setUpExport(earlierExport(32));
      const result = await run(30, { cropper: cropperThat(() => Promise.reject(thrown), 29) });
      expect(result).toMatchObject({ state: 'failed', isUntouched: true });
      expect(result.error).toBe(thrown);
      expect(loggedErrors()).toHaveLength(logged);
      expect(contents()).toEqual(earlierExport(32));
    },
  );

  test('running out of frames early writes nothing', async () => {
    const { run, contents } = setUpExport();
    const cropper = { cut: (uri, cells) => createFakeCropper().cut(uri, cells.slice(0, 1)) };
    expect(await run(3, { cropper })).toMatchObject({ state: 'failed', done: 0 });
    expect(contents()).toEqual({});
  });

  test('is released when the cache is full', async () => {
    const { run, files } = setUpExport();
    const release = jest.fn();
    async function* cut(sourceUri, cells) {
      try {
        yield* createFakeCropper().cut(sourceUri, cells);
      } finally {
        release(sourceUri);
      }
    }
    files.failOn('stage');
    expect(await run(3, { cropper: { cut } })).toMatchObject({ error: { code: 'stagingFailed' } });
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

  test('Cancel while the folder is checked brings no question', async () => {
    const { run, folder } = setUpExport(earlierExport(2));
    const controller = new AbortController();
    const { list } = folder;
    folder.list = () => list().finally(() => controller.abort());
    const result = await run(2, { signal: controller.signal, confirm: null });
    expect(result).toMatchObject({ state: 'cancelled', isUntouched: true });
  });

  test('a write that the disk aborts is a failure, not a Cancel', async () => {
    const { run, folder } = setUpExport();
    folder.failOn('write', { error: Object.assign(new Error('Lost'), { name: 'AbortError' }) });
    expect(await run(3)).toMatchObject({ state: 'failed', error: { code: 'writeFailed' } });
    expect(loggedErrors()).toMatchObject([{ details: expect.stringContaining('Lost') }]);
  });

  test('a picker or a listing that fails is reported, not thrown', async () => {
    const { run, files, folder } = setUpExport();
    const failed = { state: 'failed', done: 0, total: 3, error: { code: 'folderUnreadable' } };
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

test('the records that 1.1.0 stores are understood', async () => {
  const { run, files, contents } = setUpExport({ 'knight_walk_000.png': '', 'knight_005.png': '' });
  const stored =
    '[{"projectId":"knight","owners":[["knight","knight"],["knight_walk","knight"]],' +
    '"unfinished":[{"prefix":"knight","digits":3,"from":5,"to":9}],"uri":"memory://Sprites"}]';
  files.logged.set('exports.json', bytesOf(stored));
  await run(2);
  expect(contents()).toEqual(knightExport(2));
});

test('an unreadable sprites.json and damaged records are logged, and stop no export', async () => {
  const { run, files, folder, contents } = setUpExport(earlierExport(3));
  files.logged.set('exports.json', bytesOf('[{"uri":'));
  folder.failOn('read');
  await run(2);
  expect(contents()).toEqual(knightExport(2));
  expect(new Set(loggedErrors().map(({ where }) => where))).toEqual(
    new Set(['reading a sprites.json', 'reading the records of exports']),
  );
});

describe('progress', () => {
  test('can paint before listing and decoding, which block', async () => {
    const events = [];
    const { run, folder } = setUpExport();
    folder.list = async () => events.push('listing') && [];
    await run(1, {
      onProgress: ({ step }) => setTimeout(() => events.push(`painted ${step}`)),
      cropper: cropperThat(() => events.push('decoding'), 0),
    });
    expect(events.slice(0, 4)).toEqual([
      'painted checking',
      'listing',
      'painted reading',
      'decoding',
    ]);
  });

  test('comes at each step, and ten times a second', async () => {
    let time = 0;
    const reports = [];
    await setUpExport(earlierExport(32)).run(30, {
      now: () => time,
      onProgress: ({ step, done, total }) => reports.push(`${step} ${done}/${total}`),
      cropper: createFakeCropper({ beforeFrame: () => (time += 10) }),
    });
    expect(reports.join()).toBe(
      'checking 0/0,reading 0/0,cutting 1/30,cutting 11/30,cutting 21/30,writing 0/30,removing 1/2',
    );
  });
});
