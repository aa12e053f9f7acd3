import { bytesOf, earlierExport, KNIGHT, knightExport, knightFrames } from './knight.js';
import { setUpExport } from './memoryExport.js';

const questionOf = (confirm) => {
  expect(confirm).toHaveBeenCalledTimes(1);
  return confirm.mock.calls[0][0];
};

describe('30 frames over an earlier 32', () => {
  test('Overwrite removes the stale frames, then the descriptor, and writes the new one last', async () => {
    const { run, contents, confirm, folder } = setUpExport(earlierExport(32));
    expect(await run(30)).toMatchObject({ state: 'done', done: 30 });
    expect(questionOf(confirm)).toEqual({
      replaced: 31,
      stale: 2,
      foreignDescriptor: false,
      subfolder: 'knight',
    });
    expect(contents()).toEqual(knightExport(30));
    expect([...folder.log.slice(0, 5), folder.log.at(-1)]).toEqual([
      'remove knight_030.png',
      'remove knight_031.png',
      'remove sprites.json',
      'remove knight_000.png',
      'write knight_000.png',
      'write sprites.json',
    ]);
  });

  test('a new subfolder takes a free name and leaves the rest alone', async () => {
    const existing = { ...earlierExport(32), KNIGHT: 'a file' };
    const { run, contents, confirm, folder } = setUpExport(existing);
    await folder.createDirectory('knight (2)');
    confirm.mockResolvedValue('subfolder');
    expect(await run(30)).toMatchObject({ state: 'done', folderName: 'knight (3)' });
    expect(questionOf(confirm).subfolder).toBe('knight (3)');
    expect(contents()).toEqual({ ...existing, 'knight (2)': {}, 'knight (3)': knightExport(30) });
  });

  test.each(['cancel', undefined])('the answer %s changes nothing', async (answer) => {
    const { run, contents, confirm } = setUpExport(earlierExport(32));
    confirm.mockResolvedValue(answer);
    expect(await run(30)).toBeNull();
    expect(contents()).toEqual(earlierExport(32));
  });
});

test('names collide across case and Unicode form', async () => {
  const { run, contents, confirm } = setUpExport(earlierExport(3, 'ГЕРОЙ'.normalize('NFD')));
  await run(2, { stem: 'герой' });
  expect(questionOf(confirm)).toMatchObject({ replaced: 3, stale: 1, foreignDescriptor: false });
  expect(contents()).toEqual(knightExport(2, { stem: 'герой' }));
});

test('frames of another padding width are stale', async () => {
  const { run, contents, confirm } = setUpExport();
  await run(0, { frames: knightFrames(1001, 32, 32) });
  await run(2);
  expect(questionOf(confirm)).toMatchObject({ replaced: 1, stale: 1001 });
  expect(contents()).toEqual(knightExport(2));
});

test('only listed files with this stem are stale', async () => {
  const listed = ['taxes.pdf', 'orc_005.png', 'knight_run_005.png', 'knight_5.png', 'knight.png'];
  const unlisted = ['knight_006.png', 'KNIGHT_007.png'];
  const kept = Object.fromEntries([...listed, ...unlisted].map((name) => [name, 'mine']));
  const files = [
    ...listed,
    'knight_005.png',
    'knight_007.png',
    'knight_008.png',
    '../knight_006.png',
  ];
  const { run, contents, confirm, folder } = setUpExport({
    ...kept,
    'knight_005.png': 'stale',
    'sprites.json': JSON.stringify({ version: 1, frames: files.map((file) => ({ file })) }),
  });
  await folder.createDirectory('knight_008.png');
  await run(2);
  expect(questionOf(confirm)).toMatchObject({ replaced: 1, stale: 1, foreignDescriptor: true });
  expect(contents()).toEqual({ ...kept, 'knight_008.png': {}, ...knightExport(2) });
});

describe('the sprites.json in the folder', () => {
  const earlier = earlierExport(3);

  test('is foreign under another stem, whose frames stay', async () => {
    const { run, contents, confirm } = setUpExport(earlierExport(3, 'orc'));
    await run(2);
    expect(questionOf(confirm)).toMatchObject({ replaced: 1, stale: 0, foreignDescriptor: true });
    expect(contents()).toEqual({ ...earlierExport(3, 'orc'), ...knightExport(2) });
  });

  test('is foreign for another sheet under the same stem', async () => {
    const { run, confirm } = setUpExport(earlier);
    await run(3, { project: { ...KNIGHT, sourceName: 'paladin.png' } });
    expect(questionOf(confirm).foreignDescriptor).toBe(true);
  });

  test.each([
    ['empty', ''],
    ['cut short', earlier['sprites.json'].slice(0, -9)],
    ['null', 'null'],
    ['an atlas', '{"frames":{"knight_002.png":{}},"meta":{}}'],
    ['malformed', '{"version":1,"frames":[null,{"file":"knight_002.png"}]}'],
    ['huge', earlier['sprites.json'] + ' '.repeat(5_000_000)],
  ])('is foreign and makes nothing stale when it is %s', async (_, text) => {
    const { run, contents, confirm } = setUpExport({ ...earlier, 'sprites.json': text });
    await run(2);
    expect(questionOf(confirm)).toMatchObject({ replaced: 3, stale: 0, foreignDescriptor: true });
    expect(contents()).toEqual({ ...earlier, ...knightExport(2) });
  });

  test('is foreign when it cannot be read', async () => {
    const { run, confirm, folder } = setUpExport(earlier);
    folder.failOn('read');
    expect(await run(2)).toMatchObject({ state: 'done' });
    expect(questionOf(confirm)).toMatchObject({ stale: 0, foreignDescriptor: true });
  });

  test('is still ours after an editor has saved it with a BOM and CRLF', async () => {
    const indented = JSON.stringify(JSON.parse(earlier['sprites.json']), null, 2);
    const resaved = `\ufeff${indented.replaceAll('\n', '\r\n')}`;
    const { run, confirm } = setUpExport({ ...earlier, 'sprites.json': resaved });
    await run(2);
    expect(questionOf(confirm)).toMatchObject({ stale: 1, foreignDescriptor: false });
  });

  test('is not called foreign when there is none', async () => {
    const { run, confirm } = setUpExport({ 'knight_001.png': 'old', 'knight_002.png': 'old' });
    await run(2);
    expect(questionOf(confirm)).toMatchObject({ replaced: 1, stale: 0, foreignDescriptor: false });
  });
});

test.each(['knight_001.png', 'Sprites.json'])(
  'a folder named %s is never removed',
  async (name) => {
    const { run, contents, confirm, folder } = setUpExport();
    (await folder.createDirectory(name)).contents.set('art.psd', bytesOf('mine'));
    expect(await run(2)).toMatchObject({ state: 'done', folderName: 'knight' });
    expect(contents()).toEqual({ [name]: { 'art.psd': 'mine' }, knight: knightExport(2) });
    expect(confirm).not.toHaveBeenCalled();
  },
);
