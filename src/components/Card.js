import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens.js';
import { useStyles } from '../hooks/useStyles.js';

export default function Card({ floating, style, ...props }) {
  const styles = useStyles(stylesFor);
  return <View {...props} style={[styles.card, floating && styles.floating, style]} />;
}

const stylesFor = (palette) =>
  StyleSheet.create({
    card: {
      backgroundColor: palette.card,
      borderRadius: RADIUS.card,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.line,
      boxShadow: palette.restingShadow,
    },
    floating: { boxShadow: palette.floatingShadow },
  });
