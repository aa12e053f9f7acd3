import { cutPng, cutRgba } from '../../png/index.js';
import { unlessAborted } from '../../utils/pacer.js';
import { planBands } from './bands.js';
import { identify } from './identify.js';

import { decodeLossless } from './webp/index.js';

/**
 * PNG and lossless WebP are cut from their own samples, because the system's decoders premultiply
 * alpha and convert colours. The manipulator crops all other formats.
 */
export function createCropper({ files, manipulator, compress }) {
  async function* cutBands(uri, cells, options) {
    const bands = planBands(cells);
    const source = manipulator.open(uri);
    const crop = (band) => band && source.crop(band.bounds);
    try {
      let cropping = crop(bands[0]);
      for (const [position, band] of bands.entries()) {
        const png = await unlessAborted(cropping, options.signal);
        // The system crops the next band on its own thread while this one is cut.
        cropping = crop(bands[position + 1]);
        for await (const { index, bytes } of cutPng(png, band.cells, options)) {
          yield { index: band.indexes[index], bytes };
        }
      }
    } finally {
      source.close();
    }
  }

  async function* cut(sourceUri, cells, { signal } = {}) {
    const options = { compress, signal };
    const bytes = await files.read(sourceUri);
    const header = identify(bytes);
    if (header.type === 'png') {
      yield* cutPng(bytes, cells, options);
    } else if (header.webp?.lossless) {
      yield* cutRgba(await decodeLossless(header, { signal }), cells, options);
    } else {
      yield* cutBands(await files.uriOf(sourceUri), cells, options);
    }
  }

  return { cut };
}
