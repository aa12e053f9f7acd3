import { AlphaType, ColorType, FilterMode, Skia } from '@shopify/react-native-skia';
import { barePng, parsePng } from '../../png/index.js';
import { Refusal } from '../../utils/Refusal.js';
import { disposing } from './disposing.js';
import { identify } from './identify.js';
import { resample, scaled } from './pictures.js';
import { withoutExif } from './webp/container.js';

const OVERVIEW_PIXELS = 2048 * 2048;

/** Whether Skia and the system lay the file out alike. They differ on a WebP's orientation. */
export const isDrawnAsIs = ({ type, webp }) =>
  webp ? !webp.exif : ['jpg', 'gif', 'bmp'].includes(type);

const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

function withEncodedImage(bytes, work) {
  // On a phone Skia takes the whole buffer behind a view.
  const whole = bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  return disposing((own) => {
    const image = own(Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(whole))));
    const result = image && work(image);
    if (!result) throw new Error('Skia could not decode the image');
    return result;
  });
}

const sizeOf = (image) => ({ width: image.width(), height: image.height() });

/** The size at which Skia would draw a file. It decodes no pixels. */
export const drawnSize = (bytes) => withEncodedImage(bytes, sizeOf);

/** Decodes once and for all, so that neither drawing nor reading a region decodes again. */
function decoded(image) {
  if (image.getImageInfo().colorType !== ColorType.Gray_8) return image.makeNonTextureImage();
  // CanvasKit's makeNonTextureImage fails on a grey image.
  const info = { ...sizeOf(image), ...RGBA };
  return disposing((own) => {
    const pixels = own(Skia.Data.fromBytes(image.readPixels(0, 0, info)));
    return Skia.Image.MakeImage(info, pixels, info.width * 4);
  });
}

/** A smaller copy to draw from afar. A huge sheet outgrows the GPU's cache, and is sent for each frame. */
function overviewOf(image) {
  const whole = sizeOf(image);
  const scale = Math.sqrt(OVERVIEW_PIXELS / (whole.width * whole.height));
  if (scale >= 1) return null;
  const size = scaled(whole, scale);
  return { ...size, image: resample(image, whole, size, FilterMode.Nearest) };
}

function sheetOf(image) {
  let overview = null;
  return {
    image,
    overview: () => (overview ??= overviewOf(image)),
    ...sizeOf(image),
    readPixels: (x, y, width, height) => image.readPixels(x, y, { width, height, ...RGBA }),
    dispose() {
      image.dispose();
      overview?.image.dispose();
    },
  };
}

export function createSheetOpener({ files, manipulator }) {
  /** A file that Skia draws lying exactly as the cropper cuts it. */
  async function drawable(bytes, sourceUri) {
    const header = identify(bytes);
    if (header.type === 'png') return barePng(parsePng(bytes));
    if (isDrawnAsIs(header)) return bytes;
    if (header.webp?.lossless) return withoutExif(bytes, header.webp);

    const source = manipulator.open(await files.uriOf(sourceUri));
    return source.toPng().finally(source.close);
  }

  return async function openSheet(sourceUri) {
    const bytes = await files.read(sourceUri);
    try {
      const encoded = await drawable(bytes, sourceUri);
      return sheetOf(withEncodedImage(encoded, decoded));
    } catch (cause) {
      throw new Refusal('imageUnreadable', {}, { cause });
    }
  };
}
