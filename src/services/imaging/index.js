import * as skia from '@shopify/react-native-skia';
import { createSkiaCompressor } from './compressor.js';
import { createCropper } from './cropper.js';
import { createSkiaDecoder } from './decoder.js';
import { createManipulator } from './manipulator.js';
import { createOpener } from './opener.js';
import { thumbnail, withOverview } from './pictures.js';

/**
 * All that reads or writes image bytes. Whoever gets a sheet disposes it.
 *
 *   inspect(bytes, { uri, signal })
 *     { extension, width, height, animated, maybeCutShort, sheet }, or a Refusal
 *   openSheet(sourceUri)
 *     a sheet, { image, overview, width, height, colorSpace, readPixels, dispose }, or a Refusal
 *   thumbnail(sheet, bounds, { cutout })
 *     PNG bytes
 *   cropper.cut(sourceUri, cells, { sheet, cutout, signal })
 *     an async iterable of { index, bytes }, in any order. `sheet` is the source, opened.
 */
export function createImaging({ files }) {
  const manipulator = createManipulator({ files });
  const decodeBare = createSkiaDecoder(skia);
  function decode(...file) {
    const sheet = decodeBare(...file);
    return sheet && withOverview(sheet);
  }
  const parts = { files, manipulator, decode, compress: createSkiaCompressor(skia) };
  return { ...createOpener(parts), thumbnail, cropper: createCropper(parts) };
}
