import { describeFailure } from '../../i18n/translator.js';
import { PROBE_NAME } from '../../services/export/writer.js';
import { abridgeNames } from '../../slicing/exportConflicts.js';

const FEW = 3;

const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n');

/** The first few ranges of names, and then how many files those leave out. */
export function fewNames(t, names) {
  const items = abridgeNames(names);
  const shown = items.length > FEW ? items.slice(0, FEW - 1) : items;
  const more = shown.reduce((left, { count }) => left - count, names.length);
  return [...shown.map(({ text }) => text), ...(more > 0 ? [t('export.more', { more })] : [])];
}

/** The one question before an export, which names every file that Overwrite would take. */
export function overwriteQuestion(t, { replaced, stale, isForeign, subfolder }) {
  const naming = (key, names) =>
    names.length > 0 &&
    [t(key, { count: names.length }), ...abridgeNames(names).map(({ text }) => text)].join('\n');
  const overwrite = { label: t('collision.overwrite'), variant: 'danger', value: 'overwrite' };
  const aside = subfolder && { label: t('collision.subfolder'), value: 'subfolder' };
  const ownTitle = replaced.length > 0 ? 'collision.title' : 'collision.staleTitle';

  return {
    title: t(isForeign ? 'collision.foreignTitle' : ownTitle),
    message: paragraphs(
      naming('collision.replaces', replaced),
      naming('collision.removes', stale),
      subfolder && t('collision.orSubfolder', { subfolder }),
    ),
    answers: (isForeign
      ? [aside, overwrite]
      : [overwrite, aside && { ...aside, variant: 'quiet' }]
    ).filter(Boolean),
  };
}

/** Why an export ended, and what its folder now holds. */
export function describeResult(t, result) {
  const { state, path, done, total, error, earlier, others, broken } = result;
  let written = t('export.written', { done, count: total });
  if (result.isUntouched) written = t('export.untouched');
  if (result.descriptorRemoved) written += ` ${t('export.descriptorRemoved')}`;
  if (state === 'done')
    written = t(path ? 'export.doneIn' : 'export.doneInChosen', { folderName: path });

  return paragraphs(
    state === 'failed' && describeFailure(t, error),
    written,
    earlier.length > 0 && t('export.earlierLeft', { count: earlier.length }),
    others.length > 0 &&
      t('export.othersLeft', { count: others.length, names: fewNames(t, others).join(', ') }),
    broken.length > 0 && t('export.brokenLeft', { names: fewNames(t, broken).join(', ') }),
    result.probeLeft && t('export.probeLeft', { name: PROBE_NAME }),
  );
}
