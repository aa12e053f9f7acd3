const SLICE_MS = 24;
/** For work that runs while the user pans and types. */
export const SHORT_SLICE_MS = 10;
// On iOS a chain of idle callbacks likely starves timers. Android gets no such turn, because its
// timers never fire in the background.
const TIMERS_TURN_MS = process.env.EXPO_OS === 'ios' ? 200 : Infinity;

// There is one thread, so all pacers keep one clock: a job pauses no more often for having several.
let resumedAt = 0;
let timersRanAt = 0;

// A phone's clock can be set back, and work must not then run unbroken until it has caught up.
const distanceTo = (time) => Math.abs(Date.now() - time);

const nextTimer = () => new Promise((resolve) => setTimeout(resolve, 0));

// A phone's setTimeout waits for the next display frame, and its idle callback only for the work
// that is queued. Node has no idle callback, and no display to wait for.
const nextIdle = () =>
  globalThis.requestIdleCallback
    ? new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1 }))
    : nextTimer();

export const isCancellation = (error) => error?.name === 'AbortError';

/** React Native's AbortSignal has no such method of its own. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
}

/**
 * Lets long work share the JavaScript thread. Await the returned function often: it gives way to
 * touches once `sliceMs` has been used up, and throws an AbortError once `signal` is aborted.
 */
export function createPacer(signal, sliceMs = SLICE_MS) {
  const startedAt = Date.now();
  const since = (time) => Math.min(distanceTo(time), distanceTo(startedAt));
  return async function pace() {
    if (since(resumedAt) >= sliceMs) {
      const isTimersTurn = since(timersRanAt) >= TIMERS_TURN_MS;
      await (isTimersTurn ? nextTimer() : nextIdle());
      resumedAt = Date.now();
      if (isTimersTurn) timersRanAt = resumedAt;
    }
    throwIfAborted(signal);
  };
}

/** Awaits native work, which cannot be stopped, but stops waiting as soon as `signal` aborts. */
export async function unlessAborted(work, signal) {
  let onAbort;
  const aborted = new Promise((resolve) => (onAbort = resolve));
  signal?.addEventListener('abort', onAbort);
  try {
    throwIfAborted(signal);
    return await Promise.race([work, aborted.then(() => throwIfAborted(signal))]);
  } finally {
    signal?.removeEventListener('abort', onAbort);
  }
}
