import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useTypedNumber } from '../../src/components/stepper/useTypedNumber.js';

/** A field at 32. `accept(typed, value)` is what its owner makes of a typed number. */
function mountField(accept) {
  const { result } = renderHook(() => {
    const [value, setValue] = useState(32);
    const onChange = (typed) => setValue(accept(typed, value));
    return {
      value,
      setValue,
      ...useTypedNumber({ value, min: 10, max: 256, onChange, onSettle() {} }),
    };
  });
  return (method, argument) => {
    act(() => result.current[method](argument));
    return [result.current.text, result.current.value];
  };
}

const asTyped = (typed) => typed;
const clamped = (typed, value) =>
  Number.isNaN(typed) ? value : Math.min(Math.max(typed, 10), 256);

test('text stays as typed while the value is clamped', () => {
  const field = mountField(clamped);
  expect(field('type', '9')).toEqual(['9', 10]);
  expect(field('type', '999')).toEqual(['999', 256]);
  expect(field('finish')).toEqual(['256', 256]);
});

describe.each([[asTyped], [clamped]])('an emptied field (%p)', (accept) => {
  test('gets back the value from before the typing', () => {
    const field = mountField(accept);
    field('type', '3');
    expect(field('type', '')[0]).toBe('');
    expect(field('finish')).toEqual(['32', 32]);
  });

  // On a phone, a tap on a chip leaves the field focused.
  test('gives way to a value set from elsewhere', () => {
    const field = mountField(accept);
    field('type', '');
    expect(field('setValue', 64)).toEqual(['64', 64]);
    expect(field('finish')).toEqual(['64', 64]);
  });
});
