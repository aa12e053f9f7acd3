import { useState } from 'react';
import { useJob } from '../../hooks/useJob.js';
import { useKerf, useTranslator } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';
import { describeDay } from '../../i18n/time.js';

/** `picked` is a validated backup with its summary, waiting for the user's word. */
export function useBackup({ onRestored }) {
  const t = useTranslator();
  const notices = useNotices();
  const { library, settingsStore, projectListStore } = useKerf();
  const { refresh, reveal } = projectListStore.getState();
  const { run, busy } = useJob();
  const [picked, setPicked] = useState(null);

  return {
    busy,
    picked,
    discard: () => setPicked(null),

    save: () =>
      run(async () => {
        const saved = await library.saveBackup();
        if (saved?.projects === 0) notices.info('backup.savedEmpty', saved);
        else if (saved) notices.success('backup.saved', { ...saved, count: saved.projects });
      }),

    pick: () => run(async () => setPicked(await library.pickBackup())),

    restore: (mode) =>
      run(async () => {
        const label = t('restore.label', { date: describeDay(t, picked.backup.createdAt) });
        // The list is read first, or its cards would move after it has come into view.
        const ids = await library.restore(picked.backup, mode, label).finally(refresh);
        setPicked(null);
        await settingsStore.getState().reload();
        reveal(ids);
        if (picked.summary.projects === 0) notices.info('restore.onlySettings');
        else if (ids.length === 0) notices.info('restore.nothingNew');
        else notices.success('restore.done', { count: ids.length });
        onRestored();
      }),
  };
}
