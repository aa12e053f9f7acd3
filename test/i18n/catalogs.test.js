import { readdirSync, readFileSync } from 'node:fs';
import en from '../../src/i18n/locales/en.json';
import ru from '../../src/i18n/locales/ru.json';

/** Each key with its text, or its plural forms. */
function flatten(node, path = []) {
  if (typeof node === 'string' || 'other' in node) return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));
}

const english = new Map(flatten(en));
const russian = new Map(flatten(ru));

const forms = (entry) => (typeof entry === 'string' ? [entry] : Object.values(entry));
const placeholders = (text) => [...new Set(text.match(/%\{.*?\}/g))].sort();

const source = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');
const inSource = (pattern, prefix) =>
  [...source.matchAll(pattern)].map((match) => prefix + match[1]);

test('the catalogs have the same keys', () => {
  expect([...russian.keys()]).toEqual([...english.keys()]);
});

test('every form of a message has the same placeholders in both languages', () => {
  for (const [key, entry] of english) {
    for (const form of [...forms(entry), ...forms(russian.get(key))]) {
      expect([key, placeholders(form)]).toEqual([key, placeholders(forms(entry)[0])]);
    }
  }
});

test('a plural message has all the forms of its language', () => {
  for (const [key, entry] of [...english].filter(([, text]) => typeof text !== 'string')) {
    expect([key, Object.keys(entry)]).toEqual([key, ['one', 'other']]);
    expect([key, Object.keys(russian.get(key))]).toEqual([key, ['one', 'few', 'many', 'other']]);
  }
});

test('every key, refusal, cause and grid problem that the source names has its words', () => {
  const named = [
    ...inSource(/\b(?:t|success|info)\('([\w.]+)'/g, ''),
    ...inSource(/Refusal\((?:error, )?'(\w+)'/g, 'refusals.'),
    ...inSource(/(?:invalidBackup\(|cause: )'(\w+)'/g, 'causes.'),
    ...inSource(/\binvalid\('(\w+)'/g, 'grid.problems.'),
  ];
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !english.has(key))).toEqual([]);
});
