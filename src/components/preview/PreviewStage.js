import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { RADIUS } from '../../constants/tokens.js';
import { useEditor, useTranslator, useOpenProject } from '../../hooks/useKerf.js';
import { useStyles, usePalette } from '../../hooks/useStyles.js';
import { useViewport } from '../canvas/useViewport.js';
import { placeInBox } from '../../slicing/index.js';
import { toScreen } from '../../utils/viewport.js';
import { drawChecker, drawPixels, recordPicture } from '../canvas/drawing.js';
import PictureCanvas from '../canvas/PictureCanvas.js';
import TouchArea from '../canvas/TouchArea.js';
import FrameCounter from './FrameCounter.js';

const PLAIN_GROUNDS = { black: ['#000000', '#000000'], white: ['#FFFFFF', '#FFFFFF'] };

export default function PreviewStage({ frames, box, playhead }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { checker } = usePalette();
  const { image } = useOpenProject().sheet;
  const ground = PLAIN_GROUNDS[useEditor((state) => state.project.previewBg)] ?? checker;
  const viewport = useViewport(box);
  const { view, area } = viewport;

  const shown = useSharedValue(frames[0]);
  useEffect(
    () => playhead.subscribe((position) => shown.set(frames[position])),
    [playhead, shown, frames],
  );

  const picture = useDerivedValue(() =>
    recordPicture((canvas) => {
      drawChecker(canvas, { x: 0, y: 0, ...area.get() }, ground);
      drawPixels(canvas, image, shown.get(), toScreen(view.get(), placeInBox(shown.get(), box)));
    }),
  );

  return (
    <View style={styles.stage}>
      <PictureCanvas picture={picture} />
      <TouchArea
        viewport={viewport}
        label={t('preview.canvas')}
        chip={<FrameCounter playhead={playhead} count={frames.length} />}
      />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    stage: {
      flex: 1,
      minHeight: 160,
      overflow: 'hidden',
      borderRadius: RADIUS.panel,
      borderWidth: 1,
      borderColor: palette.line,
    },
  });
