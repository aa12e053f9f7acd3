import { useTranslator } from '../../hooks/useKerf.js';
import { describeFailure } from '../../i18n/translator.js';
import { PROBE_NAME } from '../../services/export/writer.js';
import BlankSlate from '../BlankSlate.js';
import ErrorDetails from '../ErrorDetails.js';
import WideButton from '../WideButton.js';
import { nameLines } from './NameList.js';

const LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  cancelled: { icon: 'stop-circle-outline' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
};

function describeWritten(t, { state, path, done, total, isUntouched, descriptorRemoved }) {
  if (state === 'done')
    return t(path ? 'export.doneIn' : 'export.doneInChosen', { folderName: path });
  if (isUntouched) return t('export.untouched');
  const written = t('export.written', { done, count: total });
  return descriptorRemoved ? `${written} ${t('export.descriptorRemoved')}` : written;
}

/** Why an export ended, and what its folder now holds. */
function describeResult(t, result) {
  const left = (key, names) =>
    names.length > 0 && t(key, { count: names.length, names: nameLines(t, names).join(', ') });
  const paragraphs = [
    result.state === 'failed' && describeFailure(t, result.error),
    describeWritten(t, result),
    left('export.earlierLeft', result.earlier),
    left('export.othersLeft', result.others),
    left('export.brokenLeft', result.broken),
    result.probeLeft && t('export.probeLeft', { name: PROBE_NAME }),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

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
