import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';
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

/** The open project's export: where it goes, its progress while `running`, and then its `result`. */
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
  const [running, setRunning] = useState(false);
  const [result, setResult] = useState(null);
  // Reports share the thread with the export, so they redraw only the bar.
  const [progressStore] = useState(() => createStore(() => ({})));
  const controller = useRef(null);
  const place = placeFor(project, settings);

  const cancel = () => controller.current?.abort();
  useEffect(() => cancel, []);

  // Stopping stays on the screen, whose result says what the folder was left with.
  usePreventRemove(running, async () => {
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
        setRunning(false);
        const answer = await ask(overwriteQuestion(t, question), { signal });
        setRunning(Boolean(answer));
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
        onProgress(report) {
          progressStore.setState(report);
          setRunning(true);
        },
      });
      // Nothing is left to stop, and this withdraws the question whether to.
      cancel();
      setRunning(false);
      setResult(ended);
      if (ended?.state === 'done' && !settings.hasExported) changeSettings({ hasExported: true });
    });

  const reset = () => setResult(null);
  return {
    place,
    running,
    progressStore,
    result,
    busy,
    changeFolder,
    setInSubfolder,
    start,
    cancel,
    reset,
  };
}
