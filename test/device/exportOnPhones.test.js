import fc from 'fast-check';
import { createDeviceFiles } from '../../src/services/device/files.js';
import { createExporter } from '../../src/services/export/index.js';
import {
  bytesOf,
  EARLIER_FRAME,
  earlierExport,
  KNIGHT,
  knightExport,
  knightFrames,
} from '../export/knight.js';
import { typedStems } from '../export/typedStems.js';
import { startPhone } from '../fakes/expoFileSystem.js';
import {
  ALL_PHONES,
  contentsOf,
  NAMELESS_PHONE,
  NAMING_PHONES,
} from '../fakes/expoFileSystemPhone.js';
import { createFakeCropper } from '../fakes/fakeCropper.js';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem.js'));
jest.useFakeTimers();

const now = () => new Date(2027, 0, 8, 9, 5, 3).getTime();
const DATED_SUBFOLDER = 'knight-2027-01-08-090503';
const BEFORE = { ...earlierExport(6), 'notes.txt': 'mine' };

function phoneHolding(profile, existing) {
  const phone = startPhone(profile);
  for (const [name, text] of Object.entries(existing)) phone.put(phone.folder, name, bytesOf(text));
  return phone;
}

async function exportFour({ stem = 'knight', answer = 'overwrite' } = {}) {
  const exporter = createExporter({
    files: createDeviceFiles(),
    cropper: createFakeCropper(),
    now,
  });
  const result = exporter.run({
    project: KNIGHT,
    frames: knightFrames(4),
    stem,
    confirm: async () => answer,
  });
  await jest.runAllTimersAsync();
  return result;
}

describe.each(NAMING_PHONES)('over an earlier export on %s', (profile) => {
  test('Overwrite leaves exactly the new export and the user’s own files', async () => {
    const phone = phoneHolding(profile, BEFORE);
    expect(await exportFour()).toMatchObject({ state: 'done', done: 4 });
    expect(contentsOf(phone.folder)).toEqual({ ...knightExport(4), 'notes.txt': 'mine' });
    expect(phone.openHandles).toBe(0);
  });

  test('a new subfolder leaves it whole', async () => {
    const phone = phoneHolding(profile, BEFORE);
    expect(await exportFour({ answer: 'subfolder' })).toMatchObject({ folderName: 'knight' });
    expect(contentsOf(phone.folder)).toEqual({ ...BEFORE, knight: knightExport(4) });
  });
});

test('among files with hidden names, an export takes a dated subfolder unasked', async () => {
  const phone = phoneHolding(NAMELESS_PHONE, BEFORE);
  const result = await exportFour({ answer: 'cancel' });
  expect(result).toMatchObject({ state: 'done', folderName: DATED_SUBFOLDER });
  expect(contentsOf(phone.folder)).toEqual({ ...BEFORE, [DATED_SUBFOLDER]: knightExport(4) });
});

describe.each(ALL_PHONES)('on %s', (profile) => {
  test('sprites.json names exactly the files written, whatever the stem', () =>
    fc.assert(
      fc.asyncProperty(typedStems, async (stem) => {
        const phone = startPhone(profile);
        expect(await exportFour({ stem })).toMatchObject({ state: 'done' });
        if (profile !== NAMELESS_PHONE) await exportFour({ stem });
        const { 'sprites.json': json, ...frames } = contentsOf(phone.folder);
        expect(JSON.parse(json).frames.map(({ file }) => file)).toEqual(Object.keys(frames));
      }),
      {
        seed: 11,
        numRuns: 12,
        examples: [['../a/b:c'], ['Герой [1]|50% #2 🔥'], ['й'.repeat(200)]],
      },
    ));

  describe.each(['overwrite', 'subfolder'])('after the answer %s', (answer) => {
    const inPlace = answer === 'overwrite' && profile !== NAMELESS_PHONE;

    test.each(['full', 'revoked', 'glitch'])(
      'the fault "%s" stops it safely at any step',
      async (fault) => {
        const rehearsal = phoneHolding(profile, BEFORE);
        await exportFour({ answer });
        // A create and a write for each of five files, after seven removals or one new folder.
        expect(rehearsal.changes).toBe(inPlace ? 17 : 11);

        for (let step = 0; step < rehearsal.changes; step += 1) {
          const phone = phoneHolding(profile, BEFORE);
          phone.planFault(fault, step);
          const result = await exportFour({ answer });
          expect(result).toMatchObject({
            state: 'failed',
            total: 4,
            error: { code: 'writeFailed' },
          });

          const { knight, [DATED_SUBFOLDER]: dated, ...top } = contentsOf(phone.folder);
          expect(top).toMatchObject(inPlace ? { 'notes.txt': 'mine' } : BEFORE);
          const target = inPlace ? top : (knight ?? dated ?? {});

          // Without permission, a file that was made but never filled cannot be taken back.
          const empty = Object.keys(target).filter((name) => target[name] === '');
          expect(empty.length).toBeLessThanOrEqual(fault === 'revoked' ? 1 : 0);

          const old = ['', 'mine', EARLIER_FRAME, BEFORE['sprites.json']];
          const fresh = Object.entries(target).filter(([, text]) => !old.includes(text));
          expect(fresh).toEqual(Object.entries(knightExport(4)).slice(0, result.done));

          // The old descriptor stays only if nothing was touched, or if its own removal failed.
          const stepsThatKeepIt = { full: [], glitch: [0, 2], revoked: [0, 1, 2] }[fault];
          expect(Boolean(target['sprites.json'])).toBe(inPlace && stepsThatKeepIt.includes(step));
        }
      },
    );
  });
});
