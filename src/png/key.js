// Makes one colour transparent, and changes no other sample. Grey and RGB could name that colour in
// a tRNS chunk, but some engines ignore it there, so they get a palette or an alpha channel.
import { colorSpaceOf, GREY, HAS_ALPHA, PALETTE, RGB } from './colors.js';

/** Grey of up to 8 bits is a palette of greys, with the same samples. */
function greyAsPalette(image) {
  const top = 2 ** image.depth - 1;
  const levels = Array.from({ length: top + 1 }, (_, level) => level);
  const PLTE = levels.flatMap((level) => Array(3).fill((level * 255) / top));
  const tRNS = levels.map((level) => (level === image.colors.tRNS?.[1] ? 0 : 255));
  return { ...image, colorType: PALETTE, colors: { ...colorSpaceOf(image), PLTE, tRNS } };
}

function keyPalette(image, key) {
  const { PLTE, tRNS: alphas = [] } = image.colors;
  const tRNS = Array.from({ length: PLTE.length / 3 }, (_, entry) => {
    const isKey = key.every((sample, channel) => PLTE[entry * 3 + channel] === sample);
    return isKey ? 0 : (alphas[entry] ?? 255);
  });
  return { image: { ...image, colors: { ...image.colors, tRNS } }, convert: (samples) => samples };
}

function keyWords(image, [red, green, blue]) {
  function convert(samples) {
    const cleared = red | (green << 8) | (blue << 16);
    const words = new Int32Array(samples.buffer);
    for (let at = 0, end = words.length; at < end; at++) {
      if ((words[at] & 0xffffff) === cleared) words[at] = cleared;
    }
    return samples;
  }
  return { image, convert };
}

/** Any other layout. At 16 bits the key is matched by the upper eight, which the canvas shows. */
function keyBytes(image, key) {
  const { tRNS, sBIT, ...colors } = image.colors;
  const size = image.depth / 8;
  const colorBytes = (image.colorType & RGB ? 3 : 1) * size;
  const fromBytes = image.pixelBits / 8;
  const toBytes = colorBytes + size;
  // tRNS has two bytes for a sample at any depth.
  const clearBytes = tRNS?.filter((_, at) => size === 2 || at % 2 === 1);
  const toNext = image.colorType & RGB ? size : 0;

  function convert(samples) {
    const keyed = new Uint8Array((samples.length / fromBytes) * toBytes).fill(255);
    for (let from = 0, to = 0; to < keyed.length; from += fromBytes, to += toBytes) {
      let wasClear = Boolean(clearBytes);
      for (let byte = 0; byte < fromBytes; byte++) {
        keyed[to + byte] = samples[from + byte];
        wasClear &&= samples[from + byte] === clearBytes[byte];
      }
      const isKey =
        keyed[to] === key[0] && keyed[to + toNext] === key[1] && keyed[to + 2 * toNext] === key[2];
      if (isKey || wasClear) keyed[to + colorBytes] = keyed[to + toBytes - 1] = 0;
    }
    return keyed;
  }

  const colorType = image.colorType | HAS_ALPHA;
  return { image: { ...image, colorType, pixelBits: toBytes * 8, colors }, convert };
}

/** The `image` that frames become without `key`, `[r, g, b]`, and `convert(samples)` to get there. */
export function withoutKey(image, key) {
  const { colorType, depth } = image;
  if (colorType === PALETTE) return keyPalette(image, key);
  if (colorType === GREY && depth <= 8) return keyPalette(greyAsPalette(image), key);
  const isRgba = colorType === (RGB | HAS_ALPHA) && depth === 8;
  return isRgba ? keyWords(image, key) : keyBytes(image, key);
}
