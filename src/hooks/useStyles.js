import { useTheme } from 'react-native-paper';

const builtStyles = new WeakMap();

export const usePalette = () => useTheme().palette;

function buildOnce(stylesFor, palette) {
  if (!builtStyles.has(stylesFor)) builtStyles.set(stylesFor, new Map());
  const byPalette = builtStyles.get(stylesFor);
  if (!byPalette.has(palette)) byPalette.set(palette, stylesFor(palette));
  return byPalette.get(palette);
}

/** The result of `stylesFor(palette)`, shared by every instance of a component. */
export const useStyles = (stylesFor) => buildOnce(stylesFor, usePalette());
