import fc from 'fast-check';
import { ALL_PHONES, NAMELESS_PHONE } from '../fakes/expoFileSystemPhone.js';
import { animation, bytesOf, projectNamed, typedStems } from './knight.js';
import { ANDROID, setUpPhone } from './onPhone.js';

const FAULTS = ['full', 'cardFull', 'revoked', 'glitch', 'killed'];
const PROBE = 'kerf-write-test.tmp';

const MINE = {
  'notes.txt': 'mine',
  'knight.png': 'mine',
  'knight_2048.png': 'mine',
  'knight_099.png': 'mine',
  'knight_armour_000.png': 'mine',
  sketches: { 'knight_000.png': 'mine' },
};

/** Every file under a folder, as a Map of texts by path. */
const filesIn = (contents, above = '') =>
  new Map(
    Object.entries(contents).flatMap(([name, held]) =>
      typeof held === 'string' ? [[above + name, held]] : [...filesIn(held, `${above}${name}/`)],
    ),
  );

// Each frame says which export wrote it, and ends in a dot if it is whole.
const cropperFor = (serial) => ({
  async *cut(sourceUri, cells) {
    for (const index of cells.keys()) yield { index, bytes: bytesOf(`${serial}: a frame.`) };
  },
});

function listedBy(json) {
  try {
    return JSON.parse(json).frames.map(({ file }) => file);
  } catch {
    return [];
  }
}

/** Runs one export, and holds its result against what the phone's folder really has. */
async function exportAndCheck(app, serial, { stem, count, names, answer, cancelAt, fault }) {
  const before = filesIn(app.contents());
  app.confirm.mockImplementation(async ({ subfolder }) => (subfolder ? answer : 'overwrite'));
  if (fault) app.phone.planFault(...fault);
  const result = await app.run(count, {
    project: projectNamed(stem),
    animations: names.map((name, place) => animation(name, place * 2, place * 2 + 1)),
    cropper: cropperFor(serial),
    at: { [cancelAt]: 'cancel' },
  });
  const wasKilled = app.phone.fault === 'killed';
  await app.restart();
  expect(app.staged()).toEqual({});

  // Nothing goes or changes that the question did not name, and it names only this stem's files.
  const after = filesIn(app.contents());
  const subfolder = result.path.replace(/^Sprites\/?/, '');
  const here = subfolder && `${subfolder}/`.normalize(app.phone.isIos ? 'NFD' : 'NFC');
  const { replaced = [], stale = [] } = app.confirm.mock.calls[0]?.[0] ?? {};
  const named = [...replaced, ...stale, PROBE].map((name) => here + name);
  const isOfStem = (name) =>
    name.normalize().startsWith(`${stem}_`) && before.get(here + name) !== 'mine';
  const changed = [...before.keys()].filter((path) => after.get(path) !== before.get(path));
  expect(named).toEqual(expect.arrayContaining(changed));
  expect(
    [...replaced, ...stale].filter((name) => name !== 'sprites.json' && !isOfStem(name)),
  ).toEqual([]);

  // A sprites.json that can be read lists whole frames of one export.
  const held = [...after.keys()]
    .filter((path) => path.startsWith(here))
    .map((path) => path.slice(here.length))
    .filter((name) => !name.includes('/'));
  const textOf = (name) => after.get(here + name);
  const listed = listedBy(textOf('sprites.json'));
  for (const name of listed)
    expect(textOf(name)).toBe(`${parseInt(textOf(listed[0]), 10)}: a frame.`);
  if (wasKilled) return result;

  const fresh = held.filter((name) => textOf(name) === `${serial}: a frame.`);
  const told = [
    ...fresh,
    ...result.earlier,
    ...result.broken,
    ...(result.state === 'done' ? [] : listed),
  ];
  expect(fresh).toHaveLength(result.done);
  expect(told.filter(isOfStem).sort()).toEqual(held.filter(isOfStem).sort());
  expect(result.probeLeft).toBe(held.includes(PROBE));
  if (result.isUntouched) expect(changed.filter((path) => path !== here + PROBE)).toEqual([]);
  if (result.state === 'done') {
    expect([fresh.length, result.earlier, result.broken]).toEqual([count, [], []]);
    expect([...listed].sort()).toEqual(fresh.sort());
  } else if (textOf('sprites.json') !== before.get(`${here}sprites.json`)) {
    expect(result.broken.includes('sprites.json')).toBe(held.includes('sprites.json'));
  }
  return result;
}

const sometimes = (arbitrary) => fc.oneof(fc.constant(null), fc.constant(null), arbitrary);

const anyExport = fc.record({
  stem: fc.constantFrom('knight', 'knight', 'герой'),
  count: fc.integer({ min: 1, max: 9 }),
  names: fc.shuffledSubarray(['walk', 'run', 'бой']),
  answer: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'subfolder'),
  cancelAt: sometimes(
    fc
      .tuple(fc.constantFrom('cutting', 'writing', 'removing'), fc.nat(5))
      .map((at) => at.join(' ')),
  ),
  fault: sometimes(fc.tuple(fc.constantFrom(...FAULTS), fc.nat(40))),
});

describe.each(ALL_PHONES)('on %s', (profile) => {
  test('after any exports, cancels and failures, success means exactly the new frames', () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyExport, { minLength: 4, maxLength: 8 }), async (exports) => {
        const app = setUpPhone(profile, MINE);
        for (const [serial, one] of exports.entries()) await exportAndCheck(app, serial, one);
      }),
      { seed: 13, numRuns: 25 },
    ));

  test('sprites.json names exactly the files written, whatever the names typed', () =>
    fc.assert(
      fc.asyncProperty(typedStems, typedStems, async (stem, name) => {
        const { run, contents } = setUpPhone(profile);
        const animations = [animation(name, 1, 1), animation(name.toUpperCase(), 2, 2)];
        expect(await run(4, { stem, animations })).toMatchObject({ state: 'done' });
        if (profile !== NAMELESS_PHONE) await run(2, { stem, animations });
        const { 'sprites.json': json, ...frames } = contents();
        expect(listedBy(json)).toEqual(Object.keys(frames));
      }),
      {
        seed: 11,
        numRuns: 12,
        examples: [
          ['../a/b:c', 'straße'],
          ['Герой [1]|50% #2 🔥', '000'],
          ['й'.repeat(200), '한'.repeat(32)],
        ],
      },
    ));
});

describe.each([ANDROID, 'iOS'])('on %s', (profile) => {
  test.each(FAULTS)(
    'the fault "%s" at any step of an overwrite is told, and mended',
    async (fault) => {
      const knight = (count, rest) => ({
        stem: 'knight',
        count,
        names: [],
        answer: 'overwrite',
        ...rest,
      });
      for (let step = 0, state; state !== 'done'; step += 1) {
        const app = setUpPhone(profile, MINE);
        await exportAndCheck(app, 0, knight(5, { names: ['walk'] }));
        ({ state } = await exportAndCheck(app, 1, knight(2, { fault: [fault, step] })));
        expect(await exportAndCheck(app, 2, knight(1))).toMatchObject({ state: 'done' });
      }
    },
  );
});
