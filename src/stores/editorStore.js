import { createStore } from 'zustand';
import { MAX_FPS, MIN_FPS } from '../constants/limits.js';
import { animatedRuns, nameFor, withAnimations } from '../slicing/animations.js';
import {
  animationEdit,
  boundsAt,
  boundsEdit,
  cellCount,
  frameAt,
  frameChangedBy,
  gridEdit,
  joinRuns,
  listEdit,
  movedBy,
  partsEdit,
  recordEdit,
  redoEdit,
  runsOf,
  runsWithout,
  sheetSize,
  undoEdit,
  withEdges,
} from '../slicing/index.js';
import { allFrames } from '../slicing/picking.js';
import { clamp } from '../utils/clamp.js';

const NONE = [];

const allowedFps = (fps) => clamp(Math.round(fps), MIN_FPS, MAX_FPS);

/** The selected frame as it is shown, which is where a finger holds it during a drag. */
export const selectedFrame = ({ layout, selected, dragged }) =>
  selected === null ? null : { ...frameAt(layout, selected), ...dragged };

/**
 * The state of one open project. Every change to its `project`, `layout` and `history` is handed to
 * the save queue. The `selected` index, the `picked` runs and the `dragged` bounds are never saved.
 */
export function createEditorStore({ autosave, now = Date.now, ...opened }) {
  // While a gesture lasts, each update replaces the last, so it ends as one history entry.
  let gesture = null;

  return createStore((set, get) => {
    function commit(changes, fields = { updatedAt: now() }) {
      const { project, layout, history, selected, picked } = get();
      const previous = { project, layout, history };
      const next = {
        ...previous,
        ...changes,
        project: { ...project, ...fields },
      };
      const { grid } = next.layout;
      set({
        ...next,
        selected: selected === null ? null : Math.min(selected, cellCount(grid) - 1),
        picked: grid === layout.grid ? picked : NONE,
      });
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
      const { entries, position } = get().history;
      gesture = null;
      moveTo(step(get()));
      const reached = get().history.position;
      if (reached === position) return;
      set({ selected: frameChangedBy(entries[Math.min(position, reached)]) ?? get().selected });
    }

    function reshape(index, change, gestureKey) {
      const bounds = change(sheetSize(get().project), boundsAt(get().layout, index));
      edit((layout) => boundsEdit(layout, index, bounds), `${gestureKey} of ${index}`);
    }

    const setExcluded = (runsFor, kind = 'batch') =>
      edit((layout) => partsEdit(kind, layout, { excluded: runsFor(layout) }));

    const setAnimations = (listFor) =>
      edit((layout) => listEdit(layout, listFor(layout.animations)));

    const actions = {
      select(selected) {
        if (selected !== get().selected) gesture = null;
        set({ selected });
      },
      pick: (picked) => set(picked.length > 0 ? { picked, selected: null } : { picked: NONE }),
      endGesture() {
        gesture = null;
      },
      undo: () => travel(undoEdit),
      redo: () => travel(redoEdit),

      applyLayout(next) {
        edit((layout) => gridEdit(layout, next));
        set({ selected: null });
      },
      applyEdit: (made) => edit(() => made),

      moveEdges: (index, edges) =>
        reshape(index, (sheet, bounds) => withEdges(sheet, bounds, edges), Object.keys(edges)),
      moveFrame: (index, shift) =>
        reshape(index, (sheet, bounds) => movedBy(sheet, bounds, shift), 'move'),
      drag: (dragged) => set({ dragged }),
      setBounds: (index, bounds) => edit((layout) => boundsEdit(layout, index, bounds)),
      resetFrame: (index) => actions.setBounds(index, null),

      setIncluded(index, include) {
        const change = include ? runsWithout : joinRuns;
        setExcluded(({ excluded }) => change(excluded, runsOf([index])), 'include');
      },
      include: (indexes) => setExcluded(({ excluded }) => runsWithout(excluded, runsOf(indexes))),
      exclude: (indexes) => setExcluded(({ excluded }) => joinRuns(excluded, runsOf(indexes))),
      keepOnly: (indexes) =>
        setExcluded((layout) => runsWithout(allFrames(layout), runsOf(indexes))),
      keepOnlyAnimated: () =>
        setExcluded((layout) =>
          joinRuns(
            layout.excluded,
            runsWithout(allFrames(layout), animatedRuns(layout.animations)),
          ),
        ),

      /** Each of `groups` is { name, frames }, and starts as a loop at the project's speed. */
      addAnimations(groups) {
        const added = groups.map((group) => ({ ...group, fps: get().project.fps, mode: 'loop' }));
        setAnimations((animations) => withAnimations(animations, added));
      },
      removeAnimation: (place) => setAnimations((list) => list.filter((_, at) => at !== place)),
      /** Changes of speed or name are one step until `endGesture`, as a slider and a keyboard need. */
      changeAnimation(place, wanted) {
        const gestureKey = !wanted.mode && `${Object.keys(wanted)} of ${place}`;
        edit((layout) => {
          const fields = { ...wanted };
          if ('fps' in wanted) fields.fps = allowedFps(wanted.fps);
          if ('name' in wanted) fields.name = nameFor(layout.animations, place, wanted.name);
          return animationEdit(layout, place, fields);
        }, gestureKey);
      },

      setFps: (fps) => actions.setFields({ fps: allowedFps(fps) }),
      setFields(fields) {
        const changed = Object.keys(fields).filter((name) => fields[name] !== get().project[name]);
        // Remembering where an export went is not an edit.
        const isEdit = changed.some((name) => name !== 'exportFolder');
        if (changed.length > 0) commit({}, isEdit ? { ...fields, updatedAt: now() } : fields);
      },
    };

    return { ...opened, selected: null, picked: NONE, dragged: null, actions };
  });
}
