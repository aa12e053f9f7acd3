import { throwIfAborted } from '../../utils/pacer.js';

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
