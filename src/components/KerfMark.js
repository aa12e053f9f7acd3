import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles.js';

const TILE = 48;
const GAP = 6;

export default function KerfMark() {
  const styles = useStyles(stylesFor);
  return (
    <View aria-hidden style={styles.mark}>
      <View style={styles.tile} />
      <View style={[styles.tile, styles.lifted]} />
      <View style={styles.tile} />
      <View style={styles.tile} />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    mark: {
      width: TILE * 2 + GAP + 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: GAP,
      marginTop: 16,
    },
    tile: { width: TILE, height: TILE, borderRadius: 11, backgroundColor: palette.ink },
    lifted: {
      backgroundColor: palette.highlight,
      transform: [{ translateX: 9 }, { translateY: -9 }, { rotate: '10deg' }],
    },
  });
