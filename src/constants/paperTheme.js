import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { PALETTES, TYPEFACES } from './designTokens.js';

// Each weight is a font file of its own; asking for a weight too would make Android fall back.
const FONT = { fontFamily: TYPEFACES.medium, fontWeight: 'normal', letterSpacing: 0 };

function paperTheme(base, palette) {
  const levels = Object.keys(base.colors.elevation).map((level) => [level, palette.card]);
  return {
    ...base,
    palette,
    fonts: configureFonts({ config: FONT }),
    colors: {
      ...base.colors,
      primary: palette.highlight,
      onPrimary: palette.onHighlight,
      primaryContainer: palette.highlight,
      onPrimaryContainer: palette.onHighlight,
      background: palette.page,
      onBackground: palette.ink,
      surface: palette.card,
      onSurface: palette.ink,
      surfaceVariant: palette.line,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.well,
      onSurfaceDisabled: `${palette.ink}61`,
      outline: palette.line,
      outlineVariant: palette.line,
      error: palette.bad,
      backdrop: palette.veil,
      elevation: { ...Object.fromEntries(levels), level0: 'transparent' },
    },
  };
}

export const PAPER_THEMES = {
  light: paperTheme(MD3LightTheme, PALETTES.light),
  dark: paperTheme(MD3DarkTheme, PALETTES.dark),
};
