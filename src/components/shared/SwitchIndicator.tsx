import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useThemedStyles, type Theme} from '../../theme';

interface SwitchIndicatorProps {
  isOn: boolean;
}

const THUMB_OFFSET = 20;
const SLIDE_DURATION_MS = 140;

/** Draws the state of a switch. The enclosing row is the control. */
export default function SwitchIndicator({isOn}: SwitchIndicatorProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const offset = isOn ? THUMB_OFFSET : 0;
  const [translateX] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    Animated.timing(translateX, {toValue: offset, duration, useNativeDriver: true}).start();
  }, [duration, offset, translateX]);
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.activeThumb,
          {transform: [{translateX}, {scale: isOn ? 1 : 0.7}]},
        ]}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    track: {width: 48, padding: 2, borderRadius: 14, backgroundColor: colors.border},
    activeTrack: {backgroundColor: colors.accent},
    thumb: {width: 24, height: 24, borderRadius: 12, backgroundColor: colors.secondary},
    activeThumb: {backgroundColor: colors.white},
  });
