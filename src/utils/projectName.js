import { MAX_NAME_LENGTH } from '../constants/limits.js';

// A lone surrogate has no UTF-8 form, so the database would garble it.
const HALF_AN_EMOJI = /[\ud800-\udfff]/gu;

// Lengths count code points, so an emoji is one character and is never cut in half.
const lengthOf = (text) => Array.from(text).length;
const shorten = (text, length) => Array.from(text).slice(0, length).join('').trimEnd();

/** A name as it is stored: on one line, trimmed, and composed (iOS spells й as two characters). */
export function tidyName(text) {
  return text
    .replace(HALF_AN_EMOJI, '')
    .normalize('NFC')
    .replace(/[\u0000-\u001f\u007f]+/g, ' ')
    .trim();
}

export function nameProblem(text) {
  const length = lengthOf(tidyName(text));
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** The file's name without its last extension, unless that is all there is. */
export function nameFromFile(fileName) {
  const whole = tidyName(fileName);
  return shorten(whole.replace(/\.[a-z0-9]*$/i, '') || whole, MAX_NAME_LENGTH);
}

/** Shortens the name, never the suffix, to stay within the limit. */
export const nameWithSuffix = (name, suffix) =>
  shorten(name, MAX_NAME_LENGTH - lengthOf(suffix)) + suffix;
