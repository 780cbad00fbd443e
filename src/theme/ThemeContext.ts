import {createContext, useContext} from 'react';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
export const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
