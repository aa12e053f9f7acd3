import loadCanvasKit from 'canvaskit-wasm/full';
import { codecsOf } from '../../test/support/imagesFormats.js';

export const codecs = codecsOf(await loadCanvasKit());
