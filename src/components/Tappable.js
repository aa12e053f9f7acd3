import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TOUCH } from '../constants/designTokens.js';
import { useDeliberatePress } from '../hooks/useDeliberatePress.js';

/** Makes anything a control: large enough for a thumb, and it shows that it was pressed. */
export default function Tappable({ style, children, ...props }) {
  return (
    <TouchableRipple
      borderless
      role="button"
      {...props}
      style={[styles.target, props.disabled && styles.disabled, style]}
      onPress={useDeliberatePress(props)}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
