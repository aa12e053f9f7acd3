import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppSettings, useJob } from '../../hooks/useJob.js';
import { useAsk, useOpenProject, useTranslator } from '../../hooks/useKerf.js';
import { cellCount, hasGaps, lossesOf } from '../../slicing/index.js';
import { followsArt } from '../canvas/editedFrames.js';
import { useGridReview } from './useGridReview.js';
import { useOffer } from './useOffer.js';

const CLOSED = { draft: null, fitting: false, unfolded: false };

/**
 * From the suggestion, through the Grid panel and Apply, to the offer to exclude empty frames. The
 * panel is open while there is a `draft`. While `paused`, another panel has the Editor.
 */
export function useGridFlow({ paused }) {
  const t = useTranslator();
  const ask = useAsk();
  const { run } = useJob();
  const { editor } = useOpenProject();
  const [, updateSettings] = useAppSettings();
  const [panel, setPanel] = useState(CLOSED);

  const { uncut, offer, offerEmpties, decline } = useOffer(paused || Boolean(panel.draft));
  const fitting = panel.fitting || Boolean(offer?.sprites);
  const review = useGridReview(panel.draft ?? offer?.layout?.grid, fitting);

  const update = (fields) => setPanel((current) => ({ ...current, ...fields }));
  const change = (draft, fields) =>
    update({ draft, ...(hasGaps(draft) && { unfolded: true }), ...fields });

  function close() {
    Keyboard.dismiss();
    setPanel(CLOSED);
  }

  function confirmLosses(counts) {
    const losses = Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => t(`grid.losses.${kind}`, { count }));
    if (losses.length === 0) return true;
    return ask({
      title: t('grid.replaceTitle'),
      message: [...losses, t('grid.undoHint')].join(' '),
      answers: [{ label: t('grid.replace'), value: true }],
    });
  }

  const apply = (next) =>
    run(async () => {
      if (!(await confirmLosses(lossesOf(editor.getState().layout, next)))) return;
      editor.getState().actions.applyLayout(next);
      offerEmpties(editor.getState().layout);
      if (cellCount(next.grid) > 1 && !fitting) updateSettings({ lastGrid: next.grid });
      close();
    });

  return {
    ...panel,
    review,
    offer,
    // An uncut sheet is sure to get a card, so the Editor makes way for it beforehand.
    offering: uncut || Boolean(offer),
    open() {
      const { layout } = editor.getState();
      change(layout.grid, { fitting: followsArt(layout) });
    },
    adjust: () => change(offer.layout.grid, { fitting }),
    change,
    choose: (draft) => change(draft, { fitting: false }),
    // Unfolding would resize the canvas under the finger.
    dragTo: (draft) => update({ draft }),
    unfold: () => update({ unfolded: true }),
    toggleFitting: () => update({ fitting: !panel.fitting }),
    apply,
    decline,
    close,
  };
}
