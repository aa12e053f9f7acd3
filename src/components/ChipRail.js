import { ScrollView, StyleSheet } from 'react-native';
import { EDGE } from '../constants/tokens.js';

/** One row of chips that scrolls sideways, out to the screen's edges. */
export default function ChipRail({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -EDGE },
  chips: { gap: 8, paddingHorizontal: EDGE },
});
