import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useAppSelector} from '../../hooks/useStore';
import {api} from '../../store/requests/api';
import {selectOwnLivePlans} from '../../store/plans/selectors';
import {selectCurrentUserId} from '../../store/session/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import EmptyState from '../shared/EmptyState';
import FailureNotice from '../shared/FailureNotice';
import PlaceholderRows from '../shared/PlaceholderRows';
import ShowMoreButton from '../shared/ShowMoreButton';
import PlanRoleChips, {type OwnPlanRole} from './PlanRoleChips';
import ProfilePlanList from './ProfilePlanList';

const PAGE_SIZE = 20;

export default function MyPlans(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectCurrentUserId);
  const [role, setRole] = useState<OwnPlanRole>('hosting');
  const isHosting = role === 'hosting';
  // The store holds all of the user's live plans, offline too, so only past plans are fetched.
  const livePlans = useAppSelector(selectOwnLivePlans).filter(
    ({hostId}) => (hostId === userId) === isHosting,
  );
  const pastQuery = usePagedQuery(api.listOwnPlans, {role, period: 'past', limit: PAGE_SIZE});
  useRefetchOnFocus(pastQuery.refetch);
  const planIds = [...new Set([...livePlans, ...pastQuery.items].map(({id}) => id))];

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {t('profile.myPlans')}
        </AppText>
        <PlanRoleChips value={role} onChange={setRole} />
      </View>
      <ProfilePlanList planIds={planIds} />
      {pastQuery.isLoading && <PlaceholderRows rowCount={2} />}
      <FailureNotice failure={pastQuery.failure} onRetry={pastQuery.refetch} />
      <ShowMoreButton query={pastQuery} />
      {pastQuery.result && planIds.length === 0 && (
        <EmptyState
          icon={faCalendarDay}
          title={t('profile.noPlansTitle')}
          message={t(`profile.noPlansMessage.${role}`)}
          action={
            isHosting
              ? {
                  label: t('explore.postPlan'),
                  icon: faPlus,
                  onPress: () => navigation.navigate('PlanForm'),
                }
              : {label: t('profile.findPlan'), onPress: () => navigation.popToTop()}
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
