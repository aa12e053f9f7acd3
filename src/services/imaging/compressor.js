import { disposing } from './disposing.js';

function padToRgba(rgb) {
  const words = new Int32Array(rgb.length / 3);
  for (let to = 0, at = 0, end = words.length; to < end; to++, at += 3) {
    words[to] = rgb[at] | (rgb[at + 1] << 8) | (rgb[at + 2] << 16) | (255 << 24);
  }
  return new Uint8Array(words.buffer);
}

/**
 * Skia's native PNG encoder as cutPng's `compress`. These three layouts reach libpng as they are:
 * nothing is premultiplied, and no colour space is converted.
 */
export function createSkiaCompressor({ Skia, AlphaType, ColorType }) {
  const layouts = {
    1: { colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque },
    3: { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    4: { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul },
  };

  return function compress({ width, height, channels, pixels, padded }) {
    if (!layouts[channels]) return null;
    const bytes = channels === 3 && !padded ? padToRgba(pixels) : pixels;
    const info = { width, height, ...layouts[channels] };
    return disposing((own) => {
      const data = own(Skia.Data.fromBytes(bytes));
      return own(Skia.Image.MakeImage(info, data, bytes.length / height))?.encodeToBytes();
    });
  };
}
