import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { RADIUS } from '../../constants/designTokens.js';
import { LOW_AREA } from '../../utils/viewport.js';
import Card from '../Card.js';
import { useCanvasGesture } from './useCanvasGesture.js';
import ZoomChip from './ZoomChip.js';

const WIDE_AREA = 480;

/**
 * The part of a canvas that is in view. It holds zoom and one more `chip`, and takes the gestures:
 * `touches` are the options of `useCanvasGesture`.
 */
export default function TouchArea({ viewport, label, chip, children, ...touches }) {
  const gesture = useCanvasGesture(viewport, touches);
  const [{ low, roomy }, setShape] = useState({ low: false, roomy: true });

  function measure({ nativeEvent: { layout } }) {
    // A covered screen may report no size at all.
    if (layout.width === 0 || layout.height === 0) return;
    const isLow = layout.height < LOW_AREA;
    setShape({ low: isLow, roomy: !isLow || layout.width > WIDE_AREA });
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
        <ZoomChip viewport={viewport} roomy={roomy} />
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
