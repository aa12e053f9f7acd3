// Draws every picture in assets/. Kerf's mark is four tiles, with one lifted out.
import { writeFileSync } from 'node:fs';
import loadCanvasKit from 'canvaskit-wasm';
import { PALETTES } from '../src/constants/designTokens.js';

const { light, dark } = PALETTES;

const SIDE = 1024;

// Lengths are in tiles, and positions are from the middle of the grid.
const SLOT = 0.555;
const LIFT = 0.2;
const CORNER = 0.22;
const TILES = [
  { x: -SLOT, y: -SLOT, degrees: 0 },
  { x: -SLOT, y: SLOT, degrees: 0 },
  { x: SLOT, y: SLOT, degrees: 0 },
  { x: SLOT + LIFT, y: -SLOT - LIFT, degrees: 10, lifted: true },
];
// The lifted tile pulls the eye up and to the right, so the whole mark leans the other way.
const BALANCE = 0.08;

// Android shows only a circle of an adaptive icon for certain, 66/108 of its side across.
const ADAPTIVE_TILE = 176;
const SPLASH_TILE = 400;

const PICTURES = {
  'icon.png': { tile: 272, ink: dark.ink, accent: dark.highlight, ground: dark.card },
  'icon-adaptive.png': { tile: ADAPTIVE_TILE, ink: dark.ink, accent: dark.highlight },
  'icon-monochrome.png': { tile: ADAPTIVE_TILE, ink: dark.ink, accent: dark.ink },
  'splash-light.png': { tile: SPLASH_TILE, ink: light.ink, accent: light.highlight },
  'splash-dark.png': { tile: SPLASH_TILE, ink: dark.ink, accent: dark.highlight },
};

const kit = await loadCanvasKit();

function drawMark({ tile, ink, accent, ground }) {
  const surface = kit.MakeSurface(SIDE, SIDE);
  const canvas = surface.getCanvas();
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  canvas.clear(ground ? kit.parseColorString(ground) : kit.TRANSPARENT);
  canvas.translate(SIDE / 2, SIDE / 2);
  canvas.scale(tile, tile);
  for (const { x, y, degrees, lifted } of TILES) {
    canvas.save();
    canvas.translate(x - BALANCE, y + BALANCE);
    canvas.rotate(degrees, 0, 0);
    paint.setColor(kit.parseColorString(lifted ? accent : ink));
    canvas.drawRRect(kit.RRectXY(kit.XYWHRect(-0.5, -0.5, 1, 1), CORNER, CORNER), paint);
    canvas.restore();
  }
  return surface.makeImageSnapshot().encodeToBytes();
}

// Every second square of the checker behind a card's cover, at 3×. The app tints it.
const CHECKER = { square: 24, across: 9 };

function drawChecker({ square, across }) {
  const surface = kit.MakeSurface(square * across, square * across);
  for (let place = 1; place < across * across; place += 2) {
    const [x, y] = [place % across, Math.floor(place / across)].map((steps) => steps * square);
    surface.getCanvas().drawRect(kit.XYWHRect(x, y, square, square), new kit.Paint());
  }
  return surface.makeImageSnapshot().encodeToBytes();
}

const save = (name, bytes) => writeFileSync(new URL(`../assets/${name}`, import.meta.url), bytes);

for (const [name, picture] of Object.entries(PICTURES)) save(name, drawMark(picture));
save('checker.png', drawChecker(CHECKER));
