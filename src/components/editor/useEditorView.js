import { useEffect, useRef, useState } from 'react';
import { useEditor, useOpenProject } from '../../hooks/useKerf.js';
import { boundsAt } from '../../slicing/index.js';
import { closeView, fitZoom, LOW_AREA, readableView } from '../../utils/viewport.js';
import { useViewport } from '../canvas/useViewport.js';

// How many times a frame's size is shown around it.
const WITH_NEIGHBOURS = 2.6;
const ALONE = 1.4;

const spanIn = (area) => (area.height < LOW_AREA ? ALONE : WITH_NEIGHBOURS);

/** An aim at as much of the sheet as can be read. */
function createOverview(firstGrid) {
  let grid = firstGrid;
  let drafting = false;
  return {
    aim: (content, area) =>
      readableView(content, area, Math.max(grid.frameW, grid.frameH), drafting),
    update(shownGrid, isDraft) {
      drafting = isDraft;
      // A draft changes with each step, and the sheet must hold still under it.
      if (!isDraft) grid = shownGrid;
    },
  };
}

/** Keeps the canvas on what is being worked on. `handles` are the bounds of a draft's first cell. */
export function useEditorView({ flow, handles }) {
  const { editor, sheet } = useOpenProject();
  const grid = useEditor((state) => (flow.review?.layout ?? state.layout).grid);
  const [overview] = useState(() => createOverview(grid));
  const beforeFrame = useRef(null);

  function selectedBounds() {
    const { layout, selected, picked } = editor.getState();
    const index = picked[0]?.[0] ?? selected;
    return index === null ? null : boundsAt(layout, index);
  }

  const viewport = useViewport({
    width: sheet.width,
    height: sheet.height,
    firstAim: overview.aim,
    keptBounds: () => handles ?? selectedBounds(),
  });

  const drafting = Boolean(flow.draft);
  useEffect(() => {
    overview.update(grid, drafting);
    if (viewport.aim() === overview.aim) viewport.follow(overview.aim);
  }, [viewport, overview, grid, drafting]);

  // Undo and Preview select frames that may be anywhere.
  useEffect(
    () =>
      editor.subscribe(({ layout, selected }, before) => {
        if (selected === null || (selected === before.selected && layout === before.layout)) return;
        viewport.bringIn(boundsAt(layout, selected));
      }),
    [editor, viewport],
  );

  const closeIn = () =>
    viewport.follow(
      (content, area) => closeView(content, area, selectedBounds(), spanIn(area)),
      true,
    );

  return {
    viewport,

    enterFrame() {
      beforeFrame.current = viewport.bookmark();
      closeIn();
    },

    /** A zoom that the user has chosen is kept. */
    followFrame: () => (viewport.aim() ? closeIn() : viewport.reveal(selectedBounds())),

    leaveFrame: () => viewport.follow(beforeFrame.current, true),

    /** From near `bounds` to the whole sheet, and from anywhere else to them. */
    toggleZoom(bounds) {
      const { content } = viewport;
      const { view, area } = viewport.resting();
      const aim = bounds && ((_, size) => closeView(content, size, bounds, ALONE));
      const near = aim && Math.max(aim(content, area).zoom / 2, fitZoom(content, area) * 1.05);
      if (aim && view.zoom < near) viewport.follow(aim, true);
      else viewport.fit(true);
    },
  };
}
