import { ClipOp, PaintStyle, Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { RADIUS } from '../../constants/designTokens.js';
import { useOpenProject } from '../../hooks/useKerf.js';
import { usePalette } from '../../hooks/useStyles.js';
import { placeInBox } from '../../slicing/playback.js';
import { toScreen } from '../../utils/viewport.js';
import { createFrameImages } from '../preview/frameImages.js';
import { useCutout } from '../preview/useCutout.js';
import { drawChecker, drawPixels, recordPicture } from './drawing.js';
import PictureCanvas from './PictureCanvas.js';

const INSET = 3;

/**
 * Draws `frames` as export will write them, in square tiles on one canvas, `columns` to a row.
 * `box` sets the scale of all, or is a list with one for each. A missing frame leaves a bare tile.
 */
export default function FrameTiles({ frames, box, size, gap, columns = frames.length }) {
  const { image } = useOpenProject().sheet;
  const { cutout } = useCutout();
  const { checker, line } = usePalette();
  const images = useMemo(() => cutout && createFrameImages(cutout), [cutout]);
  useEffect(() => images?.clear, [images]);

  const picture = useMemo(() => {
    function drawFrame(canvas, frame, { width, height }, tile) {
      const zoom = (size - 2 * INSET) / Math.max(width, height);
      const x = tile.x + (size - width * zoom) / 2;
      const y = tile.y + (size - height * zoom) / 2;
      const rect = toScreen({ zoom, x, y }, placeInBox(frame, { width, height }));
      const cut = images?.get(frame, Math.min(1, zoom * PixelRatio.get()));
      drawPixels(canvas, cut?.image ?? image, cut?.bounds ?? frame, rect);
      if (cut && !cut.isKept) cut.image.dispose();
    }

    return recordPicture((canvas, edge) => {
      edge.setStyle(PaintStyle.Stroke);
      edge.setStrokeWidth(2);
      edge.setColor(Skia.Color(line));
      frames.forEach((frame, slot) => {
        const [x, y] = [slot % columns, Math.floor(slot / columns)].map((at) => at * (size + gap));
        const rect = { x, y, width: size, height: size };
        const tile = { rect, rx: RADIUS.field, ry: RADIUS.field };
        canvas.save();
        canvas.clipRRect(tile, ClipOp.Intersect, true);
        drawChecker(canvas, rect, checker);
        canvas.drawRRect(tile, edge);
        if (frame && images !== undefined) drawFrame(canvas, frame, box[slot] ?? box, rect);
        canvas.restore();
      });
    });
  }, [frames, box, size, gap, columns, image, images, checker, line]);

  return <PictureCanvas picture={picture} />;
}
