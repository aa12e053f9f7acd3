import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../hooks/useStyles.js';

export default function Icon({ name, size = 20, tone = 'ink' }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
}
