import { describeAge } from '../../src/i18n/time.js';
import { createTranslator } from '../../src/i18n/translator.js';
import { arrangeProjects } from '../../src/utils/arrangeProjects.js';
import { nameProblem } from '../../src/utils/projectName.js';

const PROJECTS = Object.freeze(
  [
    { name: 'walk10', updatedAt: 5, favorite: true },
    { name: 'Рыцарь', updatedAt: 1, favorite: true, includedCount: 3 },
    { name: 'Walk2', updatedAt: 4, includedCount: 0 },
    { name: '100% idle_a', updatedAt: 2 },
    { name: 'Зелёный герой', updatedAt: 3 },
  ].map((fields, createdAt) => ({ createdAt, frameCount: 4, includedCount: 4, ...fields })),
);

const DEFAULTS = { search: '', sort: 'createdAt:asc', filter: {}, locale: 'en' };
const arranged = (options) =>
  arrangeProjects(PROJECTS, { ...DEFAULTS, ...options }).map(({ name }) => name);

test.each([
  ['рыц', ['Рыцарь']],
  [' WALK ', ['walk10', 'Walk2']],
  ['%', ['100% idle_a']],
  ['_', ['100% idle_a']],
  ['w.lk', []],
  ['ГЕРО\u0418\u0306', ['Зелёный герой']],
  ['зеленый', ['Зелёный герой']],
])('the search %j finds %j', (search, names) => {
  expect(arranged({ search })).toEqual(names);
});

test.each([
  ['name', ['100% idle_a', 'Walk2', 'walk10', 'Зелёный герой', 'Рыцарь']],
  ['updatedAt', ['Рыцарь', '100% idle_a', 'Зелёный герой', 'Walk2', 'walk10']],
  ['createdAt', ['walk10', 'Рыцарь', 'Walk2', '100% idle_a', 'Зелёный герой']],
])('sorts by %s either way', (field, names) => {
  expect(arranged({ sort: `${field}:asc` })).toEqual(names);
  expect(arranged({ sort: `${field}:desc` }).reverse()).toEqual(names);
});

test('filters combine with each other and with the search', () => {
  expect(arranged({ filter: { favorites: true } })).toEqual(['walk10', 'Рыцарь']);
  expect(arranged({ filter: { exclusions: true } })).toEqual(['Рыцарь', 'Walk2']);
  expect(arranged({ filter: { favorites: true, exclusions: true } })).toEqual(['Рыцарь']);
  expect(arranged({ filter: { favorites: true }, search: 'walk' })).toEqual(['walk10']);
});

test('a name has 1 to 80 characters, not counting spaces around it', () => {
  const names = ['', ' \t', 'a', ` ${'a'.repeat(80)} `, '🐉'.repeat(80), 'a'.repeat(81)];
  expect(names.map(nameProblem)).toEqual(['empty', 'empty', null, null, null, 'tooLong']);
});

test.each(['2027-03-10T17:00:00', '2031-03-10T00:00:00'])(
  '%s, in the future, is shown as a date',
  (moment) => {
    const age = describeAge(
      createTranslator('en'),
      Date.parse(moment),
      Date.parse('2027-03-10T15:00:00'),
    );
    expect(age).toBe(`Mar 10, ${moment.slice(0, 4)}`);
  },
);
