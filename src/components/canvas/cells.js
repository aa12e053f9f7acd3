import {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { clamp } from '../../utils/clamp.js';
import { toScreen } from '../../utils/viewport.js';
import { clipToPath, colorUniform, fillWithShader } from './drawing.js';

// Draws the frames that lie where the grid puts them.

export const HAIRLINE = PixelRatio.roundToNearestPixel(0.7);

const CLEAR = 'rgba(0, 0, 0, 0)';
const NOWHERE = { left: -1, top: -1, right: -1, bottom: -1 };

/** Shader code for the look of an excluded frame, at a point of the screen. */
export const HATCHING = `
  uniform float4 veil, hatch;

  float4 over(float4 below, float4 color, float amount) {
    return mix(below, float4(color.rgb, 1), color.a * amount);
  }

  float4 hatching(float2 point) {
    return over(over(float4(0), veil, 1), hatch, step(mod(point.x + point.y, 9), 1.2));
  }
`;

// Each screen pixel works out its own cell, so 4,096 cells cost no more to draw than one.
const CELLS = Skia.RuntimeEffect.Make(`
  ${HATCHING}
  uniform float4 line, halo, outside, leftover, pickedWash, pickedLine, marquee;
  uniform float2 origin, start, size, gap, count, limit;
  uniform float hairline, strength, boldWidth, skipExcluded;
  uniform shader marks;

  half4 main(float2 screen) {
    // The nudge keeps a line that falls between two pixels from lighting both, or neither.
    float2 point = screen - origin + 0.01;
    float2 pitch = size + gap;
    float2 cell = clamp(floor((point - start + gap / 2) / pitch), float2(0), count - 1);
    float2 within = point - start - cell * pitch;
    float2 depths = min(within, size - within);
    float depth = min(depths.x, depths.y);
    float3 mark = marks.eval(cell + 0.5).rgb;
    if (mark.b + mark.r * skipExcluded > 0.5) return half4(0);

    float4 color = float4(0);
    if (depth < 0) {
      bool inMargins = all(greaterThan(point, start)) && all(lessThan(point, limit));
      bool pastCells = any(greaterThan(point, start + count * pitch - gap));
      color = over(color, inMargins && pastCells ? leftover : outside, 1);
    } else if (mark.r > 0.5) {
      color = hatching(point);
    }

    if (abs(depth) < hairline / 2) color = over(color, line, strength);
    else if (abs(depth) < hairline * 1.5) color = over(color, halo, max(0, 2 * strength - 1));
    float2 corner = start + cell * pitch;
    bool touched = all(lessThanEqual(corner, marquee.zw)) && all(lessThan(marquee.xy, corner + size));
    if (depth >= 0 && (touched || mark.g > 0.5)) {
      color = over(color, depth < boldWidth ? pickedLine : pickedWash, 1);
      // A dark rim shows the line on yellow art too.
      if (abs(depth - boldWidth - hairline / 2) < hairline / 2) {
        color = over(color, float4(0, 0, 0, 0.7), strength);
      }
    }
    return half4(color);
  }
`);

/** Lines fade and thin where they would crowd out the art. */
export function lineWeights(grid, zoom) {
  'worklet';
  const side = Math.min(grid.frameW, grid.frameH) * zoom;
  return { strength: clamp(side / 40, 0.2, 1), boldWidth: clamp(side / 14, HAIRLINE, 2.5) };
}

/** One texel a cell: red if it is excluded, green if picked, and blue if its frame is drawn elsewhere. */
export function makeCellMarks({ cols, rows }, excluded, picked, edited) {
  const marks = new Uint8Array(new Uint32Array(cols * rows).fill(0xff000000).buffer);
  [excluded, picked, edited].forEach((runs, channel) => {
    for (const [first, last] of runs) {
      for (let index = first; index <= last; index++) marks[index * 4 + channel] = 255;
    }
  });

  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const data = Skia.Data.fromBytes(marks);
  const image = Skia.Image.MakeImage({ width: cols, height: rows, ...format }, data, cols * 4);
  const { Clamp } = TileMode;
  const shader = image.makeShaderOptions(Clamp, Clamp, FilterMode.Nearest, MipmapMode.None);
  image.dispose();
  return shader;
}

/** Draws a grid over the `whole` sheet. Cells that the `marquee` touches already look picked. */
export function drawCells(canvas, view, whole, { grid, marks, paths, offGrid }, marquee, inks) {
  'worklet';
  const { zoom } = view;
  const { strength, boldWidth } = lineWeights(grid, zoom);
  const { left, top, right, bottom } = marquee ?? NOWHERE;
  // Margins and leftovers say nothing of frames that have left the grid.
  const washes = offGrid ? [CLEAR, CLEAR] : [inks.outside, inks.leftover];
  const uniforms = [
    [inks.veil, inks.hatch, inks.line, inks.halo].map(colorUniform),
    [...washes, inks.pickedWash, inks.pickedLine].map(colorUniform),
    [left * zoom, top * zoom, right * zoom, bottom * zoom],
    [view.x, view.y],
    [grid.marginL * zoom, grid.marginT * zoom],
    [grid.frameW * zoom, grid.frameH * zoom],
    [grid.spacingX * zoom, grid.spacingY * zoom],
    [grid.cols, grid.rows],
    [(whole.right - grid.marginR) * zoom, (whole.bottom - grid.marginB) * zoom],
    [HAIRLINE, Math.min(1, strength * inks.lineBoost), boldWidth],
  ].flat(2);

  const { x, y, width, height } = toScreen(view, whole);
  const rim = HAIRLINE / 2;
  const rect = { x: x - rim, y: y - rim, width: width + 2 * rim, height: height + 2 * rim };
  // An included frame that lies over an excluded cell must not look excluded itself.
  for (const skipExcluded of paths.strays ? [0, 1] : [0]) {
    canvas.save();
    if (paths.strays) {
      clipToPath(canvas, view, paths.strays, skipExcluded ? ClipOp.Intersect : ClipOp.Difference);
    }
    fillWithShader(
      canvas,
      rect,
      CELLS.makeShaderWithChildren(uniforms.concat(skipExcluded), [marks]),
    );
    canvas.restore();
  }
}
