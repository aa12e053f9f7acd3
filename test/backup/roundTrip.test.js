import fc from 'fast-check';
import {
  GRID_MODES,
  LANGUAGE_CHOICES,
  PREVIEW_BACKGROUNDS,
  SORT_ORDERS,
  THEME_CHOICES,
} from '../../src/constants/choices.js';
import { ANIMATION_MODES, withAnimations } from '../../src/slicing/animations.js';
import { cleanStem } from '../../src/slicing/fileNames.js';
import { cellCount } from '../../src/slicing/grid.js';
import { runsOf } from '../../src/slicing/runs.js';
import {
  animate,
  applyGrid,
  createPhone,
  exclude,
  moveEdges,
  sheetFile,
} from '../library/phone.js';

const each = (names, arbitrary) => Object.fromEntries(names.map((name) => [name, arbitrary]));

const anyGrid = fc.record({
  mode: fc.constantFrom(...GRID_MODES),
  ...each(['rows', 'cols'], fc.integer({ min: 1, max: 9 })),
  ...each(['frameW', 'frameH'], fc.integer({ min: 20, max: 90 })),
  ...each(['marginL', 'marginT', 'marginR', 'marginB', 'spacingX', 'spacingY'], fc.nat(5)),
});

const anyEdges = fc.record(each(['left', 'top', 'right', 'bottom'], fc.nat(400)));

const anyStep = fc
  .tuple(fc.nat(), fc.option(anyEdges, { freq: 2 }))
  .map(([number, edges]) => (state) => {
    const index = number % cellCount(state.layout.grid);
    return (edges ? moveEdges(index, edges) : exclude(index))(state);
  });

const anyAnimation = fc
  .record({
    name: fc.string({ unit: 'binary', maxLength: 40 }).map((typed) => `a${typed}`),
    numbers: fc.array(fc.nat(), { minLength: 1 }),
    fps: fc.integer({ min: 1, max: 60 }),
    mode: fc.constantFrom(...ANIMATION_MODES),
  })
  .map(({ numbers, ...fields }) => (state) => {
    const { grid, animations } = state.layout;
    const frames = runsOf(numbers.map((number) => number % cellCount(grid)));
    return animate(...withAnimations(animations, [{ ...fields, frames }]))(state);
  });

const anyProject = fc.record({
  name: fc.string({ unit: fc.oneof(fc.string({ unit: 'binary' }), fc.string()), maxLength: 20 }),
  width: fc.constantFrom(100, 333),
  grid: anyGrid,
  steps: fc.array(fc.oneof(anyStep, anyAnimation)),
  fields: fc.record({
    favorite: fc.boolean(),
    fps: fc.integer({ min: 1, max: 60 }),
    backgroundTolerance: fc.option(fc.nat(100)),
    exportStem: fc.option(fc.string({ unit: 'binary' }).map(cleanStem)),
    previewBg: fc.constantFrom(...PREVIEW_BACKGROUNDS),
  }),
});

const anySettings = fc.record({
  theme: fc.constantFrom(...THEME_CHOICES),
  language: fc.constantFrom(...LANGUAGE_CHOICES),
  lastSort: fc.constantFrom(...SORT_ORDERS),
  lastFilter: fc.record(each(['favorites', 'exclusions'], fc.boolean())),
});

async function dataOf({ library, repository, files }) {
  const cards = await library.list();
  const opened = await Promise.all(cards.map(({ id }) => library.open(id)));
  return {
    cards,
    records: opened.map(({ project, layout }) => ({ project, layout })),
    settings: await repository.loadSettings(),
    files: files.stored,
  };
}

test('backup, replace and relink give another phone equal data', () => {
  const anyProjects = fc.array(anyProject, { maxLength: 4 });
  const property = fc.asyncProperty(anyProjects, anySettings, async (projects, settings) => {
    const old = await createPhone();
    const sheets = projects.map(({ name, width }) => ({ ...sheetFile('art', { width }), name }));
    for (const [place, { grid, steps, fields }] of projects.entries()) {
      const { id } = await old.importFile(sheets[place]);
      await old.edit(id, applyGrid(grid), ...steps);
      await old.repository.patchProjects([{ id, ...fields }]);
    }
    await old.repository.patchSettings(settings);

    const phone = await createPhone();
    await phone.importFile(sheetFile('doomed'));
    await phone.restore(await old.backUp(), 'replace');
    phone.picker.offer(...sheets);
    await phone.library.relinkMany();
    expect(await dataOf(phone)).toEqual(await dataOf(old));
    expect(await old.restore(await phone.backUp(), 'merge')).toEqual([]);
  });
  return fc.assert(property, { seed: 11, numRuns: 50 });
});
