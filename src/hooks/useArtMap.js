import { useCallback, useEffect } from 'react';
import { recordError } from '../utils/recordError.js';
import { useOpenProject } from './useKerf.js';
import { useResolved } from './useResolved.js';

// Even a settled promise answers too late for a first render.
const readMaps = new WeakMap();

export const mapIfRead = (art) => readMaps.get(art);

/** The Editor reads the map ahead, so that Pick, Preview and Export open with their answers. */
export function useMapAhead() {
  const { art } = useOpenProject();
  useEffect(() => {
    art.map().then(
      (map) => readMaps.set(art, map),
      (error) => recordError(error, 'mapping the art'),
    );
  }, [art]);
}

/** The map of the open sheet's art, or undefined while it is being read. Only `wanted` waits for it. */
export function useArtMap(wanted = true) {
  const { art } = useOpenProject();
  const awaited = useResolved(useCallback(() => wanted && art.map(), [art, wanted]));
  return awaited || mapIfRead(art);
}
