import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { isCancellation } from '../utils/pacer.js';
import { useKerf } from './useKerf.js';
import { useNotices } from './useNotices.js';

/** `run(job, key)` shows a job's failure, and drops it while another with that key is running. */
export function useJob() {
  const notices = useNotices();
  const [running] = useState(() => new Set());
  const [busy, setBusy] = useState(false);

  const run = useCallback(
    async (job, key) => {
      if (running.has(key)) return;
      running.add(key);
      setBusy(true);
      try {
        await job();
      } catch (error) {
        if (!isCancellation(error)) notices.failure(error);
      }
      running.delete(key);
      setBusy(running.size > 0);
    },
    [notices, running],
  );

  return { run, busy };
}

/** `run` for a job that is handed the library. The list is then read again, which holds up no job. */
export function useLibraryJob() {
  const { library, projectListStore } = useKerf();
  const { run } = useJob();
  const refresh = () => void projectListStore.getState().refresh();
  return (job, key) => run(() => job(library).finally(refresh), key);
}

/** The settings, and the job that changes them. */
export function useAppSettings() {
  const { settings, update } = useStore(useKerf().settingsStore);
  const notices = useNotices();
  return [settings, (patch) => update(patch).catch(notices.failure)];
}
