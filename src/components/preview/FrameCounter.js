import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, TOUCH } from '../../constants/look.js';
import AppText from '../AppText.js';
import Card from '../Card.js';

export default function FrameCounter({ playhead, count }) {
  const position = useStore(playhead);
  return (
    <Card floating role="timer" style={styles.counter}>
      <AppText kind="code">{`${position + 1} / ${count}`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    top: 8,
    left: 8,
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
