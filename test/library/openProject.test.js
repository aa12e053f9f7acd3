import { createOpenProjectStore } from '../../src/stores/openProjectStore.js';
import { openEditor, PROJECT } from '../editor/openEditor.js';

/** The sheet is transparent left of x = 64, and fails the test if it is read once disposed. */
async function setUp() {
  const { autosave, disk, stored } = await openEditor();
  const events = [];
  function openSheet() {
    events.push('open');
    return {
      width: 256,
      height: 128,
      dispose: () => events.push('dispose'),
      readPixels(x, _y, width, height) {
        expect(events.at(-1)).toBe('open');
        return new Uint8Array(width * height * 4).map((_, at) =>
          x + ((at >> 2) % width) < 64 ? 0 : 9,
        );
      },
    };
  }
  const library = { open: stored, setCover: jest.fn() };
  const { getState } = createOpenProjectStore({
    library,
    imaging: { openSheet },
    autosave,
    onCardChanged() {},
  });
  return { openProject: getState, autosave, disk, events, library };
}

test('a project reopened before its edits could be saved still has them', async () => {
  const { openProject, autosave, disk } = await setUp();
  disk.failure = 'before';
  await openProject().open(PROJECT.id);
  openProject().editor.getState().actions.setIncluded(3, false);
  await openProject().close();

  await openProject().open(PROJECT.id);
  expect(openProject().editor.getState().layout.excluded).toEqual([[3, 3]]);
  disk.failure = null;
  await autosave.flush();
});

test('closing saves at once, and makes the first frame with art the cover', async () => {
  const { openProject, disk, library } = await setUp();
  await openProject().open(PROJECT.id);
  openProject().editor.getState().actions.setIncluded(2, false);
  await openProject().close();

  expect(disk.status).toBe('saved');
  expect(library.setCover.mock.calls[0][2]).toMatchObject({ index: 3, left: 96 });
});

test('a sheet is disposed after its canvases, and before the next is opened', async () => {
  const { openProject, events } = await setUp();
  await openProject().open(PROJECT.id);
  let seenWhileDrawn;
  const canvasesGone = new Promise((resolve) => setTimeout(resolve, 20)).then(() => {
    seenWhileDrawn = [...events];
  });
  openProject().close(canvasesGone);
  await openProject().open(PROJECT.id);

  expect(seenWhileDrawn).toEqual(['open']);
  expect(events).toEqual(['open', 'dispose', 'open']);
});
