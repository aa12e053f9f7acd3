import { StyleSheet } from 'react-native';
import { EDGE, RADIUS } from '../constants/look.js';
import { usePalette } from '../hooks/useLook.js';
import AppText from './AppText.js';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';

const LOOKS = {
  main: { fill: 'highlight', tone: 'onHighlight' },
  quiet: { fill: 'well', tone: 'ink' },
  danger: { fill: 'bad', tone: 'page' },
  link: { tone: 'onWash' },
};

export default function WideButton({ label, icon, look = 'main', style, ...props }) {
  const palette = usePalette();
  const { fill, tone } = LOOKS[look];
  return (
    <Tappable {...props} style={[styles.button, { backgroundColor: palette[fill] }, style]}>
      {icon && <Glyph name={icon} tone={tone} />}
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
