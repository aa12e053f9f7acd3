export { checkPng } from './check.js';
export { tagAt } from './chunks.js';
export { isLargeCell } from './cut.js';
export { cutPng } from './cutPng.js';
export { barePng, parsePng } from './parse.js';
export { cutRgba, encodeRgba } from './rgba.js';
