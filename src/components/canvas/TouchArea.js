import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import ZoomChip from './ZoomChip.js';

/** The part of a canvas that is in view: it takes the gestures, and holds the zoom chip. */
export default function TouchArea({ viewport, label, children }) {
  return (
    <View style={styles.area} onLayout={viewport.onLayout}>
      <GestureDetector gesture={viewport.gesture}>
        <View accessible role="img" aria-label={label} style={styles.area} />
      </GestureDetector>
      {children}
      <ZoomChip viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
