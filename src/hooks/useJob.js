import { useCallback, useRef, useState } from 'react';
import { isCancellation } from '../utils/pacer.js';
import { useKerf } from './useKerf.js';
import { useNotices } from './useNotices.js';

/** Runs one job at a time, so that a double tap starts nothing twice, and shows its failure. */
export function useJob() {
  const notices = useNotices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = useCallback(
    async (job) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      try {
        await job();
      } catch (error) {
        if (!isCancellation(error)) notices.failure(error);
      }
      running.current = false;
      setBusy(false);
    },
    [notices],
  );

  return { run, busy };
}

/** A job that is handed the library, and after which the list of projects is read again. */
export function useLibraryJob() {
  const { library, projectListStore } = useKerf();
  const { run, busy } = useJob();
  const runOnLibrary = useCallback(
    (job) => run(() => job(library).finally(projectListStore.getState().refresh)),
    [run, library, projectListStore],
  );
  return { run: runOnLibrary, busy };
}
