import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {DEFAULT_SHEET_FILTERS} from '../../store/explore/filters';
import {selectFilters, selectIsMapMoved, selectSearchArea} from '../../store/explore/selectors';
import {filtersChanged, viewportReset} from '../../store/explore/slice';
import {SPACING} from '../../theme';
import FiltersChip from './FiltersChip';
import RemovableChip from './RemovableChip';
import ResultSummary from './ResultSummary';

interface FilterBarProps {
  /** Shows a moved map as a removable filter, for a tab that has no recentre button. */
  hasMapAreaChip?: boolean;
  hasResultSummary?: boolean;
}

export default memo(function FilterBar({
  hasMapAreaChip = false,
  hasResultSummary = false,
}: FilterBarProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const filters = useAppSelector(selectFilters);
  const movedArea = useAppSelector(state =>
    hasMapAreaChip && selectIsMapMoved(state) ? selectSearchArea(state) : null,
  );

  function renderFilterChip(
    name: keyof typeof DEFAULT_SHEET_FILTERS,
    label: string,
  ): React.ReactNode {
    const defaultValue = DEFAULT_SHEET_FILTERS[name];
    return (
      filters[name] !== defaultValue && (
        <RemovableChip
          label={label}
          onRemove={() => dispatch(filtersChanged({[name]: defaultValue}))}
        />
      )
    );
  }

  return (
    <View style={styles.row}>
      <FiltersChip />
      {renderFilterChip('time', t(`filters.time.${filters.time}`))}
      {renderFilterChip('radiusKm', formatter.formatDistance(filters.radiusKm, 0))}
      {renderFilterChip('includeFull', t('filters.fullPlans'))}
      {movedArea && (
        <RemovableChip
          label={t('filters.mapArea', {radius: formatter.formatDistance(movedArea.radius, 0)})}
          onRemove={() => dispatch(viewportReset())}
        />
      )}
      {hasResultSummary && <ResultSummary />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: 2,
    pointerEvents: 'box-none',
  },
});
