import { useStore } from 'zustand';
import { useKerf } from './useKerf.js';
import { useNotices } from './useNotices.js';

export function useAppSettings() {
  const { settings, update } = useStore(useKerf().settingsStore);
  const notices = useNotices();
  return [settings, (patch) => update(patch).catch(notices.failure)];
}
