import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createSkiaCompressor } from '../../src/services/imaging/compressor.js';
import { createCropper } from '../../src/services/imaging/cropper.js';
import { createSkiaDecoder } from '../../src/services/imaging/decoder.js';
import { createOpener } from '../../src/services/imaging/opener.js';

const require = createRequire(import.meta.url);

/** React Native Skia's headless build, which runs on CanvasKit. */
async function loadSkia() {
  await require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = require('@shopify/react-native-skia/lib/commonjs/headless');
  return { ...headless, ...headless.getSkiaExports() };
}

/** The app's imaging for PNG and lossless WebP, which need no manipulator. A source is a path. */
export async function loadImaging() {
  const skia = await loadSkia();
  const parts = {
    files: { read: readFileSync, uriOf: (path) => path },
    compress: createSkiaCompressor(skia),
    decode: createSkiaDecoder(skia),
  };
  return { ...createOpener(parts), cropper: createCropper(parts) };
}
