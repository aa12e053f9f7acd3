import { gripAt } from '../../src/components/canvas/grips.js';
import {
  closeView,
  fitView,
  panView,
  readableView,
  revealView,
  toScreen,
  zoomView,
} from '../../src/utils/viewport.js';

const area = { width: 390, height: 600 };
const sheet = { width: 256, height: 128 };
const view = { x: 10, y: 20, zoom: 2 };
const focus = { x: 110, y: 120 };

test('zooming keeps the point under the fingers in place', () => {
  expect(zoomView(view, 3, focus, sheet, area)).toEqual({ x: -190, y: -180, zoom: 6 });
});

test('zoom runs from 10% to 3200%, and lower only where Fit needs it', () => {
  const huge = { width: 8192, height: 8192 };
  expect(zoomView(view, 1000, focus, sheet, area).zoom).toBe(32);
  expect(zoomView(view, 0.001, focus, sheet, area).zoom).toBe(0.1);
  expect(zoomView(view, 0.001, focus, huge, area).zoom).toBe(358 / 8192);
  expect(fitView({ width: 2, height: 2 }, area).zoom).toBe(32);
});

test('panning never loses the sheet', () => {
  expect(panView(view, 9999, -9999, sheet, area)).toEqual({ x: 390 - 48, y: 48 - 256, zoom: 2 });
});

test('revealing moves only for bounds that are out of view', () => {
  expect(revealView(view, { left: 32, top: 32, right: 64, bottom: 64 }, area)).toEqual(view);

  const far = { left: 224, top: 96, right: 256, bottom: 128 };
  expect(toScreen(revealView(view, far, area), far)).toEqual({
    x: 310,
    y: 212,
    width: 64,
    height: 64,
  });
  const close = toScreen(revealView({ ...view, zoom: 32 }, far, area), far);
  expect(close).toMatchObject({ x: 16, width: 1024 });
});

test('small art fits at a whole multiple when asked to', () => {
  expect(fitView({ width: 48, height: 48, wholeZoom: true }, area).zoom).toBe(7);
  expect(fitView({ width: 716, height: 48, wholeZoom: true }, area).zoom).toBe(0.5);
});

test('a sheet opens whole, but a long strip or a huge tile set readable and at its start', () => {
  const character = { width: 832, height: 1344 };
  expect(readableView(character, area, 64)).toEqual(fitView(character, area));
  expect(readableView({ width: 40 * 48, height: 48 }, area, 48)).toEqual({
    x: 16,
    y: 264,
    zoom: 1.5,
  });
  expect(readableView({ width: 1024, height: 1024 }, area, 16)).toEqual({
    x: 16,
    y: 60,
    zoom: 1.75,
  });
});

test('a close view centres a frame, except where that would show the outside of the sheet', () => {
  const at = (bounds) => toScreen(closeView(sheet, area, bounds, 2), bounds);
  const middle = at({ left: 96, top: 32, right: 128, bottom: 64 });
  expect([middle.width, Math.round(middle.x)]).toEqual([179, 106]);
  expect(at({ left: 0, top: 0, right: 32, bottom: 32 })).toMatchObject({ x: 16, y: 60 });
});

test.each([
  ['beside the first corner', 1, [-15, -15], 'start'],
  ['inside the last corner', 1, [36, 36], 'end'],
  ['in the middle', 1, [20, 20], 'body'],
  ['on the next frame', 1, [60, 10], null],
  ['on a corner of a tiny frame', 0.5, [0, 0], null],
])('a finger %s grips what it should', (_where, zoom, [x, y], grip) => {
  const target = { bounds: { left: 0, top: 0, right: 40, bottom: 40 }, movable: true };
  expect(gripAt(target, { x: 0, y: 0, zoom }, area, { x, y })).toBe(grip);
});
