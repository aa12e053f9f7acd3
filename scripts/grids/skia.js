import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';
import { fromBytes } from './picture.js';

const skia = await loadCanvasKit();

const rgba = (width, height) => ({
  width,
  height,
  colorType: skia.ColorType.RGBA_8888,
  alphaType: skia.AlphaType.Unpremul,
  colorSpace: skia.ColorSpace.SRGB,
});

/** Hands a Skia object to `work`, and then frees it. */
function borrow(object, work) {
  try {
    return work(object);
  } finally {
    object.delete();
  }
}

const toImage = ({ width, height, words }) =>
  skia.MakeImage(rgba(width, height), new Uint8Array(words.buffer), 4 * width);

const toPicture = (source, width, height) =>
  fromBytes(width, height, source.readPixels(0, 0, rgba(width, height)));

export const decode = (bytes) =>
  borrow(skia.MakeImageFromEncoded(bytes), (image) =>
    toPicture(image, image.width(), image.height()),
  );

export const throughJpeg = (picture, quality) =>
  decode(borrow(toImage(picture), (image) => image.encodeToBytes(skia.ImageFormat.JPEG, quality)));
