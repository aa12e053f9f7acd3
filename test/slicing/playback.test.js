import { commonBox, placeInBox, positionAfter } from '../../src/slicing/index.js';

test.each([
  [12, 83, 2],
  [12, 84, 3],
  [24, 10_000, 242 % 7],
  [60, 1000, 62 % 7],
])('at %d fps, %d ms after frame 2 of 7 the loop shows frame %d', (fps, elapsedMs, position) => {
  expect(positionAfter({ start: 2, elapsedMs, fps, count: 7 })).toBe(position);
});

test('frames of different sizes are centred in one box, on whole pixels', () => {
  const wide = { left: 10, top: 10, right: 42, bottom: 26 };
  const tall = { left: 50, top: 0, right: 65, bottom: 24 };
  const box = commonBox([wide, tall]);
  expect(box).toEqual({ width: 32, height: 24 });
  expect(placeInBox(wide, box)).toEqual({ left: 0, top: 4, right: 32, bottom: 20 });
  expect(placeInBox(tall, box)).toEqual({ left: 8, top: 0, right: 23, bottom: 24 });
});
