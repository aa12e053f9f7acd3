import { createRequire } from 'node:module';
import { createSkiaCompressor } from '../../src/services/imaging/compressor.js';

const require = createRequire(import.meta.url);

/** The app's compressor on React Native Skia's headless build, which runs on CanvasKit. */
export async function loadSkiaCompressor() {
  await require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = require('@shopify/react-native-skia/lib/commonjs/headless');
  return createSkiaCompressor({ ...headless, ...headless.getSkiaExports() });
}
