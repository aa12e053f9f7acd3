import { execFileSync } from 'node:child_process';
import { createPacer } from '../../src/utils/pacer.js';

let now = Date.now();
let pauses;

beforeEach(() => {
  pauses = [];
  const pausing = (kind) => (resume) => {
    pauses.push(kind);
    resume();
  };
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(pausing('timer'));
  globalThis.requestIdleCallback = pausing('idle');
});

afterEach(() => {
  jest.restoreAllMocks();
  delete globalThis.requestIdleCallback;
});

async function work(ms, pacers) {
  for (const end = now + ms; now < end;) {
    now += 1;
    for (const pace of pacers) await pace();
  }
}

test('a job with two pacers pauses as often as a job with one, and never for the display', async () => {
  await work(100, [createPacer(null, 20), createPacer(null, 30)]);
  expect(pauses).toEqual(Array(5).fill('idle'));
});

test('on iOS, timers get a turn every 200 ms', async () => {
  await work(400, [createPacer(null, 100)]);
  expect(pauses).toEqual(['idle', 'timer', 'idle', 'timer']);
});

test('work goes on pausing after the clock is set back', async () => {
  const pace = createPacer(null, 20);
  await work(40, [pace]);
  now -= 60 * 60 * 1000;
  await work(100, [pace]);
  expect(pauses).toHaveLength(2 + 5);
});

test('on Android, work never waits for a timer, which would not fire in the background', () => {
  const script = `
    import { createPacer } from './src/utils/pacer.js';
    let now = 0;
    Date.now = () => (now += 50);
    globalThis.setTimeout = () => {};
    globalThis.requestIdleCallback = setImmediate;
    const pace = createPacer();
    while (now < 5000) await pace();
    console.log('done');`;
  // Jest compiles the app for iOS, so this runs in a process of its own.
  const env = { ...process.env, EXPO_OS: 'android' };
  expect(
    String(execFileSync(process.execPath, ['--input-type=module', '-e', script], { env })),
  ).toBe('done\n');
});
