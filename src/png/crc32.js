const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit++) value = value & 1 ? 0xedb88320 ^ (value >>> 1) : value >>> 1;
  return value;
});

/** The CRC of a range as a signed integer. Pass an earlier result to carry on from it. */
export function crc32(bytes, start, end, previous = 0) {
  const table = TABLE;
  let crc = ~previous;
  for (let at = start; at < end; at++) crc = table[(crc ^ bytes[at]) & 255] ^ (crc >>> 8);
  return ~crc;
}
