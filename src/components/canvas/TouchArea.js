import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { RADIUS } from '../../constants/tokens.js';
import { LOW_AREA } from '../../utils/viewport.js';
import Card from '../Card.js';
import { useCanvasGesture } from './useCanvasGesture.js';
import ZoomChip from './ZoomChip.js';

/** The part of a canvas that is in view. It takes the gestures, and holds zoom and one more `chip`. */
export default function TouchArea({ viewport, label, chip, children, ...touches }) {
  const gesture = useCanvasGesture(viewport, touches);
  const [low, setLow] = useState(false);

  function measure({ nativeEvent: { layout } }) {
    // A covered screen may report no size at all.
    if (layout.width === 0 || layout.height === 0) return;
    setLow(layout.height < LOW_AREA);
    viewport.resize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.area} onLayout={measure}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={styles.area} />
      </GestureDetector>
      {children}
      {chip && (
        <Card floating style={[styles.chip, low ? styles.underZoom : styles.left]}>
          {chip}
        </Card>
      )}
      <Card floating style={[styles.chip, styles.right]}>
        <ZoomChip viewport={viewport} roomy={!low} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  chip: { position: 'absolute', top: 8, flexDirection: 'row', borderRadius: RADIUS.pill },
  left: { left: 8 },
  right: { right: 8 },
  underZoom: { top: 60, right: 8 },
});
