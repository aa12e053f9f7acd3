import { createStore } from 'zustand';
import { MAX_FPS, MIN_FPS } from '../constants/limits.js';
import { nameFor } from '../slicing/animations.js';
import {
  animationEdit,
  batchEdit,
  cellCount,
  edgesEdit,
  gridEdit,
  includeEdit,
  INCLUSION_RULES,
  recordEdit,
  redoEdit,
  resetEdit,
  sheetSize,
  undoEdit,
} from '../slicing/index.js';
import { clamp } from '../utils/clamp.js';

const allowedFps = (fps) => clamp(Math.round(fps), MIN_FPS, MAX_FPS);

/** The state of one open project. Every change to it is handed to the save queue. */
export function createEditorStore({ snapshot, autosave, now = Date.now }) {
  // While a gesture lasts, each update replaces the last, so it ends as one history entry.
  let gesture = null;

  return createStore((set, get) => {
    function commit(changes, projectPatch) {
      const { project, layout, history, selected } = get();
      const previous = { project, layout, history };
      const next = {
        ...previous,
        ...changes,
        project: { ...project, ...projectPatch, updatedAt: now() },
      };
      const lastIndex = cellCount(next.layout.grid) - 1;
      set({ ...next, selected: selected === null ? null : Math.min(selected, lastIndex) });
      autosave.schedule(previous, next);
    }

    function moveTo(state) {
      if (state.history !== get().history) commit(state);
    }

    function edit(makeEdit, gestureKey) {
      const start = gestureKey && gesture?.key === gestureKey ? gesture.start : get();
      gesture = gestureKey ? { key: gestureKey, start } : null;
      moveTo(recordEdit(start, makeEdit(start.layout)));
    }

    function travel(step) {
      gesture = null;
      moveTo(step(get()));
    }

    const actions = {
      select: (selected) => set({ selected }),
      applyGrid: (grid) => actions.applyLayout({ grid }),
      applyLayout(next) {
        edit((layout) => gridEdit(layout, next));
        set({ selected: null });
      },
      moveEdges: (index, edges) =>
        edit(
          (layout) => edgesEdit(layout, sheetSize(get().project), index, edges),
          [index, ...Object.keys(edges)].join(),
        ),
      endGesture() {
        gesture = null;
      },
      resetFrame: (index) => edit((layout) => resetEdit(layout, index)),
      setIncluded: (index, include) => edit((layout) => includeEdit(layout, index, include)),
      includeByRule: (rule) => edit((layout) => batchEdit(layout, rule)),
      exclude: (indexes) => actions.includeByRule(INCLUSION_RULES.without(indexes)),
      /** Changes of speed are one step until `endGesture`, as a slider needs. */
      changeAnimation(place, wanted) {
        const fields = { ...wanted };
        if ('fps' in wanted) fields.fps = allowedFps(wanted.fps);
        if ('name' in wanted) fields.name = nameFor(get().layout.animations, place, wanted.name);
        edit((layout) => animationEdit(layout, place, fields), 'fps' in wanted && `fps ${place}`);
      },
      undo: () => travel(undoEdit),
      redo: () => travel(redoEdit),
      setFps(wanted) {
        const fps = allowedFps(wanted);
        if (fps !== get().project.fps) commit({}, { fps });
      },
      setFields: (fields) => commit({}, fields),
    };

    return { ...snapshot, selected: null, actions };
  });
}
