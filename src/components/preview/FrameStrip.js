import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import { useTileRow } from '../../hooks/useTileRow.js';
import FrameTiles from '../canvas/FrameTiles.js';
import Tappable from '../Tappable.js';

function Marker({ playhead, slots, size, gap }) {
  const styles = useStyles(stylesFor);
  const left = (useStore(playhead).place % slots) * (size + gap);
  return <View style={[styles.marker, { left, width: size, height: size }]} />;
}

/** The frames around the playhead, a row at a time. */
export default function FrameStrip({ reel: { frames, box }, playhead, onPick }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { onLayout, ...row } = useTileRow();
  const { slots, size, gap } = row;
  const first = useStore(playhead, ({ place }) => place - (place % slots));
  const shown = useMemo(() => frames.slice(first, first + slots), [frames, first, slots]);

  return (
    <View style={[styles.strip, { height: size, gap }]} onLayout={onLayout}>
      <FrameTiles frames={shown} box={box} size={size} gap={gap} />
      {shown.map(({ label }, slot) => (
        <Tappable
          key={slot}
          aria-label={t('preview.showFrame', { name: label })}
          style={[styles.tile, { width: size }]}
          onPress={() => onPick(first + slot)}
        />
      ))}
      <Marker playhead={playhead} {...row} />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    strip: { flexDirection: 'row' },
    tile: { borderRadius: RADIUS.field },
    marker: {
      position: 'absolute',
      borderRadius: RADIUS.field,
      borderWidth: 2.5,
      borderColor: palette.star,
      pointerEvents: 'none',
    },
  });
