import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import type {Category} from '@nowish/contract';
import {StyleSheet, Text, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useTranslation} from '../../hooks/useTranslation';
import {
  CATEGORY_EMOJI,
  getToneBackground,
  RADII,
  SPACING,
  useThemedStyles,
  type Theme,
} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface CategoryTileProps {
  category: Category;
  freeCount: number;
  isChecked: boolean;
  onPress: () => void;
}

export default function CategoryTile({
  category,
  freeCount,
  isChecked,
  onPress,
}: CategoryTileProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      isRepeatable
      onPress={onPress}
      style={[styles.tile, isNarrowWindow && styles.wideTile, isChecked && styles.checkedTile]}>
      <Text aria-hidden allowFontScaling={false} style={styles.emoji}>
        {CATEGORY_EMOJI[category]}
      </Text>
      <AppText variant="chip" isCentered>
        {t(`category.${category}`)}
      </AppText>
      {freeCount > 0 && (
        <AppText variant="caption">{t('availability.freeCount', {count: freeCount})}</AppText>
      )}
      {isChecked && (
        <View style={styles.check}>
          <Icon icon={faCheck} size={9} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: '20%',
      alignItems: 'center',
      justifyContent: 'flex-start',
      paddingVertical: SPACING.md,
      borderRadius: RADII.field,
      borderWidth: 1,
      borderColor: colors.border,
    },
    wideTile: {flexBasis: '40%', paddingVertical: SPACING.sm},
    checkedTile: {borderColor: colors.accent, backgroundColor: getToneBackground(colors, 'accent')},
    emoji: {fontSize: 26, lineHeight: 34, color: colors.text},
    check: {
      position: 'absolute',
      top: 5,
      right: 5,
      width: 16,
      height: 16,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
      backgroundColor: colors.accent,
    },
  });
