// Android's XML comes parsed: an element's children by tag, and its attributes under `$`.

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
const EXTRACTION_MODES = ['cloud-backup', 'device-transfer'];
// The images and expo-sqlite's folder are both in `file`.
const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const IOS_ACCESS_KEY =
  /UsageDescription$|^(UIFileSharingEnabled|UIBackgroundModes|NSBonjourServices)$/;
const LAUNCH_CODE = /didFinishLaunchingWithOptions.*?return super\.application/s;
const EXCLUSION = /\.documentDirectory.*isExcludedFromBackup = true.*\.setResourceValues\(/s;
const SCENE_CLASS =
  /UIApplicationSceneManifest<.*UISceneDelegateClassName<\/key>\s*<string>(.*?)</s;
const SERVES_SCENES = /class AppDelegate:.*ExpoReactNativeFactoryProvider/;
const DATABASE_IN_DOCUMENTS = 'documentDirectory?.appendingPathComponent("SQLite")';

const permissionsIn = ({ file, manifest }) =>
  PERMISSION_TAGS.flatMap((tag) => manifest[tag] ?? []).map(({ $ }) => ({
    file,
    name: $['android:name'],
    removes: $['tools:node'] === 'remove',
  }));

/**
 * The permissions left once Gradle has merged the manifests, each given as `{ file, manifest }`. The
 * app's own come highest rank first, and the first of them to name a permission decides it.
 */
export function permissionProblems({ app, libraries }) {
  const own = app.flatMap(permissionsIn);
  const isBlocked = (name) => own.find((permission) => permission.name === name)?.removes;
  return [...own, ...libraries.flatMap(permissionsIn)]
    .filter(({ name, removes }) => !removes && !isBlocked(name))
    .map(({ name, file }) => `Android grants ${name}, from ${file}.`);
}

function isWhollyExcluded(section, domain) {
  return section?.exclude?.some(({ $ }) => $.domain === domain && $.path === '.');
}

export async function androidBackupProblems({ manifest, readResource }) {
  const application = manifest.application[0].$;
  const problems = application['android:allowBackup'] === 'false' ? [] : ['Android allows backup.'];

  const resource = application['android:dataExtractionRules'];
  if (!resource) return [...problems, 'Android has no data extraction rules.'];

  const rules = await readResource(resource.replace('@', ''));
  for (const mode of EXTRACTION_MODES) {
    const section = rules['data-extraction-rules'][mode]?.[0];
    const copied = DATA_DOMAINS.filter((domain) => !isWhollyExcluded(section, domain));
    if (copied.length > 0) problems.push(`Android's ${mode} copies: ${copied.join(', ')}.`);
  }
  return problems;
}

const keysOf = (plist) => [...plist.matchAll(/<key>(.*?)<\/key>/g)].map(([, key]) => key);

const codeOf = (swift) => swift.replace(/\/\/.*/g, '');

/** Built with Xcode 27, an app launches only through a scene. `sceneDelegate` is Expo's source. */
export function sceneProblems({ appDelegate, infoPlist, sceneDelegate }) {
  const [, className] = infoPlist.match(SCENE_CLASS) ?? [];
  if (!className) return ['iOS declares no scene, so iOS 27 stops the app at launch.'];
  const code = codeOf(appDelegate);
  return [
    !sceneDelegate.includes(`@objc(${className})`) && `Expo has no scene delegate ${className}.`,
    !SERVES_SCENES.test(code) && 'The app delegate gives its scene no React Native to start.',
    code.includes('startReactNative') && 'The app delegate starts React Native outside its scene.',
  ].filter(Boolean);
}

export function iosProblems({ appDelegate, infoPlist, entitlements, sqliteModule }) {
  const requests = keysOf(infoPlist).filter((key) => IOS_ACCESS_KEY.test(key));
  const problems = [...requests, ...keysOf(entitlements)].map((key) => `iOS declares ${key}.`);

  const launch = codeOf(appDelegate).match(LAUNCH_CODE)?.[0] ?? '';
  if (!EXCLUSION.test(launch)) problems.push('iOS backs up Documents.');
  if (!sqliteModule.includes(DATABASE_IN_DOCUMENTS)) {
    problems.push('iOS keeps the database outside Documents, where backups reach it.');
  }
  return problems;
}
