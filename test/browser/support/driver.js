import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { answerFolderPicker, readFolder } from './folder.js';

const exact = true;

/** Uses the app as a person would, by what it shows in English. */
export class KerfDriver {
  taps = 0;

  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  async start() {
    await this.page.addInitScript(answerFolderPicker);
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
    await (target.tap ? target : this.button(target).last()).tap();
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

  async openProject(name) {
    await this.tap(this.card(name).getByRole('button').first());
    await this.button('Grid').waitFor();
  }

  async useMenu(name, item) {
    await this.tap(this.card(name).getByRole('button', { name: 'More actions' }));
    await this.tap(item);
  }

  async fill(fields) {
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
    await this.tap('Choose folder and export');
    await this.text(/^Exported [\d,]+ frames?$/).waitFor({ timeout: 0 });
    return readFolder(this.page);
  }

  /** A screenshot of a locator as { width, height, data }. */
  async pixelsOf(locator) {
    return PNG.sync.read(await this.page.screenshot({ clip: await locator.boundingBox() }));
  }
}
