import sanitize from 'sanitize-filename';
import { MAX_FRAMES } from '../constants/limits.js';

const MAX_NAME_BYTES = 255;
const MIN_DIGITS = 3;

// Legal on a disk, but a URI parser rejects them or Android's storage renames them.
const UNSAFE_ON_DEVICE = /[%#^`\x7f\ufffe\uffff]/g;
// A whole emoji, or half of one. Babel's rewrite of the `u` flag gets lone halves wrong.
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Names with the same key are one file on a phone's shared storage. */
export const foldedName = (name) => name.normalize('NFC').toLowerCase();

/** As much of `text` as leaves room for an ASCII ending, measured decomposed as iOS stores it. */
function leaveRoom(text, ending) {
  const encoder = new TextEncoder();
  let room = MAX_NAME_BYTES - ending.length;
  let kept = '';
  for (const character of text) {
    room -= encoder.encode(character.normalize('NFD')).length;
    if (room < 0) break;
    kept += character;
  }
  return kept;
}

export const withEnding = (stem, ending) => leaveRoom(stem, ending) + ending;

/** The local time as part of a name: 2027-01-08-090503. */
export function nameStamp(time) {
  const date = new Date(time);
  const pad = (part) => String(part).padStart(2, '0');
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(pad).join('-');
  return `${day}-${[date.getHours(), date.getMinutes(), date.getSeconds()].map(pad).join('')}`;
}

/** One width serves all `count` frames, so that their names sort. */
export function frameName(stem, number, count) {
  const digits = Math.max(MIN_DIGITS, String(count - 1).length);
  return `${stem}_${String(number).padStart(digits, '0')}.png`;
}

export function isFrameOf(stem, name) {
  const parts = /^(.+)_\d{3,}\.png$/i.exec(name);
  return parts !== null && foldedName(parts[1]) === foldedName(stem);
}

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
  // Cut for the longest number, so that a stem stays the same when the frame count changes.
  const short = leaveRoom(plain, frameName('', 0, MAX_FRAMES)).replace(/[ .]+$/, '');
  // The library drops the whole of a name that Windows reserves, such as "aux.walk".
  const stem = sanitize(`_${short}`, { replacement: '_' }).slice(1);
  const reserved = sanitize(stem) !== stem;
  return reserved ? cleanStem(`_${stem}`) : stem;
}
