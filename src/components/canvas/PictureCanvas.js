import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  isSharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { recordPicture } from './drawing.js';

/** Disposes the picture that `held` had until now. */
function hold(held, picture) {
  'worklet';
  if (held.get() !== picture) held.get()?.dispose();
  held.set(picture);
}

function blank(shown, held) {
  'worklet';
  shown.set(recordPicture(() => {}));
  hold(held, shown.get());
}

// Memoised, since each render of a Canvas records its whole tree again.
const Surface = memo(function Surface({ shown }) {
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace="srgb" style={FILL}>
        <Picture picture={shown} />
      </Canvas>
    </View>
  );
});

/**
 * Fills its parent with a picture, or a shared value of one, and takes it over. A picture holds the
 * whole sheet in memory, so each is disposed once replaced, and the last is replaced by an empty one.
 */
export default memo(function PictureCanvas({ picture }) {
  const changing = isSharedValue(picture);
  const shown = useDerivedValue(() => (changing ? picture.get() : picture));
  const held = useSharedValue(null);

  useAnimatedReaction(
    () => shown.get(),
    (next) => hold(held, next),
  );
  useLayoutEffect(() => () => scheduleOnUI(blank, shown, held), [shown, held]);

  return <Surface shown={shown} />;
});

const FILL = { flex: 1 };

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
