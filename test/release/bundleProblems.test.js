import packageInfo from '../../package.json';
import { bundleProblems } from '../../scripts/release/bundleProblems.js';

const APP = ['/index.js', '/App.js', '/platform.js', '/node_modules/react-native/dev/index.js'];

const problemsIn = (sources) => bundleProblems(sources, Object.keys(packageInfo.devDependencies));

test('a bundle of the app and its dependencies passes', () => {
  expect(problemsIn(APP)).toEqual([]);
});

test.each([
  '/dev/browserFiles.js',
  '/test/fakes/memoryFiles.js',
  '/node_modules/react-native-web/dist/index.js',
  '/node_modules/canvaskit-wasm/bin/full/canvaskit.js',
  '/node_modules/expo/node_modules/react-dom/index.js',
])('a bundle with %s fails', (file) => {
  expect(problemsIn([...APP, file])).toEqual([`holds ${file}`]);
});

test('a source map whose paths start elsewhere fails', () => {
  expect(problemsIn(APP.map((file) => `/kerf${file}`))).toContain('lacks /index.js');
});
