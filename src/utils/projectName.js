import { MAX_NAME_LENGTH } from '../constants/limits.js';

// A lone surrogate has no UTF-8 form, so the database would garble it.
const HALF_AN_EMOJI = /[\ud800-\udfff]/gu;

// Lengths count code points, so an emoji is one character and is never cut in half.
const lengthOf = (text) => Array.from(text).length;

/** Cuts from the middle, since names of one family differ at their ends: hero_…_walk_left. */
function shorten(text, length) {
  const characters = Array.from(text);
  if (characters.length <= length) return text;
  const head = Math.floor((length - 1) / 2);
  return [...characters.slice(0, head), '…', ...characters.slice(head + 1 - length)].join('');
}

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
  return shorten(whole.replace(/\.[a-z0-9]*$/i, '').trimEnd() || whole, MAX_NAME_LENGTH);
}

/** Hands out names unlike `names` and each other: walk (copy), walk (copy 2), walk (copy 3). */
export function nameGiver(names) {
  const taken = new Set(names);
  return function labelled(name, label) {
    // After a label that ends in a date, a bare number would read as part of it.
    const gap = /\d/.test(label) ? ', ' : ' ';
    const ending = (number) => (number > 1 ? ` (${label}${gap}${number})` : ` (${label})`);
    const ownNumber = Number(/ (\d+)\)$/.exec(name)?.[1]);
    const ownEnding = [ending(1), ending(ownNumber)].find((text) => name.endsWith(text));
    const base = ownEnding ? name.slice(0, -ownEnding.length) : name;

    for (let number = 1; ; number += 1) {
      const free = shorten(base, MAX_NAME_LENGTH - lengthOf(ending(number))) + ending(number);
      if (taken.has(free)) continue;
      taken.add(free);
      return free;
    }
  };
}
