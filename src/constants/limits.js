export const MAX_FRAMES = 4096;
export const MAX_SHEET_SIDE = 8192;
export const MAX_NAME_LENGTH = 80;
export const MAX_HISTORY = 100;

export const MEGABYTE = 1024 * 1024;
// An uncompressed 8192×8192 sheet with alpha is 256 MB.
export const MAX_IMAGE_MEGABYTES = 300;

export const MIN_FPS = 1;
export const MAX_FPS = 60;

export const MAX_TOLERANCE = 100;

export const MIN_ZOOM = 0.1;
export const MAX_ZOOM = 32;
