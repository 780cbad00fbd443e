import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../theme';

export function useNavigationTheme(): NavigationTheme {
  const {colors, colorScheme} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...colors, primary: colors.accentText, notification: colors.badge},
    }),
    [colors, colorScheme],
  );
}
