import { clamp } from '../../utils/clamp.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import { readWords } from './pixels.js';

const PIXELS_PER_AXIS = 160_000;
const MIN_LINES = 96;
const MAX_LINES = 192;
// On a huge sheet each line is long enough to meet dozens of frames.
const HUGE_SHEET = 4096 * 4096;
const HUGE_SHEET_LINES = 56;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Up to `count` rising indexes below `length`, uneven so that they never keep step with a grid. */
export function spreadIndexes(length, count) {
  if (length <= count) return Array.from({ length }, (_, index) => index);
  const boundary = (part) => Math.floor((part * length) / count);
  return Array.from({ length: count }, (_, part) => {
    const room = boundary(part + 1) - boundary(part);
    return boundary(part) + Math.floor(((part * GOLDEN_RATIO) % 1) * room);
  });
}

async function linesAlong(sheet, axis, across, pace) {
  const length = sheet[axis.extent];
  const breadth = sheet[across.extent];
  const fewest = length * breadth > HUGE_SHEET ? HUGE_SHEET_LINES : MIN_LINES;
  const count = clamp(Math.floor(PIXELS_PER_AXIS / length), fewest, MAX_LINES);
  const lines = [];
  for (const at of new Set([...spreadIndexes(breadth, count), breadth - 1])) {
    const bounds = {
      [axis.start]: 0,
      [axis.end]: length,
      [across.start]: at,
      [across.end]: at + 1,
    };
    lines.push(readWords(sheet, bounds).slice());
    await pace();
  }
  return lines;
}

/** A sample of whole rows and one of whole columns. Each begins and ends with the sheet's border. */
export async function readScanLines(sheet, pace) {
  return [
    await linesAlong(sheet, X_AXIS, Y_AXIS, pace),
    await linesAlong(sheet, Y_AXIS, X_AXIS, pace),
  ];
}
