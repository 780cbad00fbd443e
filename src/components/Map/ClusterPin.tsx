import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {TYPOGRAPHY, useThemedStyles, type Theme} from '../../theme';

interface ClusterPinProps {
  /** The emoji of the most frequent categories. */
  emoji: string;
  label: string;
  /** Turns the rear card green. */
  hasNowPlan: boolean;
  isSelected: boolean;
  isMuted: boolean;
}

export default memo(function ClusterPin({
  emoji,
  label,
  hasNowPlan,
  isSelected,
  isMuted,
}: ClusterPinProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.stack}>
      <View style={[styles.card, styles.rearCard, hasNowPlan && !isMuted && styles.nowCard]} />
      <View style={[styles.card, isMuted && styles.mutedCard, isSelected && styles.selectedCard]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, isMuted && styles.mutedText, isSelected && styles.selectedText]}>
          {`${emoji} ${label}`}
        </Text>
      </View>
    </View>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    stack: {maxWidth: '100%', paddingTop: 4, paddingRight: 4},
    card: {
      height: 30,
      justifyContent: 'center',
      paddingHorizontal: 8,
      borderRadius: 9,
      borderWidth: 1,
      borderColor: colors.secondary,
      backgroundColor: colors.card,
    },
    rearCard: {position: 'absolute', top: 0, left: 5, right: 0},
    nowCard: {borderColor: colors.accentText, backgroundColor: colors.accent},
    mutedCard: {backgroundColor: colors.input},
    selectedCard: {borderColor: colors.text, backgroundColor: colors.text},
    text: {...TYPOGRAPHY.caption, fontWeight: '700', color: colors.text},
    mutedText: {color: colors.secondary},
    selectedText: {color: colors.card},
  });
