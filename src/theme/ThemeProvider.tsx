import {StatusBar, useColorScheme} from 'react-native';
import type {ThemePreference} from '../types/ColorScheme';
import {DARK_THEME, LIGHT_THEME, ActiveThemeContext} from './ActiveThemeContext';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: React.ReactNode;
}

export default function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): React.JSX.Element {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ActiveThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ActiveThemeContext>
  );
}
