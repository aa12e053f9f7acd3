import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAppSettings, useJob } from '../../hooks/useJob.js';
import {
  useAsk,
  useEditor,
  useEditorActions,
  useKerf,
  useOpenProject,
  useProject,
  useTranslator,
} from '../../hooks/useKerf.js';
import { movedTo, placeFor } from '../../services/export/place.js';
import { stemOf } from '../../slicing/exportPlan.js';
import { overwriteQuestion } from './overwriteQuestion.js';

/** The open project's export: where it goes, its `progress` while it runs, and then its `result`. */
export function useExportJob() {
  const t = useTranslator();
  const ask = useAsk();
  const { exporter, files } = useKerf();
  const { sheet } = useOpenProject();
  const project = useProject();
  const layout = useEditor((state) => state.layout);
  const { setFields } = useEditorActions();
  const [settings, changeSettings] = useAppSettings();
  const { run, busy } = useJob();
  const [{ progress, result }, setJob] = useState({});
  const controller = useRef(null);
  const place = placeFor(project, settings);

  const cancel = () => controller.current?.abort();
  useEffect(() => cancel, []);

  // Stopping stays on the screen, whose result says what the folder was left with.
  usePreventRemove(Boolean(progress), async () => {
    const question = {
      title: t('export.leaveTitle'),
      message: t('export.stopMessage'),
      answers: [{ label: t('export.stop'), variant: 'danger', value: true }],
      dismissLabel: t('export.stay'),
    };
    if (await ask(question, { signal: controller.current.signal })) cancel();
  });

  function remember(exportFolder) {
    setFields({ exportFolder });
    changeSettings({ lastFolder: { uri: exportFolder.uri, name: exportFolder.name } });
  }

  const changeFolder = () =>
    run(async () => {
      const folder = await files.pickFolder(place.uri);
      if (folder) remember(movedTo(place, folder, stemOf(project)));
    });

  function setInSubfolder(inSubfolder) {
    setFields({ exportFolder: { ...place, inSubfolder } });
    changeSettings({ useSubfolders: inSubfolder });
  }

  const start = () =>
    run(async () => {
      controller.current = new AbortController();
      const { signal } = controller.current;

      async function confirm(question) {
        setJob({});
        const answer = await ask(overwriteQuestion(t, question), { signal });
        if (answer === 'subfolder' && question.isForeign) changeSettings({ useSubfolders: true });
        return answer;
      }

      const ended = await exporter.run({
        project,
        layout,
        sheet,
        place,
        signal,
        confirm,
        onPlace: remember,
        onProgress: (report) => setJob({ progress: report }),
      });
      // Nothing is left to stop, and this withdraws the question whether to.
      cancel();
      setJob({ result: ended });
      if (ended?.state === 'done' && !settings.hasExported) changeSettings({ hasExported: true });
    });

  const reset = () => setJob({});
  return { place, progress, result, busy, changeFolder, setInSubfolder, start, cancel, reset };
}
