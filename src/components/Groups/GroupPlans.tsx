import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {StyleSheet, View} from 'react-native';
import {useLivePlans} from '../../hooks/useLivePlans';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import PlanCard from '../PlanCard/PlanCard';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import ListRow from '../shared/ListRow';
import PlaceholderGroup from '../shared/PlaceholderGroup';
import SectionLabel from '../shared/SectionLabel';
import ShowMoreButton from '../shared/ShowMoreButton';

interface GroupPlansProps {
  groupId: string;
}

const PAGE_SIZE = 20;

export default function GroupPlans({groupId}: GroupPlansProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const query = usePagedQuery(api.listGroupPlans, {groupId, limit: PAGE_SIZE});
  const plans = useLivePlans(plan => plan.groupId === groupId);
  const isOffline = useAppSelector(selectIsOffline);
  const isEmpty = plans.length === 0;
  if (isEmpty && isOffline) return null;
  return (
    <View style={styles.section}>
      <SectionLabel label={t('groups.nextPlans', {count: plans.length || 1})} isPadded={false} />
      {plans.map(plan => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      {isEmpty && query.isLoading && (
        <PlaceholderGroup>
          <PlanCardPlaceholder />
        </PlaceholderGroup>
      )}
      {isEmpty && query.result && (
        <Card isPadded={false}>
          <ListRow
            icon={faCalendarDay}
            title={t('groups.noPlansTitle')}
            subtitle={t('groups.noPlansMessage')}
          />
        </Card>
      )}
      {!isOffline && <FailureNotice failure={query.failure} onRetry={query.refetch} />}
      <ShowMoreButton query={query} />
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm}});
