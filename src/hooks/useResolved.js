import { useEffect, useState } from 'react';
import { recordError } from '../utils/recordError.js';

/**
 * What `load()` resolves to, or while it is pending, undefined or with `keepLast` the last value.
 * Pass a memoised function.
 * It is for hints and pictures, which stay away if they fail, and the error is recorded.
 */
export function useResolved(load, { keepLast } = {}) {
  const [settled, setSettled] = useState(null);

  useEffect(() => {
    let current = true;
    Promise.resolve(load()).then(
      (value) => current && setSettled({ load, value }),
      (error) => recordError(error, 'loading a hint or a picture'),
    );
    return () => {
      current = false;
    };
  }, [load]);

  return keepLast || settled?.load === load ? settled?.value : undefined;
}
