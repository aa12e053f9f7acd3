import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import checkerSquares from '../../../assets/checker.png';
import { RADIUS } from '../../constants/designTokens.js';
import { useKerf } from '../../hooks/useKerf.js';
import { useStyles, usePalette } from '../../hooks/useStyles.js';
import { useResolved } from '../../hooks/useResolved.js';

export const COVER_SIZE = 72;

export default function CoverPicture({ fileName }) {
  const styles = useStyles(stylesFor);
  const { checker } = usePalette();
  const { files } = useKerf();
  const uri = useResolved(useCallback(() => fileName && files.uriOf(fileName), [files, fileName]));

  return (
    <View aria-hidden style={styles.frame}>
      <Image
        source={checkerSquares}
        tintColor={checker[1]}
        fadeDuration={0}
        style={styles.squares}
      />
      {uri && <Image source={{ uri }} resizeMode="contain" style={styles.picture} />}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    frame: {
      width: COVER_SIZE,
      height: COVER_SIZE,
      padding: 4,
      overflow: 'hidden',
      borderRadius: RADIUS.field,
      backgroundColor: palette.checker[0],
    },
    squares: { position: 'absolute', left: 0, top: 0, width: COVER_SIZE, height: COVER_SIZE },
    picture: { flex: 1 },
  });
