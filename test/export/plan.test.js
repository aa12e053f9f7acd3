import fc from 'fast-check';
import sanitize from 'sanitize-filename';
import { planExport, stemOf } from '../../src/slicing/exportPlan.js';
import {
  cleanStem,
  frameName,
  freeFolderName,
  parseFrameName,
} from '../../src/slicing/fileNames.js';
import { animation, bytesOf, KNIGHT, knightLayout, typedStems } from './knight.js';

const planAs = (exportStem, layout) => planExport({ ...KNIGHT, exportStem }, layout);
const namesOf = (plan) => plan.files.map(({ name }) => name);

describe('the plan', () => {
  test('gives the descriptor its exact shape and key order', () => {
    expect(JSON.stringify(planExport(KNIGHT, knightLayout(1)).descriptor)).toBe(
      '{"version":1,"image":{"name":"knight.png","width":256,"height":128},"fps":12,' +
        '"frames":[{"file":"knight_000.png","index":0,"x":0,"y":0,"w":32,"h":32}]}',
    );
  });

  test('renumbers the included frames from 0, with their edited bounds', () => {
    const { files, descriptor } = planAs('run', {
      ...knightLayout(32),
      excluded: [
        [0, 2],
        [4, 9],
        [11, 31],
      ],
      edited: { 10: { left: 64, top: 32, right: 70, bottom: 41 } },
    });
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
    const names = namesOf(planAs('k', knightLayout(count)));
    expect([names[0], names.at(-1)]).toEqual([first, last]);
    expect([...names].sort()).toEqual(names);
  });

  test('falls back on the project name, and then on a plain word', () => {
    expect(stemOf({ name: 'knight', exportStem: ' .. ' })).toBe('knight');
    expect(stemOf({ name: '...', exportStem: null })).toBe('frame');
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
      fc.property(typedStems, (typed) => check(stemOf({ ...KNIGHT, exportStem: typed }))),
      { seed: 5, numRuns: 1000 },
    );

  test('always makes visible, portable names of one segment within 255 bytes', () => {
    forAnyStem((stem) => {
      const subfolder = freeFolderName(stem, [{ name: stem }]);
      expect(subfolder).not.toBe(stem);
      for (const name of [stem, subfolder, frameName(stem, 4095, 4)]) {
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

  test('is read back from a frame’s name', () => {
    forAnyStem((prefix) => {
      const name = frameName(prefix, 7, 3).normalize('NFD');
      expect(parseFrameName(name)).toEqual({ prefix, number: 7, digits: 3 });
    });
  });
});

describe('animations', () => {
  test('are numbered from 0 each, and played by their places in the list of frames', () => {
    const layout = knightLayout(8, [
      animation('die', 6, 9, { mode: 'once', fps: 6 }),
      animation('walk', 0, 3, { mode: 'pingPong' }),
    ]);
    const plan = planExport(KNIGHT, { ...layout, excluded: [[1, 1], ...layout.excluded] });
    const labels = ['walk_000', 'walk_001', 'walk_002', '000', '001', 'die_000', 'die_001'];
    expect(plan.files.map(({ label }) => label)).toEqual(labels);
    expect(plan.descriptor.frames).toMatchObject(
      labels.map((label, index) => ({ file: `knight_${label}.png`, index })),
    );
    expect(JSON.stringify(plan.descriptor).split('}],')[1]).toBe(
      '"animations":[{"name":"die","fps":6,"loop":false,"frames":[5,6]},' +
        '{"name":"walk","fps":10,"loop":true,"frames":[0,1,2,1]}]}',
    );
  });

  test('with no included frame leave no trace', () => {
    const plan = planExport(KNIGHT, knightLayout(4, [animation('walk', 8, 15)]));
    expect(plan).toEqual(planExport(KNIGHT, knightLayout(4)));
  });

  test('share one width, which the longest sequence sets', () => {
    const ends = (count) => {
      const names = namesOf(planAs('k', knightLayout(count, [animation('a', 0, 599)])));
      return [names[0], names.at(-1)];
    };
    expect(ends(1600)).toEqual(['k_a_000.png', 'k_999.png']);
    expect(ends(1601)).toEqual(['k_a_0000.png', 'k_1000.png']);
  });

  test('never share a file on any disk, with each other or with the other frames', () => {
    const cases = (name) => [name.toLowerCase(), name.toUpperCase()];
    fc.assert(
      fc.property(typedStems, fc.array(typedStems, { maxLength: 4 }), (stem, typed) => {
        const twins = typed.flatMap((name) => [name, name.normalize('NFD'), ...cases(name)]);
        const animations = twins.map((name, cell) => animation(name, cell, cell));
        const names = namesOf(planAs(stem, knightLayout(twins.length + 1, animations)));
        const onDisks = names.map((name) => cases(name.normalize('NFD')));
        for (const disk of [0, 1])
          expect(new Set(onDisks.map((forms) => forms[disk])).size).toBe(names.length);
        const isPortable = (name) =>
          sanitize(name) === name && bytesOf(name.normalize('NFD')).length <= 255;
        expect(names.filter(isPortable)).toEqual(names);
      }),
      {
        seed: 14,
        numRuns: 200,
        examples: [
          [`${'x'.repeat(241)}_walk`, ['walk']],
          ['k', [`${'한'.repeat(31)}a`, `${'한'.repeat(31)}b`]],
          ['k', ['ΟΔΟΣ', 'οδοσ', 'straße', 'a?', 'a*', 'a_-5']],
        ],
      },
    );
  });
});
