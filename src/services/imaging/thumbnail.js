import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { disposing } from './disposing.js';

const MAX_SIDE = 240;
// A large region is sampled at four times the size and halved twice, which averages 16 samples a
// pixel at the same cost for any sheet.
const REDUCTION_SCALES = [4, 2, 1];

const rectOf = ({ left = 0, top = 0, width, height }) => ({ x: left, y: top, width, height });

const scaled = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** A PNG of a region, at most 240 px a side. A small one is enlarged by a whole factor. */
export function thumbnail(sheet, { left, top, right, bottom }) {
  const region = { left, top, width: right - left, height: bottom - top };
  const fit = MAX_SIDE / Math.max(region.width, region.height);

  return disposing((own) => {
    const paint = own(Skia.Paint());
    function draw(image, from, size, filter) {
      const surface = own(Skia.Surface.Make(size.width, size.height));
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('transparent'));
      canvas.drawImageRectOptions(
        image,
        rectOf(from),
        rectOf(size),
        filter,
        MipmapMode.None,
        paint,
      );
      return own(surface.makeImageSnapshot());
    }

    const sizes =
      fit >= 1
        ? [scaled(region, Math.floor(fit))]
        : REDUCTION_SCALES.map((scale) => scaled(scaled(region, fit), scale));
    let image = draw(sheet.image, region, sizes[0], FilterMode.Nearest);
    for (let step = 1; step < sizes.length; step++) {
      image = draw(image, sizes[step - 1], sizes[step], FilterMode.Linear);
    }
    return image.encodeToBytes();
  });
}
