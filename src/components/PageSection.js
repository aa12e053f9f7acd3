import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

export default function PageSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} kind="section" tone="muted" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 }, title: { marginLeft: 4 } });
