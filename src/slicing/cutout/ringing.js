import { lumaOf } from '../art/noise.js';
import { distanceFrom } from '../art/pixels.js';
import { OUTSIDE, UNSEEN } from './band.js';
import { innerColor, shadeUnder } from './mixing.js';

const DEEPEST = 3;
const LUMA_SLACK = 16;
const CONTRAST = 3;
// Where the art has no colours close to the ground's, a pixel this close is no art.
const SURELY_GROUND = 32;
const SPECK_OPENINGS = 6;

/**
 * Clears the ripples that a JPEG or sharpening leaves round art on a white, black or grey ground:
 * pixels that are far nearer the ground than the art beside them is, and faint specks on their own.
 */
export async function clearRinging(band, ground, queue) {
  const { words, states, around } = band;
  const { faint, isLikeArt, shades, lightSquares } = ground;
  const surely = isLikeArt || lightSquares ? -1 : Math.min(faint, SURELY_GROUND);
  const measures = shades.map((shade) => distanceFrom(lightSquares ? [shade] : shades));
  const lumas = ground.words.map(lumaOf);

  function isRinging(at) {
    const shade = shadeUnder(band, ground, at);
    const distanceOf = measures[shade];
    const distance = distanceOf(words[at]);
    if (distance > faint && Math.abs(lumaOf(words[at]) - lumas[shade]) > LUMA_SLACK) return false;
    if (distance <= surely) return true;
    const inner = distanceOf(innerColor(band, ground, at));
    if (inner >= faint && inner >= CONTRAST * distance) return true;
    return (
      distance <= faint &&
      around.filter((step) => states[at + step] >= OUTSIDE).length >= SPECK_OPENINGS
    );
  }

  for (let depth = 0, done = 0; depth < DEEPEST; depth++) {
    const layer = queue.slice(done);
    done = queue.length;
    await band.drain(layer, (at) => {
      if (!band.isExposed(at)) states[at] = UNSEEN;
      else if (isRinging(at)) band.clear(at, queue);
    });
  }
}
