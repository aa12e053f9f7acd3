import { useEditor, useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { canRedo, canUndo } from '../../slicing/index.js';
import RoundButton from '../RoundButton.js';

export default function HistoryButtons() {
  const t = useTranslator();
  const { undo, redo } = useEditorActions();
  const undoable = useEditor((state) => canUndo(state.history));
  const redoable = useEditor((state) => canRedo(state.history));
  return (
    <>
      <RoundButton
        icon="arrow-undo-outline"
        label={t('tools.undo')}
        disabled={!undoable}
        onPress={undo}
      />
      <RoundButton
        icon="arrow-redo-outline"
        label={t('tools.redo')}
        disabled={!redoable}
        onPress={redo}
      />
    </>
  );
}
