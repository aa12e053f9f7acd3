import { StyleSheet, View } from 'react-native';
import { List, Switch } from 'react-native-paper';
import { RADIUS, TOUCH, TYPE_SCALE } from '../constants/designTokens.js';
import { useDeliberatePress } from '../hooks/useDeliberatePress.js';
import { usePalette } from '../hooks/useStyles.js';

/** A `title` over a `detail`, between two elements. With `onPress` it is a button. */
export default function ListRow(props) {
  const { title, detail, kind = 'row', tone = 'ink', leading, trailing, style, ...rest } = props;
  const palette = usePalette();
  const press = useDeliberatePress(props);
  return (
    <List.Item
      borderless
      {...(props.onPress ? { role: 'button' } : { accessible: false })}
      {...rest}
      title={title}
      titleNumberOfLines={0}
      titleStyle={[TYPE_SCALE[kind], { color: palette[tone] }]}
      description={detail}
      descriptionNumberOfLines={0}
      descriptionStyle={[TYPE_SCALE.detail, { color: palette.muted }]}
      left={() => leading}
      right={() => trailing}
      style={[styles.item, props.disabled && styles.disabled]}
      containerStyle={[styles.row, style]}
      contentStyle={styles.words}
      onPress={props.onPress && press}
    />
  );
}

/** A switch whose whole row is the target. Its children stand before the label. */
export function SwitchRow({ label, value, onChange, children, ...props }) {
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
  item: { paddingVertical: 0, paddingRight: 0, borderRadius: RADIUS.card },
  disabled: { opacity: 0.4 },
  row: { minHeight: TOUCH, alignItems: 'center', gap: 12, marginVertical: 0 },
  words: { flexBasis: 0, gap: 2, paddingLeft: 0, paddingVertical: 2 },
  track: { padding: 4, borderRadius: RADIUS.pill, pointerEvents: 'none' },
});
