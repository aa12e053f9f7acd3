import { StyleSheet } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { RADIUS } from '../constants/designTokens.js';
import { useStyles } from '../hooks/useStyles.js';

// Paper's Card would overwrite the `index` and `total` props of its direct children.
const Untouched = ({ children }) => children;

/** `style` places the card and lays out its children, as a View's does. */
export default function Card({ floating, style, children, ...props }) {
  const styles = useStyles(stylesFor);
  const { flexDirection, alignItems, gap, ...frame } = StyleSheet.flatten(style) ?? {};
  return (
    <PaperCard
      {...props}
      mode="contained"
      style={[styles.card, floating && styles.floating, frame]}
      contentStyle={{ flexDirection, alignItems, gap }}
    >
      <Untouched>{children}</Untouched>
    </PaperCard>
  );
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
