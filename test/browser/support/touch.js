import { expect } from '@playwright/test';
import { fitView } from '../../../src/utils/viewport.js';
import { atRest, doubleTapOver } from './waits.js';

const STEPS = 12;
// A finger that lifts while moving starts a fling, and Chromium swallows the tap that ends one.
const REST_MS = 120;

export async function centreOf(locator) {
  await locator.waitFor();
  await atRest(locator.page());
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export const moved = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });

/** Real touches. `act` gets `touch(points)`, which puts, moves or lifts fingers until they are there. */
export async function withFingers(page, act) {
  const session = await page.context().newCDPSession(page);
  let down = 0;
  await act((points) => {
    const change = points.length > down ? 'touchStart' : 'touchMove';
    down = points.length;
    return session.send('Input.dispatchTouchEvent', {
      type: down === 0 ? 'touchEnd' : change,
      touchPoints: points.map(({ x, y }, id) => ({ id, x, y })),
    });
  });
  await session.detach();
}

/** Moves fingers that are down. Each stroke is one finger's [from, to]. */
export async function slide(touch, strokes, steps = STEPS) {
  for (let step = 1; step <= steps; step++) {
    const share = step / steps;
    await touch(
      strokes.map(([from, to]) => moved(from, (to.x - from.x) * share, (to.y - from.y) * share)),
    );
  }
}

export async function lift(page, touch) {
  await page.waitForTimeout(REST_MS);
  await touch([]);
}

/** Puts fingers down, slides them and lifts them. `beforeLift` runs with the fingers down. */
export const stroke = (page, strokes, { steps, beforeLift } = {}) =>
  withFingers(page, async (touch) => {
    await touch(strokes.map(([from]) => from));
    await slide(touch, strokes, steps);
    await beforeLift?.();
    await lift(page, touch);
  });

export async function drag(locator, dx, dy, options) {
  const from = await centreOf(locator);
  await doubleTapOver(locator.page(), () => from);
  await stroke(locator.page(), [[from, moved(from, dx, dy)]], options);
}

/** Two fingers either side of `centre` go from one distance apart to another. */
export const pinch = (page, centre, from, to, options) =>
  stroke(
    page,
    [-0.5, 0.5].map((side) => [moved(centre, side * from, 0), moved(centre, side * to, 0)]),
    options,
  );

/** Returns `at(row, col)`: the middle of that cell on the screen, while the whole sheet is fitted. */
export async function fittedCells(kerf, { width, height, rows, cols }) {
  let area;
  const isFitted = async () => {
    const percent = await kerf.zoom();
    area = await kerf.canvas().boundingBox();
    return percent === Math.round(fitView({ width, height }, area).zoom * 100);
  };
  await expect.poll(isFitted, { timeout: 20_000 }).toBe(true);
  const { x, y, zoom } = fitView({ width, height }, area);
  return (row, col) =>
    moved(area, x + ((col + 0.5) * width * zoom) / cols, y + ((row + 0.5) * height * zoom) / rows);
}

/** A tap on the canvas, counted like any other. */
export async function tapAt(kerf, point) {
  kerf.taps += 1;
  await doubleTapOver(kerf.page, () => point);
  await kerf.page.touchscreen.tap(point.x, point.y);
}

/**
 * A double tap on the canvas. A phone times it on a thread of its own, but a page may be busy
 * drawing between the two, so its clock stands still for them.
 */
export async function doubleTap(page, point) {
  await doubleTapOver(page, () => point);
  const clock = await page.evaluateHandle(() => {
    const [{ now }, time] = [Date, Date.now()];
    Date.now = () => time;
    return now;
  });
  await withFingers(page, (touch) => Promise.all([[point], [], [point], []].map(touch)));
  await atRest(page);
  await page.evaluate((now) => void (Date.now = now), clock);
}
