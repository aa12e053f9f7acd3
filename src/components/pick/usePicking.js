import { useEffect, useMemo, useRef } from 'react';
import { mapIfRead } from '../../hooks/useArtMap.js';
import { useJob } from '../../hooks/useJob.js';
import { useOpenProject } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';
import { boundsAt, runIndexes, runsOf, runsSize } from '../../slicing/index.js';
import { allFrames, framesWithoutArt, groupsByLine, linesThrough } from '../../slicing/picking.js';

/**
 * What the Pick panel's controls do. An action uses the pick up, so that the next starts afresh.
 * It is `busy` while it waits for the map of the art, and is dropped if the panel closes first.
 * `onShow` gets bounds to bring into view, and `onAdded` the place of an animation that needs a name.
 */
export function usePicking({ onShow, onAdded }) {
  const notices = useNotices();
  const { run, busy } = useJob();
  const { editor, art } = useOpenProject();
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const picking = useMemo(() => {
    const { actions } = editor.getState();

    function withMap(job) {
      const act = (map) => isOpen.current && job(map, editor.getState());
      return mapIfRead(art) ? act(mapIfRead(art)) : run(() => art.map().then(act));
    }

    function usingUp(action) {
      action(editor.getState());
      actions.pick([]);
    }

    // With nothing picked, the frame that was selected before Pick opened says which line.
    const pickLines = (kind) =>
      withMap((map, { layout, picked, selected }) => {
        const through = picked.length > 0 ? picked : runsOf([selected]);
        actions.pick(linesThrough(map, layout, kind, through));
      });

    return {
      shortcuts: {
        row: () => pickLines('row'),
        column: () => pickLines('column'),
        all: () => actions.pick(allFrames(editor.getState().layout)),
        empty: () =>
          withMap((map, { layout }) => {
            const empty = framesWithoutArt(map, layout);
            if (empty.length === 0) notices.info('pick.noEmpty');
            actions.pick(empty);
          }),
        none: () => actions.pick([]),
      },

      pickAndShow(runs) {
        actions.pick(runs);
        onShow(boundsAt(editor.getState().layout, runs[0][0]));
      },

      /** `action` is 'keepOnly', 'include' or 'exclude'. */
      setInclusion: (action) => usingUp(({ picked }) => actions[action](runIndexes(picked))),

      animate: () =>
        usingUp(({ layout, picked }) => {
          actions.addAnimations([{ name: `anim${layout.animations.length + 1}`, frames: picked }]);
          onAdded(editor.getState().layout.animations.length - 1);
        }),

      /** Works within the pick, unless that is one frame or none. */
      animateLines: (kind) =>
        withMap((map) =>
          usingUp(({ layout, picked }) => {
            const within = runsSize(picked) > 1 ? picked : allFrames(layout);
            const groups = groupsByLine(map, layout, kind, within);
            if (groups.length === 0) notices.info('animations.nothingLeft');
            actions.addAnimations(groups);
          }),
        ),
    };
  }, [editor, art, run, notices, onShow, onAdded]);

  return { picking, busy };
}
