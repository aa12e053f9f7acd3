import { FileMode } from 'expo-file-system';
import { MEGABYTE } from '../../constants/limits.js';
import { createPacer } from '../../utils/pacer.js';

const PIECE_BYTES = 16 * MEGABYTE;
const SLICE_MS = 40;

/** `exists` is false for a folder, which keeps the recursive delete away from one. */
export async function removeFile(file) {
  if (file.exists) await file.delete();
}

export function sizeOfFile(file) {
  const { size } = file;
  if (typeof size !== 'number') throw new Error(`Cannot read ${file.uri}`);
  return size;
}

/** Android's bytes() holds a file twice on the small Java heap, so a large one comes in pieces. */
export async function readFile(file) {
  const size = sizeOfFile(file);
  if (size <= PIECE_BYTES) return file.bytes();

  const bytes = new Uint8Array(size);
  const pace = createPacer(undefined, SLICE_MS);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < size;) {
      const piece = await handle.readBytes(Math.min(PIECE_BYTES, size - offset));
      if (piece.length === 0) throw new Error(`${file.uri} ended early`);
      bytes.set(piece, offset);
      offset += piece.length;
      await pace();
    }
  } finally {
    handle.close();
  }
  return bytes;
}
