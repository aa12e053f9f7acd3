import { NAMING_PHONES } from '../fakes/expoFileSystemPhone.js';
import {
  animation,
  earlierExport,
  KNIGHT,
  knightExport,
  numbered,
  projectNamed,
} from './knight.js';
import { ANDROID, setUpPhone } from './onPhone.js';

const ORC = projectNamed('orc');

describe.each(NAMING_PHONES)('on %s', (profile) => {
  test('30 frames over 32 ask once, naming what goes, and leave exactly the new export', async () => {
    const mine = { 'notes.txt': 'mine', 'knight_2048.png': 'mine' };
    const { run, contents, question, phone } = setUpPhone(profile, {
      ...earlierExport(32),
      ...mine,
    });
    expect(await run(30)).toMatchObject({ state: 'done', done: 30, earlier: [], others: [] });
    expect(question()).toEqual({
      replaced: [...numbered('knight', 0, 29), 'sprites.json'],
      stale: ['knight_031.png', 'knight_030.png'],
      isForeign: false,
      subfolder: 'knight',
    });
    expect(contents()).toEqual({ ...knightExport(30), ...mine });
    expect(phone.openHandles).toBe(0);
  });

  test.each([
    ['full', 'stagingFailed'],
    ['cardFull', 'writeFailed'],
    ['revoked', 'folderGone'],
  ])('overwriting while writes fail (%s) leaves the old export whole', async (fault, code) => {
    const { run, contents, staged } = setUpPhone(profile, earlierExport(32));
    const result = await run(32, { at: { 'reading 0': fault } });
    expect(result).toMatchObject({
      state: 'failed',
      error: { code },
      isUntouched: true,
      earlier: [],
    });
    expect(contents()).toEqual(earlierExport(32));
    expect(staged()).toEqual({});
  });

  test.each(['cutting 9', 'writing 0', 'writing 12', 'removing 20'])(
    'one row over 1,024 frames, cancelled at "%s" and exported again, leaves 32',
    async (report) => {
      const { run, contents } = setUpPhone(profile);
      await run(1024);
      expect(await run(32, { at: { [report]: 'cancel' } })).toMatchObject({ state: 'cancelled' });
      expect(await run(32)).toMatchObject({ state: 'done', done: 32 });
      expect(contents()).toEqual(knightExport(32));
    },
  );

  test('A, then B, then fewer of A leaves only those of A, and says that B is unlisted', async () => {
    const { run, names, question } = setUpPhone(profile);
    await run(32);
    await run(4, { project: ORC });
    expect(await run(8)).toMatchObject({ earlier: [], others: numbered('orc', 0, 3) });
    expect(question()).toMatchObject({
      stale: numbered('knight', 8, 31).reverse(),
      isForeign: true,
    });
    expect(names()).toEqual([
      ...numbered('knight', 0, 7),
      ...numbered('orc', 0, 3),
      'sprites.json',
    ]);
  });

  test('57 frames after 1,767 cancelled at 97 ask, and leave one sequence', async () => {
    const { run, names, question } = setUpPhone(profile);
    expect(await run(1767, { at: { 'writing 97': 'cancel' } })).toMatchObject({ done: 97 });
    await run(57);
    expect(question()).toMatchObject({
      replaced: [],
      stale: numbered('knight', 0, 96, 4).reverse(),
    });
    expect(names()).toEqual([...numbered('knight', 0, 56), 'sprites.json']);
  });

  test('when access ends early, no sprites.json is left, and the result counts both exports', async () => {
    const { run, names } = setUpPhone(profile, earlierExport(32));
    expect(await run(22, { at: { 'writing 2': 'revoked' } })).toMatchObject({
      error: { code: 'folderGone' },
      done: 2,
      descriptorRemoved: true,
      earlier: numbered('knight', 2, 31),
    });
    expect(names()).toEqual(numbered('knight', 0, 31));
  });

  test('a gap that a failed overwrite left does not hide the old frames beyond it', async () => {
    const { run, names, contents, restart } = setUpPhone(profile, earlierExport(32));
    await run(8, { at: { 'writing 3': 'full' } });
    expect(names()).toEqual([...numbered('knight', 0, 2), ...numbered('knight', 4, 31)]);
    await restart();
    await run(2);
    expect(contents()).toEqual(knightExport(2));
  });

  test('an export that changes nothing still tells of an incomplete one', async () => {
    const { run } = setUpPhone(profile);
    await run(32, { at: { 'writing 5': 'cancel' } });
    const result = await run(32, { at: { 'cutting 1': 'cancel' } });
    expect(result).toMatchObject({ isUntouched: true, earlier: numbered('knight', 0, 4) });
  });

  test('names collide across case and Unicode form', async () => {
    const { run, names, question } = setUpPhone(
      profile,
      earlierExport(3, 'ГЕРОЙ'.normalize('NFD')),
    );
    await run(2, { stem: 'герой' });
    expect(question()).toMatchObject({
      replaced: { length: 3 },
      stale: { length: 1 },
      isForeign: false,
    });
    expect(names().map((name) => name.normalize())).toEqual([
      'sprites.json',
      ...numbered('герой', 0, 1),
    ]);
  });

  test.each(['knight_001.png', 'Sprites.json'])(
    'a folder named %s is never removed',
    async (name) => {
      const mine = { [name]: { 'art.psd': 'mine' } };
      const { run, contents, confirm } = setUpPhone(profile, mine);
      await run(2);
      expect(contents()).toEqual({ ...mine, knight: knightExport(2) });
      expect(confirm).not.toHaveBeenCalled();
    },
  );
});

