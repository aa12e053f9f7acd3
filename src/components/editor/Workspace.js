import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useMapAhead } from '../../hooks/useArtMap.js';
import { useEditor, useEditorActions, useOpenProject, useTranslator } from '../../hooks/useKerf.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { firstCell, runsWithout } from '../../slicing/index.js';
import { allFrames } from '../../slicing/picking.js';
import CornerHandles from '../canvas/CornerHandles.js';
import SheetCanvas from '../canvas/SheetCanvas.js';
import TouchArea from '../canvas/TouchArea.js';
import GridOffer from '../grid/GridOffer.js';
import GridPanel from '../grid/GridPanel.js';
import { useGridFlow } from '../grid/useGridFlow.js';
import PickPanel from '../pick/PickPanel.js';
import FramePanel from './FramePanel.js';
import StageLayout, { useDock } from './StageLayout.js';
import Toolbar, { HistoryButtons } from './Toolbar.js';
import { useEditorTouches } from './useEditorTouches.js';
import { useEditorView } from './useEditorView.js';

// A narrower toolbar cannot hold seven targets, so Undo and Redo stand on the canvas.
const FULL_TOOLBAR = 375;

/** While `onBack` is given, Android's Back calls it and stays on the screen. */
function useBackButton(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

/** The Editor under its header. The Grid panel is open for as long as there is a draft. */
export default function Workspace() {
  const t = useTranslator();
  const { editor, sheet } = useOpenProject();
  const { select, pick, endGesture } = useEditorActions();
  const narrow = useDock().width < FULL_TOOLBAR;
  const hasHistory = useEditor((state) => state.history.entries.length > 0);
  const [tool, setTool] = useState(null);
  useMapAhead();

  const flow = useGridFlow({ paused: tool !== null });
  const { draft, review } = flow;
  const panel = draft ? 'grid' : tool;
  const handles = useMemo(() => draft && firstCell(sheet, draft), [sheet, draft]);

  const camera = useEditorView({ flow, handles });
  const { viewport } = camera;
  const touches = useEditorTouches({ panel, flow, handles, onDoubleTap: camera.toggleZoom });

  const closePanel = useStableCallback(() => {
    Keyboard.dismiss();
    endGesture();
    if (panel === 'grid') flow.close();
    if (panel === 'frame') camera.leaveFrame();
    setTool(null);
  });
  useBackButton(panel && closePanel);

  // A number field may still pick as its panel closes, so the pick is dropped after that.
  useEffect(() => pick([]), [pick, tool]);

  function openFrame() {
    const { layout, selected } = editor.getState();
    const firstIncluded = runsWithout(allFrames(layout), layout.excluded)[0]?.[0];
    select(selected ?? firstIncluded ?? 0);
    camera.enterFrame();
    setTool('frame');
  }

  const panels = {
    grid: (props) => <GridPanel {...props} flow={flow} />,
    frame: (props) => <FramePanel {...props} onStep={camera.followFrame} />,
    pick: (props) => <PickPanel {...props} onShow={viewport.bringIn} />,
  };

  return (
    <StageLayout
      canvas={
        <SheetCanvas
          viewport={viewport}
          review={review}
          marquee={touches.marquee}
          withHandles={panel === 'frame'}
        />
      }
      area={
        <TouchArea
          viewport={viewport}
          label={t('editor.canvas')}
          chip={(tool || (narrow && hasHistory && !draft)) && <HistoryButtons />}
          {...touches}
        >
          <CornerHandles view={viewport.view} target={touches.target} />
        </TouchArea>
      }
      panel={panel && ((placement) => panels[panel]({ ...placement, onClose: closePanel }))}
      offer={flow.offering && <GridOffer flow={flow} />}
      toolbar={
        <Toolbar
          withHistory={!narrow}
          calm={flow.offering}
          onGrid={flow.open}
          onFrame={openFrame}
          onPick={() => setTool('pick')}
        />
      }
    />
  );
}
