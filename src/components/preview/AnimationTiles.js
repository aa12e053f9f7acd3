import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useEditor } from '../../hooks/useKerf.js';
import { includedFramesOf, playingOrder } from '../../slicing/animations.js';
import { commonBox, stepsIn } from '../../slicing/playback.js';
import FrameTiles from '../canvas/FrameTiles.js';
import { useClock } from './usePlayback.js';

function loopOf(layout, animation) {
  const { fps, mode } = animation;
  const included = includedFramesOf(layout, animation);
  const frames = playingOrder(included.length, mode).map((place) => included[place]);
  // One that plays once rests on its last frame for a second, and is then shown again.
  const rest = mode === 'once' ? Array(fps).fill(frames.at(-1)) : [];
  return { fps, frames: frames.concat(rest), box: commonBox(included) };
}

/** Plays each of `animations` in a tile of its own, all on one canvas. */
export default function AnimationTiles({ animations, ...tiles }) {
  const layout = useEditor((state) => state.layout);
  const loops = useMemo(() => animations.map((one) => loopOf(layout, one)), [layout, animations]);
  const boxes = useMemo(() => loops.map(({ box }) => box), [loops]);
  const [steps, setSteps] = useState([]);

  const start = useCallback(() => {
    let last = null;
    return (elapsedMs) => {
      const next = loops.map(({ fps, frames }) => stepsIn(elapsedMs, fps) % frames.length);
      if (!shallow(next, last)) setSteps(next);
      last = next;
    };
  }, [loops]);
  useClock(start);

  const shown = useMemo(
    () => loops.map(({ frames }, place) => frames[steps[place]] ?? frames[0]),
    [loops, steps],
  );
  return <FrameTiles frames={shown} box={boxes} {...tiles} />;
}
