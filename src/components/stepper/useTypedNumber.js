import { useState } from 'react';
import { clamp } from '../../utils/clamp.js';

const parseWhole = (text) => (/^\d+$/.test(text.trim()) ? Number(text) : NaN);

/**
 * The text of a number field. It stays as typed until typing ends or something else, such as undo
 * or a chip, moves the value. Ending on no number brings back the value from before.
 */
export function useTypedNumber({ value, min, max, onChange, onSettle }) {
  const [last, setLast] = useState(null);

  const explainsValue = ({ typed, valueThen }) =>
    [typed, Number.isNaN(typed) ? valueThen : clamp(typed, min, max)].includes(value);
  const typing = last && explainsValue(last) ? last : null;

  return {
    text: typing?.text ?? (Number.isNaN(value) ? '' : String(value)),

    type(text) {
      const typed = parseWhole(text);
      setLast({ text, typed, valueThen: value, valueBefore: typing?.valueBefore ?? value });
      onChange(typed);
    },

    finish() {
      if (!last) return;
      if (Number.isNaN(typing?.typed)) onChange(typing.valueBefore);
      setLast(null);
      onSettle();
    },
  };
}
