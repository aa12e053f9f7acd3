import Slider from '@react-native-community/slider';
import { TOUCH } from '../constants/designTokens.js';
import { usePalette } from '../hooks/useStyles.js';

/** A slider of whole numbers. `valueText` is how a screen reader says the value: "12 fps". */
export default function ValueSlider({ label, value, valueText, min, max, ...props }) {
  const palette = usePalette();
  return (
    <Slider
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
      style={[{ height: TOUCH }, props.disabled && { opacity: 0.4 }, props.style]}
      disabled={props.disabled}
      onValueChange={props.onChange}
      onSlidingComplete={props.onSettle}
    />
  );
}
