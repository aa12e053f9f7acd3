import { useCallback, useEffect, useState } from 'react';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useKerf } from './useKerf.js';

/** Resolves after the UI thread has worked off its queue, which ends with the canvases' teardown. */
const uiThreadDrained = () =>
  new Promise((resolve) => {
    const drained = () => resolve();
    scheduleOnUI(() => {
      'worklet';
      scheduleOnRN(drained);
    });
  });

/** Keeps a project on the workbench while mounted. Returns a function that opens it afresh. */
export function useOpenProject(projectId) {
  const { autosave, workbenchStore, projectListStore } = useKerf();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const { open, close } = workbenchStore.getState();
    const { refresh } = projectListStore.getState();
    open(projectId);
    return () => {
      // The card's figures need not wait for its new cover.
      autosave.saveNow().then(refresh);
      close(uiThreadDrained()).then(refresh);
    };
  }, [autosave, workbenchStore, projectListStore, projectId, attempt]);

  return useCallback(() => setAttempt((count) => count + 1), []);
}
