import { useState } from 'react';
import { useLibraryJob } from '../../hooks/useJob.js';
import { useKerf } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';

/** `picked` is a validated backup with its summary, waiting for the user's word. */
export function useBackup({ onRestored }) {
  const notices = useNotices();
  const { settingsStore } = useKerf();
  const { run, busy } = useLibraryJob();
  const [picked, setPicked] = useState(null);

  return {
    busy,
    picked,
    discard: () => setPicked(null),

    save: () =>
      run(async (library) => {
        const saved = await library.saveBackup();
        if (saved) notices.success('backup.saved', { ...saved, count: saved.projects });
      }),

    pick: () => run(async (library) => setPicked(await library.pickBackup())),

    restore: (mode) =>
      run(async (library) => {
        const { length: restored } = await library.restore(picked.backup, mode, 'backup');
        setPicked(null);
        await settingsStore.getState().reload();
        if (restored === 0) notices.info('restore.nothingNew');
        else notices.success('restore.done', { count: restored });
        onRestored();
      }),
  };
}
