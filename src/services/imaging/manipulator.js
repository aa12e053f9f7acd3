import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const noResult = () => {};

async function render(source, region) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (region) context.crop(region);
    return await context.renderAsync();
  } catch (cause) {
    // What it rejects with is not always an Error.
    throw new Error('The system could not decode the image', { cause });
  } finally {
    context.release();
  }
}

/** The system's own decoders, for the formats that Kerf does not read itself. */
export function createManipulator({ files }) {
  async function pngOf(image) {
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    try {
      return await files.readUri(uri);
    } finally {
      await files.discard(uri);
    }
  }

  async function croppedPngOf(image, { left, top, right, bottom }) {
    const region = { originX: left, originY: top, width: right - left, height: bottom - top };
    if (region.width === image.width && region.height === image.height) return pngOf(image);
    const cropped = await render(image, region);
    try {
      return await pngOf(cropped);
    } finally {
      cropped.release();
    }
  }

  /** Starts to decode a file, once. `close` frees it when the work under way has ended. */
  function open(uri) {
    const decoding = render(uri);
    const jobs = [decoding];
    function withImage(work) {
      const job = decoding.then(work);
      jobs.push(job.then(noResult, noResult));
      return job;
    }
    return {
      size: () => withImage(({ width, height }) => ({ width, height })),
      toPng: () => withImage(pngOf),
      crop: (bounds) => withImage((image) => croppedPngOf(image, bounds)),
      close() {
        Promise.all(jobs).then(([image]) => image.release(), noResult);
      },
    };
  }

  return { open };
}
