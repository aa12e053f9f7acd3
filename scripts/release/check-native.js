// Generates the Android and iOS projects in a temporary copy, and holds them to docs/privacy.md.
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import {
  androidBackupProblems,
  iosProblems,
  permissionProblems,
  sceneProblems,
} from './nativeProblems.js';
import { ROOT, runCheck, runExpo } from './runCheck.js';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins', 'src/constants'];
const RELEASE_SOURCE_SETS = ['src/release', 'src/main'];

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const readXml = (...parts) => configPlugins.XML.parseXMLAsync(read(...parts));

function prebuild(copy) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT, input), path.join(copy, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  runExpo('cli', ['prebuild', '--no-install'], copy);
}

function androidLibraries() {
  const ask = (command) => JSON.parse(runExpo('autolinking', [command, '-p', 'android', '--json']));
  const { modules } = ask('resolve');
  const { reactNativePath, dependencies } = ask('react-native-config');
  return new Set([
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]);
}

function releaseManifests(gradleProjects) {
  const files = [...gradleProjects]
    .flatMap((project) =>
      RELEASE_SOURCE_SETS.map((set) => path.join(project, set, 'AndroidManifest.xml')),
    )
    .filter(existsSync);
  return Promise.all(files.map(async (file) => ({ file, ...(await readXml(file)) })));
}

const PASSED = 'iOS launches in a scene, release builds get no permission, and backups are off.';

await runCheck(PASSED, async (copy) => {
  prebuild(copy);
  const app = path.join(copy, 'android/app');
  const ios = {
    appDelegate: read(copy, 'ios/Kerf/AppDelegate.swift'),
    infoPlist: read(copy, 'ios/Kerf/Info.plist'),
    entitlements: read(copy, 'ios/Kerf/Kerf.entitlements'),
    sqliteModule: read(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift'),
    sceneDelegate: read(ROOT, 'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  };
  return [
    ...(await permissionProblems({
      app: await releaseManifests([app]),
      libraries: await releaseManifests(androidLibraries()),
    })),
    ...(await androidBackupProblems({
      ...(await readXml(app, 'src/main/AndroidManifest.xml')),
      readResource: (name) => readXml(app, `src/main/res/${name}.xml`),
    })),
    ...iosProblems(ios),
    ...sceneProblems(ios),
  ];
});
