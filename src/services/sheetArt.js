import { findBackground, findEmptyCells, holdsArt, suggestGrids } from '../slicing/index.js';

const COVER_CANDIDATES = 32;

/** Answers questions about an open sheet's pixels, remembering what holds for the whole sheet. */
export function createSheetArt(sheet) {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  const running = new Set();
  let background = null;
  let suggestions = null;

  function track(work) {
    const forget = () => running.delete(work);
    running.add(work);
    work.then(forget, forget);
    return work;
  }

  function onBackground(read, regions) {
    background ??= findBackground(sheet, options);
    return track(background.then((found) => read(sheet, regions, found, options)));
  }

  return {
    suggestions: () => (suggestions ??= track(suggestGrids(sheet, options))),

    holdsArt: (regions) => onBackground(holdsArt, regions),

    /** The indexes of the empty ones among `frames`, and the colour that counts as empty. */
    async emptyFrames(frames) {
      const positions = await onBackground(findEmptyCells, frames);
      const { color } = await background;
      return { indexes: positions.map((position) => frames[position].index), color };
    },

    async firstWithArt(frames) {
      for (const frame of frames.slice(0, COVER_CANDIDATES)) {
        if (await onBackground(holdsArt, [frame])) return frame;
      }
      return frames[0];
    },

    /** Resolves once no question is reading the sheet. */
    stop() {
      controller.abort();
      return Promise.allSettled([...running]);
    },
  };
}