test('backing out of the question changes nothing, and remembers no place', async () => {
  const { run, contents, confirm, phone, places } = setUpPhone(ANDROID, earlierExport(32));
  confirm.mockResolvedValue(null);
  expect(await run(30)).toBeNull();
  expect([contents(), phone.changes, places.size]).toEqual([earlierExport(32), 0, 0]);
});

test('a stale frame bears this stem, and is listed or in the run from zero', async () => {
  const listed = ['taxes.pdf', 'orc_005.png', 'knight_run_000.png', 'knight_5.png', 'knight.png'];
  const unlisted = ['knight_006.png', 'KNIGHT_007.png', 'knight_0003.png', 'knight_00000.png'];
  const files = (names) => Object.fromEntries(names.map((name) => [name, 'there']));
  const kept = { ...files([...listed, ...unlisted]), 'knight_008.png': {} };
  const alsoListed = ['knight_005.png', 'knight_007.png', 'knight_008.png', '../knight_006.png'];
  const frames = [...listed, ...alsoListed].map((file) => ({ file }));
  const { run, contents, question } = setUpPhone(ANDROID, {
    ...kept,
    ...files([...numbered('knight', 0, 3), 'knight_005.png']),
    'sprites.json': JSON.stringify({ version: 1, frames }),
  });
  await run(2);
  expect(question().stale).toEqual(['knight_005.png', 'knight_003.png', 'knight_002.png']);
  expect(contents()).toEqual({ ...kept, ...knightExport(2) });
});

