import { FilterMode } from '@shopify/react-native-skia';
import { disposing } from './disposing.js';
import { resample, scaled } from './resample.js';

const MAX_SIDE = 240;
// A large region is sampled at four times the size and halved twice, which averages 16 samples a
// pixel at the same cost for any sheet.
const REDUCTION_SCALES = [4, 2, 1];

/** A PNG of a region, at most 240 px a side. A small one is enlarged by a whole factor. */
export function thumbnail(sheet, { left, top, right, bottom }) {
  const region = { left, top, width: right - left, height: bottom - top };
  const fit = MAX_SIDE / Math.max(region.width, region.height);

  return disposing((own) => {
    const sizes =
      fit >= 1
        ? [scaled(region, Math.floor(fit))]
        : REDUCTION_SCALES.map((scale) => scaled(scaled(region, fit), scale));
    let image = own(resample(sheet.image, region, sizes[0], FilterMode.Nearest));
    for (let step = 1; step < sizes.length; step++) {
      image = own(resample(image, sizes[step - 1], sizes[step], FilterMode.Linear));
    }
    return image.encodeToBytes();
  });
}
