import { createStore } from 'zustand';
import { DEFAULT_SETTINGS } from '../constants/choices.js';

/** Holds the defaults until `connect`, so that the app has a theme even without its database. */
export function createSettingsStore() {
  let repository = null;
  let stored = DEFAULT_SETTINGS;
  const beingWritten = new Set();

  return createStore((set, get) => {
    const publish = () => set({ settings: Object.assign({}, stored, ...beingWritten) });

    return {
      settings: stored,

      connect(opened) {
        repository = opened;
        return get().reload();
      },

      async reload() {
        stored = await repository.loadSettings();
        publish();
      },

      /** Applies at once, and is taken back if it cannot be saved. */
      async update({ ...patch }) {
        beingWritten.add(patch);
        publish();
        try {
          await repository.patchSettings(patch);
          stored = { ...stored, ...patch };
          beingWritten.delete(patch);
        } catch (error) {
          beingWritten.delete(patch);
          publish();
          throw error;
        }
      },
    };
  });
}
