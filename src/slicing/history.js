import { MAX_HISTORY } from '../constants/limits.js';
import { patchLayout } from './edits.js';

// Each function takes and returns { layout, history }. `position` counts the applied entries.

export const canUndo = (history) => history.position > 0;

export const canRedo = (history) => history.position < history.entries.length;

/** An edit that changes nothing leaves the history alone, redo included. */
export function recordEdit({ layout, history }, edit) {
  if (JSON.stringify(edit.before) === JSON.stringify(edit.after)) return { layout, history };
  const applied = history.entries.slice(0, history.position);
  const seq = (history.entries.at(-1)?.seq ?? 0) + 1;
  const entries = [...applied, { seq, ...edit }].slice(-MAX_HISTORY);
  return {
    layout: patchLayout(layout, edit.after),
    history: { entries, position: entries.length },
  };
}

function travel({ layout, history }, side, position) {
  if (!side) return { layout, history };
  return { layout: patchLayout(layout, side), history: { ...history, position } };
}

export function undoEdit(state) {
  const { entries, position } = state.history;
  return travel(state, entries[position - 1]?.before, position - 1);
}

export function redoEdit(state) {
  const { entries, position } = state.history;
  return travel(state, entries[position]?.after, position + 1);
}
