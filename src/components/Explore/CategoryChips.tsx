import {CATEGORIES, type Category} from '@nowish/contract';
import {memo, useState} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectActiveCategory} from '../../store/explore/selectors';
import {filtersChanged} from '../../store/explore/slice';
import {CATEGORY_EMOJI, SIZES, SPACING} from '../../theme';
import Chip from '../shared/Chip';

interface CategoryChipProps {
  category: Category | null;
  label: string;
  emoji: string | undefined;
  isSelected: boolean;
}

const CategoryChip = memo(function CategoryChip({
  category,
  ...chipProps
}: CategoryChipProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  return (
    <Chip
      {...chipProps}
      isStretched
      isRepeatable
      onPress={() => dispatch(filtersChanged({category}))}
    />
  );
});

/** A row that does not fit drops its emoji first and then wraps, so that no label is ever hidden. */
export default function CategoryChips(): React.JSX.Element {
  const {t, i18n} = useTranslation();
  const activeCategory = useAppSelector(selectActiveCategory);
  const isNarrowWindow = useIsNarrowWindow();
  const [wrappedLanguage, setWrappedLanguage] = useState<string>();
  const hasEmoji = !isNarrowWindow && wrappedLanguage !== i18n.language;

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (hasEmoji && layout.height >= 2 * SIZES.touchTarget) setWrappedLanguage(i18n.language);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('explore.categories')}
      onLayout={handleLayout}
      style={styles.row}>
      {[null, ...CATEGORIES].map(category => (
        <CategoryChip
          key={category ?? 'all'}
          category={category}
          label={t(category ? `category.${category}` : 'explore.allCategories')}
          emoji={category && hasEmoji ? CATEGORY_EMOJI[category] : undefined}
          isSelected={category === activeCategory}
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
