import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../hooks/useStyles.js';

export default function Icon({ name, size = 20, tone = 'ink', color, style }) {
  const toned = usePalette()[tone];
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toned} style={style} />;
}
