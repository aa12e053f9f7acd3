import { builtinModules } from 'node:module';
import { environmentQuestions, frameworkImports, layoutZones } from './layout.js';
import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS } from './phoneGaps.js';
import { workletRule } from './workletRule.js';

const message = 'This works in Node and Chromium, but not on a phone.';

const NETWORK_GLOBALS = ['EventSource', 'WebSocket', 'XMLHttpRequest', 'fetch'];

const bannedGlobals = [
  ...MISSING_GLOBALS.map((name) => ({ name, message })),
  ...NETWORK_GLOBALS.map((name) => ({ name, message: 'Kerf never uses the network.' })),
];

const bannedProperties = [
  ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message })),
  ),
  ...Object.values(MISSING_METHODS)
    .flat()
    .map((property) => ({ property, message })),
];

const nodeImports = { regex: `^(node:.*|${builtinModules.join('|')})$`, message };

const otherEncodings = {
  selector: "NewExpression[callee.name='TextDecoder'] > Literal.arguments[value!=/^utf-?8$/i]",
  message: "A phone's TextDecoder knows only UTF-8.",
};

export const appPlugins = { kerf: { rules: { worklets: workletRule } } };

export const appRules = {
  'import/no-restricted-paths': ['error', { zones: layoutZones }],
  'kerf/worklets': 'error',
  'no-restricted-globals': ['error', { globals: bannedGlobals, checkGlobalObject: true }],
  'no-restricted-imports': ['error', { patterns: [nodeImports] }],
  'no-restricted-properties': ['error', ...bannedProperties],
  'no-restricted-syntax': ['error', otherEncodings, ...environmentQuestions],
};

export const pureRules = {
  'no-restricted-imports': ['error', { patterns: [nodeImports, frameworkImports] }],
};
