import {LIMITS} from '@nowish/contract';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {DEFAULT_SHEET_FILTERS, TIME_FILTERS, type Filters} from '../../store/explore/filters';
import {selectResultCount} from '../../store/explore/resultSelectors';
import {selectFilters, selectSearchArea} from '../../store/explore/selectors';
import {filtersChanged} from '../../store/explore/slice';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';
import Chip from '../shared/Chip';
import ListGroup from '../shared/ListGroup';
import SectionLabel from '../shared/SectionLabel';
import Sheet from '../shared/Sheet';
import SwitchRow from '../shared/SwitchRow';
import RadiusControl from './RadiusControl';

function FilterFields(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isNarrowWindow = useIsNarrowWindow();
  const filters = useAppSelector(selectFilters);
  const area = useAppSelector(selectSearchArea);

  function changeFilters(changes: Partial<Filters>): void {
    dispatch(filtersChanged(changes));
  }

  return (
    <ListGroup>
      <View style={styles.section}>
        <SectionLabel label={t('filters.when')} isPadded={false} />
        <View role="radiogroup" aria-label={t('filters.when')} style={styles.chips}>
          {TIME_FILTERS.map(time => (
            <Chip
              key={time}
              label={t(`filters.time.${time}`)}
              isSelected={time === filters.time}
              isStretched={!isNarrowWindow}
              onPress={() => changeFilters({time})}
            />
          ))}
        </View>
        <AppText variant="secondary">{t(`filters.timeHint.${filters.time}`)}</AppText>
      </View>
      <View style={styles.section}>
        <SectionLabel label={t('filters.distance')} isPadded={false} />
        <RadiusControl
          label={t('filters.distance')}
          value={area?.radius ?? LIMITS.radiusKm.default}
          onChange={radiusKm => changeFilters({radiusKm})}
        />
      </View>
      <SwitchRow
        title={t('filters.includeFull')}
        subtitle={t('filters.includeFullHint')}
        isOn={filters.includeFull}
        onChange={includeFull => changeFilters({includeFull})}
      />
    </ListGroup>
  );
}

function FilterButtons({onClose}: Pick<SheetVisibility, 'onClose'>): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectResultCount);
  return (
    <ButtonRow>
      <Button
        label={t('filters.reset')}
        variant="outlined"
        onPress={() => dispatch(filtersChanged(DEFAULT_SHEET_FILTERS))}
      />
      <Button
        label={count > 0 ? t('filters.showPlans', {count}) : t('common.done')}
        onPress={onClose}
      />
    </ButtonRow>
  );
}

/**
 * Each choice applies at once, so the closing button can show the number of matches. Only the
 * content subscribes to the store, so a closed sheet does not render when a search changes.
 */
export default memo(function FilterSheet({isVisible, onClose}: SheetVisibility): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('filters.title')}
      isPadded={false}
      footer={<FilterButtons onClose={onClose} />}>
      <FilterFields />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  section: {gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingVertical: 14},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs},
});
