import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createTaskQueue } from '../../utils/taskQueue.js';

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
    return files.readUri(uri).finally(() => files.discard(uri));
  }

  /** A file that is decoded once. `close` frees it when the work under way has ended. */
  function open(uri) {
    const enqueue = createTaskQueue();
    let whole = null;
    let strip = null;

    const withWhole = (work) => enqueue(async () => work((whole ??= await render(uri))));

    // A crop can cost as much as the image it is taken from, so a row of frames shares a strip.
    async function stripOf({ originY, height }) {
      if (strip?.originY !== originY || strip.image.height !== height) {
        const image = await render(whole, { originX: 0, originY, width: whole.width, height });
        strip?.image.release();
        strip = { originY, image };
      }
      return strip.image;
    }

    async function crop({ left, top, right, bottom }) {
      const region = { originX: left, originY: top, width: right - left, height: bottom - top };
      if (region.width === whole.width && region.height === whole.height) return pngOf(whole);
      const isOneOfMany = region.width * 3 <= whole.width && region.height * 3 <= whole.height;
      const cropped = isOneOfMany
        ? await render(await stripOf(region), { ...region, originY: 0 })
        : await render(whole, region);
      return pngOf(cropped).finally(() => cropped.release());
    }

    return {
      size: () => withWhole(({ width, height }) => ({ width, height })),
      toPng: () => withWhole(pngOf),
      crop: (bounds) => withWhole(() => crop(bounds)),
      close() {
        enqueue(() => [strip?.image, whole].forEach((image) => image?.release()));
      },
    };
  }

  return { open };
}
