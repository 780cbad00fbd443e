import {useEffect, useState} from 'react';
import {AccessibilityInfo, StatusBar, useColorScheme} from 'react-native';
import type {ThemePreference} from '../types/ColorScheme';
import {DARK_THEME, LIGHT_THEME, ActiveThemeContext} from './ActiveThemeContext';
import {ReducedMotionContext} from './ReducedMotionContext';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: React.ReactNode;
}

/** The setting loads asynchronously, so it is read here, before any animated component mounts. */
function useSystemReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export default function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): React.JSX.Element {
  const systemScheme = useColorScheme();
  const isMotionReduced = useSystemReducedMotion();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ActiveThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ActiveThemeContext>
  );
}
