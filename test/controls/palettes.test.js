import { PALETTES } from '../../src/constants/designTokens.js';

const TEXT_ON_GROUND = [
  ...['page', 'card', 'well'].flatMap((ground) =>
    ['ink', 'secondInk', 'muted', 'onWash', 'good', 'bad'].map((text) => [text, ground]),
  ),
  ['ink', 'wash'],
  ['onWash', 'wash'],
  ['onHighlight', 'highlight'],
  ['page', 'bad'],
];

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('the palettes have the same keys', () => {
  expect(Object.keys(PALETTES.dark)).toEqual(Object.keys(PALETTES.light));
});

test.each(Object.entries(PALETTES))('%s text has a contrast of 4.5:1', (_name, palette) => {
  const faint = TEXT_ON_GROUND.filter(
    ([text, ground]) => contrast(palette[text], palette[ground]) < 4.5,
  );
  expect(faint).toEqual([]);
});
