import { StyleSheet } from 'react-native';
import { FAB, IconButton } from 'react-native-paper';
import { EDGE, RADIUS, TOUCH } from '../constants/designTokens.js';
import { useDeliberatePress } from '../hooks/useDeliberatePress.js';
import { usePalette } from '../hooks/useStyles.js';
import Icon from './Icon.js';

/** An icon button. With `fill` it is a disc of that palette colour. */
export default function RoundButton(props) {
  const { icon, label, fill, tone = 'ink', size = TOUCH, iconSize = 20, style, ...rest } = props;
  const palette = usePalette();
  return (
    <IconButton
      {...rest}
      accessibilityLabel={label}
      icon={({ color }) => <Icon name={icon} size={iconSize} color={color} />}
      iconColor={palette[tone]}
      hitSlop={0}
      style={[styles.disc, { width: size, height: size, backgroundColor: palette[fill] }, style]}
      onPress={useDeliberatePress(props)}
    />
  );
}

/** A list's main action, afloat in the corner of its page. */
export function FloatingButton({ icon, label, onPress }) {
  return (
    <FAB
      icon={icon}
      accessibilityLabel={label}
      mode="flat"
      animated={false}
      customSize={58}
      style={[styles.disc, styles.corner, { boxShadow: usePalette().glowShadow }]}
      onPress={useDeliberatePress({ onPress })}
    />
  );
}

const styles = StyleSheet.create({
  disc: { margin: 0, borderRadius: RADIUS.pill },
  corner: { position: 'absolute', right: EDGE, bottom: EDGE },
});
