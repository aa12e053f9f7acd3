import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useEditor, useOpenProject } from '../../hooks/useKerf.js';
import { useResolved } from '../../hooks/useResolved.js';
import { cutoutFor } from '../../slicing/cutout/index.js';
import { recordError } from '../../utils/recordError.js';

const removalOf = ({ project: { removeBackground, backgroundTolerance } }) => ({
  removeBackground,
  backgroundTolerance,
});

/**
 * The open sheet without its background, as `{ cutout, working, failed }`. `cutout` is null where
 * the sheet stays as it is. While `working` it is the one before, or undefined if there was none.
 */
export function useCutout() {
  const { sheet, art } = useOpenProject();
  const removal = useEditor(useShallow(removalOf));

  const load = useCallback(async () => {
    try {
      return { removal, cutout: await cutoutFor(sheet, removal, { signal: art.signal }) };
    } catch (error) {
      recordError(error, 'removing the background');
      return { removal, cutout: null, failed: true };
    }
  }, [sheet, art, removal]);
  const last = useResolved(load, { keepLast: true });

  if (!removal.removeBackground) return { cutout: null };
  return last?.removal === removal ? last : { cutout: last?.cutout, working: true };
}
