import sanitize from 'sanitize-filename';
import { MAX_FRAMES } from '../constants/limits.js';

const MAX_NAME_BYTES = 255;
const MIN_DIGITS = 3;

// Legal on a disk, but a URI parser rejects them or Android's storage renames them.
const UNSAFE_ON_DEVICE = /[%#^`\x7f\ufffe\uffff]/g;
// A whole emoji, or half of one. Babel's rewrite of the `u` flag gets lone halves wrong.
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Names with the same key are one file on some disk. Upper case joins σ with ς, and ß with ss. */
export const foldedName = (name) => name.normalize('NFD').toLowerCase().toUpperCase().toLowerCase();

export const namesOf = (items) => items.map(({ name }) => name);

/** Measured decomposed, as iOS stores a name. */
const byteLength = (text) => new TextEncoder().encode(text.normalize('NFD')).length;

function cutTo(text, bytes) {
  if (byteLength(text) <= bytes) return text;
  let room = bytes;
  return [...text].filter((character) => (room -= byteLength(character)) >= 0).join('');
}

/** As much of `stem` as leaves room for `ending`, and then the ending. */
export const withEnding = (stem, ending, bytes = MAX_NAME_BYTES) =>
  cutTo(stem, bytes - byteLength(ending)) + ending;

/** The local time as part of a name: 2027-01-08-090503. */
export function nameStamp(time) {
  const date = new Date(time);
  const pad = (part) => padded(part, 2);
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(pad).join('-');
  return `${day}-${[date.getHours(), date.getMinutes(), date.getSeconds()].map(pad).join('')}`;
}

/** The width that lets `count` numbers sort. */
export const digitsFor = (count) => Math.max(MIN_DIGITS, String(count - 1).length);

export const padded = (number, digits) => String(number).padStart(digits, '0');

/** A prefix is all that precedes a frame's number: the stem, or the stem and an animation. */
export const frameName = (prefix, number, digits) => `${prefix}_${padded(number, digits)}.png`;

/** The reverse of `frameName`, or null for any other name. */
export function parseFrameName(name) {
  const parts = /^(.+)_(\d{3,4})\.png$/.exec(name.normalize('NFC'));
  return parts && { prefix: parts[1], number: Number(parts[2]), digits: parts[2].length };
}

// With room for the longest number, a prefix stays the same when the frame count changes.
const MAX_PREFIX_BYTES = MAX_NAME_BYTES - frameName('', 0, digitsFor(MAX_FRAMES)).length;

/** The start of a file name that is safe on any disk, or '' if nothing of `typed` is usable. */
export function cleanStem(typed) {
  const plain = typed
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(/^[ ./\\]+/, '')
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(SURROGATES, (_, whole) => whole ?? '_')
    .replace(UNSAFE_ON_DEVICE, '_');
  const short = cutTo(plain, MAX_PREFIX_BYTES).replace(/[ .]+$/, '');
  // The library drops the whole of a name that Windows reserves, such as "aux.walk".
  const stem = sanitize(`_${short}`, { replacement: '_' }).slice(1);
  const reserved = sanitize(stem) !== stem;
  return reserved ? cleanStem(`_${stem}`) : stem;
}

/** The prefix of each animation's files. However long the names, none is another's or the stem. */
export function animationPrefixes(stem, names) {
  const taken = new Set([foldedName(stem)]);
  return names.map((name, place) => {
    const ending = `_${cutTo(cleanStem(name), MAX_PREFIX_BYTES / 2)}`;
    let prefix = withEnding(stem, ending, MAX_PREFIX_BYTES);
    for (let number = place + 1; taken.has(foldedName(prefix)); number += 1) {
      prefix = withEnding(stem, `${ending}-${number}`, MAX_PREFIX_BYTES);
    }
    taken.add(foldedName(prefix));
    return prefix;
  });
}

/** "knight", or else "knight (2)" and so on: the first name that no entry bears. */
export function freeFolderName(stem, entries) {
  const taken = new Set(namesOf(entries).map(foldedName));
  let name = stem;
  for (let copy = 2; taken.has(foldedName(name)); copy += 1) name = withEnding(stem, ` (${copy})`);
  return name;
}
