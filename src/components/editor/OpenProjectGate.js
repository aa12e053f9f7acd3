import { useStore } from 'zustand';
import { OpenProjectContext } from '../../context/KerfContext.js';
import { useKerf } from '../../hooks/useKerf.js';

/** Shows its children once a project is open, and `otherwise(openProject)` until then. */
export default function OpenProjectGate({ otherwise, children }) {
  const openProject = useStore(useKerf().openProjectStore);
  if (openProject.status !== 'ready') return otherwise?.(openProject);
  return <OpenProjectContext value={openProject}>{children}</OpenProjectContext>;
}
