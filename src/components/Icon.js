import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { usePalette } from '../hooks/useStyles.js';

const CENTRED = { alignItems: 'center', justifyContent: 'center' };

export default function Icon({ name, size = 20, tone = 'ink', color, style }) {
  const toned = usePalette()[tone];
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toned} style={style} />;
}

export function IconTile({ icon, size, tone = 'secondInk' }) {
  const shape = { width: size, height: size, borderRadius: 6 + size / 8 };
  return (
    <View style={[CENTRED, shape, { backgroundColor: usePalette().well }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} tone={tone} />
    </View>
  );
}
