import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. Memoised, since each render of a Canvas records its whole tree again. */
export default memo(function PictureCanvas({ picture }) {
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace="srgb" style={FILL}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

const FILL = { flex: 1 };

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
