// The listed sheets are other people's work, so the repository holds only their Git blob ids.
// `npm run collect:grids` copies them into this folder, each named by its id.
import { existsSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';
import { fromBytes } from './picture.js';
import { decode } from './skia.js';

export const STORE = process.env.KERF_SHEETS ?? path.join(tmpdir(), 'sheets');

export const storedFile = (blob) => path.join(STORE, blob);

export const isCollected = ({ blob }) => existsSync(storedFile(blob));

export function readPicture(file) {
  const bytes = readFileSync(file);
  if (bytes.toString('latin1', 1, 4) !== 'PNG') return decode(bytes);
  // pngjs refuses bytes after the last chunk.
  const { width, height, data } = PNG.sync.read(bytes.subarray(0, bytes.lastIndexOf('IEND') + 8));
  return fromBytes(width, height, data);
}
