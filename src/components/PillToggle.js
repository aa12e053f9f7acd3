import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_SCALE, RADIUS } from '../constants/designTokens.js';
import { useStyles } from '../hooks/useStyles.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

export default function PillToggle({ label, options, labelOf, value, onChange }) {
  const styles = useStyles(stylesFor);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={chosen}
            style={styles.option}
            onPress={() => chosen || onChange(option)}
          >
            {chosen && <View style={styles.thumb} />}
            <AppText
              kind="control"
              tone={chosen ? 'onHighlight' : 'secondInk'}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {labelOf(option)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: 22,
      backgroundColor: palette.well,
    },
    option: { flexGrow: 1, minWidth: 68, paddingHorizontal: 10, borderRadius: RADIUS.pill },
    thumb: {
      position: 'absolute',
      inset: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.highlight,
    },
  });
