import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/** Runs one of Expo's programs, `cli` or `autolinking`, offline. Returns what it printed. */
export function runExpo(program, args, cwd = ROOT) {
  return execFileSync(
    process.execPath,
    [path.join(ROOT, 'node_modules/expo/bin', program), ...args],
    {
      cwd,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Lends `findProblems` a temporary folder, prints its findings, and fails if there are any. */
export async function runCheck(claim, findProblems) {
  const folder = realpathSync(mkdtempSync(path.join(tmpdir(), 'kerf-check-')));
  try {
    const problems = await findProblems(folder);
    console.log(`${problems.length > 0 ? 'FAIL' : 'PASS'} ${claim}`);
    for (const problem of problems) console.log(`  ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
