import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/look.js';
import { useEditorActions } from '../../hooks/useKerf.js';
import { useSelectedFrame } from '../../hooks/useFrames.js';
import CornerHandles from '../canvas/CornerHandles.js';
import Card from '../Card.js';
import HistoryButtons from '../editor/HistoryButtons.js';

/** What lies on the canvas while the Frame panel covers the toolbar. */
export default function FrameTools({ view }) {
  const frame = useSelectedFrame();
  const { moveEdges, endGesture } = useEditorActions();
  return (
    <>
      <Card floating style={styles.history}>
        <HistoryButtons />
      </Card>
      <CornerHandles
        view={view}
        bounds={frame}
        onDrag={(edges) => moveEdges(frame.index, edges)}
        onSettle={endGesture}
      />
    </>
  );
}

const styles = StyleSheet.create({
  history: {
    position: 'absolute',
    top: 8,
    left: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
  },
});
