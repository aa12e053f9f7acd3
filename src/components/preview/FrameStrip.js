import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, TOUCH } from '../../constants/designTokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import FrameTiles from '../canvas/FrameTiles.js';
import Tappable from '../Tappable.js';

const LEAST_GAP = 4;

function Marker({ playhead, slots, gap }) {
  const styles = useStyles(stylesFor);
  const left = (useStore(playhead).place % slots) * (TOUCH + gap);
  return <View style={[styles.marker, { left }]} />;
}

/** The frames around the playhead, a row at a time, in as many tiles as a thumb can hit. */
export default function FrameStrip({ reel: { frames, box }, playhead, onPick }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const [width, setWidth] = useState(TOUCH);
  const onLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  const slots = Math.max(1, Math.floor((width + LEAST_GAP) / (TOUCH + LEAST_GAP)));
  const gap = (width - slots * TOUCH) / Math.max(1, slots - 1);
  const first = useStore(playhead, ({ place }) => place - (place % slots));
  const shown = useMemo(() => frames.slice(first, first + slots), [frames, first, slots]);

  return (
    <View style={[styles.strip, { gap }]} onLayout={onLayout}>
      <FrameTiles frames={shown} box={box} size={TOUCH} gap={gap} />
      {shown.map(({ label }, slot) => (
        <Tappable
          key={slot}
          aria-label={t('preview.showFrame', { name: label })}
          style={styles.tile}
          onPress={() => onPick(first + slot)}
        />
      ))}
      <Marker playhead={playhead} slots={slots} gap={gap} />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    strip: { flexDirection: 'row' },
    tile: { borderRadius: RADIUS.field },
    marker: {
      position: 'absolute',
      width: TOUCH,
      height: TOUCH,
      borderRadius: RADIUS.field,
      borderWidth: 2.5,
      borderColor: palette.star,
      pointerEvents: 'none',
    },
  });
