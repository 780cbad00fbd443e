import type {Category} from '@nowish/contract';
import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {CATEGORY_EMOJI, getTint, useThemedStyles, type Theme} from '../../theme';

interface PlanPinProps {
  category: Category;
  isSelected?: boolean;
  /** Greys the pin out, for a cached plan. */
  isMuted?: boolean;
}

export default memo(function PlanPin({
  category,
  isSelected = false,
  isMuted = false,
}: PlanPinProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.circle, isSelected ? styles.halo : styles.target]}>
      <View
        style={[
          styles.circle,
          styles.pin,
          isSelected && styles.selectedPin,
          isMuted && styles.mutedPin,
        ]}>
        <Text allowFontScaling={false} style={[styles.emoji, isSelected && styles.selectedEmoji]}>
          {CATEGORY_EMOJI[category]}
        </Text>
      </View>
    </View>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    circle: {alignItems: 'center', justifyContent: 'center', borderRadius: 34},
    target: {width: 44, height: 44},
    halo: {width: 68, height: 68, backgroundColor: getTint(colors.accent, 0.28)},
    pin: {
      width: 40,
      height: 40,
      borderWidth: 2,
      borderColor: colors.white,
      backgroundColor: colors.mapPin,
    },
    selectedPin: {width: 52, height: 52, borderWidth: 3, borderColor: colors.accent},
    mutedPin: {opacity: 0.6, filter: 'grayscale(1)'},
    emoji: {fontSize: 18, color: colors.white},
    selectedEmoji: {fontSize: 24},
  });
