import { act, renderHook } from '@testing-library/react-native';
import { createPicture } from '../../scripts/grids/picture.js';
import { usePicking } from '../../src/components/pick/usePicking.js';
import { KerfContext, OpenProjectContext } from '../../src/context/KerfContext.js';
import { mapArt } from '../../src/slicing/art/index.js';
import { createQuestionStore } from '../../src/stores/questionStore.js';
import { openEditor, PROJECT } from './openEditor.js';

test.each([
  ['picks once the map is ready', false, { picked: [[0, 31]], selected: null }],
  ['is dropped if the panel has closed by then', true, { picked: [], selected: 3 }],
])('a shortcut that waits for the map %s', async (_what, closes, expected) => {
  const editor = { getState: (await openEditor()).editor.state };
  editor.getState().actions.select(3);
  let finishMap;
  const art = { map: () => new Promise((resolve) => (finishMap = resolve)) };
  const kerf = { questionStore: createQuestionStore() };
  const wrapper = (props) => (
    <KerfContext value={kerf}>
      <OpenProjectContext value={{ editor, art }} {...props} />
    </KerfContext>
  );
  const { result, unmount } = renderHook(() => usePicking({}), { wrapper });

  await act(async () => void result.current.picking.shortcuts.empty());
  expect(result.current.busy).toBe(true);
  if (closes) unmount();
  const map = await mapArt(createPicture(PROJECT.sourceWidth, PROJECT.sourceHeight));
  await act(async () => finishMap(map));
  expect(editor.getState()).toMatchObject(expected);
});
