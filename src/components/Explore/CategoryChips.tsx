import {CATEGORIES} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectActiveCategory} from '../../store/explore/selectors';
import {filtersChanged} from '../../store/explore/slice';
import {CATEGORY_EMOJI, SPACING} from '../../theme';
import Chip from '../shared/Chip';

/** A narrow window drops the emoji, and the row then wraps, so that no label is ever hidden. */
export default function CategoryChips(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const activeCategory = useAppSelector(selectActiveCategory);
  const hasEmoji = !useIsNarrowWindow();

  return (
    <View role="radiogroup" aria-label={t('explore.categories')} style={styles.row}>
      {[null, ...CATEGORIES].map(category => (
        <Chip
          key={category ?? 'all'}
          label={t(category ? `category.${category}` : 'explore.allCategories')}
          emoji={category && hasEmoji ? CATEGORY_EMOJI[category] : undefined}
          isSelected={category === activeCategory}
          isStretched
          onPress={() => dispatch(filtersChanged({category}))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
