import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { disposing } from './disposing.js';

const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

const BAND_PIXELS = 1024 * 1024;
const OVERVIEW_PIXELS = 2048 * 2048;
const THUMBNAIL_SIDE = 240;
// A large region is sampled at four times the size and halved twice, which averages 16 samples a
// pixel at the same cost for any sheet.
const REDUCTION_SCALES = [4, 2, 1];

const rectOf = ({ left = 0, top = 0, width, height }) => ({ x: left, y: top, width, height });

const regionOf = ({ left, top, right, bottom }) => ({
  left,
  top,
  width: right - left,
  height: bottom - top,
});

export const scaled = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

function drawn({ width, height }, draw) {
  return disposing((own) => {
    const surface = own(Skia.Surface.Make(width, height));
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  });
}

/** A new image of the given size, showing a region of `image`. The caller disposes it. */
const resample = (image, region, size, filter = FilterMode.Nearest) =>
  drawn(size, (canvas) =>
    canvas.drawImageRectOptions(image, rectOf(region), rectOf(size), filter, MipmapMode.None),
  );

function readImage(source, { left, top, width, height }) {
  return disposing((own) => {
    const pixels = own(Skia.Data.fromBytes(source.readPixels(left, top, width, height)));
    return Skia.Image.MakeImage({ width, height, ...RGBA }, pixels, width * 4);
  });
}

/** As resample, for anything with `readPixels`. It reads in bands, as a region may take 256 MB. */
function resampleRead(source, region, size) {
  const bandRows = Math.ceil(BAND_PIXELS / region.width);
  return drawn(size, (canvas) => {
    canvas.scale(size.width / region.width, size.height / region.height);
    for (let y = 0; y < region.height; y += bandRows) {
      const height = Math.min(bandRows, region.height - y);
      disposing((own) => {
        const band = own(readImage(source, { ...region, top: region.top + y, height }));
        canvas.drawImageOptions(band, 0, y, FilterMode.Nearest, MipmapMode.None);
      });
    }
  });
}

/** An image of a part of anything with `readPixels`, at `size` if given. The caller disposes it. */
export function imageOf(source, bounds, size) {
  const region = regionOf(bounds);
  const isOneBand = region.width * region.height <= BAND_PIXELS;
  if (isOneBand && !size) return readImage(source, region);
  return resampleRead(source, region, size ?? region);
}

/** A PNG of a region, at most 240 px a side. A small one is enlarged by a whole factor. */
export function thumbnail(sheet, bounds, { cutout } = {}) {
  const region = regionOf(bounds);
  const fit = THUMBNAIL_SIDE / Math.max(region.width, region.height);
  const sizes =
    fit >= 1
      ? [scaled(region, Math.floor(fit))]
      : REDUCTION_SCALES.map((scale) => scaled(scaled(region, fit), scale));

  return disposing((own) => {
    let image = own(
      cutout ? resampleRead(cutout, region, sizes[0]) : resample(sheet.image, region, sizes[0]),
    );
    for (let step = 1; step < sizes.length; step++) {
      image = own(resample(image, sizes[step - 1], sizes[step], FilterMode.Linear));
    }
    return image.encodeToBytes();
  });
}

function overviewOf({ image, width, height }) {
  const scale = Math.sqrt(OVERVIEW_PIXELS / (width * height));
  if (scale >= 1) return null;
  const size = scaled({ width, height }, scale);
  return { ...size, image: resample(image, { width, height }, size) };
}

/**
 * Adds `overview()`, a smaller copy to draw from afar, or null. A huge sheet outgrows the GPU's
 * cache, and would be sent to it for each frame.
 */
export function withOverview(sheet) {
  let overview = null;
  return {
    ...sheet,
    overview: () => (overview ??= overviewOf(sheet)),
    dispose() {
      sheet.dispose();
      overview?.image.dispose();
    },
  };
}
