import { PaintStyle, Skia } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';
import { RADIUS } from '../../constants/designTokens.js';
import { useEditor, useOpenProject, useTranslator } from '../../hooks/useKerf.js';
import { usePalette, useStyles } from '../../hooks/useStyles.js';
import { placeInBox } from '../../slicing/playback.js';
import { toScreen } from '../../utils/viewport.js';
import AppText from '../AppText.js';
import { drawChecker, drawPixels, recordPicture } from '../canvas/drawing.js';
import PictureCanvas from '../canvas/PictureCanvas.js';
import TouchArea from '../canvas/TouchArea.js';
import { useViewport } from '../canvas/useViewport.js';
import { createFrameImages } from './frameImages.js';
import { useCutout } from './useCutout.js';

const PLAIN_GROUNDS = { black: ['#000000', '#000000'], white: ['#FFFFFF', '#FFFFFF'] };
// A grey that shows on each of the grounds.
const FRAME_EDGE = '#8A8A8A';

/** Runs where the stage is drawn, so that no image is disposed while it may yet be recorded. */
function replaceShown(shown, next) {
  'worklet';
  const old = shown.get();
  shown.set(next);
  if (old?.cut && !old.cut.isKept) old.cut.image.dispose();
}

/** A shared value for the `frame` at the playhead, with its `cut` image if there is a cutout. */
function useShownFrame({ frames, box }, playhead) {
  const { cutout } = useCutout();
  const shown = useSharedValue(null);

  useEffect(() => {
    if (cutout === undefined) return undefined;
    const images = cutout && createFrameImages(cutout);
    function show({ place }) {
      const frame = frames[place];
      const target = placeInBox(frame, box);
      scheduleOnUI(replaceShown, shown, { frame, target, cut: images?.get(frame) });
    }
    show(playhead.getState());
    const unsubscribe = playhead.subscribe(show);
    return () => {
      unsubscribe();
      scheduleOnUI(replaceShown, shown, null);
      images?.clear();
    };
  }, [frames, box, playhead, cutout, shown]);

  return shown;
}

/** A line just outside `rect`, so that it hides none of the frame. */
function drawEdge(canvas, paint, { x, y, width, height }) {
  'worklet';
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(1);
  paint.setColor(Skia.Color(FRAME_EDGE));
  canvas.drawRect({ x: x - 0.5, y: y - 0.5, width: width + 1, height: height + 1 }, paint);
}

/** The end of the shown frame's file name. A long name gives way to the number. */
function FrameLabel({ frames, playhead }) {
  const styles = useStyles(stylesFor);
  const { label } = frames[useStore(playhead).place];
  const numberAt = label.lastIndexOf('_') + 1;
  return (
    <View accessible role="timer" style={styles.label}>
      <AppText kind="code" numberOfLines={1} style={styles.name}>
        {label.slice(0, numberAt)}
      </AppText>
      <AppText kind="code">{label.slice(numberAt)}</AppText>
    </View>
  );
}

export default function PreviewStage({ reel, playhead }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { checker } = usePalette();
  const { image } = useOpenProject().sheet;
  const ground = PLAIN_GROUNDS[useEditor((state) => state.project.previewBg)] ?? checker;
  const viewport = useViewport({ ...reel.box, wholeZoom: true });
  const { view, area } = viewport;
  const shown = useShownFrame(reel, playhead);

  const picture = useDerivedValue(() =>
    recordPicture((canvas, paint) => {
      drawChecker(canvas, { x: 0, y: 0, ...area.get() }, ground);
      if (!shown.get()) return;
      const { frame, target, cut } = shown.get();
      const rect = toScreen(view.get(), target);
      drawEdge(canvas, paint, rect);
      drawPixels(canvas, cut?.image ?? image, cut?.bounds ?? frame, rect);
    }),
  );

  return (
    <View style={styles.stage}>
      <PictureCanvas picture={picture} />
      <TouchArea
        viewport={viewport}
        label={t('preview.canvas')}
        chip={<FrameLabel frames={reel.frames} playhead={playhead} />}
      />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    stage: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: RADIUS.panel,
      borderWidth: 1,
      borderColor: palette.line,
    },
    label: { flexDirection: 'row', maxWidth: 140, padding: 12.5 },
    name: { flexShrink: 1 },
  });
