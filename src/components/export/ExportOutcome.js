import { useTranslator } from '../../hooks/useKerf.js';
import BlankSlate from '../BlankSlate.js';
import ErrorDetails from '../ErrorDetails.js';
import WideButton from '../WideButton.js';
import { describeResult } from './wording.js';

const LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  cancelled: { icon: 'stop-circle-outline' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
};

export default function ExportOutcome({ result, onAgain, onLeave }) {
  const t = useTranslator();
  const leave = { label: t('common.toEditor'), onPress: onLeave };
  const again = { label: t('export.again'), onPress: onAgain };
  const [first, second] = result.state === 'done' ? [leave, again] : [again, leave];

  return (
    <BlankSlate
      {...LOOKS[result.state]}
      title={t(`export.${result.state}`, { count: result.done })}
      message={describeResult(t, result)}
    >
      <WideButton {...first} />
      <WideButton {...second} variant="link" />
      <ErrorDetails error={result.error} />
    </BlankSlate>
  );
}
