import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from './useBackButton.js';
import { useGridFlow } from '../grid/useGridFlow.js';
import { useEditorActions, useTranslator, useOpenProject } from '../../hooks/useKerf.js';
import { useViewport } from '../canvas/useViewport.js';
import { boundsAt, dragFirstCell, firstCell, pickFrame } from '../../slicing/index.js';
import CornerHandles from '../canvas/CornerHandles.js';
import TouchArea from '../canvas/TouchArea.js';
import FramePanel from '../frame/FramePanel.js';
import FrameHandles from '../frame/FrameHandles.js';
import GridPanel from '../grid/GridPanel.js';
import EditorCanvas from './EditorCanvas.js';
import GridOffer from '../grid/GridOffer.js';
import HistoryButtons from './HistoryButtons.js';
import StageLayout from './StageLayout.js';
import ToolPill from './ToolPill.js';

/** The Editor under its header. The Grid panel is open for as long as there is a draft. */
export default function Workspace() {
  const t = useTranslator();
  const { editor, sheet } = useOpenProject();
  const { select, endGesture } = useEditorActions();
  const [framePanelOpen, setFramePanelOpen] = useState(false);
  const flow = useGridFlow({ paused: framePanelOpen });
  const { draft, review } = flow;

  const closePanel = useCallback(() => {
    Keyboard.dismiss();
    endGesture();
    setFramePanelOpen(false);
  }, [endGesture]);
  useBackButton(draft ? flow.close : framePanelOpen && closePanel);

  const viewport = useViewport({
    width: sheet.width,
    height: sheet.height,
    onTap(point) {
      const { layout, selected } = editor.getState();
      const picked = pickFrame(layout, point, selected);
      Keyboard.dismiss();
      if (!review && (picked !== null || !framePanelOpen)) select(picked);
    },
    keptBounds() {
      const { layout, selected } = editor.getState();
      return framePanelOpen && boundsAt(layout, selected);
    },
  });

  function openFramePanel() {
    select(editor.getState().selected ?? 0);
    setFramePanelOpen(true);
  }

  const gridPanel = (placement) => <GridPanel {...placement} flow={flow} />;
  const framePanel = (placement) => (
    <FramePanel {...placement} onReveal={viewport.reveal} onClose={closePanel} />
  );

  const offer = flow.offer && <GridOffer flow={flow} />;

  return (
    <StageLayout
      canvas={<EditorCanvas viewport={viewport} review={review} />}
      area={
        <TouchArea
          viewport={viewport}
          label={t('editor.canvas')}
          chip={framePanelOpen && <HistoryButtons />}
        >
          {framePanelOpen && <FrameHandles view={viewport.view} />}
          <CornerHandles
            view={viewport.view}
            bounds={draft && firstCell(sheet, draft)}
            onDrag={(edges) => flow.dragTo(dragFirstCell(sheet, draft, edges))}
          />
        </TouchArea>
      }
      panel={draft ? gridPanel : framePanelOpen && framePanel}
      offer={offer}
      toolbar={<ToolPill calm={flow.calm} onGrid={flow.open} onFrame={openFramePanel} />}
    />
  );
}
