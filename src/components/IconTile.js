import { StyleSheet, View } from 'react-native';
import { useLook } from '../hooks/useLook.js';
import Glyph from './Glyph.js';

export default function IconTile({ icon, size, tone = 'secondInk' }) {
  const styles = useLook(stylesFor);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: 6 + size / 8 }]}>
      <Glyph name={icon} size={Math.round(size * 0.45)} tone={tone} />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.well },
  });
