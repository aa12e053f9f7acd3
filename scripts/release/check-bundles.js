// Builds the Android and iOS bundles, and reads from their source maps what went into them.
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import packageInfo from '../../package.json' with { type: 'json' };
import { MEGABYTE } from '../../src/constants/limits.js';
import { bundleProblems } from './bundleProblems.js';
import { runCheck, runExpo } from './runCheck.js';

const PLATFORMS = ['android', 'ios'];
// Hermes's compiler has no build for Linux on Arm.
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

function inspect(output, platform) {
  const folder = path.join(output, '_expo/static/js', platform);
  const bundle = path.join(
    folder,
    readdirSync(folder).find((name) => !name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const megabytes = (statSync(bundle).size / MEGABYTE).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB`);
  return bundleProblems(sources, Object.keys(packageInfo.devDependencies)).map(
    (problem) => `${platform}: ${problem}`,
  );
}

await runCheck('The bundles hold the app, and nothing for development or the web.', (output) => {
  runExpo('cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    output,
  ]);
  return PLATFORMS.flatMap((platform) => inspect(output, platform));
});
