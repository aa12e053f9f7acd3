import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/designTokens.js';
import { usePalette } from '../hooks/useStyles.js';
import AppText, { useAnnouncement } from './AppText.js';
import Icon from './Icon.js';
import WideButton from './WideButton.js';

const MOODS = {
  good: {
    icon: 'checkmark-circle',
    tone: 'good',
    fill: 'well',
    wording: { kind: 'control', tone: 'good' },
  },
  neutral: { icon: 'information-circle', tone: 'onWash', fill: 'wash' },
  bad: { icon: 'alert-circle', tone: 'bad', fill: 'wash' },
};

/**
 * A remark on the state of things, with the `action` ({ label, onPress }) that mends it.
 * With `lines` it keeps the height of that many, whatever it says.
 */
export default function Callout({ text, mood = 'neutral', action, lines, style }) {
  const palette = usePalette();
  const { icon, tone, fill, wording } = MOODS[mood];
  return (
    <View
      role="status"
      {...useAnnouncement(text)}
      style={[styles.callout, { backgroundColor: palette[fill] }, style]}
    >
      {lines && (
        <AppText aria-hidden kind="detail" style={styles.strut}>
          {Array(lines).fill(' ').join('\n')}
        </AppText>
      )}
      <Icon name={icon} tone={tone} />
      <AppText kind="detail" {...wording} numberOfLines={lines} style={styles.text}>
        {text}
      </AppText>
      {action && <WideButton variant="inset" lines={lines} {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
  },
  strut: { width: 8, marginLeft: -16, marginVertical: 7 },
  text: { flex: 1, marginVertical: 6 },
  action: { maxWidth: 144, marginVertical: 3, marginRight: -5, borderRadius: RADIUS.field - 3 },
});
