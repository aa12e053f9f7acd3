import { StyleSheet, View } from 'react-native';
import { EDGE, RADIUS } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import RoundButton from '../RoundButton.js';

export default function AddButton({ onPress }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.corner}>
      <RoundButton
        icon="add"
        label={t('projects.new')}
        fill="highlight"
        tone="onHighlight"
        size={58}
        iconSize={28}
        onPress={onPress}
      />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    corner: {
      position: 'absolute',
      right: EDGE,
      bottom: EDGE,
      borderRadius: RADIUS.pill,
      boxShadow: palette.glowShadow,
    },
  });
