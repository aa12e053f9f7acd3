import { useRef, useState } from 'react';
import { drawSampleSheet } from '../../services/sample/index.js';
import { useLibraryJob } from '../../hooks/useJob.js';
import { useNotices } from '../../hooks/useNotices.js';

/** `progress` runs from 0 to 1 once a file is picked, and is null otherwise. */
export function useSheetImport({ onImported }) {
  const notices = useNotices();
  const { run } = useLibraryJob();
  const [progress, setProgress] = useState(null);
  const controller = useRef(null);

  const importWith = (bringIn) =>
    run(async (library) => {
      const imported = await bringIn(library).finally(() => setProgress(null));
      if (!imported) return;
      if (imported.caveats.includes('animated')) notices.info('import.animated');
      onImported(imported.project);
    });

  return {
    progress,
    cancel: () => controller.current.abort(),
    trySample: () => importWith((library) => library.importBytes(drawSampleSheet())),
    pick: () =>
      importWith((library) => {
        controller.current = new AbortController();
        return library.importPicked({ signal: controller.current.signal, onProgress: setProgress });
      }),
  };
}
