/** React Native's AbortSignal has no such method of its own. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
}

/**
 * Lets long work share the JavaScript thread. Await the returned function often: it gives way to
 * touches once `sliceMs` has been used up, and throws an AbortError once `signal` is aborted.
 */
export function createPacer(signal, sliceMs) {
  let sliceStart = Date.now();
  return async function pace() {
    if (Date.now() - sliceStart >= sliceMs) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    throwIfAborted(signal);
  };
}

export const isCancellation = (error) => error?.name === 'AbortError';
