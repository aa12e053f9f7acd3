import expo from 'eslint-config-expo/flat.js';
import { appPlugins, appRules, pureRules } from './scripts/lint/appRules.js';

const APP_FILES = ['src/**/*.js', 'index.js', 'App.js', 'platform.js'];
const NODE_GLOBALS = ['Buffer'];
const JEST_GLOBALS = [
  '__dirname',
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'describe',
  'expect',
  'jest',
  'test',
];

const declare = (names) => ({
  globals: Object.fromEntries(names.map((name) => [name, 'readonly'])),
});

export default [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  // Declares the browser's globals everywhere, which dev/ and the Playwright tests rely on.
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Parsing every imported package would take most of a run.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { ignores: [...APP_FILES, 'dev/**'], languageOptions: declare(NODE_GLOBALS) },
  { files: ['test/**/*.js'], ignores: ['test/browser/**'], languageOptions: declare(JEST_GLOBALS) },
  {
    files: ['test/browser/**/*.js'],
    // Playwright reads a fixture's needs from its first parameter, which may be `{}`.
    rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] },
  },
  { files: APP_FILES, plugins: appPlugins, rules: appRules },
  { files: ['src/slicing/**/*.js', 'src/png/**/*.js'], rules: pureRules },
];
