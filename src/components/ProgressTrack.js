import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles.js';

export default function ProgressTrack({ label, share }) {
  const styles = useStyles(stylesFor);
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: palette.line },
    done: { flex: 1, borderRadius: 4, backgroundColor: palette.highlight },
  });
