import { mapArt } from '../slicing/art/index.js';
import { suggestLayout } from '../slicing/sprites/index.js';
import { suggestGrids } from '../slicing/suggest/index.js';
import { throwIfAborted } from '../utils/pacer.js';

/** What an open sheet's pixels show. Its questions run under one signal, until `stop`. */
export function createSheetArt(sheet) {
  const controller = new AbortController();
  const { signal } = controller;
  const latest = new Map();

  const untilStopped = (question) => async () => {
    throwIfAborted(signal);
    latest.set(question, question(sheet, { signal }));
    return latest.get(question);
  };

  return {
    signal,
    map: untilStopped(mapArt),
    suggestions: untilStopped(suggestGrids),
    suggestedLayout: untilStopped(suggestLayout),

    /** Resolves once no question is reading the sheet. */
    stop() {
      controller.abort();
      return Promise.allSettled([...latest.values()]);
    },
  };
}
