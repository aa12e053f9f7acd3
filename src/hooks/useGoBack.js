export { useGoBack } from './useScreen.js';
