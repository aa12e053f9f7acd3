import { createPacer } from '../utils/pacer.js';

// Even noise is deflated at this size within about 40 ms without a JIT, so Cancel stays prompt.
const STEP_BYTES = 30 * 1024;
const SLICE_MS = 24;

export const rowsPerStep = (rowBytes) => Math.max(1, Math.floor(STEP_BYTES / rowBytes));

export const createStepPacer = (signal) => createPacer(signal, SLICE_MS);
