import type {PlanPin, SearchArea} from '@nowish/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectListedPins} from '../../store/explore/feedSelectors';
import {selectMatchingPins} from '../../store/explore/resultSelectors';
import {SPACING} from '../../theme';
import {isInSearchArea} from '../../utils/mapRegion';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Sheet from '../shared/Sheet';
import FeedRow from './FeedRow';
import SearchError from './SearchError';
import {useFocusedSelector} from './useFocusedSelector';
import {useVisiblePlans} from './useVisiblePlans';

interface ClusterSheetProps extends SheetVisibility {
  area: SearchArea;
}

const PAGE_SIZE = 20;

/** Lists the plans of a spot that zooming in cannot separate. It reappears after a visit to one of them. */
export default function ClusterSheet({area, ...visibility}: ClusterSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const isInArea = (pin: PlanPin): boolean => isInSearchArea(pin, area);
  const planCount = useFocusedSelector(selectMatchingPins).filter(isInArea).length;
  const pins = useFocusedSelector(selectListedPins).filter(isInArea);
  const isOffline = useAppSelector(selectIsOffline);
  const planIds = pins.slice(0, rowCount).map(({id}) => id);
  useVisiblePlans(visibility.isVisible ? planIds : []);

  return (
    <Sheet {...visibility} title={t('map.plansHere', {count: planCount})} isPadded={false}>
      <View style={styles.list}>
        <SearchError />
        {planIds.map(planId => (
          <FeedRow key={planId} planId={planId} hasDay />
        ))}
        {pins.length > rowCount && (
          <Button
            label={t('common.showMore')}
            variant="text"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        {isOffline && planCount > pins.length && (
          <AppText variant="secondary" isCentered style={styles.hint}>
            {t('explore.offlineMessage')}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({list: {paddingTop: SPACING.md}, hint: {padding: SPACING.md}});
