import { FilterMode, MipmapMode, PaintStyle, Skia } from '@shopify/react-native-skia';

const CHECKER_SQUARE = 8;

const CHECKER = Skia.RuntimeEffect.Make(`
  uniform float2 origin;
  uniform float4 even;
  uniform float4 odd;

  half4 main(float2 point) {
    float2 square = floor((point - origin) / ${CHECKER_SQUARE});
    return half4(mod(square.x + square.y, 2) < 1 ? even : odd);
  }
`);

/** Records `draw(canvas, paint)`. */
export function recordPicture(draw) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const paint = Skia.Paint();
  draw(recorder.beginRecording(), paint);
  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}

export function colorUniform(color) {
  'worklet';
  return Array.from(Skia.Color(color));
}

export function fillWithShader(canvas, rect, shader) {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(shader);
  canvas.drawRect(rect, paint);
  paint.dispose();
  shader.dispose();
}

/** `colors` are the two squares' colours. Equal ones give a plain ground. */
export function drawChecker(canvas, rect, colors) {
  'worklet';
  const uniforms = [rect.x, rect.y].concat(colorUniform(colors[0]), colorUniform(colors[1]));
  fillWithShader(canvas, rect, CHECKER.makeShader(uniforms));
}

/** Draws `bounds` of the sheet into `rect`, with no smoothing and nothing from beyond them. */
export function drawPixels(canvas, image, bounds, rect) {
  'worklet';
  const { left, top, right, bottom } = bounds;
  const source = { x: left, y: top, width: right - left, height: bottom - top };
  canvas.drawImageRectOptions(image, source, rect, FilterMode.Nearest, MipmapMode.None);
}

/** One path of rectangles, in the sheet's pixels, or null for none. */
export function pathOf(boundsList) {
  if (boundsList.length === 0) return null;
  const builder = Skia.PathBuilder.Make();
  for (const { left, top, right, bottom } of boundsList) {
    builder.addRect({ x: left, y: top, width: right - left, height: bottom - top });
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Clips by a path of the sheet, and leaves the canvas in points. */
export function clipToPath(canvas, { x, y, zoom }, path, operation) {
  'worklet';
  canvas.translate(x, y);
  canvas.scale(zoom, zoom);
  canvas.clipPath(path, operation, false);
  canvas.scale(1 / zoom, 1 / zoom);
  canvas.translate(-x, -y);
}

/** Fills paths of the sheet with a `color` or `shader`, or strokes them `width` points wide. */
export function drawPaths(canvas, view, paths, { color, shader, width }) {
  'worklet';
  const paint = Skia.Paint();
  if (shader) paint.setShader(shader);
  else paint.setColor(Skia.Color(color));
  if (width) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width / view.zoom);
  }
  paint.setAntiAlias(false);
  canvas.save();
  canvas.translate(view.x, view.y);
  canvas.scale(view.zoom, view.zoom);
  for (const path of paths) canvas.drawPath(path, paint);
  canvas.restore();
  paint.dispose();
  shader?.dispose();
}
