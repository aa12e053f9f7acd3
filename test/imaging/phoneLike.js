// Skia on CanvasKit and a manipulator in memory. Both count what is still to be freed.
import * as skiaTypes from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { cellAt, regionOf } from '../support/imagesCompare.js';
import { codecsOf } from '../support/imagesFormats.js';

export const codecs = codecsOf(global.CanvasKit);

export const system = {
  unfreed: new Set(),
  /** The files that Skia was asked to decode. */
  drawn: [],
  files: null,
  decode: codecs.decode,
};

function owned(object, method) {
  if (!object) return object;
  const free = object[method]?.bind(object);
  system.unfreed.add(object);
  object[method] = () => {
    if (!system.unfreed.delete(object)) throw new Error('Freed twice');
    free?.();
  };
  return object;
}

export function skiaModule() {
  const Skia = JsiSkApi(global.CanvasKit);
  const own = (object) => owned(object, 'dispose');
  const owning = (object, method) => {
    const make = object[method].bind(object);
    return Object.assign(object, { [method]: (...args) => own(make(...args)) });
  };
  return {
    ...skiaTypes,
    Skia: {
      Color: Skia.Color,
      Paint: () => own(Skia.Paint()),
      // As on a phone, a view's offset and length are ignored.
      Data: { fromBytes: (bytes) => own(Skia.Data.fromBytes(new Uint8Array(bytes.buffer))) },
      Surface: { Make: (...size) => own(owning(Skia.Surface.Make(...size), 'makeImageSnapshot')) },
      Image: {
        MakeImage: (...args) => own(Skia.Image.MakeImage(...args)),
      },
      // This decoder premultiplies in CanvasKit too, as all of a phone's do.
      AnimatedImage: {
        MakeAnimatedImageFromEncoded(data) {
          system.drawn.push(Buffer.from(data.ref));
          const animation = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
          return animation && own(owning(animation, 'getCurrentFrame'));
        },
      },
    },
  };
}

const onItsOwnThread = () => new Promise((resolve) => setTimeout(resolve));

function pictureOf(image) {
  if (!system.unfreed.has(image)) throw new Error('The image was released');
  return image.picture;
}

function imageRefOf(picture) {
  const image = { picture, width: picture.width, height: picture.height };
  image.saveAsync = async ({ format }) => {
    const encode = format === 'png' ? codecs.encodePng : codecs.encodeJpeg;
    return { uri: system.files.addTemporary(encode(pictureOf(image))) };
  };
  return owned(image, 'release');
}

function manipulate(source) {
  const { temporary, stored } = system.files;
  const given = source.picture && pictureOf(source);
  let load = () =>
    given ?? system.decode(temporary.get(source) ?? stored.get(source.split('/').at(-1)));

  function crop({ originX, originY, width, height }) {
    const data = regionOf(load(), cellAt(originX, originY, width, height));
    load = () => ({ width, height, data });
  }
  const renderAsync = () => onItsOwnThread().then(load).then(imageRefOf);
  return owned({ crop, renderAsync }, 'release');
}

export const manipulatorModule = () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { PNG: 'png' },
});
