import { MEGABYTE } from '../../constants/limits.js';
import { finishedRecord, unfinishedRecord } from '../../slicing/exportConflicts.js';
import { DESCRIPTOR_NAME } from '../../slicing/exportPlan.js';
import { namesOf } from '../../slicing/fileNames.js';
import { recordError } from '../../utils/recordError.js';
import { refuse } from '../../utils/Refusal.js';

export const PROBE_NAME = 'kerf-write-test.tmp';

const BATCH_GROWTH = 1 / 16;

/** What a folder holds after an export, as far as exports are concerned. */
export const UNTOUCHED = {
  // No frame was written, and nothing old removed.
  isUntouched: true,
  done: 0,
  descriptorRemoved: false,
  // The names of old frames that no descriptor lists: this stem's, and the rest.
  earlier: [],
  others: [],
  // The names of files that could be neither finished nor removed.
  broken: [],
  probeLeft: false,
};

/**
 * Calls `work` for 0 to `count - 1`, in batches of up to `most`. They start at one and grow slowly,
 * since each write that fails has already cost an old frame. None runs on after a failure.
 */
async function inBatches(count, most, work) {
  for (let next = 0; next < count;) {
    const length = Math.min(most, count - next, 1 + Math.floor(next * BATCH_GROWTH));
    const results = await Promise.allSettled(Array.from({ length }, () => work(next++)));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
}

/** Puts staged frames into a folder. However `write` ends, `contents()` tells what is there. */
export function createWriter({ plan, projectId, records }, { entries, record, conflicts }) {
  const written = new Map();
  const removed = new Set();
  const probes = entries.filter(({ name, isFolder }) => name === PROBE_NAME && !isFolder);
  let brokenFiles = [];

  const remaining = (some) => some.filter((entry) => !removed.has(entry));

  async function remove(some) {
    for (const entry of remaining(some)) {
      await entry.remove().catch(refuse('writeFailed'));
      removed.add(entry);
    }
  }

  function descriptorBytes() {
    // iOS decomposes letters such as й, and the descriptor spells a name as the disk does.
    const spell = (frame) => ({ ...frame, file: written.get(frame.index) ?? frame.file });
    const frames = plan.descriptor.frames.map(spell);
    return new TextEncoder().encode(JSON.stringify({ ...plan.descriptor, frames }));
  }

  async function write(folder, staged, { pace, onStep }) {
    ({ brokenFiles } = folder);
    const add = (...file) => folder.write(...file).catch(refuse('writeFailed'));
    const total = plan.files.length;
    const recordWith = (names) =>
      unfinishedRecord(record, plan, conflicts, [
        ...namesOf(remaining(conflicts.earlier)),
        ...names,
      ]);

    async function writeFrame(index) {
      await pace();
      const { name } = plan.files[index];
      const bytes = await staged.take(index).catch(refuse('stagingFailed'));
      await remove(conflicts.replaced[index]);
      written.set(index, (await add(name, 'image/png', bytes)).name ?? name);
      onStep('writing', written.size, total);
    }

    async function removeStale(place) {
      await pace();
      await remove([conflicts.stale[place]]);
      onStep('removing', place + 1, conflicts.stale.length);
    }

    await remove(probes);
    if ([conflicts.descriptors, conflicts.stale, conflicts.replaced].flat(2).length > 0) {
      probes.push(await add(PROBE_NAME, 'application/octet-stream', descriptorBytes()));
      await remove(probes);
    }
    await pace();
    // Should the app be killed from here on, the next export still knows which frames are Kerf's.
    await records.write(folder.uri, recordWith(namesOf(plan.files))).catch(refuse('stagingFailed'));

    let finished = null;
    try {
      await remove(conflicts.descriptors);
      onStep('writing', 0, total);
      await inBatches(total, staged.largest > MEGABYTE ? 1 : folder.writesAtOnce, writeFrame);
      await inBatches(conflicts.stale.length, folder.writesAtOnce, removeStale);
      await add(DESCRIPTOR_NAME, 'application/json', descriptorBytes());
      finished = finishedRecord(record, plan, conflicts, projectId);
    } finally {
      await records
        .write(folder.uri, finished ?? recordWith([...written.values(), ...brokenFiles]))
        .catch((error) => recordError(error, 'recording an export'));
    }
  }

  function contents() {
    const descriptorRemoved = conflicts.descriptors.some((entry) => removed.has(entry));
    const unlisted = (frames) =>
      namesOf(remaining(frames).filter((frame) => descriptorRemoved || !conflicts.isListed(frame)));
    return {
      done: written.size,
      descriptorRemoved,
      isUntouched: written.size === 0 && [...removed].every((entry) => probes.includes(entry)),
      earlier: unlisted(conflicts.earlier),
      others: unlisted(conflicts.others),
      broken: brokenFiles.filter((name) => name !== PROBE_NAME),
      probeLeft: brokenFiles.includes(PROBE_NAME) || remaining(probes).length > 0,
    };
  }

  return { write, contents };
}
