export { concat, tagAt } from './chunks.js';
export { colorSpaceOf, profileChunks } from './colors.js';
export { drawablePng, hasEnd, parsePng, plainPng } from './parse.js';
export { buildPrefixTable } from './prefixTable.js';
export { cutPng, cutRgba, cutSheet, rewritePng } from './sources.js';
