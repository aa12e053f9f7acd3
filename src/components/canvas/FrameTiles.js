import { ClipOp } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { RADIUS } from '../../constants/tokens.js';
import { useOpenProject } from '../../hooks/useKerf.js';
import { usePalette } from '../../hooks/useStyles.js';
import { imageOf, scaled } from '../../services/imaging/pictures.js';
import { commonBox, placeInBox } from '../../slicing/playback.js';
import { toScreen } from '../../utils/viewport.js';
import { useCutout } from '../preview/useCutout.js';
import { drawChecker, drawPixels, recordPicture } from './drawing.js';
import PictureCanvas from './PictureCanvas.js';

const INSET = 3;

/** The picture keeps what it draws, so it is given no more pixels than the screen can show. */
function drawCutOut(canvas, cutout, frame, rect, zoom) {
  const size = scaled(commonBox([frame]), Math.min(1, zoom * PixelRatio.get()));
  const image = imageOf(cutout, frame, size);
  const whole = { left: 0, top: 0, right: image.width(), bottom: image.height() };
  drawPixels(canvas, image, whole, rect);
  image.dispose();
}

/**
 * Draws `frames` as export will write them, in square tiles on one canvas, `columns` to a row.
 * `box` sets the scale of all, or is a list with one for each. A missing frame leaves a bare tile.
 */
export default function FrameTiles({ frames, box, size, gap, columns = frames.length }) {
  const { image } = useOpenProject().sheet;
  const { cutout } = useCutout();
  const { checker } = usePalette();

  const picture = useMemo(() => {
    function drawFrame(canvas, frame, { width, height }, tile) {
      const zoom = (size - 2 * INSET) / Math.max(width, height);
      const x = tile.x + (size - width * zoom) / 2;
      const y = tile.y + (size - height * zoom) / 2;
      const rect = toScreen({ zoom, x, y }, placeInBox(frame, { width, height }));
      if (cutout) drawCutOut(canvas, cutout, frame, rect, zoom);
      else drawPixels(canvas, image, frame, rect);
    }

    return recordPicture((canvas) => {
      frames.forEach((frame, slot) => {
        const [x, y] = [slot % columns, Math.floor(slot / columns)].map((at) => at * (size + gap));
        const rect = { x, y, width: size, height: size };
        canvas.save();
        canvas.clipRRect({ rect, rx: RADIUS.field, ry: RADIUS.field }, ClipOp.Intersect, true);
        drawChecker(canvas, rect, checker);
        if (frame && cutout !== undefined) drawFrame(canvas, frame, box[slot] ?? box, rect);
        canvas.restore();
      });
    });
  }, [frames, box, size, gap, columns, image, cutout, checker]);

  return <PictureCanvas picture={picture} />;
}
