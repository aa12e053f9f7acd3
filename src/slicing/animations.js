import { cleanStem, foldedName } from './fileNames.js';
import { describeFrame } from './layout.js';
import { joinRuns, runIndexes, runsSize, runsWithout } from './runs.js';

/*
 * An animation is { name, frames, fps, mode }, where `frames` are runs of cell indexes. A frame is
 * in at most one. Names are parts of file names, so each is clean, and unlike the others on any disk.
 */

export const ANIMATION_MODES = ['loop', 'pingPong', 'once'];

export const MAX_ANIMATION_NAME = 32;

export const includedFramesOf = (layout, animation) =>
  runIndexes(runsWithout(animation.frames, layout.excluded)).map((index) =>
    describeFrame(layout, index, false),
  );

/** One pass through `count` frames. Ping-pong comes back without repeating either end. */
export function playingOrder(count, mode) {
  const forward = Array.from({ length: count }, (_, place) => place);
  return mode === 'pingPong' ? forward.concat(forward.slice(1, -1).reverse()) : forward;
}

export const animatedRuns = (animations) => joinRuns(animations.flatMap(({ frames }) => frames));

const shortened = (name, length) => cleanStem([...cleanStem(name)].slice(0, length).join(''));

/** The name that `typed` becomes, or '' if nothing of it is usable. */
export const cleanAnimationName = (typed) => shortened(typed, MAX_ANIMATION_NAME);

/** Hands out names unlike those of `animations` and each other: walk, walk-2, walk-3. */
function nameGiver(animations) {
  const taken = new Set(animations.map(({ name }) => foldedName(name)));
  return (wanted) => {
    let name = cleanAnimationName(wanted);
    for (let number = 2; taken.has(foldedName(name)); number++) {
      name = shortened(wanted, MAX_ANIMATION_NAME - `-${number}`.length) + `-${number}`;
    }
    taken.add(foldedName(name));
    return name;
  };
}

/** Adds animations, which take their frames from the old ones. One left with no frame goes. */
export function withAnimations(animations, added) {
  const taken = animatedRuns(added);
  const kept = animations.flatMap((animation) => {
    const frames = runsWithout(animation.frames, taken);
    if (frames.length === 0) return [];
    return runsSize(frames) === runsSize(animation.frames) ? animation : { ...animation, frames };
  });
  const freeName = nameGiver(kept);
  return [...kept, ...added.map((animation) => ({ ...animation, name: freeName(animation.name) }))];
}

/** The name that the animation at `place` gets for `typed`: its own, if nothing of that is usable. */
export function nameFor(animations, place, typed) {
  if (cleanAnimationName(typed) === '') return animations[place].name;
  return nameGiver(animations.filter((_, other) => other !== place))(typed);
}
