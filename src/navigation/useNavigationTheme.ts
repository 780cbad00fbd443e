import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../theme';

export function useNavigationTheme(): NavigationTheme {
  const {colors, isDark} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...colors, primary: colors.accentText, notification: colors.badge},
    }),
    [colors, isDark],
  );
}
