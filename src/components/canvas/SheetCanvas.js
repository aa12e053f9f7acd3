import { RobotoMono_500Medium } from '@expo-google-fonts/roboto-mono/500Medium';
import { useFont } from '@shopify/react-native-skia';
import { memo, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { useEditor, useOpenProject } from '../../hooks/useKerf.js';
import { usePalette } from '../../hooks/useStyles.js';
import { editedFrames, layoutAfter } from '../../slicing/index.js';
import { selectedFrame } from '../../stores/editorStore.js';
import { toScreen } from '../../utils/viewport.js';
import { drawCells, lineWeights, makeCellMarks } from './cells.js';
import { drawChecker, drawPaths, drawPixels, pathOf, recordPicture } from './drawing.js';
import { createEditedTracer, drawEditedFrames, followsArt } from './editedFrames.js';
import PictureCanvas from './PictureCanvas.js';
import {
  animationLabels,
  drawIndexes,
  drawLabels,
  drawMarquee,
  drawSelection,
  packFrames,
  TAG_FONT_SIZE,
} from './tags.js';

const PIXELS_PER_POINT = PixelRatio.get();

/** The canvas's colours. Each line has a halo of the opposite tone, so it shows on any art. */
function canvasInks(palette, draft) {
  const [fore, back] = palette.dark
    ? ['250, 250, 251', '0, 0, 0']
    : ['27, 27, 31', '255, 255, 255'];
  return {
    highlight: palette.highlight,
    onHighlight: palette.onHighlight,
    pickedLine: '#FFB300',
    pickedWash: 'rgba(255, 194, 51, 0.28)',
    editedLine: draft ? '255, 179, 0' : '41, 163, 255',
    tag: 'rgba(27, 27, 31, 0.75)',
    onTag: '#FFFFFF',
    label: palette.card,
    onLabel: palette.ink,
    line: draft ? '#FFB300' : `rgba(${fore}, 0.55)`,
    lineBoost: draft ? 2 : 1,
    halo: draft ? 'rgba(27, 27, 31, 0.3)' : `rgba(${back}, 0.35)`,
    outside: `rgba(18, 18, 21, ${draft ? 0.38 : 0.2})`,
    leftover: `rgba(255, 150, 40, ${draft ? 0.35 : 0.2})`,
    veil: palette.dark ? 'rgba(24, 24, 28, 0.55)' : 'rgba(205, 205, 212, 0.55)',
    hatch: `rgba(${fore}, 0.28)`,
    cutLine: '#E0141C',
    cutCasing: '#FFFFFF',
    cutWash: 'rgba(240, 40, 47, 0.45)',
  };
}

/** What is drawn of a layout, as a few Skia objects: a worklet copies whatever else it captures. */
function useOverlay(layout, picked) {
  const [traceEdited] = useState(createEditedTracer);
  const ofLayout = useMemo(
    () =>
      layout && {
        packed: packFrames(layout),
        labels: animationLabels(layout),
        offGrid: followsArt(layout),
      },
    [layout],
  );
  return useMemo(() => {
    if (!layout) return null;
    const { grid, excluded } = layout;
    const marks = makeCellMarks(grid, excluded, picked, editedFrames(layout).runs);
    return { grid, marks, paths: traceEdited(layout, picked), ...ofLayout };
  }, [layout, picked, ofLayout, traceEdited]);
}

/**
 * The sheet under the project's frames, or under the grid in `review`, whose layout is null while it
 * is invalid. `marquee` is a shared value: the bounds that a finger is dragging out, or null.
 */
export default memo(function SheetCanvas({ viewport, review, marquee, withHandles }) {
  const { sheet } = useOpenProject();
  const { image, width, height } = sheet;
  const overview = sheet.overview();
  const { view, area } = viewport;
  const palette = usePalette();
  const { checker } = palette;
  const font = useFont(RobotoMono_500Medium, TAG_FONT_SIZE);

  const draft = Boolean(review);
  const inks = useMemo(() => canvasInks(palette, draft), [palette, draft]);
  const saved = useEditor((state) => state.layout);
  const proposed = review?.layout;
  const after = useMemo(() => proposed && layoutAfter(saved, proposed), [saved, proposed]);
  const picked = useEditor((state) => state.picked);
  const overlay = useOverlay(draft ? after : saved, picked);
  const selection = useEditor(useShallow((state) => (draft ? null : selectedFrame(state))));
  const cutList = review?.cuts;
  const cuts = useMemo(() => pathOf(cutList ?? []), [cutList]);

  const picture = useDerivedValue(() =>
    recordPicture((canvas, paint) => {
      const at = view.get();
      if (at.zoom === 0) return;
      const whole = { left: 0, top: 0, right: width, bottom: height };
      drawChecker(canvas, toScreen(at, whole), checker);
      const fromAfar = overview && width * at.zoom * PIXELS_PER_POINT <= overview.width;
      const shown = fromAfar ? overview : { image, width, height };
      const shownBounds = { ...whole, right: shown.width, bottom: shown.height };
      drawPixels(canvas, shown.image, shownBounds, toScreen(at, whole));
      if (!overlay) return;

      const { grid } = overlay;
      drawCells(canvas, at, whole, overlay, marquee.get(), inks);
      drawEditedFrames(canvas, at, overlay, inks);
      if (cuts) {
        const cutWidth = lineWeights(grid, at.zoom).boldWidth;
        drawPaths(canvas, at, [cuts], { color: inks.cutWash });
        drawPaths(canvas, at, [cuts], { color: inks.cutCasing, width: 2 * cutWidth });
        drawPaths(canvas, at, [cuts], { color: inks.cutLine, width: cutWidth });
      }
      if (font && !draft) {
        drawIndexes(canvas, paint, font, at, area.get(), grid, overlay.packed, inks);
        drawLabels(canvas, paint, font, at, area.get(), overlay.labels, inks);
      }
      if (selection) {
        // The number stands clear of the first handle.
        const tag = `${withHandles ? '  ' : ''}${selection.index}`;
        drawSelection(canvas, paint, font, tag, toScreen(at, selection), inks);
      }
      if (marquee.get()) drawMarquee(canvas, paint, toScreen(at, marquee.get()), inks);
    }),
  );

  return <PictureCanvas picture={picture} />;
});
