import { readFileSync } from 'node:fs';
import path from 'node:path';
import initCanvasKit from 'canvaskit-wasm';
import { PNG } from 'pngjs';
import { AXES } from '../../src/slicing/axes.js';
import { gridCells } from '../../src/slicing/grid.js';
import { fromBytes } from './picture.js';

let loadingSkia;

export async function readPicture(file) {
  const bytes = readFileSync(file);
  if (file.endsWith('.png')) {
    const { width, height, data } = PNG.sync.read(bytes);
    return fromBytes(width, height, data);
  }
  const skia = await (loadingSkia ??= initCanvasKit());
  const image = skia.MakeImageFromEncoded(bytes);
  const [width, height] = [image.width(), image.height()];
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: skia.ColorType.RGBA_8888,
    alphaType: skia.AlphaType.Unpremul,
    colorSpace: skia.ColorSpace.SRGB,
  });
  image.delete();
  return fromBytes(width, height, pixels);
}

/** The sheets that a folder's sheets.json lists, each with the grid that its project declares. */
export async function readSheets(folder) {
  const entries = JSON.parse(readFileSync(path.join(folder, 'sheets.json'), 'utf8'));
  return Promise.all(
    entries.map(async (entry) => ({
      name: entry.file,
      kind: entry.kind,
      project: entry.source.repo,
      emptyCells: entry.emptyCells,
      picture: await readPicture(path.join(folder, entry.file)),
      cells: gridCells(entry, { ...entry, mode: 'size' }),
      truth: AXES.map((axis) => ({
        margin: entry[axis.before],
        size: entry[axis.size],
        spacing: entry[axis.spacing],
        count: entry[axis.count],
      })),
    })),
  );
}
