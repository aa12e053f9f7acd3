import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useStore } from 'zustand';
import { EDGE, TYPE_SCALE } from '../constants/designTokens.js';
import { useKerf, useTranslator } from '../hooks/useKerf.js';
import { useScreenShape } from '../hooks/useScreen.js';
import AppText, { useAnnouncement } from './AppText.js';
import { DetailsText } from './ErrorDetails.js';
import FormScroller from './FormScroller.js';
import Overlay from './Overlay.js';
import ProgressTrack from './ProgressTrack.js';
import WideButton from './WideButton.js';

// Most jobs end sooner than this, and their progress would only flash.
const PATIENCE_MS = 200;
// A finger that is on its way cannot be stopped sooner.
const REACTION_MS = 400;

/** Whether `subject` has stayed the same for `ms`. */
function useLasted(subject, ms) {
  const [lasted, setLasted] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setLasted(subject), ms);
    return () => clearTimeout(timer);
  }, [subject, ms]);
  return lasted === subject;
}

/**
 * `actions` are the props of its buttons. Only the dismiss button and Back close it, so that a
 * stray or second tap beside it loses nothing.
 */
export default function DialogCard({ title, actions = [], dismissLabel, onDismiss, children }) {
  const t = useTranslator();
  const { sideways } = useScreenShape();
  useAnnouncement(title);
  const label = dismissLabel ?? t('common.cancel');
  const buttons = actions.concat(onDismiss ? { label, variant: 'quiet', onPress: onDismiss } : []);
  const stacked = buttons.length > 2 && !sideways;

  return (
    <Overlay maxWidth={sideways ? 520 : 358} onDismiss={onDismiss}>
      <View role="dialog" aria-modal aria-label={title} style={styles.card}>
        <FormScroller contentStyle={styles.content}>
          <Dialog.Title aria-level={2} style={styles.title}>
            {title}
          </Dialog.Title>
          {children}
        </FormScroller>
        <Dialog.Actions style={styles.buttons}>
          {buttons.map((button) => (
            <WideButton
              key={button.label}
              {...button}
              style={[styles.button, stacked && styles.ownRow]}
            />
          ))}
        </Dialog.Actions>
      </View>
    </Overlay>
  );
}

export function ProgressDialog({ title, share, onCancel }) {
  if (!useLasted(title, PATIENCE_MS)) return null;
  return (
    <DialogCard title={title} onDismiss={onCancel}>
      <ProgressTrack label={title} share={share} />
    </DialogCard>
  );
}

function Question({ question, answer }) {
  const { title, message, content, details, answers = [], dismissLabel, interrupts } = question;
  const disabled = !useLasted(question, REACTION_MS) && interrupts;
  const actions = answers.map(({ value, ...button }) => ({
    ...button,
    disabled,
    onPress: () => answer(value),
  }));
  return (
    <DialogCard
      title={title}
      actions={actions}
      dismissLabel={dismissLabel}
      onDismiss={() => answer(null)}
    >
      {content ?? <AppText tone="secondInk">{message}</AppText>}
      {details && <DetailsText>{details}</DetailsText>}
    </DialogCard>
  );
}

/**
 * Shows the question that `ask` was given. An element, `content`, may replace its `message`. One that
 * `interrupts` a job may land under a finger that is heading for Cancel, so its answers wait a moment.
 */
export function QuestionDialog() {
  const asked = useStore(useKerf().questionStore);
  return asked.question && <Question {...asked} />;
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { gap: 12, paddingBottom: 4 },
  title: { ...TYPE_SCALE.header, marginTop: 20, marginBottom: 0, marginHorizontal: 0 },
  buttons: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    flexGrow: 0,
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: EDGE,
    paddingBottom: EDGE,
  },
  ownRow: { width: '100%' },
  button: { flexGrow: 1, flexShrink: 1, marginRight: 0 },
});
