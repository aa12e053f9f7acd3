// Copies the listed sheets into the store, from the Git clones and loose images under some folders.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listRough, listSheets } from './corpus.js';
import { isCollected, STORE, storedFile } from './store.js';

const listed = [...listSheets(), ...listRough()];
const wanted = new Set(listed.filter((entry) => !isCollected(entry)).map(({ blob }) => blob));

function keepIfWanted(bytes) {
  const blob = createHash('sha1').update(`blob ${bytes.length}\0`).update(bytes).digest('hex');
  if (wanted.delete(blob)) writeFileSync(storedFile(blob), bytes);
}

function collectFromClone(folder) {
  const catFile = (args, input) =>
    execFileSync('git', ['-C', folder, 'cat-file', ...args], { input, maxBuffer: Infinity });
  const answers = catFile(['--batch-check'], [...wanted].join('\n')).toString();
  for (const [, blob] of answers.matchAll(/^(\w+) blob /gm)) keepIfWanted(catFile(['blob', blob]));
}

function collectFrom(folder) {
  const entries = readdirSync(folder, { withFileTypes: true });
  const has = (name) => entries.some((entry) => entry.name === name);
  if (has('.git') || (has('HEAD') && has('objects'))) return collectFromClone(folder);
  for (const entry of entries) {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) collectFrom(file);
    else if (/\.(png|jpe?g|webp|gif|bmp)$/i.test(file)) keepIfWanted(readFileSync(file));
  }
}

mkdirSync(STORE, { recursive: true });
for (const folder of process.argv.slice(2)) collectFrom(folder);

const missing = listed.filter(({ blob }) => wanted.has(blob));
console.error(
  `${listed.length - missing.length} of ${listed.length} listed images are in ${STORE}.`,
);
// With no folder to look in, say what to clone.
if (process.argv.length === 2) {
  for (const repo of new Set(missing.map((entry) => entry.repo).filter(Boolean))) {
    console.log(`https://github.com/${repo} ${repo}`);
  }
}
