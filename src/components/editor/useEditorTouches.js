import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { repeatsPress } from '../../hooks/useDeliberatePress.js';
import { useOpenProject } from '../../hooks/useKerf.js';
import {
  boundsAt,
  dragFirstCell,
  firstCell,
  joinRuns,
  movedBy,
  runsHold,
  runsOf,
  runsWithout,
  withEdges,
} from '../../slicing/index.js';
import {
  boundsBetween,
  framesIn,
  nearestFrame,
  tappedFrame,
  withoutHidden,
} from '../../slicing/picking.js';
import { selectedFrame } from '../../stores/editorStore.js';
import { draggedEdges, shiftOf } from '../canvas/grips.js';

/*
 * What one finger does, by the panel that is open. Each starts from the state at that moment, and gives
 * `outcome(drag)`, `show(outcome)` and `end(outcome)`, which gets null if the drag is taken back.
 */
const DRAGS = {
  grid({ sheet, flow }) {
    const { draft } = flow;
    const cell = firstCell(sheet, draft);
    return {
      outcome: (drag) => dragFirstCell(sheet, draft, draggedEdges(cell, drag)),
      show: flow.dragTo,
      end: (spec) => flow.change(spec ?? draft),
    };
  },

  frame({ sheet, state: { layout, selected, actions } }) {
    const bounds = boundsAt(layout, selected);
    return {
      outcome: (drag) =>
        drag.grip === 'body'
          ? movedBy(sheet, bounds, shiftOf(drag))
          : withEdges(sheet, bounds, draggedEdges(bounds, drag)),
      show: actions.drag,
      end(dropped) {
        if (dropped) actions.setBounds(selected, dropped);
        actions.drag(null);
      },
    };
  },

  pick({ marquee, state: { layout, picked, actions } }) {
    return {
      outcome: ({ from, to }) => boundsBetween(from, to),
      show: (region) => marquee.set(region),
      end(region) {
        if (region) actions.pick(joinRuns(picked, withoutHidden(layout, framesIn(layout, region))));
        marquee.set(null);
      },
    };
  },
};

/** What taps and drags on the canvas mean while `panel` is open: 'grid', 'frame', 'pick' or null. */
export function useEditorTouches({ panel, flow, handles, onDoubleTap }) {
  const { editor, sheet } = useOpenProject();
  const target = useSharedValue(null);
  const marquee = useSharedValue(null);
  const running = useRef(null);
  const lastTapped = useRef(null);

  useEffect(() => {
    if (panel !== 'frame') {
      target.set(panel === 'pick' ? { anywhere: true } : handles && { bounds: handles });
      return undefined;
    }
    const offerFrame = (state) => target.set({ bounds: selectedFrame(state), movable: true });
    offerFrame(editor.getState());
    return editor.subscribe(offerFrame);
  }, [editor, target, panel, handles]);

  function onDrag(drag) {
    if (drag.phase === 'start') {
      const state = editor.getState();
      const made = DRAGS[panel]?.({ sheet, flow, marquee, state });
      running.current = made && { ...made, panel, state };
    }
    const current = running.current;
    if (!current) return;

    // Another finger may have closed the panel, or tapped Undo or Next.
    const { layout, selected } = editor.getState();
    const overtaken =
      panel !== current.panel ||
      layout !== current.state.layout ||
      (panel === 'frame' && selected !== current.state.selected);
    if (overtaken || drag.phase === 'cancel' || drag.phase === 'drop') {
      running.current = null;
      if (overtaken && current.panel === 'grid') return;
      current.end(drag.phase === 'drop' && !overtaken ? current.shown : null);
      return;
    }

    const outcome = current.outcome(drag);
    if (JSON.stringify(outcome) !== JSON.stringify(current.shown)) current.show(outcome);
    current.shown = outcome;
  }

  function onTap(point, repeated) {
    if (repeatsPress()) return;
    const { layout, selected, picked, actions } = editor.getState();
    const shown = flow.review ? flow.review.layout : layout;
    const index = shown && nearestFrame(shown, point);
    // Picking small frames quickly is not a double tap.
    const twice = repeated && (panel !== 'pick' || index === lastTapped.current);
    lastTapped.current = index;
    Keyboard.dismiss();

    if (twice) onDoubleTap(index === null ? null : boundsAt(shown, index));
    if (panel === 'pick' && index !== null) {
      actions.pick((runsHold(picked, index) ? runsWithout : joinRuns)(picked, runsOf([index])));
    } else if (!twice && !flow.review && (index !== null || !panel)) {
      actions.select(tappedFrame(layout, point, selected));
    }
  }

  return { target, marquee, onTap, onDrag };
}
