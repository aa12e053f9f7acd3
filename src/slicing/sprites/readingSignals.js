// What tells the right reading of a field from its rivals.
import {
  areaOf,
  around,
  contains,
  gapBetween,
  grown,
  heightOf,
  middleOn,
  scaled,
  sharedArea,
  widthOf,
} from '../../utils/bounds.js';
import { spreadIndexes } from '../art/pixels.js';
import { artAt } from '../art/questions.js';
import { median, sum } from '../art/statistics.js';
import { AXES, X_AXIS, Y_AXIS } from '../axes.js';
import { cellBounds, cellCount } from '../grid.js';
import { contrast, logRatio, mean, most, share, spreadOf, unevenness } from '../suggest/numbers.js';
import { sparesArt } from '../verdict/damage.js';
import { MANNERS } from './join.js';
import { heaviestFirst, massOf, sizeOf, typicalPiece } from './pieces.js';
import { byRow, countsOf } from './rows.js';

const KINDS = ['picture', 'grid', 'cells', 'loose', ...Object.keys(MANNERS)];
const SAMPLE = 16;
const PROBES = 7;
const LARGE = 160;
const LIGHT = 0.4;
const HEAVY = 1.7;

const keyOf = ({ left, top, right, bottom }) => `${left} ${top} ${right} ${bottom}`;
const sampleOf = (items, count = SAMPLE) =>
  spreadIndexes(items.length, count).map((at) => items[at]);
const pairsOf = (rows, apart) =>
  rows.flatMap((row) => row.slice(apart).map((next, at) => [row[at], next]));

/** How much of two sprites' shapes is the same, when their middles are laid together. */
function likeness(map, [a, b]) {
  const [width, height] = [widthOf, heightOf].map((of) => Math.max(of(a), of(b)));
  let [both, either] = [0, 0];
  for (let probe = 0; probe < PROBES * PROBES; probe++) {
    const x = width * ((2 * (probe % PROBES) + 1) / PROBES - 1);
    const y = height * ((2 * ((probe / PROBES) | 0) + 1) / PROBES - 1);
    const inA = artAt(map, (a.left + a.right + x) >> 1, (a.top + a.bottom + y) >> 1);
    const inB = artAt(map, (b.left + b.right + x) >> 1, (b.top + b.bottom + y) >> 1);
    both += inA && inB;
    either += inA || inB;
  }
  return share(both, either);
}

function kinshipSignals(map, sprites, rows) {
  const masses = sprites.map(({ mass }) => mass);
  const usual = median(masses);
  const [widths, heights] = [widthOf, heightOf].map((of) => sprites.map(of));
  const shape = logRatio(median(widths), median(heights));
  const alike = (pairs) => mean(sampleOf(pairs, 8).map((pair) => likeness(map, pair)));
  const next = alike(pairsOf([sprites], 1));
  return {
    spriteCount: Math.log(sprites.length),
    twoSprites: sprites.length <= 2,
    spriteSize: Math.log(Math.min(LARGE, median(sprites.map(sizeOf)))),
    wide: Math.max(0, shape),
    tall: Math.max(0, -shape),
    solidity: sum(masses) / sum(sprites.map(areaOf)),
    unevenMasses: unevenness(masses),
    unevenWidths: unevenness(widths),
    unevenHeights: unevenness(heights),
    unevenRows: unevenness(rows.map((row) => massOf(row) / row.length)),
    unlikeNeighbours: Math.sqrt(
      mean(pairsOf(rows, 1).map(([a, b]) => Math.abs(contrast(a.mass, b.mass, 0)))),
    ),
    lightSprites: Math.sqrt(mean(masses.map((mass) => mass < LIGHT * usual))),
    heavySprites: Math.sqrt(mean(masses.map((mass) => mass > HEAVY * usual))),
    lightest: Math.sqrt(Math.min(...masses) / usual),
    widest: Math.min(
      1,
      Math.log(Math.max(most(widths) / median(widths), most(heights) / median(heights))),
    ),
    likeNext: next,
    alternation: sprites.length > 3 ? alike(pairsOf([sprites], 2)) - next : 0,
    unlikeBelow: rows.length > 1 ? next - alike(pairsOf([rows.map(([first]) => first)], 1)) : 0,
  };
}

function orderSignals(sprites, rows, rhythms) {
  const pairs = pairsOf(rows, 1);
  const [cols, rowCount] = countsOf(sprites);
  const steps = pairs
    .map(([a, b]) => middleOn(X_AXIS, b) - middleOn(X_AXIS, a))
    .map((step) => Math.max(1, step));
  const pitch = rhythms?.[0].pitch ?? median(steps) ?? 1;
  const offsets = rows.map((row) =>
    row.map((sprite) => middleOn(X_AXIS, sprite) / pitch - sprite.col),
  );
  const stagger = ([a, b]) =>
    Math.min(Math.abs(a.bottom - b.bottom), Math.abs(middleOn(Y_AXIS, a) - middleOn(Y_AXIS, b))) /
    Math.max(heightOf(a), heightOf(b));
  const repeats =
    (edge) =>
    ([a, b]) =>
      Math.abs(b[edge] - a[edge] - (b.col - a.col) * pitch) < 1;
  return {
    oneRow: rows.length === 1,
    oneColumn: cols === 1,
    spareCells: Math.sqrt(1 - sprites.length / (cols * rowCount)),
    holes: Math.sqrt(1 - sprites.length / sum(rows.map((row) => row.at(-1).col + 1))),
    unevenSteps: steps.length && unevenness(steps),
    stagger: Math.sqrt(Math.min(1, mean(pairs.map(stagger)))),
    sameFloor: mean(pairs.map(([a, b]) => a.bottom === b.bottom)),
    samePlace: Math.max(mean(pairs.map(repeats('left'))), mean(pairs.map(repeats('right')))),
    slide: Math.sqrt(Math.min(1, median(offsets.map(spreadOf)))),
    creep: Math.sqrt(Math.min(1, Math.abs(mean(offsets.map((row) => row.at(-1) - row[0]))))),
    squareCells: Boolean(rhythms) && Math.abs(rhythms[0].pitch / rhythms[1].pitch - 1) < 0.02,
  };
}

