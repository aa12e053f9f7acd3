import { distanceFrom, fromHex, middleColor, readWords } from '../art/pixels.js';
import { artAt } from '../art/questions.js';
import { median, quantile, sum } from '../art/statistics.js';
import { Y_AXIS } from '../axes.js';
import {
  areaOf,
  contains,
  gapBetween,
  grown,
  heightOf,
  overlapOn,
  sharedArea,
  widthOf,
} from '../../utils/bounds.js';
import { closePairs, createGroups, massOf, typicalPiece } from './pieces.js';

const SMALLEST_LETTER = 5;
const SMALLEST_NUMBER = 10;
const FEWEST_LETTERS = 3;
const SMALLEST_WATERMARK = 16;
const WATERMARK_CORNER = 0.09;
const LONG_LINE = 6;
const OFF_INK = 24;
// In pixels, or as a share of the sheet's size if that is more.
const TALLEST_LINE = 24;
const TALLEST_TITLE = 0.08;
// As shares of a line's height.
const WORD_GAP = 0.9;
const LETTER_GAP = 0.45;
const STROKE = 0.5;
const OFF_BASELINE = 0.1;
// As a share of a typical sprite's bounds.
const LARGEST_LETTER = 0.3;
const LARGEST_NUMBER = 0.05;

/** Pieces of about one height that follow each other closely. */
async function findChains(pieces, pace) {
  const tall = pieces.filter((piece) => heightOf(piece) >= SMALLEST_LETTER);
  const chains = createGroups(tall);
  for (const [a, b] of await closePairs(tall, (piece) => WORD_GAP * heightOf(piece), pace)) {
    const taller = Math.max(heightOf(a), heightOf(b));
    if (2 * overlapOn(Y_AXIS, a, b) >= taller) chains.join(chains.of(a), chains.of(b));
  }
  return chains.all();
}

const isThin = (letters, height) =>
  massOf(letters) / sum(letters.map(({ runs }) => runs)) <= STROKE * height;

/** Letters that run together still show by their strokes. */
const lettersIn = (piece) =>
  Math.max(
    1,
    Math.min(piece.runs / heightOf(piece) / 1.5, (1.2 * widthOf(piece)) / heightOf(piece)),
  );

/** Thin strokes, set tight on one baseline. */
function readsAsText(chain) {
  const letters = [...chain.members].sort((a, b) => a.left - b.left);
  if (sum(letters.map(lettersIn)) < FEWEST_LETTERS) return false;
  const height = median(letters.map(heightOf));
  const baseline = median(letters.map(({ bottom }) => bottom));
  const standing = letters.filter(
    ({ bottom }) => Math.abs(bottom - baseline) <= OFF_BASELINE * height,
  );
  const gaps = letters.slice(1).map((letter, place) => letter.left - letters[place].right);
  return (
    widthOf(chain) > heightOf(chain) &&
    2 * standing.length > letters.length &&
    (median(gaps) ?? 0) <= LETTER_GAP * heightOf(chain) &&
    isThin(letters, height)
  );
}

/** Frame numbers: thin marks of one height, far apart on one baseline, that are not all alike. */
function findNumbers(pieces) {
  const marks = pieces
    .filter((piece) => heightOf(piece) >= Math.max(SMALLEST_NUMBER, 1.1 * widthOf(piece)))
    .filter((piece) => isThin([piece], heightOf(piece)));
  const lines = createGroups(marks);
  const sorted = [...marks].sort((a, b) => a.bottom - b.bottom);
  sorted.slice(1).forEach((mark, place) => {
    const isLevel = (edge) =>
      Math.abs(mark[edge] - sorted[place][edge]) <= OFF_BASELINE * heightOf(mark);
    if (isLevel('top') && isLevel('bottom')) lines.join(lines.of(sorted[place]), lines.of(mark));
  });
  return lines.all().filter(({ members }) => {
    const masses = members.map(({ mass }) => mass);
    return members.length >= FEWEST_LETTERS && Math.max(...masses) >= 1.25 * Math.min(...masses);
  });
}

