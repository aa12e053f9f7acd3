import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS } from '../../scripts/lint/phoneGaps.js';

const membersOf = (table, ownerOf) =>
  Object.entries(table).flatMap(([name, keys]) => keys.map((key) => [ownerOf(name), key]));

/** Takes from this runtime all that a phone lacks. Returns a function that puts it back. */
export function removeWhatPhonesLack() {
  const present = [
    ...MISSING_GLOBALS.map((name) => [globalThis, name]),
    ...membersOf(MISSING_STATICS, (name) => globalThis[name]),
    ...membersOf(MISSING_METHODS, (name) => globalThis[name].prototype),
  ]
    .map(([owner, key]) => [owner, key, Object.getOwnPropertyDescriptor(owner, key)])
    .filter(([, , descriptor]) => descriptor);

  for (const [owner, key] of present) delete owner[key];
  return () => present.forEach((property) => Object.defineProperty(...property));
}
