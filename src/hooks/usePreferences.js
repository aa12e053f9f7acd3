import { useStore } from 'zustand';
import { useKerf } from './useKerf.js';
import { useNotices } from './useNotices.js';

export function usePreferences() {
  const { settings, update } = useStore(useKerf().preferenceStore);
  const notices = useNotices();
  return [settings, (patch) => update(patch).catch(notices.failure)];
}
