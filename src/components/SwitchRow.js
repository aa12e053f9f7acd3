import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { RADIUS } from '../constants/tokens.js';
import { usePalette } from '../hooks/useStyles.js';
import ListRow from './ListRow.js';

/** A switch whose whole row is the target. Its children stand before the label. */
export default function SwitchRow({ label, value, onChange, children, ...props }) {
  const palette = usePalette();
  const track = value ? palette.highlight : palette.line;
  const thumb = value ? palette.onHighlight : palette.muted;
  const colors = { color: thumb, thumbColor: thumb, trackColor: { true: track, false: track } };
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      leading={children}
      title={label}
      trailing={
        <View aria-hidden inert style={[styles.track, { backgroundColor: track }]}>
          <Switch value={value} {...colors} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 4, borderRadius: RADIUS.pill, pointerEvents: 'none' },
});