describe('animations', () => {
  const WALK = [animation('walk', 0, 3), animation('idle', 4, 5)];
  const RUN = [animation('run', 0, 3), animation('idle', 4, 4)];
  const withRun = ['knight_000.png', 'knight_idle_000.png', ...numbered('knight_run', 0, 3)];

  test('renamed, shortened or removed, they leave no file, even as another phone wrote them', async () => {
    const first = setUpPhone(ANDROID);
    await first.run(6, { animations: WALK });
    const { run, names, contents, question } = setUpPhone('iOS', first.contents());
    await run(6, { animations: RUN });
    expect(question()).toMatchObject({ stale: { length: 5 }, isForeign: false });
    expect(names()).toEqual([...withRun, 'sprites.json']);
    await run(6);
    expect(contents()).toEqual(knightExport(6));
  });

  test.each([
    [
      'a cancelled export',
      [6, { animations: [animation('dash', 0, 5)], at: { 'writing 2': 'cancel' } }],
    ],
    [
      'a killed export',
      [6, { animations: [animation('dash', 0, 5)], at: { 'writing 2': 'killed' } }],
    ],
    ['another project’s export', [1, { project: ORC }]],
  ])('the old name is still known after %s has taken the sprites.json', async (_, between) => {
    const { run, names, restart } = setUpPhone(ANDROID);
    await run(6, { animations: WALK });
    await run(...between);
    await restart();
    await run(6, { animations: RUN });
    expect(names().filter((name) => name.startsWith('knight'))).toEqual(withRun);
  });

  test('frames exported under the stem knight_walk are not the knight’s', async () => {
    const { run, names, question } = setUpPhone(ANDROID);
    await run(6, { animations: WALK });
    await run(3, { stem: 'knight_walk' });
    await run(6, { animations: RUN });
    expect(question()).toMatchObject({ stale: ['knight_idle_001.png'], isForeign: true });
    expect(names()).toEqual([...withRun, ...numbered('knight_walk', 0, 2), 'sprites.json']);
  });

  test('a new animation that would take another export’s names is steered to a subfolder', async () => {
    const { run, question } = setUpPhone(ANDROID);
    await run(8, { project: projectNamed('knight_walk') });
    await run(6);
    await run(6, { animations: WALK });
    expect(question().isForeign).toBe(true);
  });
});

describe('the sprites.json in the folder', () => {
  // Without knight_002.png, only the descriptor can tell that knight_003.png is Kerf's.
  const { 'knight_002.png': deleted, ...earlier } = earlierExport(4);

  test('is another export’s if it is of another sheet', async () => {
    const { run, question } = setUpPhone(ANDROID, earlier);
    await run(3, { project: { ...KNIGHT, sourceName: 'paladin.png' } });
    expect(question().isForeign).toBe(true);
  });

  test('is the project’s after its image is replaced, and not a twin project’s', async () => {
    const { run, question } = setUpPhone(ANDROID);
    const redrawn = { ...KNIGHT, sourceName: 'knight-v2.png' };
    await run(3);
    await run(3, { project: redrawn });
    expect(question().isForeign).toBe(false);
    await run(3, { project: { ...redrawn, id: 'twin' } });
    expect(question().isForeign).toBe(true);
  });

  test.each([
    ['cut short', earlier['sprites.json'].slice(0, -9)],
    ['null', 'null'],
    ['an atlas', '{"frames":{"knight_003.png":{}},"meta":{}}'],
    ['malformed', '{"version":1,"frames":[null,{"file":"knight_003.png"}]}'],
    ['huge', earlier['sprites.json'] + ' '.repeat(5_000_000)],
  ])('is another export’s and lists nothing when it is %s', async (_, text) => {
    const { run, question } = setUpPhone(ANDROID, { ...earlier, 'sprites.json': text });
    expect(await run(2)).toMatchObject({ state: 'done' });
    expect(question()).toMatchObject({ stale: [], isForeign: true });
  });

  test('is still ours after an editor has saved it with a BOM and CRLF', async () => {
    const indented = JSON.stringify(JSON.parse(earlier['sprites.json']), null, 2);
    const resaved = `\ufeff${indented.replaceAll('\n', '\r\n')}`;
    const { run, question } = setUpPhone(ANDROID, { ...earlier, 'sprites.json': resaved });
    await run(2);
    expect(question()).toMatchObject({ stale: ['knight_003.png'], isForeign: false });
  });

  test.each([{}, { 'sprites.json': '' }])('is nobody’s in %j', async (descriptor) => {
    const { run, question } = setUpPhone(ANDROID, { 'knight_001.png': 'old', ...descriptor });
    await run(2);
    expect(question()).toMatchObject({ stale: [], isForeign: false });
  });
});
