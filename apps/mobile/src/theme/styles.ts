// Hands the current palette to components, directly or as a style sheet.
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palette';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a hook that returns the style sheet for the current palette. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (colors: Palette) => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(describe(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
