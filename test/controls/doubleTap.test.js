import { renderHook } from '@testing-library/react-native';
import { noteTouch, repeatsPress, useDeliberatePress } from '../../src/hooks/useDeliberatePress.js';

jest.useFakeTimers();

let clock = 0;

/** A finger lands `after` the last one did. Its handlers run a second late, as on a busy phone. */
function touch(after, pageX = 300) {
  clock += after;
  jest.advanceTimersByTime(1000);
  const event = { nativeEvent: { pageX, pageY: 700, timestamp: clock } };
  noteTouch(event);
  return event;
}

function mountControl(initialProps) {
  const onPress = jest.fn();
  const hook = renderHook((props) => useDeliberatePress({ onPress, ...props }), { initialProps });
  return { onPress, change: hook.rerender, press: (event) => hook.result.current(event) };
}

describe.each(['lay underneath', 'came up'])('after a tap on another, a control that %s', (how) => {
  test.each([
    ['at once in the same place', 150, 312, 0],
    ['at once elsewhere', 150, 256, 1],
    ['later in the same place', 450, 303, 1],
  ])('is tapped %s', (_name, after, x, presses) => {
    const early = how === 'lay underneath' && mountControl();
    mountControl().press(touch(1000));
    const next = early || mountControl();
    next.press(touch(after, x));
    expect(next.onPress).toHaveBeenCalledTimes(presses);
  });
});

test('quick taps on one control, or on one family, all count', () => {
  const [first, second] = [mountControl({ family: 'back' }), mountControl({ family: 'back' })];
  [1000, 100, 100].forEach((after) => first.press(touch(after)));
  second.press(touch(100));
  expect(first.onPress).toHaveBeenCalledTimes(3);
  expect(second.onPress).toHaveBeenCalledTimes(1);
});

test('a tap that began on a disabled control never counts', () => {
  const apply = mountControl({ disabled: true });
  const began = touch(1000);
  apply.change({ disabled: false });
  apply.press(began);
  expect(apply.onPress).not.toHaveBeenCalled();
  apply.press(touch(1000));
  expect(apply.onPress).toHaveBeenCalledTimes(1);
});

test('a press by a screen reader or a key always counts', () => {
  mountControl().press(touch(1000));
  const next = mountControl();
  next.press({ nativeEvent: {} });
  expect(next.onPress).toHaveBeenCalledTimes(1);
});

test('the canvas can tell its own double tap from the rest of one on a control', () => {
  [1000, 100].forEach((after) => touch(after));
  expect(repeatsPress()).toBe(false);
  mountControl().press(touch(1000));
  touch(100);
  expect(repeatsPress()).toBe(true);
});
