import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const ESLINT = path.join(ROOT, 'node_modules/eslint/bin/eslint.js');
const CONFIG = path.join(ROOT, 'eslint.config.js');

/** Lints `[path, code]` pairs as a project, with Kerf's real config. Gives a file's messages. */
export function lintProject(files) {
  const project = realpathSync(mkdtempSync(path.join(tmpdir(), 'kerf-lint-')));
  for (const [file, code] of files) {
    mkdirSync(path.dirname(path.join(project, file)), { recursive: true });
    writeFileSync(path.join(project, file), code);
  }
  const { stdout, stderr } = spawnSync(process.execPath, [ESLINT, '-c', CONFIG, '-f', 'json'], {
    cwd: project,
    encoding: 'utf8',
  });
  rmSync(project, { recursive: true });
  if (!stdout) throw new Error(stderr);

  const results = JSON.parse(stdout);
  const unparsed = results.find(({ fatalErrorCount }) => fatalErrorCount > 0);
  if (unparsed) throw new Error(`Cannot parse ${unparsed.source}`);
  return (file) => results.find(({ filePath }) => filePath === path.join(project, file)).messages;
}
