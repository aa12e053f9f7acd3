import { spreadIndexes } from '../art/pixels.js';
import { HAZE, openBand } from './band.js';
import { both, grown } from './bits.js';
import { FAINT_TINT, thinGlows, thinShadows } from './haze.js';
import { FAINTEST, mixedShare, shadeUnder, unmixed } from './mixing.js';
import { clearRinging } from './ringing.js';
import { bordersWashed, clearWashed, spiltShare, undoBleeding } from './spill.js';
import { bridgeSquares } from './squares.js';

const BAND_PIXELS = 4 * 1024 * 1024;
// Rows that a band shares with the next, so that a glow runs on unbroken.
const OVERLAP = 48;
const SAMPLES = 600;

const DEEPEST = 3;
// Shares of art in a pixel. A ramp has those at which it is given no alpha, and all of it.
const UNMIXED = 242;
const WELL_MIXED = 176;
const HALF = 128;
const SOFT_RAMP = { clear: FAINTEST, solid: 216 };
const BLED_RAMP = { clear: 50, solid: 96 };
const BLED_SHADOW = 190;

// How much of a sheet's rim must show a thing, for all of it to be treated so.
const SOFT_ON_PLAIN = 0.25;
const SOFT_ON_VIVID = 0.1;
const BLED = { least: 0.3, perSoft: 2 };
// A small hole may show a vivid ground no better than this.
const HOLE_TINT = 150;

const someOf = (places, count) => spreadIndexes(places.length, count).map((index) => places[index]);

function partThat(places, holds) {
  const sample = someOf(places, SAMPLES);
  return sample.filter(holds).length / (sample.length || 1);
}

/** Takes the ground's colour out of the rim, and out of what lies behind a pixel below `seeThrough`. */
async function unmixRim(band, ground, rim, { shareAt, clear, solid, seeThrough = UNMIXED }) {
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
  if (ground.lightSquares) await bridgeSquares(band, ground, rim);
  const shareAt = (at, under = ground.words[shadeUnder(band, ground, at)]) =>
    mixedShare(band, ground, under, at);
  // Crisp pixel art has greys beside blacks too, and they are its own.
  if (partThat(rim, (at) => shareAt(at) < WELL_MIXED) < SOFT_ON_PLAIN) return;
  await unmixRim(band, ground, rim, { ...SOFT_RAMP, shareAt, seeThrough: HALF });
}

async function softenOnVivid(band, ground, queue, art) {
  const { states, sides } = band;
  const tinted = await band.measureTints(art, ground.vivid.tintOf, FAINT_TINT);
  await thinGlows(band, ground, queue);

  async function rimAfterWashing(starts, leastTint) {
    await band.drain(tinted, (at) => band.tints[at] >= leastTint && band.enqueue(at, starts));
    await clearWashed(band, ground, starts);
    return band.rimAmong(starts);
  }

  let rim = await rimAfterWashing(queue, HOLE_TINT);
  // A soft edge tints the art alone, while a JPEG also washes out the ground beside it.
  const washed = partThat(rim, (at) => bordersWashed(band, ground, at));
  const isSpilt = (at) => spiltShare(band, at) < WELL_MIXED;
  const spilt = partThat(rim, isSpilt);
  const soft = partThat(rim, (at) => isSpilt(at) && !bordersWashed(band, ground, at));
  const isBled = washed > BLED.least + BLED.perSoft * soft;
  if (isBled) {
    rim = await rimAfterWashing(rim, FAINT_TINT);
    await undoBleeding(band, ground, rim);
  }
  const solid = isBled ? BLED_SHADOW : SOFT_RAMP.solid;
  await thinShadows(band, ground, tinted, solid, rim);

  // Beside a glow or a shadow any rim is soft. A crisp one is left as it is, unless it has bled.
  const isSoft = !isBled && spilt >= SOFT_ON_VIVID;
  const [softRim, crispRim] = [[], []];
  await band.drain(await band.rimAmong(rim), (at) =>
    (isSoft || sides.some((step) => states[at + step] === HAZE) ? softRim : crispRim).push(at),
  );
  const spiltAt = (at) => spiltShare(band, at);
  const mixedAt = (at, under) => Math.min(mixedShare(band, ground, under, at), spiltAt(at));
  await unmixRim(band, ground, softRim, { ...SOFT_RAMP, solid, shareAt: mixedAt });
  if (isBled) await unmixRim(band, ground, crispRim, { ...BLED_RAMP, shareAt: spiltAt });
}

/** The `edges` of a matte: new colours and alphas for the pixels that are partly ground. */
export async function softenEdges(sheet, ground, { art, cleared }, pace) {
  const { width, height } = sheet;
  const suspects = await both(await grown(cleared, pace), art, pace);
  const soften = ground.vivid ? softenOnVivid : softenOnPlain;
  const rows = Math.ceil(height / Math.ceil((width * height) / BAND_PIXELS));
  const edges = [];
  for (let top = 0; top < height; top += rows) {
    const bottom = Math.min(height, top + rows);
    const reach = { top: Math.max(0, top - OVERLAP), bottom: Math.min(height, bottom + OVERLAP) };
    const band = await openBand(sheet, reach, cleared, pace);
    await soften(band, ground, await band.queueOf(suspects), art);
    await band.collect({ top, bottom }, edges);
  }
  return edges;
}
