import { useStore } from 'zustand';
import { useKerf, useTranslator } from '../../hooks/useKerf.js';
import AppText from '../AppText.js';
import DialogCard from '../DialogCard.js';

export default function QuestionDialog() {
  const t = useTranslator();
  const { question, answer } = useStore(useKerf().questionStore);
  if (!question) return null;

  const { title, message, answers, dismissLabel = t('common.cancel') } = question;
  return (
    <DialogCard
      title={title}
      actions={answers.map(({ value, ...button }) => ({ ...button, onPress: () => answer(value) }))}
      dismissLabel={dismissLabel}
      onDismiss={() => answer(null)}
    >
      <AppText tone="secondInk">{message}</AppText>
    </DialogCard>
  );
}
