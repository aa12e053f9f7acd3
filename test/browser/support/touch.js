const STEPS = 12;
// A finger that lifts while moving starts a fling, and Chromium swallows the tap that ends one.
const REST_MS = 120;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export const moved = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });

/** Real touches. Each stroke is one finger's [from, to]. `beforeLift` runs with the fingers down. */
export async function stroke(page, strokes, { steps = STEPS, beforeLift } = {}) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const fingersAt = (share) =>
    strokes.map(([from, to], id) => ({
      id,
      ...moved(from, (to.x - from.x) * share, (to.y - from.y) * share),
    }));

  await send('touchStart', fingersAt(0));
  for (let step = 1; step <= steps; step++) await send('touchMove', fingersAt(step / steps));
  await beforeLift?.();
  await page.waitForTimeout(REST_MS);
  await send('touchEnd', []);
  await session.detach();
}

export async function drag(locator, dx, dy, options) {
  const from = await centreOf(locator);
  await stroke(locator.page(), [[from, moved(from, dx, dy)]], options);
}

/** Two fingers either side of `centre` go from one distance apart to another. */
export const pinch = (page, centre, from, to, options) =>
  stroke(
    page,
    [-0.5, 0.5].map((side) => [moved(centre, side * from, 0), moved(centre, side * to, 0)]),
    options,
  );
