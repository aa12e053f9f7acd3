import { expect, test } from './support/fixtures.js';
import { YELLOW } from './support/pixels.js';
import { spriteSheet } from './support/sheets.js';
import {
  centreOf,
  doubleTap,
  fittedCells,
  lift,
  moved,
  pinch,
  slide,
  stroke,
  tapAt,
  withFingers,
} from './support/touch.js';
import { atRest } from './support/waits.js';

const SHEETS = {
  small: { rows: 4, cols: 8, width: 256, height: 128 },
  large: { rows: 64, cols: 64, width: 2048, height: 2048 },
};

// A frame of 32 pixels amid its neighbours, and alone.
const FRAME_ZOOM = 430;
const CELL_ZOOM = 799;

const UNCHANGED = { Left: 64, Top: 32, Right: 96, Bottom: 64 };

const expectZoom = (kerf) => expect.poll(() => kerf.zoom());
const handle = (kerf, corner) => kerf.role('img', `${corner} handle`);
const handles = (kerf) =>
  Promise.all(['Top left', 'Bottom right'].map((corner) => centreOf(handle(kerf, corner))));
const between = (a, b) => moved(a, (b.x - a.x) / 2, (b.y - a.y) / 2);

/** One finger drags from `point` until `dragged()` holds. Then a second lands, and both move on. */
const dragUntilSecondFinger = (page, point, dragged) =>
  withFingers(page, async (touch) => {
    const [held, second] = [moved(point, 30, 30), moved(point, 110, 30)];
    await touch([point]);
    await slide(touch, [[point, held]], 4);
    await dragged();
    await touch([held, second]);
    await slide(
      touch,
      [held, second].map((from) => [from, moved(from, -10, -10)]),
      4,
    );
    await lift(page, touch);
  });

