import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TOUCH } from '../constants/tokens.js';
import { useDeliberatePress } from '../hooks/useDeliberatePress.js';

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export default function Tappable({ style, disabled, onPress, children, ...props }) {
  const press = useDeliberatePress(onPress);
  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      onPress={press}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
