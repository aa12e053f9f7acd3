import { middleColor } from './pixels.js';
import { median } from './statistics.js';

const GREY_SPREAD = 24;
const LEAST_CHECKER_CONTRAST = 6;
const FEWEST_SQUARES = 6;
const SMALLEST_SQUARE = 3;
// An image generator paints its squares unevenly.
const EVEN_SHARE = 0.7;

/** The two greys that take turns along a line in squares of one size, darker first, or null. */
function alternatingGreys(line, fewestSquares) {
  const levels = line.map((word) => (word >> 8) & 255);
  const sorted = levels.slice().sort();
  const [dark, light] = [0.25, 0.75].map((share) => sorted[Math.floor(share * line.length)]);
  if (light - dark < LEAST_CHECKER_CONTRAST) return null;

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
  const even = squares.filter((length) => Math.abs(length - side) <= Math.max(1, side / 4));
  if (even.length * side < EVEN_SHARE * (line.length - side)) return null;
  const greys = middles.map(middleColor);
  return greys.every((grey) => Math.max(...grey) - Math.min(...grey) <= GREY_SPREAD) ? greys : null;
}

/** The greys of a painted checkerboard, if one shows near the sheet's border both ways. */
export async function checkerColors(stretches, pace) {
  const longest = Math.max(...stretches.map(([line]) => line.length));
  const pairs = [];
  for (const lines of stretches) {
    const outer = [...lines.slice(0, 3), ...lines.slice(-3)];
    const fewestSquares = lines[0].length === longest ? FEWEST_SQUARES : 1;
    const found = outer.map((line) => alternatingGreys(line, fewestSquares)).filter(Boolean);
    if (found.length === 0) return null;
    pairs.push(...found);
    await pace();
  }
  return [0, 1].map((shade) =>
    [0, 1, 2].map((channel) => median(pairs.map((pair) => pair[shade][channel]))),
  );
}
