import { XML } from 'expo/config-plugins.js';
import {
  androidBackupProblems,
  iosProblems,
  permissionProblems,
  sceneProblems,
} from '../../scripts/release/nativeProblems.js';

describe('Android permissions', () => {
  const ASKS = '<uses-permission android:name="INTERNET"/>';
  const REMOVES = '<uses-permission android:name="INTERNET" tools:node="remove"/>';

  async function merge(bodies) {
    const [release, main, library] = await Promise.all(
      ['release', 'main', 'library'].map(async (file) => ({
        file,
        ...(await XML.parseXMLAsync(`<manifest>${bodies[file] ?? ''}</manifest>`)),
      })),
    );
    return permissionProblems({ app: [release, main], libraries: [library] });
  }

  test.each([
    ['main', { main: ASKS }],
    ['library', { library: ASKS }],
    ['library', { library: '<uses-permission-sdk-23 android:name="INTERNET"/>' }],
    ['library', { main: REMOVES.replace('INTERNET', 'VIBRATE'), library: ASKS }],
    ['release', { release: ASKS, main: REMOVES }],
    ['main', { main: ASKS, library: REMOVES }],
  ])('the %s manifest grants one in %j', async (file, bodies) => {
    expect(await merge(bodies)).toEqual([`Android grants INTERNET, from ${file}.`]);
  });

  test('a manifest of higher rank removes what those below it ask for', async () => {
    expect(await merge({ release: REMOVES, main: ASKS, library: ASKS })).toEqual([]);
    expect(await merge({ main: REMOVES, library: ASKS })).toEqual([]);
  });
});

describe('Android backups', () => {
  const OFF = 'android:allowBackup="false"';
  const RULES = 'android:dataExtractionRules="@xml/rules"';
  const ALL = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `<exclude domain="${domain}" path="."/>`)
    .join('');
  const CLOUD = `<cloud-backup>${ALL}</cloud-backup>`;
  const TRANSFER = `<device-transfer>${ALL}</device-transfer>`;

  test.each([
    [[], `${OFF} ${RULES}`, CLOUD + TRANSFER],
    [['Android allows backup.'], RULES, CLOUD + TRANSFER],
    [['Android has no data extraction rules.'], OFF, CLOUD + TRANSFER],
    [
      ["Android's device-transfer copies: root, file, database, sharedpref, external."],
      `${OFF} ${RULES}`,
      CLOUD,
    ],
    [
      ["Android's cloud-backup copies: file."],
      `${OFF} ${RULES}`,
      CLOUD.replace('"file" path="."', '"file" path="sheets"') + TRANSFER,
    ],
  ])('finds %j', async (expected, attributes, sections) => {
    const { manifest } = await XML.parseXMLAsync(
      `<manifest><application ${attributes}/></manifest>`,
    );
    const resources = { 'xml/rules': `<data-extraction-rules>${sections}</data-extraction-rules>` };
    const readResource = (name) => XML.parseXMLAsync(resources[name]);
    expect(await androidBackupProblems({ manifest, readResource })).toEqual(expected);
  });
});

describe('iOS', () => {
  const EXCLUDE = `var documents = url(for: .documentDirectory)
    values.isExcludedFromBackup = true
    try documents.setResourceValues(values)`;
  const launching = (code) =>
    `didFinishLaunchingWithOptions {\n${code}\nreturn super.application() }`;
  const PRIVATE = {
    appDelegate: launching(EXCLUDE),
    infoPlist: '<key>CFBundleName</key>',
    entitlements: '<dict/>',
    sqliteModule: 'config.documentDirectory?.appendingPathComponent("SQLite")',
  };

  test('a private project passes', () => {
    expect(iosProblems(PRIVATE)).toEqual([]);
  });

  test.each([
    ['backs up Documents', { appDelegate: launching('') + EXCLUDE }],
    ['backs up Documents', { appDelegate: launching(EXCLUDE.replace('true', 'false')) }],
    ['backs up Documents', { appDelegate: launching(EXCLUDE.replace('try', '// try')) }],
    ['NSCameraUsageDescription', { infoPlist: '<key>NSCameraUsageDescription</key>' }],
    ['UIFileSharingEnabled', { infoPlist: '<key>UIFileSharingEnabled</key>' }],
    ['icloud-services', { entitlements: '<key>com.apple.developer.icloud-services</key>' }],
    ['database outside Documents', { sqliteModule: 'library.appendingPathComponent("SQLite")' }],
  ])('finds "%s", case %#', (problem, change) => {
    expect(iosProblems({ ...PRIVATE, ...change })).toEqual([expect.stringContaining(problem)]);
  });
});

describe('iOS scenes', () => {
  const LAUNCHES = {
    appDelegate: 'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {',
    infoPlist: `<key>UIApplicationSceneManifest</key>
      <key>UISceneDelegateClassName</key> <string>EXScene</string>`,
    sceneDelegate: '@objc(EXScene)',
  };

  test('a project with a scene passes', () => {
    expect(sceneProblems(LAUNCHES)).toEqual([]);
  });

  test.each([
    ['declares no scene', { infoPlist: '<key>CFBundleName</key>' }],
    ['no scene delegate EXScene', { sceneDelegate: '@objc(Renamed)' }],
    ['no React Native to start', { appDelegate: 'class AppDelegate: ExpoAppDelegate {' }],
    ['outside its scene', { appDelegate: `${LAUNCHES.appDelegate} factory.startReactNative()` }],
  ])('finds "%s"', (problem, change) => {
    expect(sceneProblems({ ...LAUNCHES, ...change })).toEqual([expect.stringContaining(problem)]);
  });
});
