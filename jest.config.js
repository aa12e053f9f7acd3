const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'image-meta',
];

export default {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  // The default spares a core, which on two cores doubles the time.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
