import { readWords } from '../art/pixels.js';
import { artAt } from '../art/questions.js';
import { forEachRun, inStrips } from './bits.js';

// A pixel's state. Those from OUTSIDE up are not solid art.
export const UNSEEN = 0;
const QUEUED = 1;
export const OUTSIDE = 2;
export const CLEARED = 3;
export const HAZE = 4;

export const VISITS_PER_PACE = 1024;

/**
 * Rows of the sheet, opened for work on single pixels. They are padded all round with OUTSIDE, so
 * that a step from any pixel needs no check. `sides` and `around` are the steps to its neighbours.
 */
export async function openBand(sheet, { top, bottom }, cleared, pace) {
  const { width } = sheet;
  const pitch = width + 1;
  const words = new Int32Array(pitch * (bottom - top + 2) + 1);
  const results = new Int32Array(words.length);
  const states = new Uint8Array(words.length).fill(OUTSIDE);
  const changed = new Uint8Array(words.length);
  const tints = new Int16Array(words.length);
  // Each pixel's distance from the ground, once it has been needed.
  const distances = new Uint8ClampedArray(words.length);
  const sides = [-1, 1, -pitch, pitch];
  const placeOf = (x, y) => (y - top + 1) * pitch + x + 1;
  const columnOf = (at) => (at - 1) % pitch;
  const rowOf = (at) => (((at - 1) / pitch) | 0) + top - 1;
  const visitRuns = (bits, visit) =>
    inStrips({ width, top, bottom }, pace, (strip) =>
      forEachRun(bits, strip, (y, left, right) => visit(placeOf(left, y), placeOf(right, y))),
    );

  await inStrips({ width, top, bottom }, pace, (strip) => {
    const read = readWords(sheet, strip);
    for (let y = strip.top, from = 0; y < strip.bottom; y++, from += width) {
      words.set(read.subarray(from, from + width), placeOf(0, y));
      states.fill(UNSEEN, placeOf(0, y), placeOf(width, y));
    }
    forEachRun(cleared, strip, (y, left, right) =>
      states.fill(CLEARED, placeOf(left, y), placeOf(right, y)),
    );
  });

  /** Whether a pixel borders one that the ground shows in. */
  const isExposed = (at) =>
    states[at - 1] >= CLEARED ||
    states[at + 1] >= CLEARED ||
    states[at - pitch] >= CLEARED ||
    states[at + pitch] >= CLEARED;

  function enqueue(at, queue) {
    if (states[at] !== UNSEEN) return;
    states[at] = QUEUED;
    queue.push(at);
  }

  /** Adds a pixel's unseen neighbours to `queue`. */
  function spread(at, queue) {
    enqueue(at - 1, queue);
    enqueue(at + 1, queue);
    enqueue(at - pitch, queue);
    enqueue(at + pitch, queue);
  }

  /** Visits each place in a queue, which may grow meanwhile. */
  async function drain(queue, visit) {
    for (let next = 0; next < queue.length;) {
      await pace();
      for (const end = Math.min(queue.length, next + VISITS_PER_PACE); next < end;)
        visit(queue[next++]);
    }
  }

  function change(at, word) {
    results[at] = word;
    changed[at] = 1;
  }

  return {
    words,
    states,
    tints,
    distances,
    pitch,
    columnOf,
    rowOf,
    sides,
    around: [...sides, -pitch - 1, -pitch + 1, pitch - 1, pitch + 1],
    isExposed,
    enqueue,
    spread,
    pace,
    drain,
    change,

    isSetIn: (bits, at) => artAt(bits, columnOf(at), rowOf(at)),

    /** Clears a pixel, and queues those behind it. */
    clear(at, queue) {
      states[at] = CLEARED;
      change(at, 0);
      spread(at, queue);
    },

    /** Queues the places of a mask's pixels. */
    async queueOf(bits) {
      const queue = [];
      await visitRuns(bits, (start, end) => {
        for (let at = start; at < end; at++) enqueue(at, queue);
      });
      return queue;
    },

    /** Fills in the `tints` of a mask's pixels, and returns the places of those from `least` up. */
    async measureTints(bits, tintOf, least) {
      const places = [];
      await visitRuns(bits, (start, end) => {
        for (let at = start; at < end; at++)
          if ((tints[at] = tintOf(words[at])) >= least) places.push(at);
      });
      return places;
    },

    /** A new queue, of those in an old one that are solid and exposed. */
    async rimAmong(queue) {
      const rim = [];
      await drain(queue, (at) => {
        if (states[at] === QUEUED) states[at] = UNSEEN;
      });
      await drain(queue, (at) => {
        if (states[at] !== UNSEEN || !isExposed(at)) return;
        states[at] = QUEUED;
        rim.push(at);
      });
      return rim;
    },

    /** Writes the changed pixels of some rows into `edges`, as a matte holds them. */
    collect: (rows, edges) =>
      inStrips({ width, ...rows }, pace, (strip) => {
        for (let y = strip.top; y < strip.bottom; y++) {
          const start = placeOf(0, y);
          const marks = changed.subarray(start, start + width);
          const row = [];
          for (let x = marks.indexOf(1); x >= 0; x = marks.indexOf(1, x + 1)) {
            row.push(x, results[start + x]);
          }
          if (row.length > 0) edges[y] = new Int32Array(row);
        }
      }),
  };
}
