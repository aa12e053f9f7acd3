// The dialogs of Relink and Replace image, as `ask` takes them.

import { shapeOf } from '../grid/gridWording.js';

const NAMES_SHOWN = 5;

function listNames(t, names) {
  const shown = names.slice(0, NAMES_SHOWN).join(', ');
  const rest = names.length - NAMES_SHOWN;
  return rest > 0 ? t('relink.andMore', { names: shown, rest }) : shown;
}

export const differentImage = (t, project) => ({
  title: t('relink.differentTitle'),
  message: t('relink.differentMessage', project),
  answers: [{ label: t('relink.useIt'), value: true }],
});

export const rejectedFiles = (t, { relinked, rejected }) => ({
  title: relinked > 0 ? t('relink.done', { count: relinked }) : t('relink.none'),
  message: [
    t('relink.rejected', { count: rejected.length, names: listNames(t, rejected) }),
    t('relink.rejectedHint'),
  ].join('\n\n'),
  dismissLabel: t('common.close'),
});

export function otherSize(t, project, { source, grid, losses }) {
  const sizeOf = ({ sourceWidth, sourceHeight }) => `${sourceWidth}×${sourceHeight}`;
  const counted = (kind) => losses[kind] > 0 && t(`replace.lost.${kind}`, { count: losses[kind] });
  const named = (kind) =>
    losses[kind].length > 0 && t(`replace.lost.${kind}`, { names: listNames(t, losses[kind]) });
  const work = [counted('frames'), counted('edited'), named('removed'), named('shortened')];
  const lost = [...work, losses.steps > 0 && t('replace.lost.steps')].filter(Boolean);

  return {
    title: t('replace.title', { size: sizeOf(source), oldSize: sizeOf(project) }),
    message: [
      t(losses.grid ? 'replace.noGrid' : 'replace.newGrid', { ...grid, ...shapeOf(t, grid) }),
      lost.length > 0 ? [t('replace.loses'), ...lost].join('\n• ') : t('replace.losesNothing'),
    ].join('\n\n'),
    answers: [
      { label: t('replace.confirm'), variant: work.some(Boolean) ? 'danger' : 'main', value: true },
    ],
  };
}
