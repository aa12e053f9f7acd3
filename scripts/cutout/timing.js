import { PNG } from 'pngjs';
import { MAX_SHEET_SIDE } from '../../src/constants/limits.js';
import { mapArt } from '../../src/slicing/art/index.js';
import { median } from '../../src/slicing/art/statistics.js';
import { studyGround } from '../../src/slicing/cutout/ground.js';
import { paintedBackground } from '../../src/slicing/cutout/index.js';
import { gridCells, wholeSheetGrid } from '../../src/slicing/grid.js';
import { createPacer } from '../../src/utils/pacer.js';
import { LIKE_A_PHONE, runKerf } from '../bench/export/runners.js';
import { keepSheet } from '../bench/export/sheets.js';
import { paint, pixelAt } from '../grids/picture.js';
import { listRough } from '../grids/rough.js';
import { isCollected, readPicture, storedFile } from '../grids/store.js';
import { inSeconds, startTable } from '../support/report.js';

const SHEETS_PER_KIND = 5;
const QUICK_RGB = { colorType: 2, filterType: 0, deflateLevel: 1 };

/** The first few real sheets on each kind of background, each from a repository of its own. */
async function sheetsByKind() {
  const kinds = { 'Exact colour': [], 'Vivid colour': [], 'White or black': [], Checkerboard: [] };
  const [exact, vivid, plain, checker] = Object.values(kinds);
  for (const { repo, blob } of listRough().filter(isCollected)) {
    const picture = readPicture(storedFile(blob));
    const map = await mapArt(picture);
    if (!paintedBackground(map)) continue;
    const ground = await studyGround(map, map.background, createPacer());
    const sheets = { key: exact, checker, noisy: ground.vivid ? vivid : plain }[ground.kind];
    if (sheets.length < SHEETS_PER_KIND && sheets.every((sheet) => sheet.repo !== repo)) {
      sheets.push({ repo, picture });
    }
  }
  return Object.entries(kinds).filter(([, sheets]) => sheets.length > 0);
}

/** Times an export for each setting of the switch. Only a phone crops a JPEG, so it is of a PNG. */
function exportsOf(picture, settings) {
  const image = { ...picture, data: Buffer.from(picture.words.buffer) };
  const file = keepSheet('sheet.png', PNG.sync.write(image, QUICK_RGB));
  const cells = gridCells(picture, { ...wholeSheetGrid(picture), rows: 2, cols: 4 });
  return settings.map((removeBackground) =>
    runKerf(file, cells, { ...LIKE_A_PHONE, removeBackground }),
  );
}

const tiledToLargest = (picture) =>
  paint(MAX_SHEET_SIDE, MAX_SHEET_SIDE, (x, y) =>
    pixelAt(picture, x % picture.width, y % picture.height),
  );

export async function timeRemoval() {
  const addRow = startTable('Remove background with no JIT: the median sheet, and the slowest');
  for (const [kind, sheets] of await sheetsByKind()) {
    const runs = sheets.map(({ picture }) => exportsOf(picture, [false, true]));
    const searches = runs.map(([, on]) => on.cutoutSeconds);
    const firsts = runs.map(
      ([off, on]) => (on.cutoutSeconds + on.exportSeconds) / off.exportSeconds,
    );
    const laters = runs.map(([off, on]) => on.exportSeconds / off.exportSeconds);
    const spread = (values) =>
      [median(values), Math.max(...values)].map((value) => value.toFixed(2)).join(', ');
    const [largest] = exportsOf(tiledToLargest(sheets[0].picture), [true]);
    addRow({
      Background: kind,
      Sheets: sheets.length,
      'Search, s': spread(searches),
      'First export over off': spread(firsts),
      'Later exports over off': spread(laters),
      'Search at 8192²': inSeconds(largest.cutoutSeconds),
    });
  }
}
