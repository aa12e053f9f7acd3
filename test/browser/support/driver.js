import { expect as hastyExpect } from '@playwright/test';
import { answerFolderPicker, readFolder } from './folder.js';
import { findPixels, pixelsIn } from './pixels.js';
import { KNIGHT, KNIGHT_GRID } from './sheets.js';
import { atRest, databaseIdle, doubleTapOver, noteActivity, tapHandled } from './waits.js';

const exact = true;

// Scripts use the driver too, and have no Playwright config.
const expect = hastyExpect.configure({ timeout: 20_000 });

/** Uses the app as a person would, by what it shows in English. */
export class KerfDriver {
  taps = 0;

  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  async start() {
    await this.page.addInitScript(answerFolderPicker);
    await this.page.addInitScript(noteActivity);
    await this.page.goto(this.url);
    await this.page.getByRole('heading').first().waitFor();
    return this;
  }

  role = (role, name) => this.page.getByRole(role, { name, exact });

  button = (name) => this.role('button', name);

  field = (name) => this.role('textbox', name);

  card = (name) => this.role('group', name);

  text = (text) => this.page.getByText(text, { exact }).filter({ visible: true });

  sees = (text) => expect(this.text(text).first()).toBeVisible();

  /** Taps a locator, or the button of that name. */
  async tap(target) {
    this.taps += 1;
    const control = target.tap ? target : this.button(target).last();
    await this.avoidDoubleTap(control);
    await control.tap();
    await tapHandled(this.page);
  }

  avoidDoubleTap(control) {
    const middle = (element) => {
      element.scrollIntoViewIfNeeded();
      const { left, top, width, height } = element.getBoundingClientRect();
      return { x: left + width / 2, y: top + height / 2 };
    };
    return doubleTapOver(this.page, () => control.evaluate(middle));
  }

  async tapEach(...targets) {
    for (const target of targets) await this.tap(target);
  }

  /** `files` are paths, or { name, buffer }. */
  async pickFiles(target, ...files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(target)]);
    this.taps += files.length;
    const described = (file) => ({
      name: file.name,
      buffer: Buffer.from(file.buffer),
      mimeType: '',
    });
    await chooser.setFiles(files.map((file) => (file.buffer ? described(file) : file)));
  }

  offerSheet = (file) => this.pickFiles(/^(Import sheet|New project)$/, file);

  async importSheet(file) {
    await this.offerSheet(file);
    await this.button('Grid').waitFor();
  }

  /** Imports each file, and ends on the list. */
  async addProjects(...files) {
    for (const file of files) {
      await this.importSheet(file);
      await this.tap('Back');
    }
  }

  async deleteProjects(...names) {
    for (const name of names) {
      await this.useMenu(name, 'Delete');
      await this.tap('Delete');
      await expect(this.card(name)).toHaveCount(0);
    }
  }

  /** From the list and back to it. Returns the backup as a file to pick. */
  async backUp() {
    await this.tapEach('Settings', /^Back up metadata/);
    await this.sees(/^Saved \d+ projects? to /);
    await this.tapEach('Hide message', 'Back');
    const [name, buffer] = [...(await readFolder(this.page))].findLast(([file]) =>
      file.startsWith('kerf-backup'),
    );
    return { name, buffer };
  }

  async offerBackup(file) {
    await this.tap('Settings');
    await this.pickFiles(/^Restore/, file);
  }

  async restart() {
    await databaseIdle(this.page);
    await this.page.reload();
  }

  async reloadInto(name) {
    await this.sees('Saved');
    await this.restart();
    await this.openProject(name);
  }

  async openProject(name) {
    await this.tap(this.card(name).getByRole('button').first());
    await this.button('Grid').waitFor();
  }

  async useMenu(name, item) {
    await this.tap(this.card(name).getByRole('button', { name: 'More actions' }));
    await this.tap(item);
  }

  /** The Grid panel keeps margins and spacing folded while they are all zero. */
  async unfoldFor(fields) {
    const fold = this.button('Margins and spacing');
    const needed = Object.keys(fields).some((name) => /^(Margin|Spacing) /.test(name));
    if (needed && (await fold.isVisible())) await this.tap(fold);
  }

  async fill(fields) {
    await this.unfoldFor(fields);
    for (const [name, value] of Object.entries(fields)) await this.field(name).fill(String(value));
  }

  async draftGrid(fields) {
    await this.tap('Grid');
    await this.tap(this.role('radio', 'Frame width' in fields ? 'Size' : 'Count'));
    await this.fill(fields);
  }

  async applyGrid(fields) {
    await this.draftGrid(fields);
    await this.tap('Apply');
  }

  /** From the Editor, exports to the chosen folder and returns that folder's files. */
  async exportFrames() {
    await this.tap('Export');
    await this.tap(/^(Choose folder and export|Export to .+)$/);
    await this.text(/^Exported [\d,]+ frames?$/).waitFor({ timeout: 0 });
    return readFolder(this.page);
  }

  /** A 4×8 project of 32×32 frames, in the Editor. */
  async startKnight() {
    await this.importSheet(KNIGHT);
    await this.applyGrid(KNIGHT_GRID);
  }

  canvas = () => this.role('img', /^(Sprite sheet|Animation)$/);

  /** Looks for a colour on the canvas, or in `clip` of the screen. */
  async look(matches, clip) {
    const box = clip ?? (await this.canvas().boundingBox());
    return findPixels(await pixelsIn(this.page, box), matches);
  }

  /** An expectation of `look` that waits for the canvas to be drawn. */
  expectOnCanvas = (matches, read = (found) => found.count) =>
    expect.poll(async () => read(await this.look(matches)));

  /** The percentage, once the view has come to rest. */
  async zoom() {
    await atRest(this.page);
    return parseInt((await this.button(/^Zoom: /).innerText()).match(/\d+/)[0], 10);
  }

  /** Opens the Frame panel, and steps from frame 0 to this one. */
  async openFrame(index) {
    await this.tap('Frame');
    for (let step = 0; step < index; step++) await this.tap('Next frame');
    await this.sees(`Frame ${index}`);
  }

  async expectFields(fields) {
    await this.unfoldFor(fields);
    for (const [name, value] of Object.entries(fields)) {
      await expect(this.field(name)).toHaveValue(String(value));
    }
  }
}
