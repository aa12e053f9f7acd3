import { StyleSheet } from 'react-native';
import { EDGE, RADIUS } from '../constants/tokens.js';
import { usePalette } from '../hooks/useStyles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

const VARIANTS = {
  main: { fill: 'highlight', tone: 'onHighlight' },
  quiet: { fill: 'well', tone: 'ink' },
  danger: { fill: 'bad', tone: 'page' },
  link: { tone: 'onWash' },
};

export default function WideButton({ label, icon, variant = 'main', style, ...props }) {
  const palette = usePalette();
  const { fill, tone } = VARIANTS[variant];
  return (
    <Tappable {...props} style={[styles.button, { backgroundColor: palette[fill] }, style]}>
      {icon && <Icon name={icon} tone={tone} />}
      <AppText kind="row" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: EDGE,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
