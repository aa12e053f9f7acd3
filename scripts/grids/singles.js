// Images that are one picture and no sheet, made from a real sheet's art.
import { crop, enlarge, opaque, paint, resample } from './picture.js';
import { finish, hasArt, restyle } from './restyle.js';
import { borrow, drawPicture, skia, throughJpeg, toImage } from './skia.js';

const SCREEN_SIZES = [
  '256x256',
  '320x240',
  '384x256',
  '512x512',
  '640x360',
  '640x480',
  '800x600',
  '1024x256',
  '1024x768',
];

const asOnePicture = (sheet, kind, picture) => ({
  ...sheet,
  kind,
  picture,
  truth: [picture.width, picture.height].map((size) => ({ margin: 0, size, spacing: 0, count: 1 })),
});

const anyFrame = (sheet, random) => crop(sheet.picture, random.pick(sheet.cells));

function blowUp(frame, random) {
  const side = random.pick([128, 256, 512, random.between(100, 600)]);
  const factor = side / Math.max(frame.width, frame.height);
  return random.chance(0.5)
    ? enlarge(frame, Math.ceil(factor))
    : resample(frame, Math.round(frame.width * factor), Math.round(frame.height * factor));
}

/** One of the sheet's frames as an image of its own, or null if the chosen one is empty. */
export function deriveSingle(sheet, random) {
  const frame = anyFrame(sheet, random);
  if (!hasArt(frame)) return null;
  const styled = random.chance(0.2)
    ? blowUp(frame, random)
    : restyle([frame], sheet.kind, random)[0];
  const kind = sheet.kind === 'tiles' ? 'one tile' : 'one sprite';
  return asOnePicture(sheet, kind, finish(styled, random));
}

function stretchOver(canvas, picture, [left, top, width, height], filter) {
  const whole = skia.XYWHRect(0, 0, picture.width, picture.height);
  const target = skia.XYWHRect(left, top, width, height);
  borrow(toImage(picture), (image) =>
    canvas.drawImageRectOptions(image, whole, target, filter, skia.MipmapMode.None, null),
  );
}

/** Frames strewn over a wash of colour, which stands in for a photo or a painting. */
export function deriveScene(sheet, random, { pieces = random.pick([0, 3, 10, 30, 60]) } = {}) {
  const [width, height] = random.chance(0.7)
    ? random.pick(SCREEN_SIZES).split('x').map(Number)
    : [random.between(150, 900), random.between(100, 600)];
  const isOpaque = pieces === 0 || random.chance(0.85);
  const filter = random.pick([skia.FilterMode.Linear, skia.FilterMode.Nearest]);
  const turn = random.pick([0, 360]);

  const picture = drawPicture(width, height, (canvas) => {
    const wash = paint(random.pick([1, 2, 5]), random.between(2, 5), () =>
      opaque(random.between(0, 0xffffff)),
    );
    if (isOpaque) stretchOver(canvas, wash, [0, 0, width, height], skia.FilterMode.Linear);
    for (let piece = 0; piece < pieces; piece++) {
      const side = height * (0.15 + random.fraction() ** 3);
      canvas.save();
      canvas.translate(random.between(0, width), random.between(0, height));
      canvas.rotate(random.between(0, turn), 0, 0);
      stretchOver(canvas, anyFrame(sheet, random), [-side / 2, -side / 2, side, side], filter);
      canvas.restore();
    }
  });
  const isLossy = isOpaque && random.chance(0.5);
  return asOnePicture(
    sheet,
    'scene',
    isLossy ? throughJpeg(picture, random.between(30, 95)) : picture,
  );
}
