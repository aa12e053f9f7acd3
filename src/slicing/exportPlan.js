import { cleanStem, frameName } from './fileNames.js';

export const DESCRIPTOR_NAME = 'sprites.json';
export const DESCRIPTOR_VERSION = 1;

const FALLBACK_STEM = 'frame';

/** The files that an export writes. With no usable stem, they take the project's name. */
export function planExport(project, frames, typedStem = '') {
  const stem = cleanStem(typedStem) || cleanStem(project.name) || FALLBACK_STEM;
  const included = frames.filter((frame) => frame.included);
  const files = included.map(({ left, top, right, bottom }, number) => ({
    name: frameName(stem, number, included.length),
    bounds: { left, top, right, bottom },
  }));
  const descriptor = {
    version: DESCRIPTOR_VERSION,
    image: { name: project.sourceName, width: project.sourceWidth, height: project.sourceHeight },
    fps: project.fps,
    frames: files.map(({ name, bounds }, index) => ({
      file: name,
      index,
      x: bounds.left,
      y: bounds.top,
      w: bounds.right - bounds.left,
      h: bounds.bottom - bounds.top,
    })),
  };
  return { stem, files, descriptor };
}
