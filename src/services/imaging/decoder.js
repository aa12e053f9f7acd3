import { disposing } from './disposing.js';

/**
 * Returns `decode(bytes, colorSpace)`: a file's first frame as a sheet, or null unless Skia finds
 * every pixel. Skia's decoder for stills fills in what is missing without a word, and holds the
 * pixels twice. The one for animations does neither.
 */
export function createSkiaDecoder({ Skia, AlphaType, ColorType }) {
  const rgba = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

  const sheetOf = (image, colorSpace) => ({
    image,
    colorSpace,
    width: image.width(),
    height: image.height(),
    readPixels: (x, y, width, height) => image.readPixels(x, y, { width, height, ...rgba }),
    dispose: () => image.dispose(),
  });

  return (bytes, colorSpace) =>
    disposing((own) => {
      // On a phone Skia takes the whole buffer behind a view.
      const isWhole = bytes.length === bytes.buffer.byteLength;
      const data = own(Skia.Data.fromBytes(isWhole ? bytes : new Uint8Array(bytes)));
      const image = own(Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data))?.getCurrentFrame();
      return image ? sheetOf(image, colorSpace) : null;
    });
}
