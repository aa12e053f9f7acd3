import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { disposing } from './disposing.js';

const MAX_SIDE = 240;
// Mipmaps of a whole sheet would take a third of its memory again, so they are made of a draft.
const DRAFT_SCALE = 4;

const CRISP = [FilterMode.Nearest, MipmapMode.None];
const SMOOTH = [FilterMode.Linear, MipmapMode.Nearest];

const rectOf = ({ left = 0, top = 0, width, height }) => ({ x: left, y: top, width, height });

/** A PNG of a region, at most 240 px a side. A small one is enlarged by a whole factor. */
export function thumbnail(sheet, { left, top, right, bottom }) {
  const region = { left, top, width: right - left, height: bottom - top };
  const fit = MAX_SIDE / Math.max(region.width, region.height);
  const scaled = ({ width, height }, scale) => ({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  });

  return disposing((own) => {
    const paint = own(Skia.Paint());
    function draw(image, from, size, sampling) {
      const surface = own(Skia.Surface.Make(size.width, size.height));
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('transparent'));
      canvas.drawImageRectOptions(image, rectOf(from), rectOf(size), ...sampling, paint);
      return own(surface.makeImageSnapshot());
    }

    if (fit >= 1) {
      return draw(sheet.image, region, scaled(region, Math.floor(fit)), CRISP).encodeToBytes();
    }
    const size = scaled(region, fit);
    const draftSize = scaled(size, DRAFT_SCALE);
    const draft = draw(sheet.image, region, draftSize, CRISP);
    return draw(draft, draftSize, size, SMOOTH).encodeToBytes();
  });
}
