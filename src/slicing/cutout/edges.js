import { blankTable, maskByTable } from '../art/mask.js';
import { spreadIndexes } from '../art/pixels.js';
import { CLEARED, openBand } from './band.js';
import { either, grown, inverse, without } from './bits.js';
import { FAINTEST, mixedShare, shadeUnder, unmixed } from './mixing.js';
import { clearRinging } from './ringing.js';
import { clearWashed, spiltShare, STRONG_TINT, thinHaze } from './spill.js';

const BAND_PIXELS = 4 * 1024 * 1024;
// Rows that a band shares with the next, so that a glow runs on unbroken.
const OVERLAP = 48;
// A small hole may show a vivid ground no better than this.
const SUSPECT_DISTANCE = 136;
const SAMPLES = 600;

const DEEPEST = 3;
// Shares of art in a pixel. A ramp has those at which it is given no alpha, and all of it.
const UNMIXED = 242;
const TINGED = 235;
const WELL_MIXED = 176;
const HALF = 128;
const SOFT_RAMP = { clear: FAINTEST, solid: 216 };
const CRISP_RAMP = { clear: 50, solid: 96 };

// How much of a sheet's rim must show a thing, for all of it to be treated so.
const SOFT_ON_PLAIN = 0.25;
const SOFT_ON_VIVID = 0.15;
const SPILT = 0.25;
const WASHED_TINT = 215;
// What a rim that is washed all round lowers: the share that counts as solid, and the art's own tint.
const BLEED = { solid: 400, tint: 60 };

const someOf = (places, count) => spreadIndexes(places.length, count).map((index) => places[index]);

function partThat(places, holds) {
  const sample = someOf(places, SAMPLES);
  return sample.filter(holds).length / (sample.length || 1);
}

/** Takes the ground's colour out of the rim, and out of what lies behind a pixel below `seeThrough`. */
async function unmixRim(band, ground, rim, { shareAt, clear, solid, seeThrough }) {
  const { words, change, spread } = band;
  for (let depth = 0, layer = rim; depth < DEEPEST; depth++) {
    const next = [];
    await band.drain(layer, (at) => {
      const under = ground.words[shadeUnder(band, ground, at)];
      const share = shareAt(at, under);
      if (share > UNMIXED) return;
      change(at, unmixed(words[at], under, share, (255 * (share - clear)) / (solid - clear)));
      if (share <= seeThrough) spread(at, next);
    });
    layer = next;
  }
}

async function softenOnPlain(band, ground, queue) {
  await clearRinging(band, ground, queue);
  const rim = await band.rimAmong(queue);
  const shareAt = (at) => mixedShare(band, ground, ground.words[shadeUnder(band, ground, at)], at);
  // Crisp pixel art has greys beside blacks too, and they are its own.
  if (partThat(rim, (at) => shareAt(at) < WELL_MIXED) < SOFT_ON_PLAIN) return;
  await unmixRim(band, ground, rim, { ...SOFT_RAMP, shareAt, seeThrough: HALF });
}

async function softenOnVivid(band, ground, queue) {
  const { words, states } = band;
  const { tintOf } = ground.vivid;
  const sampleRim = () =>
    someOf(queue, 4 * SAMPLES).filter((at) => states[at] !== CLEARED && band.isExposed(at));
  const firstRim = sampleRim();
  await clearWashed(band, ground, queue);
  const bleed = partThat(
    firstRim,
    (at) => states[at] === CLEARED && tintOf(words[at]) < WASHED_TINT,
  );
  const bledTint = bleed * BLEED.tint;
  const spiltAt = (at) => spiltShare(band, tintOf, at, bledTint);

  const rimSample = sampleRim();
  const isSoft = partThat(rimSample, (at) => tintOf(words[at]) > STRONG_TINT) > SOFT_ON_VIVID;
  const isSpilt = partThat(rimSample, (at) => spiltAt(at) < TINGED) > SPILT;
  await thinHaze(band, ground, queue, { isSoft, bledTint });

  const rim = await band.rimAmong(queue);
  if (isSoft) {
    await unmixRim(band, ground, rim, {
      shareAt: (at, under) => Math.min(mixedShare(band, ground, under, at), spiltAt(at)),
      clear: SOFT_RAMP.clear,
      solid: Math.max(CRISP_RAMP.solid, SOFT_RAMP.solid - bleed * BLEED.solid),
      seeThrough: UNMIXED,
    });
  } else if (isSpilt) {
    await unmixRim(band, ground, rim, { ...CRISP_RAMP, shareAt: spiltAt, seeThrough: UNMIXED });
  }
}

/** The pixels to start from: the art's rim and, on a vivid ground, all that is somewhat like it. */
async function findSuspects(sheet, ground, cleared, pace) {
  let near = await grown(cleared, pace);
  if (ground.vivid) {
    const table = blankTable({ colors: ground.colors, tolerance: SUSPECT_DISTANCE });
    near = await either(near, await inverse(await maskByTable(sheet, table, pace), pace), pace);
  }
  return without(near, cleared, pace);
}

/** The `edges` of a matte: new colours and alphas for the pixels that are partly ground. */
export async function softenEdges(sheet, ground, cleared, pace) {
  const { width, height } = sheet;
  const suspects = await findSuspects(sheet, ground, cleared, pace);
  const soften = ground.vivid ? softenOnVivid : softenOnPlain;
  const rows = Math.ceil(height / Math.ceil((width * height) / BAND_PIXELS));
  const edges = [];
  for (let top = 0; top < height; top += rows) {
    const bottom = Math.min(height, top + rows);
    const reach = { top: Math.max(0, top - OVERLAP), bottom: Math.min(height, bottom + OVERLAP) };
    const band = await openBand(sheet, reach, cleared, pace);
    await soften(band, ground, await band.queueOf(suspects));
    await band.collect({ top, bottom }, edges);
  }
  return edges;
}
