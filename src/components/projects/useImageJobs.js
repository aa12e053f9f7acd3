import { useState } from 'react';
import { useLibraryJob } from '../../hooks/useJob.js';
import { useAsk, useKerf, useTranslator } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';
import { ProgressDialog } from '../DialogCard.js';
import { differentImage, otherSize, rejectedFiles } from './imageQuestions.js';

/**
 * The jobs that bring an image in, and the `dialog` that shows their progress.
 * `onReady(project)` hears of a project that has new art to look at.
 */
export function useImageJobs({ onReady, onRelinked }) {
  const t = useTranslator();
  const ask = useAsk();
  const notices = useNotices();
  const { reveal } = useKerf().projectListStore.getState();
  const run = useLibraryJob();
  const [progress, setProgress] = useState(null);

  const start = (titleKey, job, onDone) =>
    run(async (library) => {
      const controller = new AbortController();
      const onProgress = (share) =>
        setProgress({ title: t(titleKey), share, onCancel: () => controller.abort() });
      const options = { signal: controller.signal, onProgress };
      const result = await job(library, options).finally(() => setProgress(null));
      if (result) onDone(result);
    });

  function askMidway(question) {
    setProgress(null);
    return ask({ ...question, interrupts: true });
  }

  /** A caveat matters more than the word that all went well. */
  function announce(caveats, ...success) {
    if (caveats.length > 0)
      notices.info(`import.${caveats.length > 1 ? 'animatedAndCutShort' : caveats[0]}`);
    else if (success.length > 0) notices.success(...success);
  }

  function show({ project, caveats }, ...success) {
    announce(caveats, ...success);
    reveal([project.id]);
    onReady(project);
  }

  return {
    dialog: progress && <ProgressDialog {...progress} />,

    importSheet: () =>
      start('import.progress', (library, options) => library.importPicked(options), show),

    importSample: () => start('import.progress', (library) => library.importSample(), show),

    replace(project) {
      const confirm = (outcome) => askMidway(otherSize(t, project, outcome));
      return start(
        'replace.progress',
        (library, options) => library.replaceImage(project.id, { ...options, confirm }),
        (replaced) => show(replaced, 'replace.done'),
      );
    },

    relink(project) {
      const confirm = () => askMidway(differentImage(t, project));
      return start(
        'replace.progress',
        (library, options) => library.relink(project.id, { ...options, confirm }),
        ({ caveats, relinked }) => {
          announce(caveats, 'relink.done', { count: relinked });
          onRelinked?.();
        },
      );
    },

    relinkAll: () =>
      start(
        'relink.checking',
        (library, options) => library.relinkMany(options),
        (result) => {
          if (result.rejected.length > 0) ask(rejectedFiles(t, result));
          else if (result.relinked > 0) notices.success('relink.done', { count: result.relinked });
          else notices.info('relink.noneMissing');
        },
      ),
  };
}
