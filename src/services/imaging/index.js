import * as skia from '@shopify/react-native-skia';
import { createSkiaCompressor } from './compressor.js';
import { createCropper } from './cropper.js';
import { createInspector } from './inspect.js';
import { createManipulator } from './manipulator.js';
import { createSheetOpener } from './sheet.js';
import { imageOf, thumbnail } from './pictures.js';

/**
 * All that reads or writes image bytes.
 *
 *   inspect(bytes, { uri, signal, onProgress })   { extension, width, height, animated }, or a Refusal
 *   openSheet(sourceUri)                          { image, overview, width, height, readPixels, dispose }
 *   thumbnail(sheet, bounds)                      PNG bytes
 *   cropper.cut(sourceUri, cells, { signal })     async iterable of { index, bytes }, in any order
 */
export function createImaging({ files }) {
  const manipulator = createManipulator({ files });
  return {
    inspect: createInspector({ manipulator }),
    openSheet: createSheetOpener({ files, manipulator }),
    imageOf,
    thumbnail,
    cropper: createCropper({ files, manipulator, compress: createSkiaCompressor(skia) }),
  };
}
