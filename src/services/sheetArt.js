import { mapArt } from '../slicing/art/index.js';
import { suggestLayout } from '../slicing/sprites/index.js';
import { suggestGrids } from '../slicing/suggest/index.js';

/** What an open sheet's pixels show. Each answer is worked out when first asked for, and kept. */
export function createSheetArt(sheet) {
  const controller = new AbortController();
  const { signal } = controller;
  const answers = new Map();

  const once = (question) => () => {
    if (!answers.has(question)) answers.set(question, question(sheet, { signal }));
    return answers.get(question);
  };

  return {
    signal,
    map: once(mapArt),
    suggestions: once(suggestGrids),
    suggestedLayout: once(suggestLayout),

    /** Resolves once no question is reading the sheet. */
    stop() {
      controller.abort();
      return Promise.allSettled([...answers.values()]);
    },
  };
}
