import { useEffect, useState } from 'react';
import { recordError } from '../utils/recordError.js';

/**
 * What `load(signal)` resolves to, or while it is pending, undefined or with `keepLast` the last
 * value. Pass a memoised function: the signal aborts when it changes.
 * It is for hints and pictures, which stay away if they fail, and the error is recorded.
 */
export function useResolved(load, { keepLast } = {}) {
  const [settled, setSettled] = useState(null);

  useEffect(() => {
    const job = new AbortController();
    Promise.resolve(load(job.signal)).then(
      (value) => job.signal.aborted || setSettled({ load, value }),
      (error) => recordError(error, 'loading a hint or a picture'),
    );
    return () => job.abort();
  }, [load]);

  return keepLast || settled?.load === load ? settled?.value : undefined;
}
