import { median } from '../art/statistics.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import { areaOf, closePairs, heightOf, middleOn, overlapOn, sharedArea, widthOf } from './boxes.js';
import { createGroups, sizeOf, typicalPiece } from './pieces.js';

const INSIDE = 0.5;
// Masses, as shares of a typical piece's.
const BODY = 0.25;
const PROP = 0.04;
const DUST = 0.02;
// Distances, as shares of the usual gap between bodies and of a piece's size.
const NEARER_THAN_USUAL = 0.6;
const CLOSE = 0.15;
const STACKED = 0.3;
const FURTHEST = 0.6;

const SERIES = 3;
const SMALLEST_SPRITE = 12;
const ALIKE = 2.5;

const heavierFirst = (a, b) => (a.mass >= b.mass ? [a, b] : [b, a]);

/** Joins each island that lies mostly within another's bounds to it, since no frame can part them. */
export function joinNested(islands) {
  const groups = createGroups(islands);
  const overlapping = closePairs(islands, () => 0)
    .map(([a, b]) => [a, b, sharedArea(a, b) / Math.min(areaOf(a), areaOf(b))])
    .sort((a, b) => b[2] - a[2]);
  for (const pair of overlapping) {
    const [host, guest] = heavierFirst(groups.of(pair[0]), groups.of(pair[1]));
    if (
      host !== guest &&
      sharedArea(host, guest) >= INSIDE * Math.min(areaOf(host), areaOf(guest))
    ) {
      host.runs += guest.runs;
      groups.join(host, guest);
    }
  }
  return groups.all();
}

function usualGap(bodies) {
  const nearest = new Map();
  for (const [a, b, gap] of closePairs(bodies, (body) => 2 * sizeOf(body)).reverse()) {
    nearest.set(a, gap).set(b, gap);
  }
  return median(bodies.map((body) => nearest.get(body) ?? 2 * sizeOf(body)));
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

/** Small pieces that are sprites all the same: several alike, in a line. */
function findSeries(pieces, pairs) {
  const series = createGroups(pieces);
  for (const [a, b] of pairs) {
    const [heavy, light] = heavierFirst(a, b);
    if (light.mass >= SMALLEST_SPRITE && heavy.mass <= ALIKE * light.mass && standInLine(a, b)) {
      series.join(series.of(a), series.of(b));
    }
  }
  return series.all().flatMap(({ members }) => (members.length >= SERIES ? members : []));
}

/** The sprites that pieces make when each spark, shadow or dropped weapon goes with its body. */
export function joinToBodies(pieces) {
  const typical = typicalPiece(pieces);
  const bodies = pieces.filter(({ mass }) => mass >= BODY * typical.mass);
  const nearby = NEARER_THAN_USUAL * usualGap(bodies);
  const scaleOf = (piece) => Math.min(sizeOf(piece), sizeOf(typical));
  const pairs = closePairs(pieces, (piece) => Math.max(nearby, FURTHEST * scaleOf(piece)));
  const groups = createGroups(pieces);
  const distinct = pairs.filter(
    ([a, b, gap]) => gap >= nearby || Math.min(a.mass, b.mass) >= PROP * typical.mass,
  );
  const settled = new Set([...bodies, ...findSeries(pieces, distinct)].map(groups.of));

  function joinWhere(belongs) {
    for (const [a, b, gap] of pairs) {
      let [host, guest] = heavierFirst(groups.of(a), groups.of(b));
      if (settled.has(guest)) [host, guest] = [guest, host];
      if (!settled.has(guest) && belongs(host, guest, gap)) groups.join(host, guest);
    }
  }

  joinWhere((_host, _guest, gap) => gap < nearby);
  joinWhere((host, guest, gap) => {
    if (guest.mass < DUST * Math.min(host.mass, typical.mass)) return true;
    if (guest.mass >= BODY * host.mass || standInLine(host, guest)) return false;
    const isStacked = 2 * overlapOn(X_AXIS, host, guest) > widthOf(guest);
    return gap <= (isStacked ? STACKED : CLOSE) * scaleOf(host);
  });
  return joinNested(groups.all());
}
