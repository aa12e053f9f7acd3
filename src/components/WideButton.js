import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { RADIUS, TOUCH } from '../constants/designTokens.js';
import { useDeliberatePress } from '../hooks/useDeliberatePress.js';
import { usePalette } from '../hooks/useStyles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const VARIANTS = {
  main: { fill: 'highlight', tone: 'onHighlight' },
  quiet: { fill: 'well', tone: 'ink' },
  danger: { fill: 'bad', tone: 'page' },
  link: { tone: 'onWash' },
  inset: { fill: 'card', tone: 'ink', kind: 'smallControl', minHeight: TOUCH, inset: 2 },
};

export default function WideButton({ label, icon, variant = 'main', lines, style, ...props }) {
  const palette = usePalette();
  const { fill, kind = 'row', minHeight = 48, inset = 8, ...colors } = VARIANTS[variant];
  const tone = props.disabled ? 'muted' : colors.tone;

  // Paper cuts its own label at one line, so the words stand in the icon's place, and may wrap.
  const face = () => (
    <View style={[styles.face, { minHeight, paddingHorizontal: inset }]}>
      {icon && <Icon name={icon} tone={tone} />}
      <AppText kind={kind} tone={tone} numberOfLines={lines} style={styles.words}>
        {label}
      </AppText>
    </View>
  );

  return (
    <Button
      mode="contained"
      compact
      icon={face}
      buttonColor={palette[fill] ?? 'transparent'}
      textColor={palette[tone]}
      accessibilityLabel={props['aria-label']}
      disabled={props.disabled}
      style={[styles.button, props.disabled && styles.disabled, style]}
      contentStyle={styles.content}
      labelStyle={styles.noLabel}
      onPress={useDeliberatePress(props)}
    />
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: RADIUS.button },
  disabled: { opacity: 0.7 },
  // The padding matches the margin that Paper puts before an icon.
  content: { flexDirection: 'column', alignItems: 'stretch', paddingRight: 8 },
  noLabel: { display: 'none' },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  words: { flexShrink: 1, marginVertical: 6, textAlign: 'center' },
});
