import { distanceFrom, middleColor, spreadIndexes } from './pixels.js';
import { median } from './statistics.js';

const GREY_SPREAD = 24;
const CONTRAST = { least: 6, most: 128 };
const FEWEST_SQUARES = 6;
const SMALLEST_SQUARE = 3;
// An image generator paints its squares unevenly.
const EVEN_SHARE = 0.7;
const PLAIN = { samples: 48, ofLine: 0.9, ofLines: 0.2 };

const isAbout = (length, side) => Math.abs(length - side) <= Math.max(1, side / 4);

/** The two greys that take turns along a line in squares of one `side`, darker first, or null. */
function alternatingGreys(line, fewestSquares) {
  const levels = line.map((word) => (word >> 8) & 255);
  const sorted = levels.slice().sort();
  const [dark, light] = [0.25, 0.75].map((share) => sorted[Math.floor(share * line.length)]);
  if (light - dark < CONTRAST.least) return null;

  const squares = [];
  const middles = [[], []];
  const isLight = (at) => 2 * levels[at] > dark + light;
  for (let at = 1, start = 0; at < line.length; at++) {
    if (isLight(at) === isLight(start)) continue;
    squares.push(at - start);
    middles[Number(isLight(start))].push(line[(start + at) >> 1]);
    start = at;
  }
  const side = median(squares);
  if (squares.length < fewestSquares || side < SMALLEST_SQUARE) return null;
  const even = squares.filter((length) => isAbout(length, side));
  if (even.length * side < EVEN_SHARE * (line.length - side)) return null;
  const greys = middles.map(middleColor);
  const isGrey = (color) => Math.max(...color) - Math.min(...color) <= GREY_SPREAD;
  return greys.every(isGrey) ? { greys, side } : null;
}

/** Whether a grey runs on unbroken, as it does between grey sprites that are evenly spaced. */
function fillsGutters(grey, slack, lines) {
  const distanceOf = distanceFrom([grey]);
  const places = spreadIndexes(lines[0].length, PLAIN.samples);
  const isPlain = (line) =>
    places.filter((at) => distanceOf(line[at]) <= slack).length >= PLAIN.ofLine * places.length;
  return lines.filter(isPlain).length >= PLAIN.ofLines * lines.length;
}

/** The greys of a painted checkerboard, if one runs across the sheet both ways. */
export async function checkerColors(stretches, pace) {
  const longest = Math.max(...stretches.map(([line]) => line.length));
  const ways = [];
  for (const lines of stretches) {
    const tried = lines.filter((_, at) => at < 3 || at >= lines.length - 3 || at % 8 === 0);
    const fewestSquares = lines[0].length === longest ? FEWEST_SQUARES : 1;
    const found = tried.map((line) => alternatingGreys(line, fewestSquares)).filter(Boolean);
    if (found.length === 0) return null;
    ways.push(found);
    await pace();
  }
  const [across, down] = ways.map((found) => median(found.map(({ side }) => side)));
  if (!isAbout(across, down)) return null;
  const colors = [0, 1].map((shade) =>
    [0, 1, 2].map((channel) => median(ways.flat().map(({ greys }) => greys[shade][channel]))),
  );
  const contrast = colors[1][1] - colors[0][1];
  const isGround = (grey) => stretches.some((lines) => fillsGutters(grey, contrast / 3, lines));
  return contrast > CONTRAST.most || colors.some(isGround) ? null : colors;
}
