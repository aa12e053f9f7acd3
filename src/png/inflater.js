import { Z_BUF_ERROR, Z_NO_FLUSH, Z_OK, ZStream, zlibInflate, zlibInflateInit2 } from 'pako';

const ZLIB_HEADER_BYTES = 2;
// Inflating raw skips the Adler checksum and takes half the time. The chunks' CRCs guard the data.
const RAW_WINDOW_BITS = -15;

const isZlibHeader = ([method, flags]) =>
  (method & 0x8f) === 8 && (flags & 0x20) === 0 && (method * 256 + flags) % 31 === 0;

/** Returns `inflate(output, length)`, which fills `output` with a PNG's next filtered bytes. */
export function createInflater({ bytes, data }) {
  const stream = new ZStream();
  zlibInflateInit2(stream, RAW_WINDOW_BITS);
  stream.input = bytes;
  let nextChunk = 0;

  function refill() {
    while (stream.avail_in === 0) {
      const chunk = data[nextChunk++];
      if (!chunk) throw new Error('The PNG has too little pixel data');
      stream.next_in = chunk.start;
      stream.avail_in = chunk.end - chunk.start;
    }
  }

  const header = Array.from({ length: ZLIB_HEADER_BYTES }, () => {
    refill();
    stream.avail_in--;
    return bytes[stream.next_in++];
  });
  if (!isZlibHeader(header)) throw new Error('The PNG has broken pixel data');

  return function inflate(output, length) {
    stream.output = output;
    stream.next_out = 0;
    stream.avail_out = length;
    for (;;) {
      const status = zlibInflate(stream, Z_NO_FLUSH);
      if (stream.avail_out === 0) return;
      if (status !== Z_OK && status !== Z_BUF_ERROR) {
        throw new Error('The PNG has broken pixel data');
      }
      refill();
    }
  };
}
