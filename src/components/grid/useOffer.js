import { useCallback, useMemo, useState } from 'react';
import { useArtMap } from '../../hooks/useArtMap.js';
import { useEditor, useOpenProject } from '../../hooks/useKerf.js';
import { useResolved } from '../../hooks/useResolved.js';
import { holdsArt } from '../../slicing/art/index.js';
import { cellCount, includedFrames } from '../../slicing/index.js';
import { recordError } from '../../utils/recordError.js';

const isUncut = ({ layout, history }) => history.position === 0 && cellCount(layout.grid) === 1;

function search(art) {
  return art.suggestedLayout().then(
    (found) => (found ? { kind: 'found', ...found } : { kind: 'notFound' }),
    (error) => {
      recordError(error, 'looking for a grid');
      return { kind: 'notFound', error };
    },
  );
}

function emptiesOf(map, layout) {
  const empty = includedFrames(layout).filter((frame) => !holdsArt(map, frame));
  const indexes = empty.map(({ index }) => index);
  return indexes.length > 0 && { kind: 'empties', indexes, colors: map.background.colors };
}

/**
 * What Kerf offers to do next: cut an `uncut` sheet, or after `offerEmpties(layout)`, exclude that
 * layout's empty frames. Nothing is worked out while `hidden`.
 */
export function useOffer(hidden) {
  const { art } = useOpenProject();
  const [declined, setDeclined] = useState(false);
  const [applied, offerEmpties] = useState(null);

  const uncut = useEditor(isUncut) && !declined;
  const suggestion = useResolved(useCallback(() => uncut && search(art), [art, uncut]));

  // The offer lapses as soon as the user decides about any frame's inclusion, or undoes the grid.
  const layout = useEditor(
    (state) => !hidden && state.layout.excluded === applied?.excluded && state.layout,
  );
  const map = useArtMap(Boolean(applied));
  const empties = useMemo(() => layout && map && emptiesOf(map, layout), [map, layout]);

  return {
    uncut,
    offer: (!hidden && (suggestion || empties)) || null,
    offerEmpties,
    decline: () => (uncut ? setDeclined(true) : offerEmpties(null)),
  };
}
