import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useTypedNumber } from '../../src/components/stepper/useTypedNumber.js';
import { useDeliberatePress } from '../../src/hooks/useDeliberatePress.js';

jest.useFakeTimers();

/** A field at 384, between 10 and 512. Each action returns its text and its value. */
function mountField({ draft } = {}) {
  const heard = [];
  const { result, unmount } = renderHook(() => {
    const [value, setValue] = useState(384);
    const onChange = (next) => heard.push(next) && setValue(next);
    const field = useTypedNumber({ value, min: 10, max: 512, draft, onChange, onSettle() {} });
    return { value, setValue, ...field };
  });
  const doing = (method) => (argument) => {
    act(() => void result.current[method](argument));
    return [result.current.text, result.current.value];
  };
  return {
    heard,
    unmount,
    limit: () => result.current.limit,
    type: doing('type'),
    finish: doing('finish'),
    moveTo: doing('moveTo'),
    setValue: doing('setValue'),
    backspace() {
      result.current.pressKey({ nativeEvent: { key: 'Backspace' } });
      return doing('type')(result.current.text.slice(0, -1));
    },
  };
}

test('a number that is being deleted is never reported', () => {
  const field = mountField();
  expect(field.backspace()).toEqual(['38', 384]);
  expect(field.backspace()).toEqual(['3', 384]);
  expect(field.backspace()).toEqual(['', 384]);
  expect(field.finish()).toEqual(['384', 384]);
  expect(field.heard).toEqual([]);
});

test('deleting what was just typed takes it back', () => {
  const field = mountField();
  expect(field.type('200')).toEqual(['200', 200]);
  expect(field.backspace()).toEqual(['20', 384]);
  expect(field.type('201')).toEqual(['201', 201]);
});

test.each(['finish', 'unmount'])('a shortened number counts on %s', (ending) => {
  const field = mountField();
  field.backspace();
  field[ending]();
  expect(field.heard).toEqual([38]);
});

test('a number below the least waits for more digits, and is clamped only at the end', () => {
  const field = mountField();
  expect(field.type('9')).toEqual(['9', 384]);
  expect(field.finish()).toEqual(['10', 10]);
  expect(field.limit()).toEqual({ name: 'atLeast', limit: 10 });
});

test('a number above the most is clamped at once, and says so for a while', () => {
  const field = mountField();
  expect(field.type('999')).toEqual(['999', 512]);
  expect(field.limit()).toEqual({ name: 'atMost', limit: 512 });
  expect(field.finish()).toEqual(['512', 512]);
  expect(field.limit()).toEqual({ name: 'atMost', limit: 512 });
  act(() => jest.runAllTimers());
  expect(field.limit()).toBeNull();
});

test('a step says so only when it runs into a limit', () => {
  const field = mountField();
  field.moveTo(512);
  expect(field.limit()).toBeNull();
  expect(field.moveTo(513)).toEqual(['512', 512]);
  expect(field.limit()).toEqual({ name: 'atMost', limit: 512 });
});

test('a draft hears all that is typed', () => {
  const field = mountField({ draft: true });
  [1, 2, 3].forEach(field.backspace);
  expect(field.finish()).toEqual(['384', 384]);
  field.type('999');
  expect(field.finish()).toEqual(['999', 999]);
  expect(field.heard).toEqual([38, 3, NaN, 384, 999]);
});

// On a phone, a tap on a chip or on Undo leaves the field focused.
test.each([true, false])('an emptied field gives way to another value (draft: %p)', (draft) => {
  const field = mountField({ draft });
  field.type('');
  expect(field.setValue(64)).toEqual(['64', 64]);
  expect(field.finish()).toEqual(['64', 64]);
});

test('a press on any control finishes the number first, as a phone sends no blur', () => {
  const field = mountField();
  const onPress = () => field.heard.push('pressed');
  const { result } = renderHook(() => useDeliberatePress({ onPress }));
  field.backspace();
  act(() => result.current());
  expect(field.heard).toEqual([38, 'pressed']);
});
