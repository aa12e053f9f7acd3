import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import { TOUCH } from '../constants/designTokens.js';
import { useStrayTouch } from '../hooks/useDeliberatePress.js';
import { usePalette } from '../hooks/useStyles.js';

/** A slider of whole numbers. `valueText` is how a screen reader says the value: "12 fps". */
export default function ValueSlider(props) {
  const { label, value, valueText, min, max, disabled, style, onChange, onSettle } = props;
  const palette = usePalette();
  const touch = useStrayTouch();
  // The native thumb follows even a stray touch, and only a new slider puts it back.
  const [strays, setStrays] = useState(0);

  function release() {
    if (touch.isStray()) setStrays(strays + 1);
    else onSettle?.();
    touch.end();
  }

  return (
    <View
      onStartShouldSetResponderCapture={touch.begin}
      style={[disabled && { opacity: 0.4 }, style]}
    >
      <Slider
        key={strays}
        // The native view ignores the aria- props, and a browser reads only those.
        accessibilityLabel={label}
        accessibilityValue={{ min, max, now: value, text: valueText ?? String(value) }}
        aria-valuenow={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        tapToSeek
        minimumTrackTintColor={palette.highlight}
        maximumTrackTintColor={palette.line}
        thumbTintColor={palette.highlight}
        style={{ height: TOUCH }}
        disabled={disabled}
        onValueChange={(next) => touch.isStray() || onChange(next)}
        onSlidingComplete={release}
      />
    </View>
  );
}
