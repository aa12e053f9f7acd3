/** Where a loop stands `elapsedMs` after it left `start`. Late ticks skip, and never drift. */
export const positionAfter = ({ start, elapsedMs, fps, count }) =>
  (start + Math.floor((elapsedMs * fps) / 1000)) % count;

/** The smallest box that holds any of the frames, so that all can share one scale. */
export function commonBox(frames) {
  const box = { width: 1, height: 1 };
  for (const { left, top, right, bottom } of frames) {
    box.width = Math.max(box.width, right - left);
    box.height = Math.max(box.height, bottom - top);
  }
  return box;
}

/** Centres a frame in the box, as engines do by default, but on whole pixels. */
export function placeInBox(frame, box) {
  'worklet';
  const width = frame.right - frame.left;
  const height = frame.bottom - frame.top;
  const left = Math.floor((box.width - width) / 2);
  const top = Math.floor((box.height - height) / 2);
  return { left, top, right: left + width, bottom: top + height };
}
