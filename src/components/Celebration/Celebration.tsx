import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {usePlatform} from '../../platform/PlatformContext';
import type {CelebrationType} from '../../store/planDetail/celebrations';
import {celebrationEnded} from '../../store/planDetail/slice';
import {SHADOWS, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Confetti from './Confetti';

interface CelebrationProps {
  type: CelebrationType;
}

const DURATION_MS = 1400;
const EMOJI: Record<CelebrationType, string> = {
  posted: '📍',
  joined: '🎉',
  approved: '🎉',
  minimumReached: '🙌',
};

/** Plays a haptic and shows a label that takes no touches. With reduced motion, the label only fades. */
export default function Celebration({type}: CelebrationProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const {hapticsGateway} = usePlatform();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const label = t(`celebration.${type}`);
  useAnnouncement(label);

  useEffect(() => {
    hapticsGateway.play('success');
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    const timer = setTimeout(() => dispatch(celebrationEnded()), DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, hapticsGateway, progress]);

  const opacity = progress.interpolate({inputRange: [0, 0.06, 0.85, 1], outputRange: [0, 1, 1, 0]});
  const scale = progress.interpolate({
    inputRange: [0, 0.1, 0.17, 1],
    outputRange: [0.6, 1.1, 1, 1],
  });
  return (
    <Animated.View aria-hidden style={[styles.container, {opacity}]}>
      {!isMotionReduced && <Confetti progress={progress} />}
      <Animated.View style={[styles.pill, !isMotionReduced && {transform: [{scale}]}]}>
        <AppText variant="cardTitle" color="onAccent" maxFontSizeMultiplier={1.3} isCentered>
          {`${EMOJI[type]}  ${label}`}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.gutter,
      right: SPACING.gutter,
      bottom: '22%',
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    pill: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: 14,
      borderRadius: 32,
      backgroundColor: colors.accent,
      boxShadow: SHADOWS.accent,
    },
  });
