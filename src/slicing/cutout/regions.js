import { wholeOf } from '../../utils/bounds.js';
import { findIslands, rootOf } from '../art/islands.js';
import { erase } from '../art/mask.js';
import { readWords } from '../art/pixels.js';
import { artAt } from '../art/questions.js';
import { inStrips, inverse } from './bits.js';

const PROBE_DEPTH = 3;
const FADE = 2;

/** The connected regions between `walls`, each with its bounds and `mass`, and ways to visit them. */
export async function findRegions(sheet, { distanceOf }, walls, pace) {
  const { width, height } = sheet;
  const open = await inverse(walls, pace);
  const [owners, rows, lefts, rights] = [[], [], [], []];
  function onRun(region, y, left, right) {
    owners.push(region);
    rows.push(y);
    lefts.push(left);
    rights.push(right);
  }
  const list = await findIslands(open, wholeOf(sheet), pace, { corners: false, onRun });

  /** Calls `visit(region, y, left, right)` for each run, after `begin(strip)` for its strip. */
  function visitRuns(visit, begin) {
    let run = 0;
    return inStrips(sheet, pace, (strip) => {
      begin?.(strip);
      for (; rows[run] < strip.bottom; run++) {
        if (owners[run].into) owners[run] = rootOf(owners[run]);
        visit(owners[run], rows[run], lefts[run], rights[run]);
      }
    });
  }

  let words = null;
  let origin = 0;

  function read(strip) {
    const top = Math.max(0, strip.top - PROBE_DEPTH);
    words = readWords(sheet, {
      ...strip,
      top,
      bottom: Math.min(height, strip.bottom + PROBE_DEPTH),
    });
    origin = -top * width;
  }

  /** The colour of a wall that is met at a place, past the pixels that only fade into it. */
  function colorFrom(first, step) {
    let at = first;
    let distance = distanceOf(words[at]);
    for (let depth = 1; depth < PROBE_DEPTH && words[at + step] !== undefined; depth++) {
      const next = distanceOf(words[at + step]);
      if (next < FADE * distance) break;
      at += step;
      distance = next;
    }
    return words[at];
  }

  return {
    list,

    /** Calls `visit(region, word)` for up to about `most` pixels of each region. */
    visitPixels: (most, visit) =>
      visitRuns((region, y, left, right) => {
        const step = Math.ceil(region.mass / most);
        const row = origin + y * width;
        // The start shifts with each row, so that it never keeps step with a checkerboard.
        for (let x = left + ((y * y * 37) % step); x < right; x += step)
          visit(region, words[row + x]);
      }, read),

    /** Calls `visit(region, word)` for a sample of the walls that line each region. */
    visitLinings: (isWanted, visit) =>
      visitRuns((region, y, left, right) => {
        if (!isWanted(region)) return;
        const row = origin + y * width;
        const middle = (left + right) >> 1;
        if (left > 0) visit(region, colorFrom(row + left - 1, -1));
        if (right < width) visit(region, colorFrom(row + right, 1));
        if (artAt(walls, middle, y - 1)) visit(region, colorFrom(row + middle - width, -width));
        if (artAt(walls, middle, y + 1)) visit(region, colorFrom(row + middle + width, width));
      }, read),

    /** A mask of all but the regions that `isChosen`. */
    async maskWithout(isChosen) {
      const bits = { ...open, mask: new Int32Array(open.mask.length).fill(~0) };
      await visitRuns((region, top, left, right) => {
        if (isChosen(region)) erase(bits, { left, top, right, bottom: top + 1 });
      });
      return bits;
    },
  };
}
