// What Node and Chromium have and a phone lacks. The linter bans these in the app's own code, and
// test/release/entry.test.js removes them before it loads the app with its dependencies.

export const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'OffscreenCanvas',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
  'createImageBitmap',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'sessionStorage',
];

export const MISSING_STATICS = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

export const MISSING_METHODS = {
  AbortSignal: ['throwIfAborted'],
  Array: ['toSorted'],
  Uint8Array: ['toBase64', 'toHex'],
};
