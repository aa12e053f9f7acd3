// A reading is one way to sort a field's art into `sprites`, in rows. Its `kind` is one of:
//   picture  all of it is one thing
//   grid     the sheet's likeliest exact grid
//   cells    two `rhythms` cut it, which suits particles and sprites that touch
//   loose    the same, with sprites that reach past their cells
// or a manner of joining small pieces to bodies, which suits any packing.
import { lengthOn } from '../../utils/bounds.js';
import { AXES } from '../axes.js';
import { pitchOf } from '../grid.js';
import { sameBounds } from '../layout.js';
import { rank, valuesOf } from '../suggest/scorer.js';
import { joinToBodies, MANNERS } from './join.js';
import { artInCells, artNearCells, partTouching } from './lattice.js';
import { typicalPiece, united } from './pieces.js';
import { readProfiles } from './profiles.js';
import { createReadingSignals } from './readingSignals.js';
import { listRhythms, rhythmsOf } from './rhythm.js';
import { createRhythmSignals } from './rhythmSignals.js';
import { intoRows, numbered } from './rows.js';

const SLIGHT_CHANCE = 0.01;
const RHYTHMS_OF_A_COUNT = 2;
const RHYTHMS = 6;
const LATTICES = 8;
const FAR_BEHIND = 7;

function rhythmOfGrid(grid, axis, { scale }) {
  const origin = (grid[axis.before] - (grid[axis.spacing] >> 1)) / scale;
  return { origin, pitch: pitchOf(grid, axis) / scale, count: grid[axis.count] };
}

const withSignals = (rival, signals) => ({ ...rival, signals, values: valuesOf(signals) });

/**
 * Each axis of a field: its `profile`, its possible `rhythms`, and how to `measure` another. With
 * `counts`, the rhythms are only those of that many columns and rows.
 */
export async function readAxes(field, ranked, pace, counts) {
  const profiles = await readProfiles(field, pace);
  const typical = typicalPiece(field.pieces);
  const axes = [];
  for (const [way, axis] of AXES.entries()) {
    const piece = { along: lengthOn(axis, typical), across: lengthOn(AXES[1 - way], typical) };
    const signalsOf = createRhythmSignals(profiles, way, piece);
    const measure = (rhythm) => withSignals(rhythm, signalsOf(rhythm));
    // One axis of a ranked grid may be exact where the other is not, as under a title.
    const hints = ranked
      .filter(({ grid, chance }) => grid[axis.count] > 1 && chance >= SLIGHT_CHANCE)
      .map(({ grid, chance }) => ({ ...rhythmOfGrid(grid, axis, field.map), chance }));
    const rhythms = [];
    const found = await listRhythms(profiles[way], hints, pace);
    const asked = counts && [
      ...rhythmsOf(profiles[way], counts[way]),
      ...found.filter(({ count }) => count === counts[way]),
    ];
    for (const rhythm of asked ?? found) {
      rhythms.push(measure(rhythm));
      await pace();
    }
    axes.push({ profile: profiles[way], rhythms, measure });
  }
  return axes;
}

function shortlist(ranked) {
  const placeAmongLike = (rhythm, at) =>
    ranked.slice(0, at).filter(({ count }) => count === rhythm.count).length;
  return ranked
    .filter((rhythm, at) => placeAmongLike(rhythm, at) < RHYTHMS_OF_A_COUNT)
    .slice(0, RHYTHMS);
}

async function likelyLattices(axes, weights, pace) {
  const across = shortlist(await rank(axes[0].rhythms, weights, pace));
  const down = shortlist(await rank(axes[1].rhythms, weights, pace));
  return across
    .flatMap((x) => down.map((y) => ({ rhythms: [x, y], latticeOdds: x.odds + y.odds })))
    .filter(({ rhythms }) => rhythms.some(({ count }) => count > 1))
    .sort((a, b) => b.latticeOdds - a.latticeOdds)
    .filter(
      ({ latticeOdds }, at, [first]) =>
        at < LATTICES && latticeOdds > first.latticeOdds - FAR_BEHIND,
    );
}

const areSame = (a, b) => a.length === b.length && a.every((one, at) => sameBounds(one, b[at]));

/** The readings of each manner of joining, the usual one first, less those that repeat it. */
async function joinedReadings(field, pace) {
  const readings = [];
  for (const [kind, manner] of Object.entries(MANNERS)) {
    const bodies = await partTouching(field, await joinToBodies(field.pieces, manner, pace), pace);
    if (readings.length > 0 && areSame(bodies, readings[0].bodies)) continue;
    readings.push({ kind, bodies, sprites: numbered(intoRows(bodies)) });
  }
  return readings;
}

/** The readings of a field that are worth weighing, with their signals and those of their rhythms. */
export async function listReadings(sheetMap, field, ranked, axes, rhythmWeights, pace) {
  const profiles = axes.map(({ profile }) => profile);
  const cellsOf = (rhythms) => artInCells(field, profiles, rhythms, pace);
  const onAxes = (rhythmOn) => axes.map(({ measure }, way) => measure(rhythmOn(way)));

  const readings = await joinedReadings(field, pace);
  const wholes = onAxes((way) => rhythmsOf(profiles[way], 1)[0]);
  readings.push({ kind: 'picture', rhythms: wholes, sprites: numbered([[united(field.pieces)]]) });
  for (const { grid } of ranked.slice(0, 1)) {
    const rhythms = onAxes((way) => rhythmOfGrid(grid, AXES[way], field.map));
    readings.push({ kind: 'grid', grid, rhythms, sprites: await cellsOf(rhythms) });
  }
  for (const lattice of await likelyLattices(axes, rhythmWeights, pace)) {
    const sprites = await cellsOf(lattice.rhythms);
    const loose = await artNearCells(field, profiles, lattice.rhythms, pace);
    readings.push({ kind: 'cells', ...lattice, sprites });
    if (!areSame(sprites, loose)) readings.push({ kind: 'loose', ...lattice, sprites: loose });
  }

  const signalsOf = createReadingSignals(sheetMap, field, ranked, readings[0].bodies, readings);
  const measured = [];
  for (const reading of readings) {
    await pace();
    const ofRhythms = reading.rhythms?.flatMap(({ signals }) => signals) ?? [];
    measured.push(withSignals(reading, [...signalsOf(reading), ...ofRhythms]));
  }
  return measured;
}
