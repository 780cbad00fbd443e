import {useEffect, useState} from 'react';
import {Animated, type StyleProp, type ViewStyle} from 'react-native';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useTranslation} from '../../hooks/useTranslation';

interface PlaceholderGroupProps {
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

const FADE_DURATION_MS = 700;

/** Pulses its children with one animation and exposes them as one progress indicator. */
export default function PlaceholderGroup({
  style,
  children,
}: PlaceholderGroupProps): React.JSX.Element {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fades = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {toValue, duration: FADE_DURATION_MS, useNativeDriver: true}),
    );
    const animation = Animated.loop(Animated.sequence(fades));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, {opacity}]}>
      {children}
    </Animated.View>
  );
}
