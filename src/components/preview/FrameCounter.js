import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../AppText.js';

export default function FrameCounter({ playhead, count }) {
  // Padded, so that the chip keeps its width while it plays.
  const number = String(useStore(playhead) + 1).padStart(String(count).length, '0');
  return (
    <AppText role="timer" kind="code" style={styles.counter}>
      {`${number} / ${count}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ counter: { padding: 12.5 } });
