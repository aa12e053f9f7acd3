import {
  Z_DEFAULT_STRATEGY,
  Z_FINISH,
  Z_FULL_FLUSH,
  Z_NO_FLUSH,
  ZStream,
  zlibDeflate,
  zlibDeflateInit2,
  zlibDeflateReset,
} from 'pako';
import { clamp } from '../utils/clamp.js';
import { assemblePng, DATA_START, sealChunk } from './chunks.js';

const DEFLATE_METHOD = 8;
const LEVEL = 3;
// zlib's classic hash can be small. The newer one clears 32,768 entries for every frame.
const CLASSIC_HASH = true;
// Past this zlib slides its tables, which costs more without a JIT than starting them afresh.
const SLIDE_BYTES = 63 * 1024;
const TREE_BYTES = 8 * 1024;
// A page becomes one IDAT chunk.
const PAGE_BYTES = 8 * 1024;
const PAGE_DATA_BYTES = PAGE_BYTES - 12;

function openStream(windowBits, memLevel) {
  const stream = new ZStream();
  const tuning = [windowBits, memLevel, Z_DEFAULT_STRATEGY, CLASSIC_HASH];
  zlibDeflateInit2(stream, LEVEL, DEFLATE_METHOD, ...tuning);
  return stream;
}

/**
 * Returns `openDeflater(reach)`, which starts one frame's compression. `reach` is how many bytes
 * back a match is worth looking for. Tables and output pages pass from frame to frame, since as
 * garbage they would outweigh all else that an export holds.
 */
export function createDeflaters() {
  const idleStreams = {};
  const idlePages = [];

  return function openDeflater(reach) {
    const windowBits = clamp(Math.ceil(Math.log2(reach)), 10, 15);
    const memLevel = clamp(windowBits - 9, 3, 5);
    const tableBytes = 2 ** (windowBits + 2) + 2 ** (memLevel + 9) + TREE_BYTES;
    const idle = (idleStreams[windowBits] ??= []);
    const stream = idle.pop() ?? openStream(windowBits, memLevel);
    const pages = [];
    let sinceFlush = 0;

    const sealPage = () => sealChunk('IDAT', stream.output, stream.next_out);

    function startPage() {
      stream.output = idlePages.pop() ?? new Uint8Array(PAGE_BYTES);
      stream.next_out = DATA_START;
      stream.avail_out = PAGE_DATA_BYTES;
      pages.push(stream.output);
    }

    function deflate(scanlines, flush) {
      stream.input = scanlines;
      stream.next_in = 0;
      stream.avail_in = scanlines.length;
      for (zlibDeflate(stream, flush); stream.avail_out === 0; zlibDeflate(stream, flush)) {
        sealPage();
        startPage();
      }
    }

    function write(scanlines) {
      sinceFlush += scanlines.length;
      const wouldSlide = sinceFlush + scanlines.length > SLIDE_BYTES;
      if (wouldSlide) sinceFlush = 0;
      deflate(scanlines, wouldSlide ? Z_FULL_FLUSH : Z_NO_FLUSH);
    }

    function close() {
      zlibDeflateReset(stream);
      idle.push(stream);
      for (const page of pages) idlePages.push(page);
    }

    /** Writes the last scanlines, closes, and returns the PNG. */
    function finish(scanlines, head) {
      deflate(scanlines, Z_FINISH);
      const png = assemblePng(head, [...pages.slice(0, -1), sealPage()]);
      close();
      return png;
    }

    startPage();
    return { write, finish, close, heldBytes: () => tableBytes + pages.length * PAGE_BYTES };
  };
}
