import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {LIMITS} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLivePlans} from '../../hooks/useLivePlans';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useQuery} from '../../hooks/useQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectOwnLivePlans} from '../../store/plans/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import FailureNotice from '../shared/FailureNotice';
import PlaceholderRows from '../shared/PlaceholderRows';
import ShowMoreButton from '../shared/ShowMoreButton';
import ProfilePlanList from './ProfilePlanList';

const PAGE_SIZE = 20;

function isWaiting(plan: StoredPlan): boolean {
  return plan.rsvpState !== 'going' && (plan.hasJoinRequest || plan.hasCapacityAlert);
}

export default function MyPlans(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  // The store holds all of the plans that the user is going to, offline too.
  const upcomingIds = useAppSelector(selectOwnLivePlans).map(({id}) => id);
  const waitingQuery = useQuery(api.listOwnPlans, {role: 'waiting', limit: LIMITS.pageSize.max});
  const waitingIds = useLivePlans(isWaiting).map(({id}) => id);
  const pastQuery = usePagedQuery(api.listOwnPlans, {period: 'past', limit: PAGE_SIZE});
  useRefetchOnFocus(pastQuery.refetch);
  const pastIds = pastQuery.items.map(({id}) => id).filter(id => !upcomingIds.includes(id));
  const isEmpty = upcomingIds.length + waitingIds.length + pastIds.length === 0;

  function refetchPlans(): void {
    waitingQuery.refetch();
    pastQuery.refetch();
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="cardTitle">
        {t('profile.myPlans')}
      </AppText>
      <ProfilePlanList planIds={upcomingIds} />
      <ProfilePlanList label={t('profile.waiting')} planIds={waitingIds} />
      <ProfilePlanList label={t('profile.past')} planIds={pastIds} />
      {pastQuery.isLoading && <PlaceholderRows rowCount={2} />}
      <FailureNotice failure={pastQuery.failure ?? waitingQuery.failure} onRetry={refetchPlans} />
      <ShowMoreButton query={pastQuery} />
      {pastQuery.result && waitingQuery.result && isEmpty && (
        <EmptyState
          icon={faCalendarDay}
          title={t('profile.noPlansTitle')}
          message={t('profile.noPlansHint')}
          action={{
            label: t('explore.postPlan'),
            icon: faPlus,
            onPress: () => navigation.navigate('PlanForm'),
          }}>
          <Button
            label={t('profile.findPlan')}
            variant="text"
            size="small"
            onPress={() => navigation.popToTop()}
          />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm}});
