import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH } from '../constants/designTokens.js';
import { useStyles } from '../hooks/useStyles.js';
import AppText from './AppText.js';

/**
 * A screen's ground, clear of notches and system bars. It keeps a readable width unless `wide`.
 * With `toBottom` the content reaches the bottom edge, and keeps clear of the home bar itself.
 */
export default function Page({ wide, toBottom, children }) {
  const styles = useStyles(stylesFor);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const clear = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: toBottom ? 0 : bottom,
  };
  return (
    <View style={[styles.page, clear]}>
      <View role="main" style={[styles.column, !wide && styles.readable]}>
        {children}
      </View>
    </View>
  );
}

export function PageSection({ title, children }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} kind="section" tone="muted" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
    column: { flex: 1, width: '100%' },
    readable: { maxWidth: READABLE_WIDTH },
    section: { gap: 8 },
    title: { marginLeft: 4 },
  });
