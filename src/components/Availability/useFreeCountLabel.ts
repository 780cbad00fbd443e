import {CATEGORIES, type Category} from '@nowish/contract';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {findTopCategory} from '../../store/availability/rules';
import {selectAvailabilityCounts} from '../../store/availability/selectors';

/** "4 people near you are free for coffee", for the most popular of `categories`. Null if nobody is. */
export function useFreeCountLabel(categories: readonly Category[] = CATEGORIES): string | null {
  const {t} = useTranslation();
  const counts = useAppSelector(selectAvailabilityCounts);
  const category = findTopCategory(counts, categories);
  return counts && category
    ? t(`availability.freeFor.${category}`, {count: counts.categoryCounts[category]})
    : null;
}
