import { openEditor, PROJECT } from '../editor/openEditor.js';

jest.useFakeTimers();
const wait = jest.advanceTimersByTimeAsync;

test('writes 500 ms after the last change, and only what changed', async () => {
  const { editor, disk } = await openEditor();
  editor.setIncluded(3, false);
  await wait(400);
  editor.moveEdges(5, { top: 4 });
  await wait(499);
  expect(disk).toMatchObject({ writes: [], status: 'saving' });
  await wait(1);
  expect(disk).toMatchObject({
    writes: [{ frames: [{ index: 3 }, { index: 5 }] }],
    status: 'saved',
  });

  editor.setFps(24);
  await wait(500);
  expect(disk.writes[1]).toMatchObject({
    project: { fps: 24 },
    grid: undefined,
    frames: [],
    history: { added: [] },
  });
});

test('an edit made during a write is saved, and "saved" waits for it', async () => {
  const { editor, disk, stored } = await openEditor();
  disk.delay = new Promise((resolve) => setTimeout(resolve, 600));
  editor.setIncluded(3, false);
  await wait(550);
  editor.setIncluded(4, false);
  await wait(100);
  expect(disk.status).toBe('saving');

  await wait(400);
  expect(disk.status).toBe('saved');
  expect((await stored()).frames).toEqual(editor.frames());
});

test('a failed write is reported, and retried until it succeeds', async () => {
  const { editor, autosave, disk, stored } = await openEditor();
  disk.failure = 'before';
  editor.setIncluded(3, false);
  await expect(autosave.flush()).rejects.toThrow('disk full');
  await wait(4000);
  expect(disk.status).toBe('failed');
  expect(disk.writes).toHaveLength(3);

  disk.failure = null;
  await wait(2000);
  expect(disk.status).toBe('saved');
  expect((await stored()).frames[3].included).toBe(false);
});

test.each([[[PROJECT.id]], [null]])('removing %p drops the saves that wait', async (ids) => {
  const { editor, autosave, disk } = await openEditor();
  disk.failure = 'before';
  editor.setIncluded(3, false);
  await wait(500);

  const removal = autosave.supersede(
    ids,
    () => new Promise((resolve) => setTimeout(resolve, 5000)),
  );
  await wait(10_000);
  await removal;
  expect(disk.writes).toHaveLength(1);
  expect(disk.status).toBe('saved');
});

test('a removal that fails keeps the saves that wait', async () => {
  const { editor, autosave, stored } = await openEditor();
  editor.setIncluded(3, false);
  await expect(autosave.supersede(null, () => Promise.reject(new Error('no')))).rejects.toThrow();
  await wait(500);
  expect((await stored()).frames[3].included).toBe(false);
});
