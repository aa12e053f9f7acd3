import { fitView, panView, revealView, toScreen, zoomView } from '../../src/utils/viewport.js';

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
  expect(toScreen(revealView({ ...view, zoom: 32 }, far, area), far)).toMatchObject({
    x: 16,
    width: 358,
  });
});
