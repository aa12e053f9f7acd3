import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import { useTileRow } from '../../hooks/useTileRow.js';
import { commonBox } from '../../slicing/index.js';
import AppText from '../AppText.js';
import FrameTiles from '../canvas/FrameTiles.js';
import Card from '../Card.js';

export default function ExportSummary({ frames }) {
  const t = useTranslator();
  const { slots, size, gap, onLayout } = useTileRow();
  const first = useMemo(() => frames.slice(0, slots), [frames, slots]);
  const box = useMemo(() => commonBox(first), [first]);

  return (
    <Card style={styles.card}>
      <AppText kind="headline">{t('count.frames', { count: frames.length })}</AppText>
      <AppText kind="detail" tone="muted">
        {t('export.contents')}
      </AppText>
      <View style={[styles.tiles, { height: size }]} onLayout={onLayout}>
        <FrameTiles frames={first} box={box} size={size} gap={gap} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 16 }, tiles: { marginTop: 12 } });
