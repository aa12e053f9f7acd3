import { readFileSync } from 'node:fs';
import { tourEditor } from './tour/editor.js';
import { tourExport } from './tour/export.js';
import { tourGrid } from './tour/grid.js';
import { tourBackup, tourProjects } from './tour/library.js';
import { tourPreview } from './tour/preview.js';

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

/** Walks a fresh install through every screen, panel and dialog, and calls `visit(name, page)`. */
export async function tour(kerf, language, visit) {
  const say = catalogPatterns(language);
  const tap = (...keys) => kerf.tapEach(...keys.map(say));
  async function stop(name, key) {
    await kerf.sees(say(key));
    await visit(name, kerf.page);
  }
  for (const part of [tourGrid, tourEditor, tourPreview, tourExport, tourProjects, tourBackup]) {
    await part({ kerf, say, tap, stop });
  }

  const secondTab = await kerf.page.context().newPage();
  await secondTab.goto(kerf.url);
  await secondTab.getByText(say('failure.database.title')).waitFor();
  await visit('database-failed', secondTab);
}
