import {Animated, StyleSheet} from 'react-native';
import {AVATAR_COLORS} from '../../theme';

interface ConfettiProps {
  /** Runs linearly from 0 to 1. */
  progress: Animated.Value;
}

const PARTICLE_COUNT = 18;
const KEYFRAMES = [0, 0.05, 0.1, 0.2, 0.3, 0.5, 0.75, 1];
const FALL_DISTANCE = 110;

// The native driver interpolates linearly, so each path is sampled: a decelerating burst, then a fall.
const PARTICLES = Array.from({length: PARTICLE_COUNT}, (_, index) => {
  const angle = (Math.PI * index) / (PARTICLE_COUNT - 1);
  const getDistance = (time: number): number => (90 + 25 * (index % 4)) * (1 - (1 - time) ** 5);
  return {
    color: AVATAR_COLORS[index % AVATAR_COLORS.length],
    xOffsets: KEYFRAMES.map(time => Math.cos(angle) * getDistance(time)),
    yOffsets: KEYFRAMES.map(
      time => FALL_DISTANCE * time ** 2 - Math.sin(angle) * getDistance(time),
    ),
    rotations: KEYFRAMES.map(time => `${40 * index + (index % 2 ? 540 : -540) * time}deg`),
  };
});

/** Its parent centres it. */
export default function Confetti({progress}: ConfettiProps): React.JSX.Element[] {
  const interpolateKeyframes = (
    outputRange: number[] | string[],
  ): Animated.AnimatedInterpolation<number | string> =>
    progress.interpolate({inputRange: KEYFRAMES, outputRange});
  return PARTICLES.map(({color, xOffsets, yOffsets, rotations}, index) => (
    <Animated.View
      key={index}
      style={[
        styles.particle,
        {
          backgroundColor: color,
          transform: [
            {translateX: interpolateKeyframes(xOffsets)},
            {translateY: interpolateKeyframes(yOffsets)},
            {rotate: interpolateKeyframes(rotations)},
          ],
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  particle: {position: 'absolute', width: 7, height: 12, borderRadius: 2},
});
