import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PNG } from 'pngjs';
import { expect, test } from './support/fixtures.js';
import { pickerStarts, readFolder } from './support/folder.js';
import { serveBuild } from './support/server.js';
import { HERO, heroRowLength, heroSheet, spriteSheet } from './support/sheets.js';
import { fittedCells, tapAt } from './support/touch.js';

const fromRoot = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

// Android's folder picker takes "Use this folder" and "Allow".
const PICKER_TAPS = 2;
const MAGENTA = [255, 0, 255, 255];

/** The export must be these `{ name: row }` of the sheet and nothing else, to the pixel. */
function expectRows(files, sheet, rows) {
  const source = PNG.sync.read(sheet.buffer);
  const { frames, animations } = JSON.parse(files.get('sprites.json'));
  const filesOf = ([name, row]) =>
    Array.from(
      { length: heroRowLength(row) },
      (_, col) => `hero_${name}_${String(col).padStart(3, '0')}.png`,
    );
  const named = Object.entries(rows);
  expect([...files.keys()]).toEqual([...named.flatMap(filesOf).sort(), 'sprites.json']);
  expect(animations.map((one) => [one.name, one.frames.map((at) => frames[at].file)])).toEqual(
    named.map((entry) => [entry[0], filesOf(entry)]),
  );

  const differing = named.flatMap(([name, row]) =>
    filesOf([name, row]).filter((file, col) => {
      const cell = new PNG({ width: HERO.size, height: HERO.size });
      PNG.bitblt(source, cell, col * HERO.size, row * HERO.size, HERO.size, HERO.size, 0, 0);
      return !PNG.sync.read(files.get(file)).data.equals(cell.data);
    }),
  );
  expect(differing).toEqual([]);
}

/** Runs the docs' scene on an export. Gives what each animation shows in its first `steps`. */
async function playInPhaser(browser, files, steps) {
  const [, snippet] = /### Phaser\s+```js\n(.*?)```/s.exec(
    readFileSync(fromRoot('docs/export.md')),
  );
  const site = test.info().outputPath('site');
  mkdirSync(`${site}/knight`, { recursive: true });
  writeFileSync(`${site}/index.html`, '<!doctype html>');
  for (const [name, bytes] of files) writeFileSync(`${site}/knight/${name}`, bytes);

  const server = await serveBuild(site);
  const page = await browser.newPage();
  try {
    await page.goto(server.url);
    await page.addScriptTag({ path: fromRoot('node_modules/phaser/dist/phaser.min.js') });
    const start = 'window.game = new Phaser.Game({ type: Phaser.CANVAS, scene: KnightScene });';
    await page.addScriptTag({ content: snippet + start });
    await page.waitForFunction(() => window.game.scene.scenes[0]?.children.first?.anims.isPlaying);
    return await page.evaluate((count) => {
      const [scene] = window.game.scene.scenes;
      const sprite = scene.children.first;
      const play = ({ key, frameRate }) => {
        const shown = [];
        sprite.play(key);
        while (shown.length < count && sprite.anims.isPlaying) {
          shown.push(sprite.texture.key);
          sprite.anims.update(0, 1000 / frameRate + 0.01);
        }
        return { key, frameRate, width: sprite.width, shown };
      };
      return scene.anims.toJSON().anims.map(play);
    }, steps);
  } finally {
    await page.close();
    server.close();
  }
}

test('every row of a character sheet is an animation in 10 taps', async ({ kerf, page }) => {
  const sheet = heroSheet();
  await kerf.importSheet(sheet);
  await kerf.tapEach('Apply', 'Exclude 95 empty frames', 'Pick', 'One per row');
  const files = await kerf.exportFrames();

  const name = (row) => `row${String(row + 1).padStart(2, '0')}`;
  expectRows(
    files,
    sheet,
    Object.fromEntries([...Array(HERO.rows).keys()].map((row) => [name(row), row])),
  );
  expect(await pickerStarts(page)).toHaveLength(1);
  expect(kerf.taps + PICKER_TAPS).toBeLessThanOrEqual(10);

  await kerf.tapEach('Export again', 'Export to Sprites');
  await expect(kerf.button('Overwrite')).toBeInViewport();
  await kerf.tap(/… 165 more$/);
  await expect(page.getByRole('dialog')).toContainText('hero_row21_000…005.png sprites.json');
});

test('six named rows take 32 taps and their names @slow', async ({ kerf, page }) => {
  const rows = { cast: 2, thrust: 6, walk: 10, slash: 14, shoot: 18, hurt: 20 };
  const sheet = heroSheet();
  await kerf.importSheet(sheet);
  await kerf.tapEach('Apply', 'Pick');
  for (const [place, [name, row]] of Object.entries(rows).entries()) {
    await tapAt(kerf, (await fittedCells(kerf, HERO))(row, 1));
    await kerf.tapEach('Row', 'New animation');
    await expect(kerf.field(`Name of animation ${place + 1}`)).toBeFocused();
    await page.keyboard.type(name);
  }
  await kerf.tap('Keep only animated');

  expectRows(await kerf.exportFrames(), sheet, rows);
  expect(await pickerStarts(page)).toHaveLength(1);
  expect(kerf.taps + PICKER_TAPS).toBeLessThanOrEqual(32);
});

test('Remove background on the Export screen clears the key colour and nothing else @slow', async ({
  kerf,
}) => {
  await kerf.importSheet(heroSheet(MAGENTA));
  await kerf.tapEach('Apply', 'Pick', 'Pick by number', 'Row', 'New animation');
  await kerf.fill({ 'Name of animation 1': 'cast' });
  await kerf.tapEach('Keep only animated', 'Close', 'Export');
  await kerf.tapEach(kerf.role('switch', /^Remove background/), 'Back');
  expectRows(await kerf.exportFrames(), heroSheet([255, 0, 255, 0]), { cast: 0 });
});

test('the docs’ scene plays an export in Phaser, with animations or without @slow', async ({
  kerf,
  browser,
}) => {
  const playing = (key, frameRate, prefix, numbers) => ({
    key,
    frameRate,
    width: 32,
    shown: numbers.map((number) => `${prefix}_00${number}.png`),
  });
  await kerf.importSheet(spriteSheet('knight.png', { rows: 3, cols: 3 }));
  await kerf.applyGrid({ Rows: 3, Columns: 3 });
  expect(await playInPhaser(browser, await kerf.exportFrames(), 10)).toEqual([
    playing('all', 12, 'knight', [0, 1, 2, 3, 4, 5, 6, 7, 8, 0]),
  ]);

  await kerf.tapEach('Back to the editor', 'Pick', 'One per row');
  await kerf.fill({ 'Name of animation 1': 'бег влево' });
  await kerf.tapEach('Close', 'Preview');
  await kerf.tapEach(
    ...['row2', 'Ping-pong', 'row3', 'Once'].map((name) => kerf.role('radio', name)),
  );
  await kerf.tapEach('Back', 'Export', 'Export to Sprites', 'Overwrite');
  await kerf.sees('Exported 9 frames');
  expect(await playInPhaser(browser, await readFolder(kerf.page), 6)).toEqual([
    playing('бег влево', 12, 'knight_бег влево', [0, 1, 2, 0, 1, 2]),
    playing('row2', 12, 'knight_row2', [0, 1, 2, 1, 0, 1]),
    playing('row3', 12, 'knight_row3', [0, 1, 2]),
  ]);
});
