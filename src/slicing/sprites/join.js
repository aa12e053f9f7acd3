import { median } from '../art/statistics.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import { areaOf, heightOf, middleOn, overlapOn, sharedArea } from '../../utils/bounds.js';
import { closePairs, createGroups, sizeOf, typicalPiece } from './pieces.js';

// Masses, as shares of a typical piece's.
const BODY = 0.2;
const SPARK = 0.02;
// Distances, as shares of the usual gap between bodies, and of a piece's size.
const NEARER_THAN_USUAL = 0.4;
const CLOSE = 0.2;
const FURTHEST = 0.6;

const nesting = (a, b) => sharedArea(a, b) / Math.min(areaOf(a), areaOf(b));

const heavierFirst = (a, b) => (a.mass >= b.mass ? [a, b] : [b, a]);

/** Joins each island that lies mostly within another's bounds to it, since no frame can part them. */
export async function joinNested(islands, pace) {
  const groups = createGroups(islands);
  const overlapping = (await closePairs(islands, () => 0, pace))
    .map(([a, b]) => [a, b, nesting(a, b)])
    .sort((a, b) => b[2] - a[2]);
  for (const [a, b] of overlapping) {
    const [host, guest] = heavierFirst(groups.of(a), groups.of(b));
    if (host === guest || nesting(host, guest) < 0.5) continue;
    host.runs += guest.runs;
    groups.join(host, guest);
  }
  return groups.all();
}

async function usualGap(bodies, pace) {
  const nearest = new Map(bodies.map((body) => [body, 2 * sizeOf(body)]));
  for (const [a, b, gap] of await closePairs(bodies, (body) => nearest.get(body), pace)) {
    if (gap < nearest.get(a)) nearest.set(a, gap);
    if (gap < nearest.get(b)) nearest.set(b, gap);
  }
  return median([...nearest.values()]);
}

/** Whether two pieces stand next to each other, on one floor or one middle line. */
function standInLine(a, b) {
  const slack = 1 + 0.03 * Math.min(heightOf(a), heightOf(b));
  return (
    overlapOn(X_AXIS, a, b) < 0 &&
    (Math.abs(a.bottom - b.bottom) <= slack ||
      Math.abs(middleOn(Y_AXIS, a) - middleOn(Y_AXIS, b)) <= slack)
  );
}

/** The sprites that pieces make when each spark, shadow or dropped weapon goes with its body. */
export async function joinToBodies(pieces, pace) {
  const typical = typicalPiece(pieces);
  const bodies = pieces.filter(({ mass }) => mass >= BODY * typical.mass);
  if (bodies.length === pieces.length) return pieces;

  const usual = await usualGap(bodies, pace);
  const nearby = NEARER_THAN_USUAL * usual;
  const scaleOf = (piece) => Math.min(sizeOf(piece), sizeOf(typical));
  const pairs = await closePairs(
    pieces,
    (piece) => Math.max(nearby, FURTHEST * scaleOf(piece)),
    pace,
  );
  const groups = createGroups(pieces);
  const embodied = new Set(bodies.map(groups.of));

  async function joinWhere(belongs) {
    await pace();
    for (const [a, b, gap] of pairs) {
      let [host, guest] = heavierFirst(groups.of(a), groups.of(b));
      if (embodied.has(guest)) [host, guest] = [guest, host];
      if (host !== guest && !embodied.has(guest) && belongs(gap, host, guest))
        groups.join(host, guest);
    }
  }

  // Particles first gather into clouds, and a cloud may be heavy enough to be a sprite.
  await joinWhere((gap) => gap < nearby);
  await joinWhere((gap, host, guest) => {
    const share = guest.mass / Math.min(host.mass, typical.mass);
    const isClose = gap < Math.min(usual, CLOSE * scaleOf(host));
    return share < SPARK || (share < BODY && isClose && !standInLine(host, guest));
  });
  return joinNested(groups.all(), pace);
}
