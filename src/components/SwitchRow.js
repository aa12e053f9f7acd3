import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens.js';
import { useStyles } from '../hooks/useStyles.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

/** A switch whose whole row is the target. */
export default function SwitchRow({ label, value, onChange }) {
  const styles = useStyles(stylesFor);
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <AppText kind="row" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Tappable>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 8, borderRadius: RADIUS.field },
    label: { flex: 1 },
    track: { width: 52, padding: 4, borderRadius: RADIUS.pill, backgroundColor: palette.line },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.highlight },
    knob: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.muted },
    knobOn: { backgroundColor: palette.onHighlight },
  });
