import { CLEARED, OUTSIDE } from './band.js';

// A pixel on an edge is `share` of the art's colour over the rest of the ground's. Shares run to 255.

/** A share up to this is taken for noise. */
export const FAINTEST = 24;
// How far a mix may lie off the line between its two colours, for each step along it.
const STRAY = 0.12;

const CLIMB = 8;

export const channelOf = (value) => (value < 0 ? 0 : value > 255 ? 255 : value);

/** The art's own colour in a pixel, with the given alpha. */
export function unmixed(word, under, share, alpha) {
  if (alpha <= 0) return 0;
  const gain = 255 / share;
  const red = under & 255;
  const green = (under >> 8) & 255;
  const blue = (under >> 16) & 255;
  return (
    channelOf(red + ((word & 255) - red) * gain + 0.5) |
    (channelOf(green + (((word >> 8) & 255) - green) * gain + 0.5) << 8) |
    (channelOf(blue + (((word >> 16) & 255) - blue) * gain + 0.5) << 16) |
    (channelOf(alpha) << 24)
  );
}

/** The share of `over` in a pixel that is a mix of it and `under`, or 255 if it is no such mix. */
function shareOf(word, over, under, noise) {
  const red = (word & 255) - (under & 255);
  const green = ((word >> 8) & 255) - ((under >> 8) & 255);
  const blue = ((word >> 16) & 255) - ((under >> 16) & 255);
  const fullRed = (over & 255) - (under & 255);
  const fullGreen = ((over >> 8) & 255) - ((under >> 8) & 255);
  const fullBlue = ((over >> 16) & 255) - ((under >> 16) & 255);
  const along = red * fullRed + green * fullGreen + blue * fullBlue;
  const share = along / (fullRed * fullRed + fullGreen * fullGreen + fullBlue * fullBlue);
  const square = red * red + green * green + blue * blue;
  const isMix = square - along * share <= noise * noise + STRAY * STRAY * square;
  return isMix && share > 0 && share < 1 ? Math.ceil(255 * share) : 255;
}

/** The nearby colour that is least like the ground: that of the art which this pixel borders. */
export function innerColor({ words, states, distances, around }, { distanceOf }, at) {
  let step = 0;
  let furthest = (distances[at] ||= distanceOf(words[at]));
  for (let way = 0; way < 8; way++) {
    const near = at + around[way];
    if (states[near] >= OUTSIDE) continue;
    const distance = (distances[near] ||= distanceOf(words[near]));
    if (distance <= furthest) continue;
    furthest = distance;
    step = near - at;
  }
  const beyond = at + 2 * step;
  const climbs =
    states[beyond] < OUTSIDE &&
    (distances[beyond] ||= distanceOf(words[beyond])) > furthest + CLIMB;
  return words[climbs ? beyond : at + step];
}

/** Which of the ground's shades lies under a pixel. Drifting squares go by the pixel beside it. */
export function shadeUnder(band, { shades, lightSquares, shadeOf }, at) {
  if (shades.length === 1) return 0;
  if (lightSquares) return Number(band.isSetIn(lightSquares, at));
  const step = band.around.find((way) => band.states[at + way] === CLEARED) ?? 0;
  return shadeOf(band.words[at + step]);
}

/** The art's share in a pixel that lies between the art beside it and the colour `under` it. */
export const mixedShare = (band, ground, under, at) =>
  shareOf(band.words[at], innerColor(band, ground, at), under, ground.tolerance / 2);
