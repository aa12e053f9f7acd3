import { useCallback, useEffect, useState } from 'react';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';
import { OpenProjectContext } from '../../context/KerfContext.js';
import { useKerf } from '../../hooks/useKerf.js';

/** Shows its children once a project is open, and `otherwise(openProject)` until then. */
export default function OpenProjectGate({ otherwise, children }) {
  const openProject = useStore(useKerf().openProjectStore);
  if (openProject.status !== 'ready') return otherwise?.(openProject);
  return <OpenProjectContext value={openProject}>{children}</OpenProjectContext>;
}

/** Resolves after the UI thread has worked off its queue, which ends with the canvases' teardown. */
const uiThreadDrained = () =>
  new Promise((resolve) => {
    const drained = () => resolve();
    scheduleOnUI(() => {
      'worklet';
      scheduleOnRN(drained);
    });
  });

/** Keeps a project open while mounted. Returns a function that opens it afresh. */
export function useKeepOpen(projectId) {
  const { openProjectStore } = useKerf();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const { open, close } = openProjectStore.getState();
    open(projectId);
    return () => {
      close(uiThreadDrained());
    };
  }, [openProjectStore, projectId, attempt]);

  return useCallback(() => setAttempt((count) => count + 1), []);
}
