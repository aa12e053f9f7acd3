import { resolveGrid } from '../../src/slicing/grid.js';
import { plainLayout } from '../../src/slicing/layout.js';
import { commonBox, placeInBox, reelsOf, stepsIn } from '../../src/slicing/playback.js';
import { runsOf } from '../../src/slicing/runs.js';
import { byCount } from '../support/grids.js';

test.each([
  [12, 83, 0],
  [12, 84, 1],
  [24, 10_000, 240],
  [60, 1000, 60],
])('at %d fps, %d ms are %d steps', (fps, elapsedMs, steps) => {
  expect(stepsIn(elapsedMs, fps)).toBe(steps);
});

test('frames of different sizes are centred in one box, on whole pixels', () => {
  const wide = { left: 10, top: 10, right: 42, bottom: 26 };
  const tall = { left: 50, top: 0, right: 65, bottom: 24 };
  const box = commonBox([wide, tall]);
  expect(box).toEqual({ width: 32, height: 24 });
  expect(placeInBox(wide, box)).toEqual({ left: 0, top: 4, right: 32, bottom: 20 });
  expect(placeInBox(tall, box)).toEqual({ left: 8, top: 0, right: 23, bottom: 24 });
});

test('there is a reel of all frames and one for each animation with any, labelled as the files are', () => {
  const grid = resolveGrid({ width: 60, height: 10 }, byCount(1, 6));
  const animations = [
    { name: 'gone', frames: runsOf([1]), fps: 5, mode: 'loop' },
    { name: 'walk', frames: runsOf([2, 3, 4]), fps: 5, mode: 'loop' },
  ];
  const layout = { ...plainLayout(grid), excluded: runsOf([1, 2]), animations };

  const reels = reelsOf({ project: { name: 'hero', exportStem: null }, layout });
  expect(reels.map(({ name, animation }) => [name, animation])).toEqual([
    [undefined, undefined],
    ['walk', 1],
  ]);
  expect(reels.map(({ frames }) => frames.map(({ index, label }) => `${index}:${label}`))).toEqual([
    ['0:000', '3:walk_000', '4:walk_001', '5:001'],
    ['3:walk_000', '4:walk_001'],
  ]);
});
