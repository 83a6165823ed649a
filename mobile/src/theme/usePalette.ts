import { createContext, use } from 'react';

import { type ColorScheme, type Palette, palettes } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Color values for components that do not resolve Tamagui tokens, such as SVG. */
export function usePalette(): Palette {
  return palettes[useAppColorScheme()];
}
