import { useSelectedFrame } from '../../hooks/useFrames.js';
import { useEditorActions } from '../../hooks/useKerf.js';
import CornerHandles from '../canvas/CornerHandles.js';

export default function FrameHandles({ view }) {
  const frame = useSelectedFrame();
  const { moveEdges, endGesture } = useEditorActions();
  return (
    <CornerHandles
      view={view}
      bounds={frame}
      onDrag={(edges) => moveEdges(frame.index, edges)}
      onSettle={endGesture}
    />
  );
}
