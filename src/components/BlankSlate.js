import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import IconTile from './IconTile.js';
import KerfMark from './KerfMark.js';

/** Fills a screen that has one thing to say. Its children are what to do next. */
export default function BlankSlate({ icon, tone, title, message, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      {icon ? <IconTile icon={icon} tone={tone} size={88} /> : <KerfMark />}
      <View aria-live="polite" style={styles.group}>
        <AppText role="heading" aria-level={2} kind="headline" style={styles.text}>
          {title}
        </AppText>
        <AppText tone="secondInk" style={styles.text}>
          {message}
        </AppText>
      </View>
      <View style={styles.group}>{children}</View>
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
  group: { width: '100%', maxWidth: 320, gap: 8 },
  text: { textAlign: 'center' },
});
