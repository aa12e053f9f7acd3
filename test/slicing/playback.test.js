import { commonBox, placeInBox, stepsIn } from '../../src/slicing/playback.js';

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
