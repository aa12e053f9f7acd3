import { useEditor } from '../../hooks/useKerf.js';
import SheetCanvas from '../canvas/SheetCanvas.js';

/** Shows the grid under `review` if there is one, and otherwise the project's frames. */
export default function EditorCanvas({ viewport, review }) {
  const layout = useEditor((state) => state.layout);
  const selected = useEditor((state) => state.selected);
  return (
    <SheetCanvas
      viewport={viewport}
      layout={review ? review.layout : layout}
      selected={review ? null : selected}
      draft={Boolean(review)}
      cutsArt={review?.cutsArt}
    />
  );
}
