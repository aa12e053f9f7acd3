import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens.js';
import { usePalette } from '../hooks/useStyles.js';
import AppText, { useAnnouncement } from './AppText.js';
import Icon from './Icon.js';
import PillChip from './PillChip.js';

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

/** A remark on the state of things, with the `action` ({ label, onPress }) that mends it. */
export default function Callout({ text, mood = 'neutral', action, style }) {
  const palette = usePalette();
  const { icon, tone, fill, wording } = MOODS[mood];
  return (
    <View
      role="status"
      {...useAnnouncement(text)}
      style={[styles.callout, { backgroundColor: palette[fill] }, style]}
    >
      <Icon name={icon} tone={tone} />
      <AppText kind="detail" {...wording} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <View style={styles.action}>
          <PillChip {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1, marginVertical: 6 },
  action: { maxWidth: '44%', marginVertical: 2 },
});
