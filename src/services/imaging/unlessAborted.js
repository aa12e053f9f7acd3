import { createPacer } from '../../utils/pacer.js';

/** Awaits native work, which cannot be stopped, but stops waiting as soon as `signal` aborts. */
export async function unlessAborted(work, signal) {
  const throwIfAborted = createPacer(signal, Infinity);
  let onAbort;
  const aborted = new Promise((resolve) => (onAbort = resolve));
  signal?.addEventListener('abort', onAbort);
  try {
    await throwIfAborted();
    return await Promise.race([work, aborted.then(throwIfAborted)]);
  } finally {
    signal?.removeEventListener('abort', onAbort);
  }
}
