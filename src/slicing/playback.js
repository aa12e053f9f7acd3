import { includedFramesOf } from './animations.js';
import { planExport } from './exportPlan.js';
import { includedFrames } from './layout.js';

/** How many frames go by in `elapsedMs`. Counted from the start, late ticks skip and never drift. */
export const stepsIn = (elapsedMs, fps) => Math.floor((elapsedMs * fps) / 1000);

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

/**
 * What can be played: all included frames, then each animation that has any. A reel is
 * `{ frames, box }`, with an animation's `name` and its place in the layout as `animation`.
 * Each frame has the `label` that its file's name ends with.
 */
export function reelsOf({ project, layout }) {
  const labels = new Map(planExport(project, layout).files.map(({ cell, label }) => [cell, label]));
  const reelOf = (frames) => ({
    frames: frames.map((frame) => ({ ...frame, label: labels.get(frame.index) })),
    box: commonBox(frames),
  });
  const named = layout.animations.map((animation, place) => ({
    ...reelOf(includedFramesOf(layout, animation)),
    name: animation.name,
    animation: place,
  }));
  return [reelOf(includedFrames(layout)), ...named.filter(({ frames }) => frames.length > 0)];
}
