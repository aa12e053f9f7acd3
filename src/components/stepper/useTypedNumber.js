import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { useBeforeAnyPress } from '../../hooks/useDeliberatePress.js';
import { clamp } from '../../utils/clamp.js';

const LIMIT_SHOWN_MS = 4000;

const parseWhole = (text) => (/^\d+$/.test(text.trim()) ? Number(text) : NaN);

/**
 * The text of a number field. It stays as typed until typing ends or something else, such as undo
 * or a chip, moves the value. Ending on no number brings back the value from before.
 *
 * What is reported may be saved at once, so a number on its way to another (being deleted, or still
 * below `min`) leaves the value as it was. Only a `draft` hears all that is typed, NaN included.
 * `limit` is the one that a number has just run into, as { name, limit }.
 */
export function useTypedNumber({ value, min, max, draft, onChange, onSettle }) {
  const [last, setLast] = useState(null);
  const [reached, setReached] = useState(null);
  const deleting = useRef(false);
  const typing = last && Object.is(last.reported, value) ? last : null;

  const report = (next) => Object.is(next, value) || onChange(next);

  function limitFor(number) {
    if (number < min) return { name: 'atLeast', limit: min };
    return number > max ? { name: 'atMost', limit: max } : null;
  }

  function moveTo(number) {
    setLast(null);
    setReached(limitFor(number));
    report(clamp(number, min, max));
  }

  function type(text) {
    const typed = parseWhole(text);
    const before = typing?.before ?? value;
    const unfinished = deleting.current || !(typed >= min);
    const safe = unfinished ? before : Math.min(typed, max);
    const reported = draft ? typed : safe;
    deleting.current = false;
    setLast({ text, typed, before, reported });
    report(reported);
  }

  function finish() {
    if (!last) return;
    if (Number.isNaN(typing?.typed)) report(typing.before);
    else if (typing && !draft) moveTo(typing.typed);
    setLast(null);
    onSettle();
  }

  // The field's own buttons, which have this family, go on from the typed number.
  const family = useId();
  useBeforeAnyPress((pressed) => draft || pressed === family || finish());

  // A phone sends no blur to a field that is taken off the screen.
  const leave = useEffectEvent(() => draft || finish());
  useEffect(() => () => leave(), []);

  useEffect(() => {
    if (!reached) return undefined;
    const timer = setTimeout(() => setReached(null), LIMIT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [reached]);

  const standing = reached?.limit === value ? reached : null;
  return {
    shown: [typing?.typed, value, min].find(Number.isFinite),
    text: typing?.text ?? (Number.isNaN(value) ? '' : String(value)),
    limit: typing && !draft ? limitFor(typing.typed) : standing,
    pressKey({ nativeEvent: { key } }) {
      deleting.current = key === 'Backspace' || key === 'Delete';
    },
    family,
    type,
    finish,
    moveTo,
  };
}
