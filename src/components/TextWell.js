import { StyleSheet } from 'react-native';
import { Searchbar, TextInput } from 'react-native-paper';
import { RADIUS, TOUCH, TYPEFACES } from '../constants/designTokens.js';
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
      style={[styles.field, style]}
      outlineStyle={styles.outline}
      contentStyle={mono && styles.mono}
      {...props}
    />
  );
}

export function SearchWell({ label, clearLabel, value, style, onChangeText }) {
  const styles = useStyles(stylesFor);
  const clear = () => onChangeText('');
  return (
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
      style={[styles.search, style]}
      inputStyle={styles.searchText}
      onChangeText={onChangeText}
    />
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    field: { fontSize: 15, backgroundColor: palette.well },
    outline: { borderWidth: 1.5, borderRadius: RADIUS.field },
    mono: { fontFamily: TYPEFACES.mono },
    search: { height: 48, borderRadius: RADIUS.field, backgroundColor: palette.well },
    searchText: { minHeight: TOUCH, marginLeft: -6, fontSize: 15, color: palette.ink },
  });
