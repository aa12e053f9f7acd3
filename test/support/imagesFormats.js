// Files in every format but PNG, from a picture: `{ width, height, data }` in RGBA.

const COLORS = { R: [255, 0, 0], G: [0, 255, 0], B: [0, 0, 255], W: [255, 255, 255] };

const littleEndian = (size) => (value) =>
  Array.from({ length: size }, (_, byte) => (value >>> (byte * 8)) & 255);
const [uint16, uint24, uint32] = [2, 3, 4].map(littleEndian);

// image-meta wants this realm's Uint8Array, and under Jest a Buffer is not one.
const join = (...parts) => new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part))));

export function paint(width, height, colorAt) {
  const data = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    data.set(colorAt(at % width, Math.floor(at / width)), at * 4);
  }
  return { width, height, data };
}

/** 64×32, with one colour in each quarter. Its `quartersOf` is 'RGBW'. */
export const QUARTERS = paint(64, 32, (x, y) => [...COLORS['RGBW'[(y >> 4) * 2 + (x >> 5)]], 255]);

/** How QUARTERS is shown under each EXIF orientation. */
export const ORIENTATIONS = ['RGBW', 'GRWB', 'WBGR', 'BWRG', 'RBGW', 'BRWG', 'WGBR', 'GWRB'].map(
  (quarters, at) => ({
    orientation: at + 1,
    quarters,
    ...(at < 4 ? { width: 64, height: 32 } : { width: 32, height: 64 }),
  }),
);

/** The letter of the colour at a share of the picture's width and height, or '?'. */
export function colorOf({ width, height, data }, across = 0.5, down = 0.5) {
  const at = (Math.floor(height * down) * width + Math.floor(width * across)) * 4;
  const isNear = (rgb) => rgb.every((value, channel) => Math.abs(data[at + channel] - value) < 24);
  return Object.keys(COLORS).find((letter) => isNear(COLORS[letter])) ?? '?';
}

export const quartersOf = (picture) =>
  [0.25, 0.75].flatMap((down) => [0.25, 0.75].map((x) => colorOf(picture, x, down))).join('');

export const exifOf = (orientation) =>
  join('II*\0', uint32(8), [1, 0x112, 3].flatMap(uint16), [1, orientation, 0].flatMap(uint32));

function withSegment(jpeg, marker, body) {
  const length = uint16(body.length + 2).reverse();
  return join(jpeg.subarray(0, 2), [0xff, marker], length, body, jpeg.subarray(2));
}

export const withJpegExif = (jpeg, orientation, thumbnail = []) =>
  withSegment(jpeg, 0xe1, join('Exif\0\0', exifOf(orientation), thumbnail));

/** The profile goes into two segments, the second before the first. */
export const withJpegProfile = (jpeg, profile) =>
  [profile.subarray(0, 150), profile.subarray(150)].reduce(
    (file, part, place) => withSegment(file, 0xe2, join('ICC_PROFILE\0', [place + 1, 2], part)),
    jpeg,
  );

/** 24 bits a pixel. The width must be a multiple of four. */
export function encodeBmp({ width, height, data }) {
  const bgr = [];
  for (let y = height - 1; y >= 0; y--) {
    for (let at = y * width * 4; at < (y + 1) * width * 4; at += 4) {
      bgr.push(data[at + 2], data[at + 1], data[at]);
    }
  }
  const fields = [54 + bgr.length, 0, 54, 40, width, height, 1 | (24 << 16), 0, 0, 0, 0, 0, 0];
  return join('BM', fields.flatMap(uint32), bgr);
}

/** One frame for each picture, in eight colours. Frequent resets keep every LZW code one byte. */
export function encodeGif(...pictures) {
  const [RESET, END] = [128, 129];
  const size = [pictures[0].width, pictures[0].height].flatMap(uint16);
  const palette = Array.from({ length: 128 * 3 }, (_, at) => (((at / 3) >> (at % 3)) & 1) * 255);
  const frames = pictures.flatMap(({ data }) => {
    const blocks = [];
    for (let at = 0; at < data.length; at += 4) {
      blocks.push(2, RESET, (data[at] >> 7) + (data[at + 1] >> 7) * 2 + (data[at + 2] >> 7) * 4);
    }
    return [[0x21, 0xf9, 4, 0, 2, 0, 0, 0], ',\0\0\0\0', size, [0, 7], blocks, [1, END, 0]];
  });
  return join('GIF89a', size, [0xf6, 0, 0], palette, ...frames, ';');
}

