import { describeAge } from '../../src/i18n/time.js';
import { createTranslator, describeFailure, resolveLanguage } from '../../src/i18n/translator.js';
import { Refusal } from '../../src/utils/Refusal.js';

const en = createTranslator('en');
const ru = createTranslator('ru');

test.each([
  [0, '0 кадров'],
  [1, '1 кадр'],
  [2, '2 кадра'],
  [5, '5 кадров'],
  [11, '11 кадров'],
  [21, '21 кадр'],
  [4096, '4\u00a0096 кадров'],
])('%d frames read as "%s"', (count, text) => {
  expect(ru('count.frames', { count })).toBe(text);
});

test.each([
  ['system', ['ru', 'en'], 'ru'],
  ['system', ['kk', 'ru'], 'ru'],
  ['system', ['de', null], 'en'],
  ['en', ['ru'], 'en'],
])('the choice %s on a system with %j gives %s', (choice, system, language) => {
  expect(resolveLanguage(choice, system)).toBe(language);
});

test("a user's text stays text inside a message", () => {
  const values = { cause: 'frameOutside', index: 3, project: '%{index} $& {{cause}}' };
  expect(describeFailure(en, new Refusal('backupInvalid', values))).toBe(
    'Not a valid backup: frame 3 of “%{index} $& {{cause}}” isn’t inside its image.',
  );
});

test.each([
  ['2027-03-10T15:00:20', 'just now'],
  ['2027-03-10T14:39:00', '21 minutes ago'],
  ['2027-03-10T13:00:00', '2 hours ago'],
  ['2027-03-09T23:00:00', 'yesterday'],
  ['2027-03-08T23:00:00', 'Mar 8, 2027'],
])('at 15:00 on 10 March, %s was "%s"', (moment, text) => {
  expect(describeAge(en, Date.parse(moment), Date.parse('2027-03-10T15:00:00'))).toBe(text);
});
