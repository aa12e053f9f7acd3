import { resolveGrid } from '../../src/slicing/grid.js';
import { byCount } from '../support/grids.js';

export const SHEET = { width: 256, height: 128 };

export const gridOf = (rows, cols) => resolveGrid(SHEET, byCount(rows, cols));

export const snapshotOf = (id, { project, ...layout } = {}) => ({
  project: {
    id,
    name: `Sheet ${id}`,
    sourceName: `${id}.png`,
    sourceUri: `image-${id}.png`,
    sourceWidth: SHEET.width,
    sourceHeight: SHEET.height,
    sourceHash: 'a'.repeat(64),
    thumbnailUri: `cover-${id}.png`,
    favorite: false,
    createdAt: 1_800_000_000_001,
    updatedAt: 1_800_000_000_002,
    gridId: `grid-${id}`,
    fps: 12,
    previewBg: 'checker',
    ...project,
  },
  grid: gridOf(4, 8),
  excluded: [],
  edited: [],
  ...layout,
});

export const entryOf = (seq) => ({ seq, kind: 'bounds', before: null, after: { at: [seq, 'ё'] } });
