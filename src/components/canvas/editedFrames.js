import { ClipOp, Skia } from '@shopify/react-native-skia';
import {
  cellBounds,
  cellCount,
  editedFrames,
  includedCount,
  runFlags,
  runsSize,
  runsWithout,
} from '../../slicing/index.js';
import { HAIRLINE, HATCHING, lineWeights } from './cells.js';
import { clipToPath, colorUniform, drawPaths, pathOf } from './drawing.js';

// Draws the frames that have bounds of their own, which may be all 4,096.

const BATCH = 256;

const HATCH = Skia.RuntimeEffect.Make(`
  ${HATCHING}
  uniform float zoom;

  half4 main(float2 point) {
    return half4(hatching(point * zoom));
  }
`);

/** Whether the frames have left their grid, as after Fit to art: each included one has its own bounds. */
export function followsArt(layout) {
  const own = runsSize(runsWithout(editedFrames(layout).runs, layout.excluded));
  return own > 1 && own === includedCount(layout);
}

/** Turns a list of bounds into a few paths, and makes again only those whose bounds have changed. */
function createBatcher() {
  let batches = [];
  return (lists) => {
    batches = lists.map((list, place) => {
      const old = batches[place];
      const same =
        old?.list.length === list.length && list.every((one, at) => one === old.list[at]);
      return same ? old : { list, path: pathOf(list) };
    });
    return batches.flatMap(({ path }) => path ?? []);
  };
}

function leavesCell(grid, index, { left, top, right, bottom }) {
  const cell = cellBounds(grid, index);
  return left < cell.left || top < cell.top || right > cell.right || bottom > cell.bottom;
}

/**
 * Returns a function from a layout and its picked runs to the paths of its edited frames. `strays` is
 * one path, or none, of the included frames that may lie over an excluded one.
 */
export function createEditedTracer() {
  const batchers = [createBatcher(), createBatcher(), createBatcher()];
  const traceStrays = createBatcher();
  return (layout, pickedRuns) => {
    const { indexes, bounds } = editedFrames(layout);
    const count = cellCount(layout.grid);
    const [all, excluded, picked] = [[[0, count]], layout.excluded, pickedRuns].map(
      (runs, kind) => {
        const flags = runFlags(runs, count);
        const lists = Array.from({ length: Math.ceil(count / BATCH) }, () => []);
        for (let place = 0; runs.length > 0 && place < indexes.length; place++) {
          if (flags[indexes[place]]) lists[Math.floor(indexes[place] / BATCH)].push(bounds[place]);
        }
        return batchers[kind](lists);
      },
    );
    const isExcluded = runFlags(layout.excluded, count);
    const straying = (layout.excluded.length > 0 ? bounds : []).filter(
      (one, place) => !isExcluded[indexes[place]] && leavesCell(layout.grid, indexes[place], one),
    );
    return { all, excluded, picked, strays: traceStrays([straying])[0] };
  };
}

export function drawEditedFrames(canvas, view, { grid, paths }, inks) {
  'worklet';
  if (paths.all.length === 0) return;
  const { strength, boldWidth } = lineWeights(grid, view.zoom);
  const uniforms = [inks.veil, inks.hatch].flatMap(colorUniform).concat(view.zoom);
  canvas.save();
  if (paths.strays) clipToPath(canvas, view, paths.strays, ClipOp.Difference);
  drawPaths(canvas, view, paths.excluded, { shader: HATCH.makeShader(uniforms) });
  canvas.restore();
  if (strength === 1)
    drawPaths(canvas, view, paths.all, { color: inks.halo, width: 3.5 * HAIRLINE });
  drawPaths(canvas, view, paths.all, {
    color: `rgba(${inks.editedLine}, ${Math.min(1, 2 * strength)})`,
    width: strength === 1 ? 1.5 * HAIRLINE : HAIRLINE,
  });
  drawPaths(canvas, view, paths.picked, { color: inks.pickedWash });
  drawPaths(canvas, view, paths.picked, { color: inks.pickedLine, width: boldWidth * 1.5 });
}
