import { Text } from 'react-native-paper';
import { TYPE_SCALE } from '../constants/tokens.js';
import { usePalette } from '../hooks/useStyles.js';

/** `kind` is a step of the type scale, and `tone` a colour of the palette. */
export default function AppText({ kind = 'body', tone = 'ink', style, ...props }) {
  const palette = usePalette();
  return <Text {...props} style={[TYPE_SCALE[kind], { color: palette[tone] }, style]} />;
}
