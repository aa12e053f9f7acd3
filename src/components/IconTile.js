import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles.js';
import Icon from './Icon.js';

export default function IconTile({ icon, size, tone = 'secondInk' }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: 6 + size / 8 }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} tone={tone} />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.well },
  });