/** Whether the sprites put several bodies together, or take some apart. */
function bodySignals(sprites, bodies, pieces) {
  const usual = new Set(bodies.map(keyOf));
  const changed = sprites.filter((sprite) => !usual.has(keyOf(sprite)));
  const some = sampleOf(changed.length > 0 ? changed : sprites);
  const usualMass = massOf(bodies) / bodies.length;
  const tenants = some.map((sprite) =>
    heaviestFirst(bodies.filter((body) => 2 * sharedArea(sprite, body) > areaOf(body))),
  );
  const seconds = tenants.map(([first, second]) => (second ? second.mass / first.mass : 0));
  const rifts = tenants.map(([first, second]) => (second ? gapBetween(first, second) : 0));
  const clearances = some.map((sprite) => {
    const near = grown(sprite, sizeOf(sprite));
    const others = sprites.filter((other) => other !== sprite && sharedArea(near, other) > 0);
    return Math.min(sizeOf(sprite), ...others.map((other) => gapBetween(sprite, other)));
  });
  const splitShare = (boxes) =>
    Math.sqrt(mean(sampleOf(boxes).map((box) => !sprites.some((sprite) => contains(sprite, box)))));
  return {
    changed: Math.sqrt(changed.length / sprites.length),
    changedMass: mean(some.map(({ mass }) => logRatio(mass, usualMass, 5))),
    changedSolidity: mean(some.map((sprite) => sprite.mass / areaOf(sprite))),
    crowded: Math.sqrt(mean(seconds)),
    worstCrowded: most(seconds),
    spriteRift: contrast(most(rifts), Math.min(...clearances), 2),
    clearance: Math.sqrt(mean(clearances.map((gap, at) => gap / sizeOf(some[at])))),
    touching: mean(clearances.map((gap) => gap === 0)),
    splitBodies: splitShare(bodies),
    splitPieces: splitShare(pieces),
    overBodies: Math.sqrt(Math.max(0, logRatio(sprites.length, bodies.length))),
    underBodies: Math.sqrt(Math.max(0, logRatio(bodies.length, sprites.length))),
    asManyAsBodies: sprites.length === bodies.length,
  };
}

/** What the likeliest exact grid is like. */
function gridSignals(sheetMap, { map, pieces, obstacles }, ranked) {
  const [{ grid, chance } = {}] = ranked;
  const chanceOf = (some) => sum(some.map((one) => one.chance));
  const isNearCopy = (other) => other.grid.cols === grid.cols && other.grid.rows === grid.rows;
  function coversTitle() {
    const cells = scaled(
      around([cellBounds(grid, 0), cellBounds(grid, cellCount(grid) - 1)]),
      1 / map.scale,
    );
    const art = around(pieces);
    return obstacles.some(
      (box) => box.isCaption && sharedArea(box, art) === 0 && sharedArea(box, cells) > 0,
    );
  }
  const holds = (test) => Boolean(grid) && AXES.every(test);
  return {
    chance: chance ?? 0,
    certainty: -Math.log(1.01 - (chance ?? 0)),
    chanceOfCopies: chanceOf(ranked.filter(isNearCopy)),
    chanceOfAny: chanceOf(ranked),
    edgeToEdge: holds(({ count, size, extent }) => grid[count] * grid[size] === sheetMap[extent]),
    roundSize: holds(({ size }) => grid[size] % 8 === 0),
    sparesArt: Boolean(grid) && sparesArt(sheetMap, grid),
    coversTitle: Boolean(grid) && coversTitle(),
  };
}

function fieldSignals({ map, area, pieces }, bodies) {
  const [first, second] = heaviestFirst(bodies);
  return {
    noisy: ['noisy', 'checker'].includes(map.background.kind),
    ruled: map.lines.flat().length > 0,
    coverage: massOf(pieces) / areaOf(area),
    bodyCount: Math.log(bodies.length),
    oneBody: bodies.length === 1,
    piecesInBody: Math.log(pieces.length / bodies.length),
    bodySize: Math.log(Math.min(LARGE, sizeOf(typicalPiece(bodies)))),
    unevenBodies: unevenness(bodies.map(({ mass }) => mass)),
    secondBody: Math.sqrt((second?.mass ?? 0) / first.mass),
  };
}

/** Returns a function that gives the signals of one of a field's `readings`, in groups. */
export function createReadingSignals(sheetMap, field, ranked, bodies, readings) {
  const shared = [fieldSignals(field, bodies), gridSignals(sheetMap, field, ranked)];
  const countOf = (wanted) => readings.find(({ kind }) => kind === wanted)?.sprites.length;
  return ({ kind, sprites, rhythms, latticeOdds = 0 }) => {
    const rows = byRow(sprites);
    return [
      ...shared,
      Object.fromEntries(KINDS.map((name) => [name, name === kind])),
      {
        latticeOdds: Math.max(-8, latticeOdds),
        asManyAsGrid: sprites.length === countOf('grid'),
        asManyAsLattice: sprites.length === countOf('cells'),
      },
      kinshipSignals(field.map, sprites, rows),
      orderSignals(sprites, rows, rhythms),
      bodySignals(sprites, bodies, field.pieces),
    ];
  };
}
