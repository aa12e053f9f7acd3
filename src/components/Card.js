import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/look.js';
import { useLook } from '../hooks/useLook.js';

export default function Card({ floating, style, ...props }) {
  const styles = useLook(stylesFor);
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
