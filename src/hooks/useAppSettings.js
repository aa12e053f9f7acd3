export { useAppSettings } from './useJob.js';
