// Private files are named by their content, so projects share them and no user's text is in a path.

export const imageName = (hash, extension) => `${hash}.${extension}`;

export const coverName = (hash, { left, top, right, bottom }) =>
  `${hash}-${left}-${top}-${right}-${bottom}.png`;

export const wholeSheet = ({ sourceWidth, sourceHeight }) => ({
  left: 0,
  top: 0,
  right: sourceWidth,
  bottom: sourceHeight,
});

/** The part of its sheet that a project's card shows. */
export function coverBounds(project) {
  const match = /-(\d+)-(\d+)-(\d+)-(\d+)\.png$/.exec(project.thumbnailUri ?? '');
  if (!match) return wholeSheet(project);
  const [left, top, right, bottom] = match.slice(1).map(Number);
  return { left, top, right, bottom };
}

/** The size is part of an image's identity because a backup could pair a hash with a wrong one. */
export const imageKey = ({ sourceHash, sourceWidth, sourceHeight }) =>
  `${sourceHash} ${sourceWidth}x${sourceHeight}`;
