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
import { assemblePng, CRC_BYTES, DATA_START, sealChunk } from './chunks.js';

const DEFLATE_METHOD = 8;
const LEVEL = 3;
// zlib's classic hash can be small. The newer one clears 32,768 entries for every frame.
const CLASSIC_HASH = true;
// Even noise is deflated at this size within about 40 ms without a JIT. After two such steps zlib
// would slide its tables, which costs more there than starting them afresh.
const STEP_BYTES = 31 * 1024;

function openStream(windowBits) {
  const stream = new ZStream();
  const tuning = [windowBits, clamp(windowBits - 9, 3, 5), Z_DEFAULT_STRATEGY, CLASSIC_HASH];
  zlibDeflateInit2(stream, LEVEL, DEFLATE_METHOD, ...tuning);
  return stream;
}

/**
 * Returns `deflate(scanlines, head)`, which resolves to a PNG. Tables and output pass from one call
 * to the next, since as garbage they would outweigh all else that an export holds.
 */
export function createDeflater(pace) {
  const streams = {};
  let output = new Uint8Array(0);

  return async function deflate(scanlines, head) {
    const { length } = scanlines;
    const windowBits = clamp(Math.ceil(Math.log2(length)), 10, 15);
    const stream = (streams[windowBits] ??= openStream(windowBits));
    // No byte takes more than nine bits.
    const room = length + (length >> 2) + 64;
    if (output.length < DATA_START + room + CRC_BYTES) {
      output = new Uint8Array(DATA_START + room + CRC_BYTES);
    }
    zlibDeflateReset(stream);
    Object.assign(stream, { input: scanlines, next_in: 0 });
    Object.assign(stream, { output, next_out: DATA_START, avail_out: room });

    for (let step = 1; length - stream.next_in > STEP_BYTES; step++) {
      stream.avail_in = STEP_BYTES;
      zlibDeflate(stream, step % 2 ? Z_NO_FLUSH : Z_FULL_FLUSH);
      await pace();
    }
    stream.avail_in = length - stream.next_in;
    zlibDeflate(stream, Z_FINISH);
    return assemblePng(head, [sealChunk('IDAT', output, stream.next_out)]);
  };
}
