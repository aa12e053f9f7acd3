// Types each sheet's grid with the slips that people make, and scores the verdicts.
import { artBounds, mapArt } from '../../src/slicing/art/index.js';
import { cutsSameCells, gridCells, measureGrid, resolveGrid } from '../../src/slicing/grid.js';
import { reviewGrid } from '../../src/slicing/verdict/index.js';
import { listCollected, openSheet } from './corpus.js';

const NO_GAPS = { marginL: 0, marginT: 0, marginR: 0, marginB: 0, spacingX: 0, spacingY: 0 };

export function slipsOf(sheet, grid) {
  const resized = (change) => ({
    mode: 'size',
    frameW: change(grid.frameW),
    frameH: grid.rows > 1 ? change(grid.frameH) : grid.frameH,
  });
  return [
    ...['cols', 'rows'].flatMap((field) =>
      [1, -1].map((step) => ({ mode: 'count', [field]: grid[field] + step })),
    ),
    ...[(size) => size + 2, (size) => size - 2, (size) => size >> 1].map(resized),
    { mode: 'size', ...NO_GAPS },
    { mode: 'count', ...NO_GAPS },
  ]
    .map((slip) => ({ ...grid, ...slip }))
    .filter((spec) => !measureGrid(sheet, spec).problem)
    .filter((spec) => !cutsSameCells(resolveGrid(sheet, spec), grid));
}

/** Whether the art of some true cell does not lie whole in one of the spec's cells. */
function damages(sheet, spec, sprites) {
  const cells = gridCells(sheet, spec);
  return !sprites.every(({ left, top, right, bottom }) =>
    cells.some((c) => c.left <= left && c.top <= top && c.right >= right && c.bottom >= bottom),
  );
}

async function reviewSheet({ picture, grid, cells }) {
  const map = await mapArt(picture);
  const sprites = cells.map((cell) => artBounds(map, cell)).filter(Boolean);
  const slips = [];
  for (const spec of slipsOf(picture, grid).filter((slip) => damages(picture, slip, sprites))) {
    const { tone, fix } = await reviewGrid(picture, spec);
    slips.push({
      tone,
      fix,
      green: tone === 'good',
      harmful: Boolean(fix) && damages(picture, fix, sprites),
      mended: Boolean(fix) && cutsSameCells(fix, grid),
    });
  }
  const { tone, fix } = await reviewGrid(picture, grid);
  return { slips, tone, fix, doubted: tone === 'warning' || Boolean(fix) };
}

export async function measureVerdicts() {
  const rows = [];
  for (const set of ['reference', 'declared', 'test']) {
    const sheets = [];
    for (const entry of listCollected([set]).filter(({ spec }) => spec)) {
      sheets.push({ kind: entry.kind, ...(await reviewSheet(openSheet(entry))) });
    }
    const slips = sheets.flatMap((sheet) => sheet.slips);
    const ofKind = (kind) => sheets.filter((sheet) => sheet.kind === kind);
    for (const [measure, cases, outcome, target] of [
      ['Slips: green', slips, 'green', 'at most 1%'],
      ['Slips: a harmful fix', slips, 'harmful', 'at most 1%'],
      ['Slips: the true grid offered', slips, 'mended', '90%'],
      ['True grids of animations: doubted', ofKind('animation'), 'doubted', 'at most 2%'],
      ['True grids of tile sets: doubted', ofKind('tiles'), 'doubted', ''],
    ]) {
      const count = cases.filter((item) => item[outcome]).length;
      const lowerIsBetter = outcome !== 'mended';
      if (cases.length > 0)
        rows.push({ measure, count, of: cases.length, target, set, lowerIsBetter });
    }
  }
  return rows;
}
