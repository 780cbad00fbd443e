import {faMapLocationDot} from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectEmptyReason, selectSearchStatus} from '../../store/explore/resultSelectors';
import {SPACING} from '../../theme';
import AvailabilityOffer from '../Availability/AvailabilityOffer';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';
import Button from '../shared/Button';
import Card from '../shared/Card';
import EmptyState from '../shared/EmptyState';
import NearbyAlertSwitch from './NearbyAlertSwitch';
import {useEmptyResult} from './useEmptyResult';
import WiderRadiusOffer from './WiderRadiusOffer';

export default function EmptyFeed(): React.JSX.Element | null {
  const {t} = useTranslation();
  const status = useAppSelector(selectSearchStatus);
  const reason = useAppSelector(selectEmptyReason);
  const {secondaryAction, ...emptyResult} = useEmptyResult();

  if (reason)
    return (
      <View>
        <EmptyState {...emptyResult} icon={reason === 'filtered' ? faSliders : faMapLocationDot}>
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
          <WiderRadiusOffer />
        </EmptyState>
        {reason === 'noPlans' && (
          <View style={styles.cards}>
            <AvailabilityOffer />
            <Card isPadded={false}>
              <NearbyAlertSwitch />
            </Card>
          </View>
        )}
      </View>
    );
  if (status === 'failed') return null;
  if (status === 'offline')
    return (
      <EmptyState
        icon={faMapLocationDot}
        tone="muted"
        title={t('explore.offlineTitle')}
        message={t('explore.offlineMessage')}
      />
    );
  return (
    <View style={styles.cards}>
      {[1, 2, 3, 4].map(key => (
        <PlanCardPlaceholder key={key} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs},
});
