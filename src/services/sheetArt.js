import { holdsArt, mapArt } from '../slicing/art/index.js';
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
  const map = once(mapArt);

  return {
    signal,
    map,
    suggestions: once(suggestGrids),
    suggestedLayout: once(suggestLayout),

    holdsArt: (regions) => map().then((art) => regions.some((region) => holdsArt(art, region))),

    async emptyFrames(frames) {
      const art = await map();
      const indexes = frames.filter((frame) => !holdsArt(art, frame)).map(({ index }) => index);
      return { indexes, color: art.background?.colors[0] ?? null };
    },

    firstWithArt: (frames) =>
      map().then((art) => frames.find((frame) => holdsArt(art, frame)) ?? frames[0]),

    /** Resolves once no question is reading the sheet. */
    stop() {
      controller.abort();
      return Promise.allSettled([...answers.values()]);
    },
  };
}
