import { movedTo, placeFor, subfolderOf } from '../../src/services/export/place.js';
import { NAMELESS_PHONE, NAMING_PHONES } from '../fakes/expoFileSystemPhone.js';
import { earlierExport, knightExport, projectNamed } from './knight.js';
import { ANDROID, setUpPhone } from './onPhone.js';

const ORC_EXPORT = earlierExport(2, 'orc');

async function setUpSubfolder(profile, existing = {}) {
  const app = setUpPhone(profile, { ...ORC_EXPORT, ...existing });
  app.confirm.mockResolvedValueOnce('subfolder');
  await app.run(4);
  return app;
}

describe.each(NAMING_PHONES)('on %s', (profile) => {
  test('a second export needs no picker, until access ends: then it opens at the folder', async () => {
    const { run, phone, contents } = setUpPhone(profile);
    await run(4);
    await run(3);
    phone.fault = 'revoked';
    await run(2);
    expect(phone.pickerStarts).toEqual([undefined, phone.uriOf(phone.folder)]);
    expect(contents()).toEqual(knightExport(2));
  });

  test('an export that went into a subfolder updates it, also after a restart', async () => {
    const taken = { KNIGHT: 'a file', 'knight (2)': {} };
    const { run, contents, question, restart } = await setUpSubfolder(profile, taken);
    expect(question()).toMatchObject({ isForeign: true, subfolder: 'knight (3)' });
    await restart();
    expect((await run(2)).path).toMatch(/^(Sprites\/)?knight \(3\)$/);
    expect(question()).toMatchObject({ isForeign: false, subfolder: null });
    expect(contents()).toEqual({ ...ORC_EXPORT, ...taken, 'knight (3)': knightExport(2) });
  });

  test('a deleted subfolder is made again', async () => {
    const { run, phone, contents, confirm } = await setUpSubfolder(profile);
    phone.remove(phone.childOf(phone.folder, 'knight'));
    await run(2);
    expect(confirm).not.toHaveBeenCalled();
    expect(contents()).toEqual({ ...ORC_EXPORT, knight: knightExport(2) });
  });

  test('each stem has its subfolder, and finds it again', async () => {
    const { run, contents, confirm } = await setUpSubfolder(profile);
    await run(3, { stem: 'run' });
    expect(confirm).not.toHaveBeenCalled();
    await run(2);
    const subfolders = { knight: knightExport(2), run: knightExport(3, { stem: 'run' }) };
    expect(contents()).toEqual({ ...ORC_EXPORT, ...subfolders });
  });
});

test('a project that has forgotten its place finds its subfolder beside another export', async () => {
  const { run, contents, question } = setUpPhone(ANDROID, {
    ...ORC_EXPORT,
    knight: earlierExport(4),
  });
  expect(await run(2)).toMatchObject({ path: 'Sprites/knight' });
  expect(question()).toMatchObject({ isForeign: false, subfolder: null });
  expect(contents()).toEqual({ ...ORC_EXPORT, knight: knightExport(2) });
});

test('with the subfolder switched off, the export goes into the folder itself', async () => {
  const { run, places, question } = await setUpSubfolder(ANDROID);
  const place = { ...places.get('knight'), inSubfolder: false };
  expect(await run(2, { place })).toMatchObject({ path: 'Sprites' });
  expect(question()).toMatchObject({ replaced: ['sprites.json'], isForeign: true });
});

test('a namesake in the last folder is offered a subfolder beside the first', async () => {
  const { run, places, question, confirm, contents } = await setUpSubfolder(ANDROID);
  const { uri, name } = places.get('knight');
  const project = { ...projectNamed('knight'), id: 'another', exportFolder: null };
  const place = placeFor(project, { lastFolder: { uri, name }, useSubfolders: true });
  confirm.mockResolvedValueOnce('subfolder');
  await run(2, { project, place });
  expect(question()).toMatchObject({ isForeign: true, subfolder: 'knight (2)' });
  expect(contents()).toMatchObject({ knight: knightExport(4), 'knight (2)': knightExport(2) });
});

test('cancelling while frames are cut makes no subfolder, but keeps the choice', async () => {
  const { run, contents, confirm } = setUpPhone(ANDROID, ORC_EXPORT);
  confirm.mockResolvedValueOnce('subfolder');
  await run(4, { at: { 'cutting 4': 'cancel' } });
  expect(contents()).toEqual(ORC_EXPORT);
  expect(await run(4)).toMatchObject({ path: 'Sprites/knight' });
  expect(confirm).not.toHaveBeenCalled();
});

test('another folder keeps the use of a subfolder, unless it is that subfolder', () => {
  const place = { uri: 'a', name: 'Sprites', inSubfolder: true };
  const after = (name) => subfolderOf(movedTo(place, { uri: 'b', name }, 'walk'), 'walk');
  expect(['Art', null, 'Walk'].map(after)).toEqual([{ name: 'walk' }, { name: 'walk' }, null]);
});

test('where names are hidden, each export takes a dated subfolder unasked', async () => {
  const { run, contents, confirm, phone } = setUpPhone(NAMELESS_PHONE, ORC_EXPORT);
  const [first, second] = [(await run(4)).path, (await run(2)).path];
  expect(first).toMatch(/^knight-2027-01-08-0900\d\d$/);
  expect(contents()).toEqual({
    ...ORC_EXPORT,
    [first]: knightExport(4),
    [second]: knightExport(2),
  });
  expect([confirm.mock.calls, phone.pickerStarts]).toEqual([[], [undefined]]);
});

describe('Android’s provider is called', () => {
  async function callsFor(count, existing) {
    const { run, phone } = setUpPhone(ANDROID, existing);
    await run(count);
    return phone.providerCalls;
  }

  test('7 times for a new frame: to make it and to fill it', async () => {
    expect([await callsFor(1), await callsFor(32)]).toEqual([11 + 7, 11 + 7 * 32]);
  });

  test('5 more times for an old frame: once to list it, and 4 to remove it', async () => {
    const [one, replaced, stale] = [
      await callsFor(1, earlierExport(1)),
      await callsFor(32, earlierExport(32)),
      await callsFor(1, earlierExport(32)),
    ];
    expect([replaced - one, stale - one]).toEqual([31 * 12, 31 * 5]);
  });

  test('for nothing beside a remembered subfolder', async () => {
    async function callsBeside(existing) {
      const { run, phone } = await setUpSubfolder(ANDROID, existing);
      const before = phone.providerCalls;
      await run(4);
      return phone.providerCalls - before;
    }
    expect(await callsBeside(earlierExport(32, 'orc'))).toBe(await callsBeside({}));
  });
});
