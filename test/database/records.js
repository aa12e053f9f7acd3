import { resolveGrid } from '../../src/slicing/grid.js';
import { recordOf } from '../../src/slicing/project.js';
import { byCount } from '../support/grids.js';

export const SHEET = { width: 256, height: 128 };

export const gridOf = (rows, cols) => resolveGrid(SHEET, byCount(rows, cols));

export const recordFor = (id, fields, frames) =>
  recordOf(
    {
      id,
      name: `Sheet ${id}`,
      sourceName: `${id}.png`,
      sourceUri: `image-${id}.png`,
      sourceWidth: SHEET.width,
      sourceHeight: SHEET.height,
      sourceHash: 'a'.repeat(64),
      cover: { left: 0, top: 0, right: 32, bottom: 32 },
      thumbnailUri: `cover-${id}.png`,
      createdAt: 1_800_000_000_001,
      updatedAt: 1_800_000_000_002,
      gridId: `grid-${id}`,
      ...fields,
    },
    { grid: gridOf(4, 8), ...frames },
  );

export const entryOf = (seq) => ({ seq, kind: 'bounds', before: null, after: { at: [seq, 'ё'] } });

export const animationOf = (name, ...frames) => ({ name, frames, fps: 10, mode: 'pingPong' });
