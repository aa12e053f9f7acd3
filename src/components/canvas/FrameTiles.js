import { ClipOp } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { RADIUS } from '../../constants/tokens.js';
import { useOpenProject } from '../../hooks/useKerf.js';
import { usePalette } from '../../hooks/useStyles.js';
import { placeInBox } from '../../slicing/index.js';
import { toScreen } from '../../utils/viewport.js';
import { drawChecker, drawPixels, recordPicture } from './drawing.js';
import PictureCanvas from './PictureCanvas.js';

const INSET = 3;

/** Draws `frames` in a row of square tiles, all on one canvas and at the scale of `box`. */
export default function FrameTiles({ frames, box, size, gap }) {
  const { image } = useOpenProject().sheet;
  const { checker } = usePalette();

  const picture = useMemo(() => {
    const zoom = (size - 2 * INSET) / Math.max(box.width, box.height);
    return recordPicture((canvas) => {
      frames.forEach((frame, slot) => {
        const rect = { x: slot * (size + gap), y: 0, width: size, height: size };
        const x = rect.x + (size - box.width * zoom) / 2;
        const view = { zoom, x, y: (size - box.height * zoom) / 2 };
        canvas.save();
        canvas.clipRRect({ rect, rx: RADIUS.field, ry: RADIUS.field }, ClipOp.Intersect, true);
        drawChecker(canvas, rect, checker);
        drawPixels(canvas, image, frame, toScreen(view, placeInBox(frame, box)));
        canvas.restore();
      });
    });
  }, [frames, box, size, gap, image, checker]);

  return <PictureCanvas picture={picture} />;
}
