import {CATEGORIES, type Category} from '@nowish/contract';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useTranslation} from '../../hooks/useTranslation';
import {CATEGORY_EMOJI} from '../../theme';
import Chip from '../shared/Chip';

interface CategoryFieldProps {
  value: Category;
  onChange: (category: Category) => void;
}

export default memo(function CategoryField({
  value,
  onChange,
}: CategoryFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <View role="radiogroup" aria-label={t('planForm.category')} style={styles.row}>
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          label={t(`category.${category}`)}
          emoji={isNarrow ? undefined : CATEGORY_EMOJI[category]}
          isStretched
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
