import { createStore } from 'zustand';
import { DEFAULT_SETTINGS } from '../constants/choices.js';

/** Holds the defaults until `connect`, so that the app has a theme even without its database. */
export function createSettingsStore() {
  let repository = null;

  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,

    connect(opened) {
      repository = opened;
      return get().reload();
    },

    reload: async () => set({ settings: await repository.loadSettings() }),

    /** Applies at once, and is taken back if it cannot be saved. */
    async update(patch) {
      const before = get().settings;
      set({ settings: { ...before, ...patch } });
      try {
        await repository.patchSettings(patch);
      } catch (error) {
        set({ settings: before });
        throw error;
      }
    },
  }));
}
