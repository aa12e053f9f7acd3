import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { toScreen } from '../../utils/viewport.js';
import { colorUniform, fillWithShader } from './drawing.js';

const HAIRLINE = PixelRatio.roundToNearestPixel(0.7);

const EXCLUDED = 255;
const DRAWN_ELSEWHERE = 128;

// Each screen pixel works out its own cell, so 4,096 cells cost no more to draw than one.
const GRID = Skia.RuntimeEffect.Make(`
  uniform shader marks;
  uniform float2 origin, start, size, gap, count, limit;
  uniform float hairline;
  uniform float4 line, halo, outside, leftover, veil, hatch;

  float4 over(float4 below, float4 color, float amount) {
    return mix(below, float4(color.rgb, 1), color.a * amount);
  }

  half4 main(float2 screen) {
    // The nudge keeps a line that falls between two pixels from lighting both, or neither.
    float2 point = screen - origin + 0.01;
    float2 pitch = size + gap;
    float2 cell = clamp(floor((point - start + gap / 2) / pitch), float2(0), count - 1);
    float2 within = point - start - cell * pitch;
    float2 depths = min(within, size - within);
    float depth = min(depths.x, depths.y);
    float mark = marks.eval(cell + 0.5).a;

    float4 color = float4(0);
    if (depth < 0) {
      bool inMargins = all(greaterThan(point, start)) && all(lessThan(point, limit));
      bool pastCells = any(greaterThan(point, start + count * pitch - gap));
      color = over(color, inMargins && pastCells ? leftover : outside, 1);
    } else if (mark > 0.75) {
      color = over(color, veil, 1);
      color = over(color, hatch, step(mod(point.x + point.y, 9), 1.5));
    }

    if (mark < 0.25 || mark > 0.75) {
      // Lines fade where they would crowd out the art.
      float strength = clamp(min(size.x, size.y) / 16, 0.4, 1);
      if (abs(depth) < hairline / 2) color = over(color, line, strength);
      else if (abs(depth) < hairline * 1.5) color = over(color, halo, strength * strength);
    }
    return half4(color);
  }
`);

/** One texel a cell, which tells the shader what is excluded and what was moved by hand. */
export function makeCellMarks({ cols, rows }, excluded, editedIndexes) {
  const marks = new Uint8Array(cols * rows * 4);
  for (const [first, last] of excluded) marks.fill(EXCLUDED, first * 4, (last + 1) * 4);
  for (const index of editedIndexes) marks.fill(DRAWN_ELSEWHERE, index * 4, (index + 1) * 4);

  const layout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const data = Skia.Data.fromBytes(marks);
  const image = Skia.Image.MakeImage({ width: cols, height: rows, ...layout }, data, cols * 4);
  const { Clamp } = TileMode;
  const shader = image.makeShaderOptions(Clamp, Clamp, FilterMode.Nearest, MipmapMode.None);
  image.dispose();
  return shader;
}

/** Draws a grid's outlines, hatching and shading over `region` of the sheet. */
export function drawGrid(canvas, view, region, grid, marks, inks) {
  'worklet';
  const { zoom } = view;
  const uniforms = [
    [view.x, view.y],
    [grid.marginL * zoom, grid.marginT * zoom],
    [grid.frameW * zoom, grid.frameH * zoom],
    [grid.spacingX * zoom, grid.spacingY * zoom],
    [grid.cols, grid.rows],
    [(region.right - grid.marginR) * zoom, (region.bottom - grid.marginB) * zoom],
    HAIRLINE,
    [inks.line, inks.halo, inks.outside, inks.leftover, inks.veil, inks.hatch].map(colorUniform),
  ].flat(2);

  const { x, y, width, height } = toScreen(view, region);
  const rim = HAIRLINE / 2;
  const rect = { x: x - rim, y: y - rim, width: width + 2 * rim, height: height + 2 * rim };
  fillWithShader(canvas, rect, GRID.makeShaderWithChildren(uniforms, [marks]));
}

/** Draws one frame as a grid of one cell. */
export function drawLoneFrame(canvas, view, bounds, marks, inks) {
  'worklet';
  const grid = {
    rows: 1,
    cols: 1,
    frameW: bounds.right - bounds.left,
    frameH: bounds.bottom - bounds.top,
    marginL: bounds.left,
    marginT: bounds.top,
    marginR: 0,
    marginB: 0,
    spacingX: 0,
    spacingY: 0,
  };
  drawGrid(canvas, view, bounds, grid, marks, inks);
}
