import { StyleSheet, View } from 'react-native';
import { EDGE, RADIUS } from '../constants/tokens.js';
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
  const dismiss = {
    label: dismissLabel ?? t('common.cancel'),
    variant: 'quiet',
    onPress: onDismiss,
  };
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
              {buttons.map(({ sharesRow, ...button }) => (
                <WideButton
                  key={button.label}
                  {...button}
                  style={[styles.button, buttons.length > 2 && !sharesRow && styles.ownRow]}
                />
              ))}
            </View>
          )}
        </FormScroller>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', padding: 8 },
  holder: { width: '100%', maxWidth: 358, maxHeight: '100%', borderRadius: RADIUS.panel },
  card: { flexShrink: 1, borderRadius: RADIUS.panel },
  content: { gap: 12, paddingTop: 20, paddingBottom: EDGE },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  pair: { flexDirection: 'row-reverse' },
  ownRow: { width: '100%' },
  button: { flexGrow: 1, maxWidth: '100%' },
});
