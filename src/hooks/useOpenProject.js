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
  const { workbenchStore } = useKerf();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const { open, close } = workbenchStore.getState();
    open(projectId);
    return () => {
      close(uiThreadDrained());
    };
  }, [workbenchStore, projectId, attempt]);

  return useCallback(() => setAttempt((count) => count + 1), []);
}