for (const [size, sheet] of Object.entries(SHEETS)) {
  test.describe(`on a ${size} sheet`, () => {
    const index = sheet.cols + 2;

    test.beforeEach(async ({ kerf }) => {
      await kerf.importSheet(spriteSheet('sheet.png', sheet));
      await kerf.applyGrid({ Rows: sheet.rows, Columns: sheet.cols });
    });

    /** Opens the frame in row 1 and column 2, and returns the zoom from before. */
    async function openFrame(kerf) {
      await kerf.tap('Fit');
      await tapAt(kerf, (await fittedCells(kerf, sheet))(1, 2));
      const fitted = await kerf.zoom();
      await kerf.tap('Frame');
      await kerf.sees(`Frame ${index}`);
      await expectZoom(kerf).toBe(FRAME_ZOOM);
      return fitted;
    }

    async function expectOnlyTheGridToUndo(kerf) {
      await kerf.tap('Undo');
      await kerf.sees(/ · 1\/1 frame/);
      await expect(kerf.button('Undo')).toBeDisabled();
    }

    test(`two fingers never change a frame${size === 'large' ? ' @slow' : ''}`, async ({
      kerf,
      page,
    }) => {
      await openFrame(kerf);
      for (const grip of [(_start, end) => end, between]) {
        await dragUntilSecondFinger(page, grip(...(await handles(kerf))), () =>
          kerf.expectFields({ Right: 103, Bottom: 71 }),
        );
        await kerf.expectFields(UNCHANGED);
      }

      const [start, end] = await handles(kerf);
      await stroke(page, [
        [start, moved(start, -50, -50)],
        [end, moved(end, 50, 50)],
      ]);
      await expectZoom(kerf).toBeGreaterThan(FRAME_ZOOM * 1.3);
      await kerf.expectFields(UNCHANGED);
      await expectOnlyTheGridToUndo(kerf);
    });

    test('two fingers never change a draft grid, and one does @slow', async ({ kerf, page }) => {
      const typed = { 'Frame width': 64, 'Frame height': 64 };
      await kerf.draftGrid(typed);
      const changed = () => expect(kerf.field('Frame width')).not.toHaveValue('64');
      await dragUntilSecondFinger(page, (await handles(kerf))[1], changed);
      await kerf.expectFields(typed);

      const before = await kerf.zoom();
      const [start, end] = await handles(kerf);
      await stroke(page, [
        [start, moved(start, 4, 4)],
        [end, moved(end, 90, 90)],
      ]);
      await expectZoom(kerf).toBeGreaterThan(before * 1.3);
      await kerf.expectFields(typed);

      await kerf.tapEach('Fit', /^Zoom: /, 'Zoom in', 'Zoom in');
      await expect(handle(kerf, 'Top left')).toBeInViewport();
      const [, corner] = await handles(kerf);
      await stroke(page, [[corner, moved(corner, -15, 30)]]);
      await changed();
    });

    test('a tap passes through a handle, and tiny frames have none @slow', async ({
      kerf,
      page,
    }) => {
      await openFrame(kerf);
      const beside = moved((await handles(kerf))[1], 5, -5);
      await withFingers(page, (touch) =>
        Promise.all([[beside], [moved(beside, 2, -2)], []].map(touch)),
      );
      await kerf.sees(`Frame ${index + 1}`);

      const centre = await centreOf(kerf.canvas());
      for (let count = 0; count < 2; count++) await pinch(page, centre, 340, 60);
      await expect(handle(kerf, 'Top left')).toBeHidden();
      await expectOnlyTheGridToUndo(kerf);
    });

    test('a frame moves by a drag or by steps, as one undo step @slow', async ({ kerf, page }) => {
      await openFrame(kerf);
      const middle = between(...(await handles(kerf)));
      await stroke(page, [[middle, moved(middle, 43, -13)]]);
      await kerf.expectFields({ Left: 74, Top: 29, Right: 106, Bottom: 61 });
      await kerf.tapEach('Move left', 'Move left', 'Move down');
      await kerf.expectFields({ Left: 72, Top: 30, Right: 104, Bottom: 62 });

      await kerf.tap('Undo');
      await kerf.expectFields({ Left: 74, Top: 29 });
      await kerf.tap('Undo');
      await kerf.expectFields(UNCHANGED);
      await expectOnlyTheGridToUndo(kerf);
    });

    test('the view follows the Frame panel, and goes back when it closes @slow', async ({
      kerf,
    }) => {
      const fitted = await openFrame(kerf);
      await kerf.tapEach(...Array(3).fill('Previous frame'));
      await kerf.expectFields({ Right: sheet.width, Top: 0 });
      await expect.poll(async () => Math.round((await handles(kerf))[1].x)).toBe(390 - 16);

      await kerf.tap('Close');
      await expectZoom(kerf).toBe(fitted);
      await kerf.tapEach(/^Zoom: /, 'Zoom in', 'Zoom in');
      await expectZoom(kerf).toBeGreaterThan(fitted * 3);
      await kerf.expectOnCanvas(YELLOW).toBeGreaterThan(50);
    });

    test('a double tap switches between a cell and the whole sheet @slow', async ({
      kerf,
      page,
    }) => {
      await kerf.tap('Fit');
      const at = await fittedCells(kerf, sheet);
      const fitted = await kerf.zoom();
      await doubleTap(page, at(1, 2));
      await expectZoom(kerf).toBe(CELL_ZOOM);
      await doubleTap(page, await centreOf(kerf.canvas()));
      await expectZoom(kerf).toBe(fitted);
      await kerf.tap('Frame');
      await kerf.sees(`Frame ${index}`);
    });

    test('in Pick a tap toggles, a drag adds a rectangle, and two fingers pick nothing @slow', async ({
      kerf,
      page,
    }) => {
      await kerf.tapEach('Pick', 'Fit');
      const at = await fittedCells(kerf, sheet);
      await stroke(page, [[at(3, 4), at(1, 1)]]);
      await kerf.sees('12 frames picked');
      await tapAt(kerf, at(2, 2));
      await kerf.sees('11 frames picked');
      await tapAt(kerf, at(0, 7));
      await kerf.sees('12 frames picked');

      await atRest(page);
      const lit = (await kerf.look(YELLOW)).count;
      await dragUntilSecondFinger(page, at(0, 0), () =>
        kerf.expectOnCanvas(YELLOW).toBeGreaterThan(lit),
      );
      const fitted = await kerf.zoom();
      await pinch(page, await centreOf(kerf.canvas()), 60, 200);
      await expectZoom(kerf).toBeGreaterThan(fitted * 1.5);
      await kerf.sees('12 frames picked');

      await kerf.tap('Keep only these');
      await kerf.sees(/ · 12\/[\d,]+ frames/);
      await kerf.tap('Undo');
      await expectOnlyTheGridToUndo(kerf);
    });
  });
}
