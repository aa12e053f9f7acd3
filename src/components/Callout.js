import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS } from '../constants/designTokens.js';
import { usePalette } from '../hooks/useStyles.js';
import AppText, { Strut, useAnnouncement } from './AppText.js';
import Icon from './Icon.js';
import WideButton from './WideButton.js';

const GAP = 8;
const NARROW_SCREEN = 380;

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
 * A `steady` one keeps its height whatever it says, so the controls near it hold still.
 */
export default function Callout({ text, mood = 'neutral', action, steady, style }) {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const steadyLines = width / fontScale < NARROW_SCREEN ? 3 : 2;
  const lines = steady ? steadyLines : undefined;
  const { icon, tone, fill, wording } = MOODS[mood];
  return (
    <View
      role="status"
      {...useAnnouncement(text)}
      style={[styles.callout, { backgroundColor: palette[fill] }, style]}
    >
      {steady && <Strut kind="detail" lines={lines} gap={GAP} />}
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
    gap: GAP,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1, marginVertical: 6 },
  action: { maxWidth: 144, marginVertical: 3, marginRight: -5, borderRadius: RADIUS.field - 3 },
});
