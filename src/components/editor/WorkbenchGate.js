import { useStore } from 'zustand';
import { WorkbenchContext } from '../../context/KerfContext.js';
import { useKerf } from '../../hooks/useKerf.js';

/** Shows its children once a project is open, and `otherwise(workbench)` until then. */
export default function WorkbenchGate({ otherwise, children }) {
  const workbench = useStore(useKerf().workbenchStore);
  if (workbench.status !== 'ready') return otherwise?.(workbench);
  return <WorkbenchContext value={workbench}>{children}</WorkbenchContext>;
}
