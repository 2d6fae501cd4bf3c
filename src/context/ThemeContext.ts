import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colorSchemes, type Colors, type ColorSchemeName } from '../constants/theme';

export const ColorSchemeContext = createContext<ColorSchemeName>('light');

export function useColorSchemeName(): ColorSchemeName {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorSchemes[useColorSchemeName()];
}

/** Returns a hook that gives the style sheet of the current colour scheme. Each sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorSchemeName, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useColorSchemeName();
    return (styleSheets[scheme] ??= StyleSheet.create(getStyles(colorSchemes[scheme])));
  };
}