/** Whether a line is drawn in one ink, or in greys. A tight row of small sprites is not. */
function isOneInk(map, line) {
  const words = [0.25, 0.5, 0.75].flatMap((share) => {
    const top = line.top + Math.floor(share * heightOf(line));
    const row = readWords(map.sheet, { ...line, top, bottom: top + 1 });
    return [...row.filter((_, at) => artAt(map, line.left + at, top))];
  });
  const ground = map.background.colors.slice(0, 1).map(fromHex);
  const strengthOf = distanceFrom(ground);
  const strong = quantile(words.map(strengthOf), 0.8);
  const ink = middleColor(words.filter((word) => strengthOf(word) >= strong));
  // A letter's soft edge is a blend of its ink and the ground.
  const offInk = distanceFrom([...ground, ink].sort((a, b) => sum(a) - sum(b)));
  const offGrey = distanceFrom([
    [0, 0, 0],
    [255, 255, 255],
  ]);
  const inked = words.filter((word) => offInk(word) <= OFF_INK || offGrey(word) <= OFF_INK / 2);
  return inked.length >= 0.85 * words.length;
}

/** Particles may fall into line by chance, but not clear of the other particles. */
function standsClear(line, others) {
  const height = heightOf(line);
  const near = grown(line, height);
  const crowd = others.filter(
    (piece) =>
      sharedArea(near, piece) > 0 && heightOf(piece) <= 2 * height && !line.members.includes(piece),
  );
  return 2 * crowd.length <= line.members.length;
}

/** The captions among the pieces, each as its letters, dots and commas. */
export async function findCaptions(map, pieces, pace) {
  const isLong = ({ members }) => members.length >= LONG_LINE;
  // Generated titles are shaded and JPEG smears colour, so there a long line needs no more proof.
  const isInked = (line) => (map.background.tolerance > 0 && isLong(line)) || isOneInk(map, line);
  const tallest = Math.max(TALLEST_LINE, TALLEST_TITLE * Math.sqrt(map.width * map.height));
  const lines = (await findChains(pieces, pace)).filter(
    (line) => heightOf(line) <= tallest && readsAsText(line) && isInked(line),
  );
  const lettered = new Set(lines.flatMap(({ members }) => members));
  const others = pieces.filter((piece) => !lettered.has(piece));

  // A tight row of thin sprites reads as text too, so the tallest pieces always count as art.
  const tall = Math.max(...pieces.map(heightOf)) / 2;
  const typical = typicalPiece([
    ...others,
    ...[...lettered].filter((piece) => heightOf(piece) > tall),
  ]);
  // Letters may run together, so none counts as wider than it is tall.
  const letterArea = (piece) => heightOf(piece) * Math.min(widthOf(piece), heightOf(piece));
  const isSmall = ({ members }) =>
    median(members.map(letterArea)) <= LARGEST_LETTER * areaOf(typical);
  const isTitle = (line) =>
    isLong(line) &&
    others.length > 0 &&
    others.every(({ top }) => top > line.bottom) &&
    median(line.members.map(widthOf)) < 0.75 * heightOf(line);
  const numbers = findNumbers(
    others.filter((piece) => areaOf(piece) <= LARGEST_NUMBER * areaOf(typical)),
  );

  const captions = [];
  for (const line of [
    ...lines.filter((text) => isSmall(text) || isTitle(text)),
    ...numbers.filter((marks) => isOneInk(map, marks)),
  ]) {
    await pace();
    if (!standsClear(line, others)) continue;
    const { left, right } = grown(line, 2 * heightOf(line));
    const reach = { ...grown(line, heightOf(line) / 2), left, right };
    captions.push(pieces.filter((piece) => contains(reach, piece)));
  }
  return captions;
}

/** A generator's mark, as a caption of one piece: small, alone, and in the bottom right corner. */
export function findWatermark({ width, height }, pieces) {
  const side = WATERMARK_CORNER * Math.sqrt(width * height);
  const corner = { left: width - side, top: height - side, right: width, bottom: height };
  const [mark, ...more] = pieces.filter((piece) => contains(corner, piece));
  const isMark =
    mark &&
    more.length === 0 &&
    heightOf(mark) >= SMALLEST_WATERMARK &&
    areaOf(mark) <= LARGEST_NUMBER * areaOf(typicalPiece(pieces)) &&
    pieces.every((piece) => piece === mark || gapBetween(piece, mark) > 0);
  return isMark ? [[mark]] : [];
}
