import { StyleSheet, View } from 'react-native';
import { Searchbar, TextInput } from 'react-native-paper';
import { RADIUS, TOUCH, TYPEFACES } from '../constants/designTokens.js';
import { useDeliberateFocus } from '../hooks/useDeliberatePress.js';
import { usePalette, useStyles } from '../hooks/useStyles.js';
import RoundButton from './RoundButton.js';

const typingPropsFor = (palette) => ({
  autoCapitalize: 'none',
  autoCorrect: false,
  disableFullscreenUI: true,
  keyboardAppearance: palette.dark ? 'dark' : 'light',
  placeholderTextColor: palette.muted,
  cursorColor: palette.onWash,
  selectionColor: palette.star,
});

export default function TextWell({ label, icon, mono, invalid, style, ...props }) {
  const palette = usePalette();
  const styles = useStyles(stylesFor);
  return (
    <View {...useDeliberateFocus()} style={style}>
      <TextInput
        {...typingPropsFor(palette)}
        aria-label={label}
        mode="outlined"
        dense
        error={invalid}
        returnKeyType="done"
        outlineColor={palette.well}
        activeOutlineColor={palette.onWash}
        right={icon && <TextInput.Icon aria-hidden tabIndex={-1} icon={icon} size={20} />}
        style={styles.field}
        outlineStyle={styles.outline}
        contentStyle={mono && styles.mono}
        {...props}
      />
    </View>
  );
}

export function SearchWell({ label, clearLabel, value, style, onChangeText }) {
  const styles = useStyles(stylesFor);
  const clear = () => onChangeText('');
  return (
    <View {...useDeliberateFocus()} style={style}>
      <Searchbar
        {...typingPropsFor(usePalette())}
        aria-label={label}
        accessibilityRole={undefined}
        searchAccessibilityLabel={label}
        clearAccessibilityLabel={clearLabel}
        placeholder={label}
        icon="search-outline"
        clearIcon="close-circle"
        value={value}
        // Paper's own clear button is too small for a thumb.
        right={() =>
          value !== '' && (
            <RoundButton icon="close-circle" tone="muted" label={clearLabel} onPress={clear} />
          )
        }
        style={styles.search}
        inputStyle={styles.searchText}
        onChangeText={onChangeText}
      />
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    field: { height: 48, fontSize: 15, backgroundColor: palette.well },
    outline: { borderWidth: 1.5, borderRadius: RADIUS.field },
    mono: { fontFamily: TYPEFACES.mono },
    search: { height: 48, borderRadius: RADIUS.field, backgroundColor: palette.well },
    searchText: { minHeight: TOUCH, marginLeft: -6, fontSize: 15, color: palette.ink },
  });
