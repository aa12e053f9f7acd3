import { useTranslator } from '../../hooks/useKerf.js';
import { describeFailure } from '../../i18n/translator.js';
import BlankSlate from '../BlankSlate.js';
import WideButton from '../WideButton.js';

export default function ExportOutcome({ job, onAgain, onLeave }) {
  const t = useTranslator();
  const { state, done, total, folderName, error } = job;

  if (state === 'done') {
    return (
      <BlankSlate
        icon="checkmark-circle"
        tone="good"
        title={t('export.done', { count: done })}
        message={t(folderName ? 'export.doneIn' : 'export.doneInChosen', { folderName })}
      >
        <WideButton label={t('common.toEditor')} onPress={onLeave} />
        <WideButton variant="link" label={t('export.again')} onPress={onAgain} />
      </BlankSlate>
    );
  }

  const written = t('export.written', { done, count: total });
  return (
    <BlankSlate
      icon={error ? 'alert-circle-outline' : 'stop-circle-outline'}
      tone={error && 'bad'}
      title={t(`export.${state}`)}
      message={error ? `${describeFailure(t, error)}\n\n${written}` : written}
    >
      <WideButton label={t('export.again')} onPress={onAgain} />
      <WideButton variant="link" label={t('common.toEditor')} onPress={onLeave} />
    </BlankSlate>
  );
}
