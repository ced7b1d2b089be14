import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, palettes } from './colors';

export const ColorSchemeContext = createContext<keyof typeof palettes>('dark');

export function useColors(): Colors {
  return palettes[use(ColorSchemeContext)];
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
  };
  return function useStyles() {
    return sheets[use(ColorSchemeContext)];
  };
}
