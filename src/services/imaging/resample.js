import { MipmapMode, Skia } from '@shopify/react-native-skia';
import { disposing } from './disposing.js';

const rectOf = ({ left = 0, top = 0, width, height }) => ({ x: left, y: top, width, height });

export const scaled = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** A new image of the given size, showing a region of `image`. The caller disposes it. */
export function resample(image, region, size, filter) {
  return disposing((own) => {
    const surface = own(Skia.Surface.Make(size.width, size.height));
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.drawImageRectOptions(image, rectOf(region), rectOf(size), filter, MipmapMode.None);
    return surface.makeImageSnapshot();
  });
}
