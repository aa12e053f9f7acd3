import { OUTSIDE, VISITS_PER_PACE } from './band.js';

/**
 * Grows a patch from each start, over the solid pixels for which `joins(at, from)`, and returns the
 * places in those that `isWanted({ mass, edge, open })`. `open` is the part of the edge that `isOpen`.
 */
export async function findPatches(band, starts, { joins, isOpen, isWanted }) {
  const { states, sides, pace } = band;
  const taken = new Uint8Array(states.length);
  const places = [];
  for (let index = 0, visits = 0; index < starts.length; index++) {
    if (++visits % VISITS_PER_PACE === 0) await pace();
    const start = starts[index];
    if (taken[start] || states[start] >= OUTSIDE || !joins(start, start)) continue;
    const first = places.push(start) - 1;
    let edge = 0;
    let open = 0;
    taken[start] = 1;
    for (let next = first; next < places.length; next++) {
      if (++visits % VISITS_PER_PACE === 0) await pace();
      for (let side = 0, from = places[next]; side < 4; side++) {
        const at = from + sides[side];
        if (taken[at]) continue;
        if (states[at] < OUTSIDE && joins(at, from)) {
          taken[at] = 1;
          places.push(at);
        } else {
          edge++;
          if (isOpen(at)) open++;
        }
      }
    }
    if (!isWanted({ mass: places.length - first, edge, open })) places.length = first;
  }
  return places;
}
