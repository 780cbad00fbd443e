import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {DEFAULT_SHEET_FILTERS} from '../../store/explore/filters';
import {selectChosenRadiusKm, selectFilters} from '../../store/explore/selectors';

interface ActiveFilter {
  name: keyof typeof DEFAULT_SHEET_FILTERS;
  label: string;
}

/** Returns the filters of the Filters sheet that differ from their defaults. */
export function useActiveFilters(): ActiveFilter[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const time = useAppSelector(state => selectFilters(state).time);
  const includeFull = useAppSelector(state => selectFilters(state).includeFull);
  const radiusKm = useAppSelector(selectChosenRadiusKm);
  const filters: ActiveFilter[] = [];
  if (time !== 'any') filters.push({name: 'time', label: t(`filters.time.${time}`)});
  if (radiusKm) filters.push({name: 'radiusKm', label: formatter.formatDistance(radiusKm, 0)});
  if (includeFull) filters.push({name: 'includeFull', label: t('filters.fullPlans')});
  return filters;
}
