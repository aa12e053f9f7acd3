import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../constants/tokens.js';

/** Two steppers and a button are seven targets, so on the narrowest phones they take the gutters. */
export default function StepperRow({ children: [first, second], between }) {
  return (
    <View style={styles.row}>
      {first}
      <View style={styles.between}>{between}</View>
      {second}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    minWidth: 7 * TOUCH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
  between: { width: TOUCH },
});
