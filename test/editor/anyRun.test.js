import fc from 'fast-check';
import { canRedo, canUndo, cellCount } from '../../src/slicing/index.js';
import { gridOf, openEditor } from './openEditor.js';

jest.useFakeTimers();

const STEPS = {
  grid: ({ editor }, _index, n) => editor.applyLayout({ grid: gridOf(1 + (n % 5), 1 + (n % 7)) }),
  edge: ({ editor }, index, n) =>
    editor.moveEdges(index, { [['left', 'top', 'right', 'bottom'][index % 4]]: n }),
  lift: ({ editor }) => editor.endGesture(),
  reset: ({ editor }, index) => editor.resetFrame(index),
  toggle: ({ editor }, index, n) => editor.setIncluded(index, n % 2 === 0),
  move: ({ editor }, index, n) => editor.moveFrame(index, [n - 150, n % 3]),
  only: ({ editor }, index) => editor.keepOnly([0, index]),
  animate: ({ editor }, index, n) =>
    editor.addAnimations([{ name: 'walk', frames: [[Math.min(n % 4, index), index]] }]),
  rename({ editor }, _index, n) {
    if (editor.state().layout.animations.length > 0) editor.changeAnimation(0, { name: `run${n}` });
  },
  remove: ({ editor }, index) => editor.removeAnimation(index % 2),
  undo: ({ editor }) => editor.undo(),
  redo: ({ editor }) => editor.redo(),
  wait: (_session, _index, n) => jest.advanceTimersByTimeAsync(n * 8),
  disk({ disk }, _index, n) {
    disk.failure = [null, 'before', 'after'][n % 3];
    disk.delay = new Promise((resolve) => setTimeout(resolve, n * 4));
  },
};

const runs = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(5), fc.nat(300)), {
  minLength: 10,
  maxLength: 50,
});

test('any run of edits is undone, redone and saved exactly, whatever writes fail', async () => {
  const property = fc.asyncProperty(runs, async (run) => {
    const opened = await openEditor();
    const { editor, disk, stored } = opened;
    const original = editor.state().layout;

    for (const [name, frame, n] of run) {
      await STEPS[name](opened, frame % cellCount(editor.state().layout.grid), n);
      if (disk.status === 'saved') expect((await stored()).layout).toEqual(editor.state().layout);
    }
    disk.failure = null;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(disk.status).toBe('saved');

    const restarted = await opened.reopen();
    const { history } = editor.state();
    expect(restarted.state().layout).toEqual(editor.state().layout);
    expect(restarted.state().history).toEqual(history);

    while (canUndo(restarted.state().history)) restarted.undo();
    expect(restarted.state().layout).toEqual(original);
    for (let step = 0; step < history.position; step++) restarted.redo();
    expect(restarted.state().layout).toEqual(editor.state().layout);
    expect(canRedo(restarted.state().history)).toBe(canRedo(history));
    jest.clearAllTimers();
  });
  await fc.assert(property, { seed: 4, numRuns: 120 });
});
