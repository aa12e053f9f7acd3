import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { EDGE, RADIUS, TYPE_SCALE } from '../constants/designTokens.js';
import { useStyles } from '../hooks/useStyles.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A button, or a checkbox if `checked` is given. Its target is taller than the chip in it. */
export default function PillChip({ label, icon, checked, ...props }) {
  const styles = useStyles(stylesFor);
  const state = checked !== undefined && { role: 'checkbox', 'aria-checked': checked };
  const mark = checked ? { name: icon, tone: 'onHighlight' } : { name: `${icon}-outline` };
  return (
    <Tappable aria-label={label} {...state} {...props} style={styles.target}>
      <Chip
        aria-hidden
        accessibilityRole="none"
        compact
        icon={icon && (() => <Icon {...mark} size={15} style={styles.icon} />)}
        style={[styles.chip, checked && styles.checked]}
        textStyle={[styles.label, checked && styles.checkedLabel]}
      >
        {label}
      </Chip>
    </Tappable>
  );
}

/** One row of chips that scrolls sideways, out to the screen's edges. */
export function ChipRail({ children }) {
  const styles = useStyles(stylesFor);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    target: { alignItems: 'stretch', maxWidth: '100%', borderRadius: RADIUS.panel },
    chip: { borderRadius: RADIUS.panel, borderColor: palette.line, backgroundColor: palette.card },
    checked: { borderColor: palette.highlight, backgroundColor: palette.highlight },
    icon: { marginLeft: 4 },
    label: { ...TYPE_SCALE.control, marginVertical: 8, color: palette.ink },
    checkedLabel: { color: palette.onHighlight },
    rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -EDGE },
    chips: { gap: 8, paddingHorizontal: EDGE },
  });
