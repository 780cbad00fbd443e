import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectRevealingFilters} from '../../store/explore/resultSelectors';
import {selectActiveCategory} from '../../store/explore/selectors';
import {filtersChanged} from '../../store/explore/slice';
import {useActiveFilters} from './useActiveFilters';

interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyResult {
  title: string;
  message: string;
  action: Action;
  /** "Post a plan", when `action` clears a filter. */
  secondaryAction?: Action;
}

/** Returns what both tabs say about a result with no plans. */
export function useEmptyResult(): EmptyResult {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const category = useAppSelector(selectActiveCategory);
  const activeFilters = useActiveFilters();
  const changes = useAppSelector(selectRevealingFilters);
  const postAction = {label: t('explore.postPlan'), onPress: () => navigation.navigate('PlanForm')};

  if (!changes)
    return {title: t('explore.emptyTitle'), message: t('explore.emptyMessage'), action: postAction};

  const labels = [
    {name: 'category', label: category && t(`category.${category}`)},
    ...activeFilters,
  ]
    .filter(({name}) => name in changes)
    .map(({label}) => label);
  const onPress = (): void => void dispatch(filtersChanged(changes));
  if (labels.length === 0)
    return {
      title: t('explore.allFullTitle'),
      message: t('filters.includeFullHint'),
      action: {label: t('explore.showFullPlans'), onPress},
      secondaryAction: postAction,
    };
  return {
    title: t('explore.filteredTitle', {filters: labels.join(' · ')}),
    message: t('explore.filteredMessage'),
    action: {label: t('explore.clearFilters', {count: labels.length}), onPress},
    secondaryAction: postAction,
  };
}