const riffChunk = (tag, data) => join(tag, uint32(data.length), data, data.length % 2 ? [0] : []);

function imageChunkOf(webp) {
  const file = Buffer.from(webp);
  const at = file.toString('latin1').search(/VP8[ L]/);
  return riffChunk(
    file.subarray(at, at + 4),
    file.subarray(at + 8).subarray(0, file.readUInt32LE(at + 4)),
  );
}

/** An extended WebP of a simple one, or an animation of `frames`: `{ webp, left, top, width, height }`. */
export function extendWebp({ width, height }, { webp, frames, profile, orientation }) {
  const flags = 0x10 | (profile ? 0x20 : 0) | (orientation ? 0x08 : 0) | (frames ? 0x02 : 0);
  const frameChunk = (frame) => {
    const place = [frame.left / 2, frame.top / 2, frame.width - 1, frame.height - 1, 20];
    return riffChunk('ANMF', join(place.flatMap(uint24), [0], imageChunkOf(frame.webp)));
  };
  const chunks = [
    riffChunk('VP8X', join(uint32(flags), uint24(width - 1), uint24(height - 1))),
    profile && riffChunk('ICCP', profile),
    frames && join(riffChunk('ANIM', new Uint8Array(6)), ...frames.map(frameChunk)),
    webp && imageChunkOf(webp),
    orientation && riffChunk('EXIF', exifOf(orientation)),
  ];
  return riffChunk('RIFF', join('WEBP', ...chunks.filter(Boolean)));
}

/** Skia gives each file an sRGB profile. Under another label, no decoder takes it for one. */
const untagged = (label, encode) => (picture) => {
  const bytes = encode(picture);
  const at = Buffer.from(bytes.buffer).indexOf(label);
  return bytes.fill('X'.charCodeAt(0), at, at + label.length);
};

/** libjpeg and libwebp, as CanvasKit has them. Its decoder does not premultiply. */
export function codecsOf(CanvasKit) {
  const infoOf = ({ width, height }) => ({
    width,
    height,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Unpremul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  });

  const encoder = (format, quality) => (picture) => {
    const image = CanvasKit.MakeImage(infoOf(picture), picture.data, picture.width * 4);
    const bytes = new Uint8Array(image.encodeToBytes(CanvasKit.ImageFormat[format], quality));
    image.delete();
    return bytes;
  };

  function decode(bytes) {
    const image = CanvasKit.MakeImageFromEncoded(bytes);
    const size = { width: image.width(), height: image.height() };
    const data = new Uint8Array(image.readPixels(0, 0, infoOf(size)));
    image.delete();
    return { ...size, data };
  }

  return {
    decode,
    encodePng: encoder('PNG', 100),
    encodeJpeg: untagged('ICC_PROFILE', encoder('JPEG', 92)),
    encodeLossyWebp: untagged('ICCP', encoder('WEBP', 92)),
    encodeLosslessWebp: encoder('WEBP', 100),
  };
}

/** QUARTERS in each format, as `{ kind, extension, animated, bytes }`. */
export function quartersInEveryFormat(codecs) {
  const { width, height } = QUARTERS;
  const later = paint(width, height, () => [0, 0, 0, 255]);
  const animate = (encode) =>
    extendWebp(QUARTERS, {
      frames: [QUARTERS, later].map((frame) => ({
        ...frame,
        webp: encode(frame),
        left: 0,
        top: 0,
      })),
    });
  return [
    ['PNG', 'png', codecs.encodePng(QUARTERS)],
    ['JPEG', 'jpg', codecs.encodeJpeg(QUARTERS)],
    ['lossy WebP', 'webp', codecs.encodeLossyWebp(QUARTERS)],
    ['lossless WebP', 'webp', codecs.encodeLosslessWebp(QUARTERS)],
    ['GIF', 'gif', encodeGif(QUARTERS)],
    ['BMP', 'bmp', encodeBmp(QUARTERS)],
    ['animated GIF', 'gif', encodeGif(QUARTERS, later)],
    ['animated lossy WebP', 'webp', animate(codecs.encodeLossyWebp)],
    ['animated lossless WebP', 'webp', animate(codecs.encodeLosslessWebp)],
  ].map(([kind, extension, bytes]) => ({
    kind,
    extension,
    animated: kind.startsWith('animated'),
    bytes,
  }));
}
