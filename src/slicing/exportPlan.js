import { includedFramesOf, playingOrder } from './animations.js';
import {
  animationPrefixes,
  cleanStem,
  digitsFor,
  frameName,
  namesOf,
  padded,
} from './fileNames.js';
import { includedFrames } from './layout.js';

export const DESCRIPTOR_NAME = 'sprites.json';
export const DESCRIPTOR_VERSION = 1;

const FALLBACK_STEM = 'frame';

export const stemOf = ({ exportStem, name }) =>
  cleanStem(exportStem ?? '') || cleanStem(name) || FALLBACK_STEM;

/** Numbers each animation's cells from 0, and the other cells too. Gives a Map by cell. */
function nameCells(stem, cells, animations) {
  const animated = new Set(animations.flatMap((animation) => animation.cells));
  const names = namesOf(animations);
  const sequences = [
    { prefix: stem, tag: '', cells: cells.filter((cell) => !animated.has(cell)) },
    ...animationPrefixes(stem, names).map((prefix, place) => ({
      prefix,
      tag: `${names[place]}_`,
      cells: animations[place].cells,
    })),
  ];
  const digits = digitsFor(Math.max(...sequences.map((sequence) => sequence.cells.length)));
  const byCell = new Map();
  for (const { prefix, tag, cells: own } of sequences) {
    own.forEach((cell, number) =>
      byCell.set(cell, {
        name: frameName(prefix, number, digits),
        label: tag + padded(number, digits),
      }),
    );
  }
  return { prefixes: sequences.map(({ prefix }) => prefix), byCell };
}

function describe(project, files, animations) {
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
  if (animations.length === 0) return descriptor;

  const places = new Map(files.map(({ cell }, place) => [cell, place]));
  return {
    ...descriptor,
    animations: animations.map(({ name, fps, mode, cells }) => ({
      name,
      fps,
      loop: mode !== 'once',
      frames: playingOrder(cells.length, mode).map((step) => places.get(cells[step])),
    })),
  };
}

/**
 * What an export writes: `{ stem, prefixes, files, descriptor }`. The files are in grid order, each
 * `{ name, label, cell, bounds }`, where a label is "003" or "walk_003".
 */
export function planExport(project, layout) {
  const stem = stemOf(project);
  const frames = includedFrames(layout);
  const cellsOf = (some) => some.map(({ index }) => index);
  const animations = layout.animations
    .map((animation) => ({ ...animation, cells: cellsOf(includedFramesOf(layout, animation)) }))
    .filter(({ cells }) => cells.length > 0);

  const { prefixes, byCell } = nameCells(stem, cellsOf(frames), animations);
  const files = frames.map(({ index, left, top, right, bottom }) => ({
    ...byCell.get(index),
    cell: index,
    bounds: { left, top, right, bottom },
  }));
  return { stem, prefixes, files, descriptor: describe(project, files, animations) };
}
