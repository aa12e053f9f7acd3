import path from 'node:path';
import { lintProject } from './lintProject.js';

const importOf = (folder, target) => [
  folder,
  `import './${path.posix.relative(folder, target)}/index.js';`,
];

const BANNED = [
  importOf('src/screens', '.'),
  importOf('src/components/editor', 'src/screens'),
  importOf('src/services', 'src/stores'),
  importOf('src/services', 'src/services/database'),
  importOf('src/services/export', 'src/services/device'),
  importOf('src/services/library/backup', 'src/services/imaging'),
  importOf('src/services/device', 'src/services/export'),
  importOf('src/png', 'src/slicing'),
  importOf('src/utils', 'src/png'),
  importOf('src/screens', 'dev'),
  importOf('src/services/database', 'test/fakes'),
  ['src/slicing', "import 'react';"],
  ['src/slicing/suggest', "import '@shopify/react-native-skia';"],
  ['src/png', "import 'expo-crypto';"],
  ['src/png', "import 'node:zlib';"],
  ...[
    "import 'path';",
    "Platform.OS === 'web'",
    "'web' !== Platform.OS",
    'Platform.select({ web: 1 })',
    'process.env.JEST_WORKER_ID',
    '[2, 1].toSorted()',
    'Object.groupBy([], String)',
    'Map.groupBy([], String)',
    'Array.fromAsync([])',
    'new Intl.RelativeTimeFormat()',
    'const { PluralRules } = Intl',
    "new TextDecoder('latin1')",
    'WebAssembly.compile(bytes)',
    'crypto.randomUUID()',
    'globalThis.crypto.randomUUID()',
    'Buffer.from([])',
    'signal?.throwIfAborted()',
    'fetch(uri)',
  ].map((code) => ['src/hooks', code]),
];

const ALLOWED = [
  importOf('src/screens', 'src/stores'),
  importOf('src/services', 'src/services/export'),
  importOf('src/services/imaging', 'src/png'),
  importOf('src/constants', 'src/utils'),
  importOf('src/utils', 'src/constants'),
  importOf('dev', 'src/services/device'),
  ['src/hooks', "Platform.OS === 'ios'"],
  ['src/hooks', "new Intl.Collator('ru'), new TextDecoder('utf-8')"],
  ['src/services', 'export const create = ({ crypto }) => crypto.newId();'],
  ['scripts', "import 'node:fs'; Buffer.from([2, 1].toSorted());"],
];

const CASES = [...BANNED, ...ALLOWED];
const FOLDERS = [...CASES.map(([folder]) => folder), '.', 'src/stores', 'test/fakes'];

function fileOf(folder, code) {
  return `${folder}/case${CASES.findIndex((it) => it[0] === folder && it[1] === code)}.js`;
}

const messagesOf = lintProject([
  ...FOLDERS.map((folder) => [`${folder}/index.js`, 'export {};']),
  ...CASES.map(([folder, code]) => [fileOf(folder, code), code]),
  ['platform.js', "import './dev/index.js';"],
  ['src/utils/hen.js', "import { egg } from './egg.js'; export const hen = () => egg;"],
  ['src/utils/egg.js', "import { hen } from './hen.js'; export const egg = () => hen;"],
]);

const bansIn = (file) =>
  messagesOf(file)
    .map(({ ruleId }) => ruleId)
    .filter((rule) => /no-restricted|no-cycle/.test(rule));

test.each(BANNED)('%s may not hold: %s', (folder, code) => {
  expect(bansIn(fileOf(folder, code))).toHaveLength(1);
});

test.each(ALLOWED)('%s may hold: %s', (folder, code) => {
  expect(bansIn(fileOf(folder, code))).toEqual([]);
});

test('the files in the root may not import a stand-in', () => {
  expect(bansIn('platform.js')).toEqual(['import/no-restricted-paths']);
});

test('modules may not import each other', () => {
  expect(bansIn('src/utils/hen.js')).toEqual(['import/no-cycle']);
});
