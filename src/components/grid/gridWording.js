/** "2" where the numbers agree, and otherwise "2/0". */
const condense = (...numbers) => (new Set(numbers).size === 1 ? numbers[0] : numbers.join('/'));

const gapValues = (grid) => ({
  margins: condense(grid.marginL, grid.marginT),
  endMargins: condense(grid.marginR, grid.marginB),
  spacing: condense(
    grid.cols > 1 ? grid.spacingX : grid.spacingY,
    grid.rows > 1 ? grid.spacingY : grid.spacingX,
  ),
});

export const describeShape = (t, grid) => ({
  rows: t('count.rows', { count: grid.rows }),
  cols: t('count.cols', { count: grid.cols }),
});

export function describeGaps(t, grid) {
  const values = gapValues(grid);
  return ['margins', 'spacing']
    .filter((gap) => values[gap] !== 0)
    .map((gap) => t(`grid.with.${gap}`, values));
}

export const nameGrid = (t, grid) =>
  [`${grid.frameW}×${grid.frameH}`, ...describeGaps(t, grid)].join(', ');

export const nameRepair = (t, { kind, grid }) =>
  t(`grid.repairs.${kind}`, { ...grid, ...gapValues(grid) });

export const describeProblem = (t, { code, field, values }) =>
  t(`grid.problems.${code}`, { ...values, field: t(`fields.${field}`) });

export function describeMisfit(t, { leftoverX, leftoverY, nearMisses, cutsArt }) {
  const where = [
    leftoverX > 0 && t('grid.atRight', { pixels: leftoverX }),
    leftoverY > 0 && t('grid.atBottom', { pixels: leftoverY }),
  ]
    .filter(Boolean)
    .join(', ');
  return [
    t(cutsArt ? 'grid.artCutOff' : 'grid.leftOver', { where }),
    ...nearMisses.map(({ count, pixels }) => t(`grid.shortOf.${count}`, { pixels })),
  ].join('. ');
}
