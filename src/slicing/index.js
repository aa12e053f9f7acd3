export * from './axes.js';
export * from './grid.js';
