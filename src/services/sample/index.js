import { encodeRgba } from '../../png/index.js';
import { paintSheet } from './paint.js';

export const drawSampleSheet = () => ({ name: 'fox.png', bytes: encodeRgba(paintSheet()) });
