import {
  Z_DEFAULT_STRATEGY,
  Z_FINISH,
  Z_NO_FLUSH,
  ZStream,
  zlibDeflate,
  zlibDeflateInit2,
  zlibDeflateReset,
} from 'pako';
import { clamp } from '../utils/clamp.js';
import { makeChunk } from './chunks.js';

const DEFLATE_METHOD = 8;
const LEVEL = 2;
// zlib's classic hash can be small. The newer one clears 32,768 entries for every frame.
const CLASSIC_HASH = true;
const TREE_BYTES = 8 * 1024;
const CHUNK_OVERHEAD_BYTES = 256;

const output = new Uint8Array(64 * 1024);

/**
 * Turns scanlines into IDAT chunks, for one frame after another. `reach` is how many bytes back
 * a match is worth looking for, and sets the size of the tables.
 */
export function createDeflater(reach) {
  const windowBits = clamp(Math.ceil(Math.log2(reach)), 10, 15);
  const memLevel = Math.min(windowBits - 7, 6);
  const stream = new ZStream();
  zlibDeflateInit2(
    stream,
    LEVEL,
    DEFLATE_METHOD,
    windowBits,
    memLevel,
    Z_DEFAULT_STRATEGY,
    CLASSIC_HASH,
  );
  const tableBytes = 2 ** (windowBits + 2) + 2 ** (memLevel + 9) + TREE_BYTES;
  const chunks = [];

  return {
    heldBytes: () => tableBytes + stream.total_out + chunks.length * CHUNK_OVERHEAD_BYTES,

    write(scanlines, isLast) {
      stream.input = scanlines;
      stream.next_in = 0;
      stream.avail_in = scanlines.length;
      stream.output = output;
      do {
        stream.next_out = 0;
        stream.avail_out = output.length;
        zlibDeflate(stream, isLast ? Z_FINISH : Z_NO_FLUSH);
        if (stream.next_out > 0)
          chunks.push(makeChunk('IDAT', output.subarray(0, stream.next_out)));
      } while (stream.avail_out === 0);
    },

    /** The finished frame's chunks. The next write starts a new frame. */
    take() {
      zlibDeflateReset(stream);
      return chunks.splice(0);
    },
  };
}
