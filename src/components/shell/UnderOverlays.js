import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useKerf } from '../../hooks/useKerf.js';

/** Keeps screen readers and keyboards out of what a dialog covers. Each system has its own prop. */
export default function UnderOverlays({ children }) {
  const covered = useStore(useKerf().overlayCountStore) > 0;
  return (
    <View
      collapsable={false}
      inert={covered}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
