import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {DEFAULT_SHEET_FILTERS} from '../../store/explore/filters';
import {selectEmptyReason} from '../../store/explore/resultSelectors';
import {
  selectChosenRadiusKm,
  selectIsMapMoved,
  selectSearchArea,
} from '../../store/explore/selectors';
import {filtersChanged, viewportReset} from '../../store/explore/slice';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE, SPACING} from '../../theme';
import AvailabilityButton from '../Availability/AvailabilityButton';
import FiltersChip from './FiltersChip';
import RemovableChip from './RemovableChip';
import {useActiveFilters} from './useActiveFilters';

export default memo(function FilterBar(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const activeFilters = useActiveFilters();
  const hasChosenRadius = useAppSelector(selectChosenRadiusKm) !== null;
  const movedArea = useAppSelector(state =>
    selectIsMapMoved(state) ? selectSearchArea(state) : null,
  );
  // The state of an empty area has its own "I'm free".
  const isAreaEmpty = useAppSelector(state => selectEmptyReason(state) === 'noPlans');

  return (
    <View style={styles.row}>
      <FiltersChip />
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        {activeFilters.map(({name, label}) => (
          <RemovableChip
            key={name}
            label={label}
            onRemove={() => dispatch(filtersChanged({[name]: DEFAULT_SHEET_FILTERS[name]}))}
          />
        ))}
        {movedArea && (
          <RemovableChip
            label={
              hasChosenRadius
                ? t('filters.mapCenter')
                : t('filters.mapArea', {radius: formatter.formatDistance(movedArea.radius, 0)})
            }
            onRemove={() => dispatch(viewportReset())}
          />
        )}
        {!isAreaEmpty && (
          <AvailabilityButton isCompact={activeFilters.length > 0 || movedArea !== null} />
        )}
      </MaxFontScaleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
