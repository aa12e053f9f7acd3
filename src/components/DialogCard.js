import { StyleSheet, View } from 'react-native';
import { EDGE, RADIUS } from '../constants/look.js';
import { useTranslator } from '../hooks/useKerf.js';
import AppText from './AppText.js';
import Card from './Card.js';
import FormScroller from './FormScroller.js';
import Overlay from './Overlay.js';
import WideButton from './WideButton.js';

/**
 * `actions` are the props of its buttons. Only the dismiss button and Back close it, so that a
 * stray or second tap beside it loses nothing.
 */
export default function DialogCard({ title, actions = [], dismissLabel, onDismiss, children }) {
  const t = useTranslator();
  const dismiss = { label: dismissLabel ?? t('common.cancel'), look: 'quiet', onPress: onDismiss };
  const buttons = onDismiss ? [...actions, dismiss] : actions;

  return (
    <Overlay
      dismissable={false}
      dismissableBackButton
      contentContainerStyle={styles.holder}
      style={styles.screen}
      onDismiss={onDismiss}
    >
      <Card floating role="dialog" aria-modal aria-label={title} style={styles.card}>
        <FormScroller contentStyle={styles.content}>
          <AppText role="heading" aria-level={2} kind="header">
            {title}
          </AppText>
          {children}
          {buttons.length > 0 && (
            <View style={[styles.buttons, buttons.length === 2 && styles.pair]}>
              {buttons.map((button) => (
                <WideButton key={button.label} {...button} style={styles.button} />
              ))}
            </View>
          )}
        </FormScroller>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', padding: EDGE },
  holder: { width: '100%', maxWidth: 420, maxHeight: '100%', borderRadius: RADIUS.sheet },
  card: { flexShrink: 1, borderRadius: RADIUS.sheet },
  content: { gap: 12, paddingHorizontal: 20, paddingVertical: 20 },
  buttons: { gap: 8, marginTop: 4 },
  pair: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: '100%' },
});
