import { createSettingsStore } from '../../src/stores/settingsStore.js';
import { createMemoryRepository } from '../fakes/memoryRepository.js';

test.each([
  [[true, true], 'system'],
  [[true, false], 'light'],
  [[false, true], 'dark'],
  [[false, false], 'light'],
])(
  'after two overlapping writes with the failures %j, screen and disk are both %s',
  async (failures, theme) => {
    const repository = createMemoryRepository();
    const fails = [...failures];
    const { getState } = createSettingsStore();
    await getState().connect({
      ...repository,
      patchSettings: (patch) =>
        fails.shift() ? Promise.reject(new Error('disk full')) : repository.patchSettings(patch),
    });

    const writes = [{ theme: 'dark', language: 'ru' }, { theme: 'light' }].map(getState().update);
    expect(getState().settings).toMatchObject({ theme: 'light', language: 'ru' });
    await Promise.allSettled(writes);
    expect(getState().settings).toEqual({ ...(await repository.loadSettings()), theme });
    expect((await repository.loadSettings()).theme).toBe(theme);
  },
);
