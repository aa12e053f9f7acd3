import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens.js';
import { useStyles } from '../hooks/useStyles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A button, or a checkbox if `checked` is given. */
export default function PillChip({ label, icon, checked, ...props }) {
  const styles = useStyles(stylesFor);
  const tone = checked ? 'onHighlight' : 'ink';
  const state = checked !== undefined && { role: 'checkbox', 'aria-checked': checked };
  return (
    <Tappable {...state} {...props} style={styles.target}>
      <View style={[styles.chip, checked && styles.checked]}>
        {icon && <Icon name={checked ? icon : `${icon}-outline`} size={15} tone={tone} />}
        <AppText kind="control" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    target: { alignItems: 'stretch', maxWidth: '100%', borderRadius: RADIUS.panel },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 12,
      borderRadius: RADIUS.panel,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    checked: { borderColor: palette.highlight, backgroundColor: palette.highlight },
    label: { flexShrink: 1, textAlign: 'center' },
  });
