import { useState } from 'react';
import { cellCount, countExceptions, listFrames } from '../../slicing/index.js';
import { useJob } from '../../hooks/useJob.js';
import { useAsk, useEditor, useTranslator, useOpenProject } from '../../hooks/useKerf.js';
import { useAppSettings } from '../../hooks/useAppSettings.js';
import { useResolved } from '../../hooks/useResolved.js';

const isUntouched = ({ layout, history }) =>
  history.entries.length === 0 && cellCount(layout.grid) === 1;

const noSearch = () => null;

/** From the suggestion, through Apply, to the offer to exclude empty frames. */
export function useGridFlow({ drafting, onApplied }) {
  const t = useTranslator();
  const ask = useAsk();
  const { run } = useJob();
  const { editor, art } = useOpenProject();
  const [, updateSettings] = useAppSettings();
  const [declined, setDeclined] = useState(false);
  const [applied, setApplied] = useState(null);

  const untouched = useEditor(isUntouched);
  const suggestions = useResolved(untouched || drafting ? art.suggestions : noSearch);
  // The offer lapses as soon as the user decides about any frame's inclusion, or undoes the grid.
  const offerStands = useEditor((state) => state.layout.excluded === applied?.excluded);
  const empties = useResolved(applied?.findEmpties ?? noSearch);

  function confirmLoss({ edited, excluded }) {
    const losses = [
      edited > 0 && t('grid.loseEdits', { count: edited }),
      excluded > 0 && t('grid.loseExclusions', { count: excluded }),
    ].filter(Boolean);
    if (losses.length === 0) return true;
    return ask({
      title: t('grid.replaceTitle'),
      message: [...losses, t('grid.undoHint')].join(' '),
      answers: [{ label: t('grid.replace'), value: true }],
    });
  }

  const apply = (grid) =>
    run(async () => {
      if (!(await confirmLoss(countExceptions(editor.getState().layout)))) return;
      editor.getState().actions.applyGrid(grid);
      const { layout } = editor.getState();
      const findEmpties = () => art.emptyFrames(listFrames(layout));
      setApplied({ excluded: layout.excluded, findEmpties });
      if (cellCount(grid) > 1) updateSettings({ lastGrid: grid });
      onApplied();
    });

  return {
    suggestions,
    apply,
    proposal: untouched && !declined ? suggestions?.[0] : undefined,
    declineProposal: () => setDeclined(true),
    empties: offerStands && empties?.indexes.length > 0 ? empties : undefined,
    declineEmpties: () => setApplied(null),
  };
}
