import { renderHook } from '@testing-library/react-native';
import { useDeliberatePress } from '../../src/hooks/useDeliberatePress.js';

jest.useFakeTimers();
beforeEach(() => jest.advanceTimersByTime(1000));

function mountControl() {
  const onPress = jest.fn();
  const { result } = renderHook(() => useDeliberatePress(onPress));
  return { onPress, pressAt: (pageX) => result.current({ nativeEvent: { pageX, pageY: 700 } }) };
}

test.each([
  ['at once in the same place', 120, 303, 0],
  ['at once elsewhere', 120, 200, 1],
  ['later in the same place', 400, 303, 1],
])('a control that a tap brought up is tapped %s', (_name, delay, x, presses) => {
  mountControl().pressAt(300);
  const next = mountControl();
  jest.advanceTimersByTime(delay);
  next.pressAt(x);
  expect(next.onPress).toHaveBeenCalledTimes(presses);
});

test('quick taps on one control all count', () => {
  const plus = mountControl();
  [300, 300, 300].forEach(plus.pressAt);
  expect(plus.onPress).toHaveBeenCalledTimes(3);
});
