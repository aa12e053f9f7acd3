import * as z from 'zod/mini';
import { createStore } from 'zustand';
import { isCancellation } from './pacer.js';
import { Refusal } from './Refusal.js';

const LOG_FILE = 'errors.json';
const MAX_ENTRIES = 20;
const MAX_DETAILS_LENGTH = 2000;
const MAX_CAUSES = 3;
const STACK_LINES = 5;
const BUNDLE_PATH = /[^\s(]+:(?=\d+:\d+\)?$)/;

const storedEntries = z.array(
  z.object({ time: z.number(), where: z.string(), details: z.string(), count: z.number() }),
);

/** The entries, newest first. An error that comes again is counted, and pushes out no other. */
export const errorLogStore = createStore(() => ({ entries: [] }));

function addEntries(newestFirst) {
  const entries = [];
  for (const entry of newestFirst) {
    const twin = entries.find((e) => e.where === entry.where && e.details === entry.details);
    if (twin) twin.count += entry.count;
    else entries.push({ ...entry });
  }
  errorLogStore.setState({ entries: entries.slice(0, MAX_ENTRIES) });
}

function describe(error) {
  if (typeof error !== 'object' || error === null) return String(error);
  const parts = new Set([error.name ?? 'Error', error.code, error.message]);
  return [...parts].filter((part) => typeof part === 'string').join(': ');
}

/** What a developer needs to know of whatever was thrown: its causes, and where the first arose. */
export function detailsOf(error) {
  const chain = [error];
  while (chain.at(-1)?.cause && chain.length <= MAX_CAUSES) chain.push(chain.at(-1).cause);
  const calls = String(chain.findLast((link) => link?.stack)?.stack).match(/^\s+at .*/gm) ?? [];
  // The app is one bundle, so its long path says nothing.
  const places = calls.slice(0, STACK_LINES).map((call) => call.replace(BUNDLE_PATH, '').trim());
  const causes = chain.map(describe).join('\nCaused by ');
  return [causes, ...places].join('\n').slice(0, MAX_DETAILS_LENGTH);
}

/** A cancellation is no failure, and a refusal that no error caused says all there is to say. */
export const isUnexpected = (error) =>
  !isCancellation(error) && !(error instanceof Refusal && !error.cause);

/** Keeps an unexpected error. `where` is a short English phrase, such as 'saving a project'. */
export function recordError(error, where) {
  if (!isUnexpected(error)) return;
  const entry = { time: Date.now(), where, details: detailsOf(error), count: 1 };
  addEntries([entry, ...errorLogStore.getState().entries]);
}

export const clearErrorLog = () => errorLogStore.setState({ entries: [] });

/** Tries again to store what a full disk refused. */
export const saveErrorLog = () => errorLogStore.setState({});

let stored = Promise.resolve();

/** Brings in the entries of earlier runs, and stores each change. Returns what stops that. */
export function keepErrorLog({ logs }) {
  let written = [];
  async function write() {
    const { entries } = errorLogStore.getState();
    if (entries === written || entries.length + written.length === 0) return;
    await logs.write(LOG_FILE, entries);
    written = entries;
  }

  const read = async () => storedEntries.parse(await logs.read(LOG_FILE));
  stored = read().then(
    (earlier) => addEntries([...errorLogStore.getState().entries, ...(written = earlier)]),
    (error) => recordError(error, 'reading the error log'),
  );
  // A log that cannot be written stays in memory: recording that would only write again.
  return errorLogStore.subscribe(() => (stored = stored.then(write).catch(() => {})));
}

/** Records what nothing caught. A fatal error ends the app, so that waits for the log. */
export function recordUncaughtErrors({ ErrorUtils, HermesInternal } = globalThis) {
  const passOn = ErrorUtils?.getGlobalHandler();
  ErrorUtils?.setGlobalHandler((error, fatal) => {
    recordError(error, 'uncaught error');
    stored.then(() => passOn(error, fatal));
  });
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => recordError(error, 'unhandled rejection'),
  });
}
