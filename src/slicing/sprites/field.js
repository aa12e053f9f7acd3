// A field is the art of one area, ready to be sorted into sprites:
//   map, crossings  the area's art without its captions, rules and stray specks
//   area, pieces
//   lines           the rules and boxes that were erased
//   obstacles       the captions and all lines, which frames keep clear of
import { findIslands } from '../art/islands.js';
import { findLines, strokesIn } from '../art/lines.js';
import { erase } from '../art/mask.js';
import { artProfile, countArt, holdsArt } from '../art/questions.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import { areaOf, around, grown, heightOf, widthOf } from '../../utils/bounds.js';
import { findCaptions, findWatermark } from './captions.js';
import { joinNested } from './join.js';
import { closePairs, createGroups, sizeOf, SPECK, typicalPiece } from './pieces.js';
import { mapCrossings } from './profiles.js';

const MOST_ISLANDS = 8000;
const SMALLEST_BOX = 48;
const SHORTEST_RULE = 256;
// As a share of a typical piece's size.
const SPECK_REACH = 0.15;

/** The lines of a box or table that is drawn round art, if the island is one. */
function boxLines(map, island) {
  const { left, top, right, bottom } = island;
  const side = Math.min(widthOf(island), heightOf(island));
  const hasCorner = ([x, y]) =>
    holdsArt(map, grown({ left: x, top: y, right: x, bottom: y }, side >> 4));
  const corners = [
    [left, top],
    [right, top],
    [left, bottom],
    [right, bottom],
  ];
  if (side < SMALLEST_BOX || !corners.every(hasCorner)) return [];
  const lines = findLines(map, island, artProfile(map, island));
  const isRoundArt = countArt(map, grown(island, -(side >> 3))) > side;
  return isRoundArt && lines.every(({ length }) => length > 1) ? lines.flat() : [];
}

/** Long lines that are no grid: a floor under a row, a rule over a footer, uneven dividers. */
function findRules(map, area) {
  const { rows, columns } = artProfile(map, area);
  const strokes = [...strokesIn(map, area, columns, X_AXIS), ...strokesIn(map, area, rows, Y_AXIS)];
  return strokes.filter((stroke) => Math.max(widthOf(stroke), heightOf(stroke)) >= SHORTEST_RULE);
}

const isBanner = (island, area) =>
  widthOf(island) === widthOf(area) &&
  widthOf(island) >= Math.max(SHORTEST_RULE, 3 * heightOf(island)) &&
  (island.top === area.top || island.bottom === area.bottom) &&
  3 * heightOf(island) < heightOf(area) &&
  island.mass > 0.95 * areaOf(island);

/** What the tolerance let through of a noisy background: tiny pieces far from all others. */
async function findSpecks(pieces, pace) {
  const typical = typicalPiece(pieces);
  const groups = createGroups(pieces);
  for (const [a, b] of await closePairs(pieces, () => SPECK_REACH * sizeOf(typical), pace)) {
    groups.join(groups.of(a), groups.of(b));
  }
  return groups.all().flatMap(({ mass, members }) => (mass <= SPECK * typical.mass ? members : []));
}

/** The field of an area, or null if it has no art or is more like a texture than like sprites. */
export async function readField(sheetMap, area, pace) {
  const map = { ...sheetMap, mask: sheetMap.mask.slice() };
  let islands = await findIslands(map, area, pace);
  if (islands.length > MOST_ISLANDS) return null;

  function erased(boxes) {
    boxes.forEach((box) => erase(map, box));
    return boxes;
  }
  const lines = erased(islands.flatMap((island) => boxLines(map, island)));
  await pace();
  lines.push(...erased(findRules(map, area)));
  if (lines.length > 0) islands = await findIslands(map, area, pace);

  function without(pieces, dropped) {
    const gone = new Set(erased(dropped));
    return pieces.filter((piece) => !gone.has(piece));
  }
  const banners = islands.filter((island) => isBanner(island, area));
  let pieces = await joinNested(without(islands, banners), pace);
  if (pieces.length === 0) return null;
  const captions = [...(await findCaptions(map, pieces, pace)), ...findWatermark(map, pieces)];
  pieces = without(pieces, captions.flat());
  if (pieces.length === 0) return null;
  if (map.background.tolerance > 0) pieces = without(pieces, await findSpecks(pieces, pace));

  const obstacles = [
    ...map.lines.flat(),
    ...lines,
    ...banners,
    ...captions.map((letters) => ({ ...around(letters), isCaption: true })),
  ];
  return { map, crossings: await mapCrossings(map, pace), area, pieces, lines, obstacles };
}
