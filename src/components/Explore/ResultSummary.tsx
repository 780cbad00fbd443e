import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppSelector} from '../../hooks/useStore';
import {DEFAULT_SHEET_FILTERS} from '../../store/explore/filters';
import {selectResultCount, selectSearchStatus} from '../../store/explore/resultSelectors';
import {selectFilters, selectIsMapMoved, selectSearchArea} from '../../store/explore/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';

/** The number of matches, or the default filters when there are none. */
export default function ResultSummary(): React.JSX.Element | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const status = useAppSelector(selectSearchStatus);
  const count = useAppSelector(selectResultCount);
  const area = useAppSelector(selectSearchArea);
  const {time, radiusKm, includeFull} = useAppSelector(selectFilters);
  const isMapMoved = useAppSelector(selectIsMapMoved);
  const isNarrowWindow = useIsNarrowWindow();
  const hasFilterChips =
    isMapMoved || !shallowEqual({time, radiusKm, includeFull}, DEFAULT_SHEET_FILTERS);

  if (status !== 'loaded' || !area) return null;
  if (hasFilterChips && (count === 0 || isNarrowWindow)) return null;
  return (
    <AppText variant="secondary" style={styles.summary}>
      {count > 0
        ? t('explore.planCount', {count})
        : t('explore.searchSummary', {
            time: t(`filters.time.${time}`),
            radius: formatter.formatDistance(area.radius, 0),
          })}
    </AppText>
  );
}

const styles = StyleSheet.create({summary: {marginLeft: 'auto', paddingRight: SPACING.xs}});
