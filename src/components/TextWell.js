import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, TOUCH, TYPEFACES } from '../constants/tokens.js';
import { useStyles, usePalette } from '../hooks/useStyles.js';
import Icon from './Icon.js';

export default function TextWell({ label, icon, mono, invalid, trailing, style, ...props }) {
  const palette = usePalette();
  const styles = useStyles(stylesFor);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.well, focused && styles.focused, invalid && styles.invalid, style]}>
      {icon && <Icon name={icon} tone="muted" />}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="done"
        keyboardAppearance={palette.dark ? 'dark' : 'light'}
        placeholderTextColor={palette.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, mono && styles.mono]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    well: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 12,
      borderRadius: RADIUS.field,
      borderWidth: 1.5,
      borderColor: palette.well,
      backgroundColor: palette.well,
    },
    focused: { borderColor: palette.onWash },
    invalid: { borderColor: palette.bad },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH,
      padding: 0,
      paddingRight: 12,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily: TYPEFACES.medium,
      fontSize: 15,
      color: palette.ink,
    },
    mono: { fontFamily: TYPEFACES.mono },
  });
