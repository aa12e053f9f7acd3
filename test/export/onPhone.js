import { createDeviceFiles } from '../../src/services/device/files.js';
import { createExporter } from '../../src/services/export/index.js';
import { startPhone } from '../fakes/expoFileSystem.js';
import { contentsOf } from '../fakes/expoFileSystemPhone.js';
import { createFakeCropper } from '../fakes/fakeCropper.js';
import { bytesOf, KNIGHT, knightLayout } from './knight.js';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem.js'));

export const ANDROID = 'Android device storage';

/** The knight's exports on the double of a phone, whose folder holds `existing` as `{ name: text }`. */
export function setUpPhone(profile, existing = {}) {
  const phone = startPhone(profile);
  const put = (folder, contents) =>
    Object.entries(contents).forEach(([name, held]) =>
      typeof held === 'string'
        ? phone.put(folder, name, bytesOf(held))
        : put(phone.put(folder, name), held),
    );
  put(phone.folder, existing);

  const confirm = jest.fn(async () => 'overwrite');
  const places = new Map();
  // A second goes by at each look, so every step is reported.
  let time = new Date(2027, 0, 8, 9).getTime();
  let cropperInUse;
  const startApp = () =>
    createExporter({
      files: createDeviceFiles(),
      cropper: { cut: (...args) => cropperInUse.cut(...args) },
      now: () => (time += 1000),
    });
  let exporter = startApp();

  /** `at` maps a report, such as 'writing 5', to what happens then: 'cancel' or a fault. */
  function run(count, options = {}) {
    const { project = KNIGHT, stem = null, animations, at = {}, cropper, ...rest } = options;
    const controller = new AbortController();
    cropperInUse = cropper ?? createFakeCropper();
    confirm.mockClear();
    return exporter.run({
      project: { ...project, exportStem: stem },
      layout: knightLayout(count, animations),
      place: places.get(project.id) ?? null,
      signal: controller.signal,
      confirm,
      onPlace: (place) => places.set(project.id, JSON.parse(JSON.stringify(place))),
      onProgress({ step, done }) {
        const event = at[`${step} ${done}`];
        if (event === 'cancel') controller.abort();
        else if (event) phone.fault = event;
      },
      ...rest,
    });
  }

  return {
    phone,
    places,
    confirm,
    run,
    contents: () => contentsOf(phone.folder),
    names: () => Object.keys(contentsOf(phone.folder)).sort(),
    staged: () => contentsOf(phone.cacheFolder).staging ?? {},

    /** The last export's one question. */
    question() {
      expect(confirm).toHaveBeenCalledTimes(1);
      return confirm.mock.calls[0][0];
    },

    async restart() {
      phone.restart();
      exporter = startApp();
      await new Promise((resolve) => setTimeout(resolve));
    },
  };
}
