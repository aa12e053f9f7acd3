function gaps({ margins = [0, 0, 0, 0], spacing = [0, 0] } = {}) {
  const [marginL, marginT, marginR, marginB] = margins;
  const [spacingX, spacingY] = spacing;
  return { marginL, marginT, marginR, marginB, spacingX, spacingY };
}

export const byCount = (rows, cols, options) => ({ mode: 'count', rows, cols, ...gaps(options) });

export const bySize = (frameW, frameH, options) => ({
  mode: 'size',
  frameW,
  frameH,
  ...gaps(options),
});
