import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, TOUCH } from '../../constants/designTokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import FrameTiles from '../canvas/FrameTiles.js';
import Tappable from '../Tappable.js';

const GAP = 6;

function Marker({ playhead, slots, size }) {
  const styles = useStyles(stylesFor);
  const left = (useStore(playhead).place % slots) * (size + GAP);
  return <View style={[styles.marker, { left, width: size, height: size }]} />;
}

/** The frames around the playhead, a row at a time, in as many tiles as a thumb can hit. */
export default function FrameStrip({ reel: { frames, box }, playhead, onPick }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const [width, setWidth] = useState(TOUCH);
  const onLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  const slots = Math.max(1, Math.floor((width + GAP) / (TOUCH + GAP)));
  const size = (width + GAP) / slots - GAP;
  const first = useStore(playhead, ({ place }) => place - (place % slots));
  const shown = useMemo(() => frames.slice(first, first + slots), [frames, first, slots]);

  return (
    <View style={[styles.strip, { height: size }]} onLayout={onLayout}>
      <FrameTiles frames={shown} box={box} size={size} gap={GAP} />
      {shown.map(({ label }, slot) => (
        <Tappable
          key={slot}
          aria-label={t('preview.showFrame', { name: label })}
          style={[styles.tile, { width: size }]}
          onPress={() => onPick(first + slot)}
        />
      ))}
      <Marker playhead={playhead} slots={slots} size={size} />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', gap: GAP },
    tile: { borderRadius: RADIUS.field },
    marker: {
      position: 'absolute',
      borderRadius: RADIUS.field,
      borderWidth: 2.5,
      borderColor: palette.star,
      pointerEvents: 'none',
    },
  });
