import { RobotoMono_500Medium } from '@expo-google-fonts/roboto-mono/500Medium';
import { useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useOpenProject } from '../../hooks/useKerf.js';
import { usePalette } from '../../hooks/useStyles.js';
import { boundsAt, runsHold } from '../../slicing/index.js';
import { toScreen } from '../../utils/viewport.js';
import { drawChecker, drawPixels, recordPicture } from './drawing.js';
import { drawEditedMark, drawIndexes, drawSelection, INDEX_FONT_SIZE } from './frameBadges.js';
import { drawGrid, drawLoneFrame, makeCellMarks } from './gridShader.js';
import { canvasInks } from './inks.js';
import PictureCanvas from './PictureCanvas.js';

const ONE_CELL = { rows: 1, cols: 1 };
const LONE_INCLUDED = makeCellMarks(ONE_CELL, [], []);
const LONE_EXCLUDED = makeCellMarks(ONE_CELL, [[0, 0]], []);

function overlayOf({ grid, excluded, edited }) {
  const indexes = Object.keys(edited).map(Number);
  return {
    grid,
    edited,
    marks: makeCellMarks(grid, excluded, indexes),
    lone: indexes.map((index) => ({
      bounds: edited[index],
      marks: runsHold(excluded, index) ? LONE_EXCLUDED : LONE_INCLUDED,
    })),
  };
}

/** The sheet under a `layout`, which is null while a `draft` is invalid. */
export default function SheetCanvas({ viewport, layout, selected, draft, cutsArt }) {
  const { sheet } = useOpenProject();
  const { image, width, height } = sheet;
  const overview = sheet.overview();
  const { view, area } = viewport;
  const palette = usePalette();
  const { checker } = palette;
  const font = useFont(RobotoMono_500Medium, INDEX_FONT_SIZE);

  const inks = useMemo(() => canvasInks(palette, { draft, cutsArt }), [palette, draft, cutsArt]);
  const overlay = useMemo(() => layout && overlayOf(layout), [layout]);
  const selection = useMemo(
    () => (selected === null ? null : boundsAt(layout, selected)),
    [layout, selected],
  );

  const picture = useDerivedValue(() =>
    recordPicture((canvas, paint) => {
      const at = view.get();
      if (at.zoom === 0) return;
      const whole = { left: 0, top: 0, right: width, bottom: height };
      drawChecker(canvas, toScreen(at, whole), checker);
      const shown =
        overview && width * at.zoom <= overview.width ? overview : { image, width, height };
      const shownBounds = { ...whole, right: shown.width, bottom: shown.height };
      drawPixels(canvas, shown.image, shownBounds, toScreen(at, whole));
      if (!overlay) return;

      drawGrid(canvas, at, whole, overlay.grid, overlay.marks, inks);
      for (const { bounds, marks } of overlay.lone) {
        drawLoneFrame(canvas, at, bounds, marks, { ...inks, line: inks.edited });
        drawEditedMark(canvas, paint, toScreen(at, bounds), inks);
      }
      if (font && !draft) drawIndexes(canvas, paint, font, at, area.get(), overlay, inks);
      if (selection) drawSelection(canvas, paint, font, selected, toScreen(at, selection), inks);
    }),
  );

  return <PictureCanvas picture={picture} />;
}
