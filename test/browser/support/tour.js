import { readFileSync } from 'node:fs';
import { holdNotices } from './faults.js';
import { tourEditor } from './tour/editor.js';
import { tourExport } from './tour/export.js';
import { tourGrid } from './tour/grid.js';
import { tourBackup, tourProjects } from './tour/library.js';
import { tourFullPreview, tourPreview } from './tour/preview.js';

const SUGGESTION_MS = 15_000;
const EMPTIES_MS = 2000;
const WAYS_OUT = { grid: 'close', frame: 'close', pick: 'close', preview: 'back', export: 'back' };

/** Turns a catalog key into a pattern for its text, whatever its values and plural form. */
function catalogPatterns(language) {
  const file = new URL(`../../../src/i18n/locales/${language}.json`, import.meta.url);
  const catalog = JSON.parse(readFileSync(file));
  return (key) => {
    const entry = key.split('.').reduce((node, part) => node[part], catalog);
    const forms = (typeof entry === 'string' ? [entry] : Object.values(entry)).map((form) =>
      form.replace(/[.?()]/g, '\\$&').replace(/%\{.*?\}/g, '.+'),
    );
    // Another sentence may follow, but "Back" must not match "Back up".
    return new RegExp(`^(${forms.join('|')})(?! [a-z])`);
  };
}

function guideFor(kerf, language, visit) {
  const say = catalogPatterns(language);
  const tap = (...keys) => kerf.tapEach(...keys.map(say));
  async function stop(name, key) {
    await kerf.sees(say(key));
    // The answers of a question that interrupts a job are disabled at first.
    await kerf.page.locator('[role=dialog] :disabled').first().waitFor({ state: 'detached' });
    await visit(name, kerf.page);
  }
  return { kerf, say, tap, stop, visit };
}

const restart = ({ kerf }) => kerf.restart();

/** The earlier parts have made a save and an export fail. */
async function tourFailures({ kerf, say, tap, stop, visit }) {
  await tap('settings.title', 'common.details');
  await kerf.text(say('errorLog.title')).evaluate((title) => title.scrollIntoView());
  await stop('error-log', 'errorLog.title');

  const secondTab = await kerf.page.context().newPage();
  await secondTab.goto(kerf.url);
  await secondTab.getByRole('button', { name: say('common.details') }).tap();
  await visit('database-failed', secondTab);
}

/** Walks a fresh install through every screen, panel and dialog, and calls `visit(name, page)`. */
export async function tour(kerf, language, visit) {
  const guide = guideFor(kerf, language, visit);
  await holdNotices(kerf.page);
  for (const part of [
    tourGrid,
    tourEditor,
    tourPreview,
    tourExport,
    tourProjects,
    tourBackup,
    restart,
    tourFullPreview,
    tourFailures,
  ]) {
    await part(guide);
  }
}

/** Takes any sheet from import to the Export screen, and accepts what Kerf offers on the way. */
export async function tourSheet(kerf, language, visit, file) {
  const { say, tap, stop } = guideFor(kerf, language, visit);
  async function accept(name, key, timeout) {
    const offer = kerf.button(say(key));
    const offered = await offer.waitFor({ timeout }).then(
      () => true,
      () => false,
    );
    if (!offered) return;
    await stop(name, key);
    await kerf.tap(offer);
  }

  await kerf.pickFiles(say('import.action'), file);
  await accept('suggestion', 'grid.apply', SUGGESTION_MS);
  await accept('empties', 'empties.exclude', EMPTIES_MS);
  await stop('editor', 'save.saved');
  for (const [tool, exit] of Object.entries(WAYS_OUT)) {
    await tap(`tools.${tool}`);
    await visit(tool, kerf.page);
    await tap(`common.${exit}`);
  }
  await tap('common.back');
  await stop('list', 'filters.all');
}
