const PLATFORM_PARTS = ['database', 'device', 'imaging'];
const JOBS = [`src/services/!(${PLATFORM_PARTS.join('|')})/**`, 'src/services/*.js'];

const within = (...folders) => folders.map((folder) => `src/${folder}/**`);
const platformLayers = PLATFORM_PARTS.map((part) => within(`services/${part}`));

// From the top down. A layer imports only from itself and from those below it.
const LAYERS = [
  ['{index,App,platform}.js'],
  within('screens'),
  within('components'),
  within('hooks'),
  within('context'),
  within('stores'),
  JOBS,
  ...platformLayers,
  within('slicing'),
  within('png'),
  within('i18n'),
  within('constants', 'utils'),
];

/** The zones of `import/no-restricted-paths`: files in `target` may not import those in `from`. */
export const layoutZones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: layer,
    from: LAYERS.slice(0, above + 1).flat(),
    message: 'Imports point down the layers listed in scripts/lint/layout.js.',
  })),
  {
    target: JOBS,
    from: platformLayers.flat(),
    message: 'A job is handed the database, the device and imaging.',
  },
  {
    target: LAYERS.flat(),
    from: ['{dev,test,scripts,plugins}/**'],
    message: 'The app ships without this folder.',
  },
];

export const frameworkImports = {
  regex: '^(@?react|@?expo|@shopify/react-native-skia|zustand)',
  message: 'slicing/ and png/ are plain JavaScript that also runs in Node.',
};

export const environmentQuestions = [
  "BinaryExpression:has(> MemberExpression[property.name=/^(OS|EXPO_OS)$/]) > Literal[value='web']",
  "SwitchStatement[discriminant.property.name='OS'] > SwitchCase[test.value='web']",
  "CallExpression[callee.object.name='Platform'] Property[key.name=/^(web|native)$/]",
  'MemberExpression[property.name=/^(NODE_ENV|JEST_WORKER_ID)$/]',
].map((selector) => ({
  selector,
  message: 'The app never asks whether it is in a browser or a test. Hand a stand-in to App.',
}));
