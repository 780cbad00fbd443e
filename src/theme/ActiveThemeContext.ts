import {createContext, useContext} from 'react';
import type {ColorScheme} from '../types/ColorScheme';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const LIGHT_THEME: Theme = {colorScheme: 'light', colors: LIGHT_COLORS};
export const DARK_THEME: Theme = {colorScheme: 'dark', colors: DARK_COLORS};

export const ActiveThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ActiveThemeContext);
}
