import { useEffect, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { RADIUS } from '../constants/designTokens.js';
import { useDeliberatePress } from '../hooks/useDeliberatePress.js';
import { useTranslator } from '../hooks/useKerf.js';
import { hideNotice } from '../hooks/useNotices.js';
import { useStyles } from '../hooks/useStyles.js';

const GAP = 8;

const useOverlayCount = create(() => 0);

/**
 * Lies over the app on a veil, in the middle or `docked` at the bottom. It is no native modal,
 * which could leave an iOS picker stuck.
 */
export default function Overlay({ maxWidth, docked, onDismiss, children }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const [frame, setFrame] = useState(() => Dimensions.get('window'));
  const insets = useSafeAreaInsets();
  const dismiss = useDeliberatePress({ onPress: () => onDismiss?.() });

  useEffect(() => {
    // A tall one reaches up to where a notice stands.
    hideNotice();
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);

  // Plain numbers: on iOS, Paper puts a size and its limit on two different views.
  const [aside, below] = docked ? [0, 0] : [GAP, insets.bottom + GAP];
  const width = Math.min(maxWidth, frame.width - 2 * aside);
  const maxHeight = frame.height - insets.top - GAP - below;

  return (
    <Portal>
      <View style={StyleSheet.absoluteFill} onLayout={(e) => setFrame(e.nativeEvent.layout)}>
        <Modal
          visible
          dismissable={Boolean(docked)}
          dismissableBackButton
          overlayAccessibilityLabel={t('common.dismiss')}
          style={[styles.veil, docked && styles.docked]}
          contentContainerStyle={[styles.surface, !docked && styles.edged, { width, maxHeight }]}
          onDismiss={dismiss}
        >
          {children}
        </Modal>
      </View>
    </Portal>
  );
}

/** Keeps screen readers and keyboards out of what a dialog covers. Each system has its own prop. */
export function UnderOverlays({ children }) {
  const covered = useOverlayCount((count) => count > 0);
  return (
    <View
      collapsable={false}
      inert={covered}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    surface: { borderRadius: RADIUS.panel, backgroundColor: palette.card },
    edged: { borderWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
    veil: { alignItems: 'center' },
    docked: { justifyContent: 'flex-end', marginBottom: 0 },
  });
