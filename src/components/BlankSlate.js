import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenShape } from '../hooks/useScreenShape.js';
import AppText, { useAnnouncement } from './AppText.js';
import IconTile from './IconTile.js';
import KerfMark from './KerfMark.js';

/** Fills a screen that has one thing to say. Its children are what to do next. */
export default function BlankSlate({ icon, tone, title, message, children }) {
  const { sideways } = useScreenShape();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.centre, sideways && styles.sideways]}
    >
      {icon ? <IconTile icon={icon} tone={tone} size={88} /> : <KerfMark />}
      <View {...useAnnouncement([title, message].join('\n'))} style={styles.words}>
        <AppText role="heading" aria-level={2} kind="headline" style={styles.text}>
          {title}
        </AppText>
        <AppText tone="secondInk" style={[styles.text, styles.message]}>
          {message}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 24,
    paddingBottom: 40,
  },
  sideways: { flexDirection: 'row', gap: 48, paddingBottom: 16 },
  words: { width: '100%', maxWidth: 320, gap: 8 },
  text: { textAlign: 'center' },
  message: { marginBottom: 16 },
});
