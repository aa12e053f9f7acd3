import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/look.js';
import { usePalette } from '../hooks/useLook.js';
import AppText from './AppText.js';
import Glyph from './Glyph.js';
import PillChip from './PillChip.js';

const MOODS = {
  good: { icon: 'checkmark-circle', tone: 'good', fill: 'well' },
  neutral: { icon: 'information-circle', tone: 'onWash', fill: 'wash' },
  bad: { icon: 'alert-circle', tone: 'bad', fill: 'wash' },
};

/** A remark on the state of things, with the `action` ({ label, onPress }) that mends it. */
export default function Callout({ text, mood = 'neutral', action, style }) {
  const palette = usePalette();
  const { icon, tone, fill } = MOODS[mood];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.callout, { backgroundColor: palette[fill] }, style]}
    >
      <View style={styles.message}>
        <Glyph name={icon} tone={tone} />
        <AppText kind="detail" style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && <PillChip {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: RADIUS.field,
  },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
