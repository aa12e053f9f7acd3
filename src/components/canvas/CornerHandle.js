import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TOUCH } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';

const KNOB = 18;

// Each target lies mostly outside the cell, so the two stay apart on a small one.
const CORNERS = {
  start: { edgeX: 'left', edgeY: 'top', knobAt: TOUCH - 12 },
  end: { edgeX: 'right', edgeY: 'bottom', knobAt: 12 },
};

/** Drags one corner of `bounds`, and reports its two edges in whole pixels. */
export default function CornerHandle({ corner, view, bounds, onDrag, onSettle }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { edgeX, edgeY, knobAt } = CORNERS[corner];
  const x = bounds[edgeX];
  const y = bounds[edgeY];
  const grip = useRef(null);

  const grab = useStableCallback(({ absoluteX, absoluteY }) => {
    grip.current = { x, y, absoluteX, absoluteY, zoom: view.get().zoom };
  });
  const drag = useStableCallback(({ absoluteX, absoluteY }) => {
    const from = grip.current;
    const nextX = from.x + Math.round((absoluteX - from.absoluteX) / from.zoom);
    const nextY = from.y + Math.round((absoluteY - from.absoluteY) / from.zoom);
    if (nextX !== x || nextY !== y) onDrag({ [edgeX]: nextX, [edgeY]: nextY });
  });
  const release = useStableCallback(() => onSettle?.());
  const gesture = useMemo(
    () => Gesture.Pan().runOnJS(true).minDistance(0).onBegin(grab).onUpdate(drag).onEnd(release),
    [grab, drag, release],
  );

  const position = useAnimatedStyle(() => {
    const at = view.get();
    return {
      transform: [
        { translateX: at.x + x * at.zoom - knobAt },
        { translateY: at.y + y * at.zoom - knobAt },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        role="img"
        aria-label={t(`handles.${corner}`)}
        style={[styles.target, position]}
      >
        <View style={[styles.knob, { left: knobAt - KNOB / 2, top: knobAt - KNOB / 2 }]} />
      </Animated.View>
    </GestureDetector>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    target: { position: 'absolute', left: 0, top: 0, width: TOUCH, height: TOUCH },
    knob: {
      width: KNOB,
      height: KNOB,
      borderRadius: KNOB / 2,
      borderWidth: 2,
      borderColor: palette.onHighlight,
      backgroundColor: palette.highlight,
    },
  });
