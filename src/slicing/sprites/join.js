import { median } from '../art/statistics.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import { areaOf, heightOf, middleOn, overlapOn, sharedArea } from '../../utils/bounds.js';
import { closePairs, createGroups, sizeOf, SPECK, typicalPiece } from './pieces.js';

// No one rule tells a spark from a small sprite on every sheet, so there are three manners:
//   body, spark  the least mass of a body and the most of a spark, as shares of a typical piece's
//   nearby       the gap within which any two pieces join, as a share of the usual one between bodies
//   cloud        the same for particles, as a share of a typical piece's size
export const MANNERS = {
  usual: { body: 0.2, spark: 0.003, nearby: 0.4, cloud: 0.1 },
  sparing: { body: 0.02, spark: 0.02, nearby: 0, cloud: 0.2 },
  eager: { body: 0.45, spark: 0.02, nearby: 0.6, cloud: 0.1 },
};
const PARTICLE = 0.01;
// Distances, as shares of the usual gap between bodies, and of a piece's size.
const CLOSER_THAN_USUAL = 0.75;
const CLOSE = 0.2;
const FURTHEST = 0.6;

const PAIRS_PER_PACE = 2048;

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
export async function joinToBodies(pieces, manner, pace) {
  const typical = typicalPiece(pieces);
  const bodies = pieces.filter(({ mass }) => mass >= manner.body * typical.mass);
  if (bodies.length === pieces.length) return pieces;

  const usual = await usualGap(bodies, pace);
  const nearby = manner.nearby * usual;
  const cloudOf = ({ mass }) =>
    mass < PARTICLE * typical.mass ? manner.cloud * sizeOf(typical) : 0;
  const scaleOf = (piece) => Math.min(sizeOf(piece), sizeOf(typical));
  const reachOf = (piece) => Math.max(nearby, cloudOf(piece), FURTHEST * scaleOf(piece));
  const pairs = await closePairs(pieces, reachOf, pace);
  const groups = createGroups(pieces);
  const embodied = new Set(bodies.map(groups.of));

  async function joinWhere(belongs) {
    for (let at = 0; at < pairs.length; at++) {
      if (at % PAIRS_PER_PACE === 0) await pace();
      let [host, guest] = heavierFirst(groups.of(pairs[at][0]), groups.of(pairs[at][1]));
      if (embodied.has(guest)) [host, guest] = [guest, host];
      if (host !== guest && !embodied.has(guest) && belongs(pairs[at], host, guest))
        groups.join(host, guest);
    }
  }

  // Particles first gather into clouds, and a cloud may be heavy enough to be a sprite.
  await joinWhere(([a, b, gap]) => gap < Math.max(nearby, Math.min(cloudOf(a), cloudOf(b))));
  await joinWhere(([, , gap], host, guest) => {
    const share = guest.mass / Math.min(host.mass, typical.mass);
    const isClose = gap < Math.min(CLOSER_THAN_USUAL * usual, CLOSE * scaleOf(host));
    return share < manner.spark || (share < manner.body && isClose && !standInLine(host, guest));
  });
  return (await joinNested(groups.all(), pace)).filter(({ mass }) => mass > SPECK * typical.mass);
}
