import { AXES, includedCount, includedFrames } from '../../slicing/index.js';

const sizeOf = (grid) => `${grid.frameW}×${grid.frameH}`;

export const shapeOf = (t, grid) => ({
  rows: t('count.rows', { count: grid.rows }),
  cols: t('count.cols', { count: grid.cols }),
});

/** "margin 2" where the fields agree, and otherwise each one that is set: "left margin 2". */
function describePair(t, grid, name, fields) {
  const agree = new Set(fields.map((field) => grid[field])).size === 1;
  const named = agree ? [[name, fields[0]]] : fields.map((field) => [field, field]);
  return named
    .filter(([, field]) => grid[field] > 0)
    .map(([key, field]) => t(`grid.with.${key}`, { pixels: grid[field] }))
    .join(', ');
}

const describeMargins = (t, grid) => describePair(t, grid, 'margins', ['marginL', 'marginT']);

function describeSpacing(t, grid) {
  const fields = AXES.filter(({ count }) => grid[count] > 1).map(({ spacing }) => spacing);
  return describePair(t, grid, 'spacing', fields);
}

const list = (...parts) => parts.filter(Boolean).join(', ');

export const nameGrid = (t, grid) =>
  list(sizeOf(grid), describeMargins(t, grid), describeSpacing(t, grid));

/** Names what the fix changes, if that is short, and otherwise its frames' size. */
export function nameFix(t, typed, fix) {
  const [before, after] = [typed, fix].map((grid) => [
    ...(fix.mode === 'count' ? Object.values(shapeOf(t, grid)) : [sizeOf(grid)]),
    describeMargins(t, grid) || t('grid.with.noMargins'),
    describeSpacing(t, grid) || t('grid.with.noSpacing'),
  ]);
  const changes = list(...after.filter((part, place) => part !== before[place]));
  const isShort = changes && changes.split(', ').length <= 2;
  return isShort ? t('grid.fix', { changes }) : t('grid.fixWhole', { size: sizeOf(fix) });
}

/** What the user did not type: the frames' size, or their rows and columns. */
export function describeFrames(t, layout) {
  const { grid, edited } = layout;
  if (Object.keys(edited).length === 0) {
    return t(`grid.derived.${grid.mode}`, { ...grid, ...shapeOf(t, grid) });
  }
  const sizes = includedFrames(layout).map(({ left, top, right, bottom }) => ({
    frameW: right - left,
    frameH: bottom - top,
  }));
  const alike = new Set(sizes.map(sizeOf)).size === 1;
  return alike ? t('grid.derived.count', sizes[0]) : t('grid.derived.varied');
}

function describeLeftover(t, { leftoverX, leftoverY }) {
  return list(
    leftoverX > 0 && t('grid.atRight', { pixels: leftoverX }),
    leftoverY > 0 && t('grid.atBottom', { pixels: leftoverY }),
  );
}

export function describeReview(t, review) {
  const { problem, finding = 'pending', cutFrames, fitted } = review;
  if (problem) {
    const { code, field, values } = problem;
    return t(`grid.problems.${code}`, { ...values, field: t(`fields.${field}`) });
  }
  if (finding === 'cuts') return t('grid.findings.cuts', { count: cutFrames });
  const where = describeLeftover(t, review);
  if (finding !== 'whole' || fitted) return t(`grid.findings.${finding}`, { where });
  return where ? t('grid.leftOver', { where }) : t('grid.fitsExactly');
}

/** The title, the detail and any warning of the suggestion's card. */
export function describeSuggestion(t, { layout, sprites }, review) {
  const { grid } = layout;
  const frames = t('count.frames', { count: includedCount(layout) });
  const [title, detail] = sprites
    ? [
        t('grid.found', { count: sprites.count, rows: t('grid.inRows', { count: sprites.rows }) }),
        describeFrames(t, { ...layout, grid: { ...grid, mode: 'count' } }),
      ]
    : [
        t('grid.looksLike', { ...grid, ...shapeOf(t, grid) }),
        list(frames, describeMargins(t, grid), describeSpacing(t, grid)),
      ];
  const warns = review.tone === 'warning' && !review.pending;
  return { title, detail, warning: warns && describeReview(t, review) };
}
