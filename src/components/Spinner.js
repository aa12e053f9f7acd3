export { Spinner as default } from './ProgressTrack.js';
