import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import { toScreen } from '../../utils/viewport.js';
import { showsHandles } from './grips.js';

const KNOB = 18;

function Knob({ corner, view, target }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const share = corner === 'start' ? 0 : 1;

  const position = useAnimatedStyle(() => {
    const bounds = target.get()?.bounds;
    const rect = bounds && toScreen(view.get(), bounds);
    if (!rect || !showsHandles(rect)) return { display: 'none' };
    return {
      display: 'flex',
      transform: [
        { translateX: rect.x + rect.width * share },
        { translateY: rect.y + rect.height * share },
      ],
    };
  });

  return (
    <Animated.View role="img" aria-label={t(`handles.${corner}`)} style={[styles.knob, position]} />
  );
}

/** Shows the handles of `target`. They take no touches: the canvas decides what a finger grips. */
export default function CornerHandles(props) {
  return ['start', 'end'].map((corner) => <Knob key={corner} corner={corner} {...props} />);
}

const stylesFor = (palette) =>
  StyleSheet.create({
    knob: {
      position: 'absolute',
      left: -KNOB / 2,
      top: -KNOB / 2,
      width: KNOB,
      height: KNOB,
      borderRadius: KNOB / 2,
      borderWidth: 2,
      borderColor: palette.onHighlight,
      backgroundColor: palette.highlight,
      pointerEvents: 'none',
    },
  });
