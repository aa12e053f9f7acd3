import { useEffect, useState } from 'react';

/**
 * What `load()` resolves to, or while it is pending, undefined or with `keepLast` the last value.
 * Pass a memoised function.
 * It is for hints and pictures, which simply stay away if they fail.
 */
export function useResolved(load, { keepLast } = {}) {
  const [settled, setSettled] = useState(null);

  useEffect(() => {
    let current = true;
    Promise.resolve(load()).then(
      (value) => current && setSettled({ load, value }),
      () => {},
    );
    return () => {
      current = false;
    };
  }, [load]);

  return keepLast || settled?.load === load ? settled?.value : undefined;
}
