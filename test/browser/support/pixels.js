import { PNG } from 'pngjs';
import { clamp } from '../../../src/utils/clamp.js';

/** The pixels in a box of the screen. Chromium's own clipping may resample them. */
export async function pixelsIn(page, { x, y, width, height }) {
  const screen = PNG.sync.read(await page.screenshot());
  const scale = screen.width / page.viewportSize().width;
  const within = (limit) => (at) => clamp(Math.floor(at * scale), 0, limit);
  const [left, right] = [x, x + width].map(within(screen.width));
  const [top, bottom] = [y, y + height].map(within(screen.height));
  const part = new PNG({ width: right - left, height: bottom - top });
  PNG.bitblt(screen, part, left, top, part.width, part.height);
  return part;
}

/** How many pixels of a screenshot satisfy `matches(red, green, blue)`, and their bounding box. */
export function findPixels({ width, height, data }, matches) {
  const found = { count: 0, left: width, top: height, right: 0, bottom: 0 };
  for (let at = 0; at < width * height; at++) {
    if (!matches(data[at * 4], data[at * 4 + 1], data[at * 4 + 2])) continue;
    const [x, y] = [at % width, Math.floor(at / width)];
    found.count += 1;
    found.left = Math.min(found.left, x);
    found.top = Math.min(found.top, y);
    found.right = Math.max(found.right, x + 1);
    found.bottom = Math.max(found.bottom, y + 1);
  }
  return found;
}

export const RED = (red, green, blue) => red > 200 && green < 50 && blue < 50;
export const BLUE = (red, green, blue) => blue > 200 && red < 50 && green < 50;
export const YELLOW = (red, green, blue) => red > 235 && green > 160 && green < 210 && blue < 90;
