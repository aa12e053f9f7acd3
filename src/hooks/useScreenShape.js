export { useScreenShape } from './useScreen.js';
