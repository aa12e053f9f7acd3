/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup.js';
import 'react-native-gesture-handler/jestSetup.js';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { digest, randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry, BackHandler, Platform } from 'react-native';
import { errorLogStore } from '../../src/utils/recordError.js';
import { bundleSample } from '../fakes/bundledSample.js';
import { startPhone } from '../fakes/expoFileSystem.js';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase.js';
import { removeWhatPhonesLack } from './phoneRuntime.js';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: jest.fn(),
  randomUUID: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem.js'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro follows this package's `browser` field, and Jest does not.
jest.mock('truncate-utf8-bytes', () => jest.requireActual('truncate-utf8-bytes/browser.js'));

// A first run compiles every library of the app, some only when a screen first renders.
const COLD_START_MS = 300_000;
const PATIENTLY = { timeout: 90_000 };

/** Waits for `query` to find its element, and fails at once if the app logs an error. */
async function find(query) {
  const errors = () => errorLogStore.getState().entries;
  const found = await waitFor(() => errors().length > 0 || query(), PATIENTLY);
  expect(errors()).toEqual([]);
  return found;
}

const see = (text) => find(() => screen.getByText(text));

async function press(...names) {
  for (const name of names) fireEvent.press(await find(() => screen.getByRole('button', { name })));
}

let restoreRuntime;

beforeAll(async () => {
  const { crypto } = globalThis;
  digest.mockImplementation((algorithm, bytes) => crypto.subtle.digest(algorithm, bytes));
  randomUUID.mockImplementation(() => crypto.randomUUID());
  openDatabaseAsync.mockResolvedValue(await openSqlJsDatabase());
  // The app runs on its own timers and promises here, which no act() could enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  restoreRuntime = removeWhatPhonesLack();
});

afterAll(() => restoreRuntime());

test.each([
  ['toSorted', () => [2, 1].toSorted()],
  ['Buffer', () => Buffer.from([])],
  ['global crypto', () => crypto.randomUUID()],
  ['Intl.PluralRules', () => new Intl.PluralRules('ru')],
  ['Latin-1 decoder', () => new TextDecoder('latin1')],
  ['throwIfAborted', () => new AbortController().signal.throwIfAborted()],
])('this runtime, like a phone, has no %s', (_feature, attempt) => {
  expect(attempt).toThrow();
});

function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getRoot] = register.mock.calls.find(([name]) => name === 'main');
  const Root = getRoot();
  render(<Root />);
}

async function expectAndroidBackToClose(panel) {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await press(panel);
  screen.getByRole('button', { name: 'Close' });
  const [, onBack] = listen.mock.lastCall;
  act(() => expect(onBack()).toBe(true));
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  system.restore();
}

// The path is long so that each bundled library gets to run, and each screen to render natively.
test(
  'the production entry imports, slices, exports, and reads back its backup',
  async () => {
    const phone = startPhone('iOS');
    bundleSample(phone);
    const written = () => [...phone.folder.children.values()];
    launch();

    await press('Try a sample sheet', 'Adjust', 'Apply', 'Exclude 3 empty frames');
    await expectAndroidBackToClose('Grid');
    await expectAndroidBackToClose('Frame');
    await press('Preview', 'Pause', 'Back');
    await press('Export', 'Choose folder and export');
    await see('Exported 15 frames');
    expect(written()).toHaveLength(16);

    await press('Back', 'Back', 'Settings', /Back up metadata/);
    await see(/Saved 1 project/);
    const { name, bytes } = written().at(-1);
    const uri = phone.uriOf(phone.put(phone.cacheFolder, name, bytes));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri }] });
    await press(/Restore/);
    await see('Restore this backup?');
  },
  COLD_START_MS,
);
