import {useMemo} from 'react';
import {Easing, type Animated} from 'react-native';
import {useReducedMotion} from '../../hooks/useReducedMotion';

const SLIDE_DURATION_MS = 200;

/** The timing that the preview card and the buttons above it share. */
export function useSlideConfig(): Omit<Animated.TimingAnimationConfig, 'toValue'> {
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  return useMemo(
    () => ({duration, easing: Easing.out(Easing.cubic), useNativeDriver: true}),
    [duration],
  );
}
