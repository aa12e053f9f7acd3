// What to wait for in place of a length of time, which suits only machines of one speed.

// A little more than the app's own measures of a double tap.
const DOUBLE_TAP_MS = 420;
const SAME_SPOT = 44;

/** Runs before the app, and keeps what the waits below look at. */
export function noteActivity() {
  function noteTouch({ clientX: x, clientY: y, timeStamp }) {
    window.lastTouch = { x, y, timeStamp };
    window.clicked = new Promise((resolve) => (window.noteClick = resolve));
  }
  window.addEventListener('pointerdown', noteTouch, true);
  window.addEventListener('click', () => window.noteClick?.(), true);

  const { postMessage } = Worker.prototype;
  const noteAnswer = ({ data }) => window.databaseCalls.delete(data.id);
  window.databaseCalls = new Set();
  Worker.prototype.postMessage = function noted(message, ...rest) {
    postMessage.call(this, message, ...rest);
    window.databaseCalls.add(message.id);
    this.addEventListener('message', noteAnswer);
  };
}

/**
 * Chromium sends a tap's click after the tap has returned. This waits for the app to have handled
 * it. The limit is for a tap that makes no click, as on a control that has just gone.
 */
export const tapHandled = (page) =>
  page.evaluate(async () => {
    const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
    await Promise.race([window.clicked, after(300)]);
    await after(0);
  });

/** A script is quicker than a person, and the app takes two quick taps on one spot as one. */
export async function doubleTapOver(page, locate) {
  const last = await page.evaluate(
    () =>
      window.lastTouch && {
        ...window.lastTouch,
        age: performance.now() - window.lastTouch.timeStamp,
      },
  );
  if (!last || last.age >= DOUBLE_TAP_MS) return;
  const { x, y } = await locate();
  const near = Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (near) await page.waitForTimeout(DOUBLE_TAP_MS - last.age);
}

/** The canvas, its handles, the zoom and any notice have been laid out, and have ended their easing. */
export const atRest = (page) =>
  page.evaluate(async () => {
    const parts = () => document.querySelectorAll('[role=img], [role=alert], [aria-label$="%"]');
    const describe = (part) => [part.ariaLabel, part.getBoundingClientRect()];
    let last;
    for (let stillFrames = 0; stillFrames < 3;) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const now = JSON.stringify(Array.from(parts(), describe));
      stillFrames = now === last ? stillFrames + 1 : 0;
      last = now;
    }
  });

/** The database has answered every call. The header's "Saved" speaks only of a project's edits. */
export const databaseIdle = (page) => page.waitForFunction(() => !window.databaseCalls?.size);
