import fc from 'fast-check';
import sanitize from 'sanitize-filename';
import { freeFolderName } from '../../src/slicing/exportConflicts.js';
import { planExport } from '../../src/slicing/exportPlan.js';
import { cleanStem, frameName, isFrameOf } from '../../src/slicing/fileNames.js';
import { bytesOf, KNIGHT, knightFrames } from './knight.js';
import { typedStems } from './typedStems.js';

const namesOf = (plan) => plan.files.map(({ name }) => name);

describe('the plan', () => {
  test('gives the descriptor its exact shape and key order', () => {
    expect(JSON.stringify(planExport(KNIGHT, knightFrames(1), 'knight').descriptor)).toBe(
      '{"version":1,"image":{"name":"knight.png","width":256,"height":128},"fps":12,' +
        '"frames":[{"file":"knight_000.png","index":0,"x":0,"y":0,"w":32,"h":32}]}',
    );
  });

  test('renumbers the included frames from 0, with their edited bounds', () => {
    const frames = knightFrames(0);
    frames[3].included = true;
    Object.assign(frames[10], { included: true, right: 70, bottom: 41 });
    const { files, descriptor } = planExport(KNIGHT, frames, 'run');
    expect(descriptor.frames).toEqual([
      { file: 'run_000.png', index: 0, x: 96, y: 0, w: 32, h: 32 },
      { file: 'run_001.png', index: 1, x: 64, y: 32, w: 6, h: 9 },
    ]);
    expect(files[1].bounds).toEqual({ left: 64, top: 32, right: 70, bottom: 41 });
  });

  test.each([
    [1000, 'k_000.png', 'k_999.png'],
    [1001, 'k_0000.png', 'k_1000.png'],
    [4096, 'k_0000.png', 'k_4095.png'],
  ])('pads %i frames to one width', (count, first, last) => {
    const names = namesOf(planExport(KNIGHT, knightFrames(count, 64, 64), 'k'));
    expect([names[0], names.at(-1)]).toEqual([first, last]);
    expect([...names].sort()).toEqual(names);
  });

  test('falls back on the project name, and then on a plain word', () => {
    expect(planExport(KNIGHT, [], ' .. ').stem).toBe('knight');
    expect(planExport({ ...KNIGHT, name: '...' }, [], '').stem).toBe('frame');
  });
});

describe('a stem', () => {
  test.each([
    ['hero.v2', 'hero.v2'],
    ['Рыцарь (1)', 'Рыцарь (1)'],
    ['герои\u0306', 'герой'],
    ['🧙‍♀️ mage', '🧙‍♀️ mage'],
    ['_idle', '_idle'],
    ['hero[1]', 'hero(1)'],
    ['50% a|b #2', '50_ a_b _2'],
    ['../a/b:c', 'a_b_c'],
    ['..\\..\\boot', 'boot'],
    ['.hidden', 'hidden'],
    [' walk\tleft. ', 'walk left'],
    ['aux.walk', '_aux.walk'],
    ['half \ud83d', 'half _'],
    ['a\udd25 %\udd25', 'a_ __'],
    ['я'.repeat(200), 'я'.repeat(123)],
    ['🔥'.repeat(80), '🔥'.repeat(61)],
  ])('%j becomes %j', (typed, stem) => {
    expect(cleanStem(typed)).toBe(stem);
  });

  const forAnyStem = (check) =>
    fc.assert(
      fc.property(typedStems, (typed) => check(planExport(KNIGHT, [], typed).stem)),
      { seed: 5, numRuns: 1000 },
    );

  test('always makes visible, portable names of one segment within 255 bytes', () => {
    forAnyStem((stem) => {
      const subfolder = freeFolderName(stem, [{ name: stem }]);
      expect(subfolder).not.toBe(stem);
      for (const name of [stem, subfolder, frameName(stem, 4095, 4096)]) {
        expect(name).toMatch(/^[^. ]/);
        expect(name).not.toMatch(/[/\\[\]|%#^\x7f]/);
        expect(sanitize(name)).toBe(name);
        expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
        expect(bytesOf(name).length).toBeLessThanOrEqual(255);
        expect(bytesOf(name.normalize('NFD')).length).toBeLessThanOrEqual(255);
      }
    });
  });

  test('is not changed by a second cleaning', () => {
    forAnyStem((stem) => expect(cleanStem(stem)).toBe(stem));
  });

  test('knows its own frames, and not those of a longer stem', () => {
    forAnyStem((stem) => {
      expect(isFrameOf(stem, frameName(stem, 7, 32).normalize('NFD'))).toBe(true);
      expect(isFrameOf(stem, frameName(`${stem}_001`, 7, 32))).toBe(false);
    });
  });
});
