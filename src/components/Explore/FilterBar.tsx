import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {UnknownAction} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {DEFAULT_SHEET_FILTERS} from '../../store/explore/filters';
import {selectFilters, selectIsMapMoved, selectSearchArea} from '../../store/explore/selectors';
import {filtersChanged, viewportReset} from '../../store/explore/slice';
import {SPACING} from '../../theme';
import Chip from '../shared/Chip';
import FilterSheet from './FilterSheet';

interface FilterBarProps {
  /** Shows a moved map as a removable filter, for a tab that has no recentre button. */
  hasMapAreaChip?: boolean;
  trailing?: React.ReactNode;
}

export default function FilterBar({
  hasMapAreaChip = false,
  trailing,
}: FilterBarProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const filters = useAppSelector(selectFilters);
  const movedArea = useAppSelector(state =>
    hasMapAreaChip && selectIsMapMoved(state) ? selectSearchArea(state) : null,
  );
  const sheet = useSheet();

  function renderRemovableChip(label: string, removal: UnknownAction): React.JSX.Element {
    return (
      <Chip
        label={label}
        aria-label={t('filters.remove', {filter: label})}
        variant="accentOutlined"
        trailingIcon={faXmark}
        onPress={() => dispatch(removal)}
      />
    );
  }

  function renderFilterChip(
    name: keyof typeof DEFAULT_SHEET_FILTERS,
    label: string,
  ): React.ReactNode {
    const defaultValue = DEFAULT_SHEET_FILTERS[name];
    return (
      filters[name] !== defaultValue &&
      renderRemovableChip(label, filtersChanged({[name]: defaultValue}))
    );
  }

  return (
    <View style={styles.row}>
      <Chip label={t('filters.title')} icon={faSliders} onPress={sheet.open} />
      {renderFilterChip('time', t(`filters.time.${filters.time}`))}
      {renderFilterChip('radiusKm', formatter.formatDistance(filters.radiusKm, 0))}
      {renderFilterChip('includeFull', t('filters.fullPlans'))}
      {movedArea &&
        renderRemovableChip(
          t('filters.mapArea', {radius: formatter.formatDistance(movedArea.radius, 0)}),
          viewportReset(),
        )}
      {trailing}
      <FilterSheet {...sheet.props} />
    </View>
  );
}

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
