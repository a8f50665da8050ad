import { createContext, useContext } from 'react';
import { darkColors, type ThemeColors } from './colors';

export const ThemeContext = createContext(darkColors);

export function useColors(): ThemeColors {
  return useContext(ThemeContext);
}
